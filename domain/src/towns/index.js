export * from './searchTowns.js';
