export * from './figures.js';
export * from './summaryPages.js';
export * from './timeline.js';
