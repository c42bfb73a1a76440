export * from './answers.js';
export * from './availability.js';
export * from './describeTournament.js';
export * from './registrationSchemas.js';
export * from './roster.js';
export * from './selectUpcomingTournaments.js';
