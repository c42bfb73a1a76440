export * from './anchorClock.js';
export * from './levelSchemas.js';
export * from './resolveClock.js';
