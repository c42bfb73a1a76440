export * from './leaguePhases.js';
