export * from './clubTime.js';
export * from './leagueSchemas.js';
export * from './planningSchemas.js';
export * from './tournamentForms.js';
export * from './requestSchemas.js';
export * from './describeRules.js';
export * from './series.js';
export * from './tournamentSchemas.js';
