export * from './access.js';
export * from './callables.js';
export * from './documents.js';
export * from './rateLimits.js';
export * from './revisions.js';
export { validateInput } from '@feltnight/domain';
