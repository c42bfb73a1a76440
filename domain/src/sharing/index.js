export * from './shareCards.js';
