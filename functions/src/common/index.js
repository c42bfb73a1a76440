export * from './access.js';
export * from './batches.js';
export * from './callables.js';
export * from './documents.js';
export * from './players.js';
export * from './rateLimits.js';
export * from './revisions.js';
