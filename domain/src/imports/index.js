export * from './exportCsv.js';
export * from './guestNames.js';
export * from './importPlan.js';
export * from './importSchemas.js';
export * from './matchPlayers.js';
export { getStoredVersion } from './matchTournaments.js';
export * from './proposeSeasons.js';
export * from './sheets/index.js';
