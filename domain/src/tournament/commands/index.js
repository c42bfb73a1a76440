export * from './applyCommand.js';
export * from './commandSchema.js';
