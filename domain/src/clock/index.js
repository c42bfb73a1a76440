export * from './clockPosition.js';
export * from './levelSchemas.js';
export * from './resolveClock.js';
