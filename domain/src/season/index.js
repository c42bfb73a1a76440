export * from './headToHead.js';
export * from './movement.js';
export * from './race.js';
export * from './roundGrid.js';
export * from './seasonProgress.js';
