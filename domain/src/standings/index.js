export * from './calculateStandings.js';
export * from './describeStandings.js';
export * from './leagueSeasons.js';
export * from './playerStats.js';
export * from './tournamentResults.js';
export { isEligible } from './standingRows.js';
export * from './standingsTable.js';
