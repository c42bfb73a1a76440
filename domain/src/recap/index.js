export * from './lastResult.js';
