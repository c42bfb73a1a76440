export * from './chipSets.js';
export * from './colorUps.js';
