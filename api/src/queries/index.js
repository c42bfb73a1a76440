export * from './chatQueries.js';
export * from './clubQueries.js';
export * from './displayQueries.js';
export * from './importQueries.js';
export * from './overviewQueries.js';
export * from './resultQueries.js';
export * from './tournamentQueries.js';
