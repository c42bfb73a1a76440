export * from './commands/index.js';
export * from './entries.js';
