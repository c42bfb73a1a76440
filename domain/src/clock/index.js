export * from './levelSchemas.js';
export * from './resolveClock.js';
