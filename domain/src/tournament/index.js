export * from './commands/index.js';
export * from './entries.js';
export * from './entryWindows.js';
export * from './formulaRefusal.js';
export * from './knockouts.js';
export * from './ranking.js';
export * from './results.js';
export * from './unplannedTournament.js';
export { withdrawPlayers } from './commands/common/playerUpdates.js';
