export * from './generateLevels.js';
export * from './levels.js';
export * from './presets.js';
export * from './structureSchemas.js';
