export * from './entrants.js';
