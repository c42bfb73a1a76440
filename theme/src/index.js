export * from './identity.js';
export * from './logo.js';
export * from './tokens.js';
