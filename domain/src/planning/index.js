export * from './clubTime.js';
export * from './planningSchemas.js';
export * from './tournamentForms.js';
export * from './requestSchemas.js';
