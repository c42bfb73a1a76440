export * from './availability.js';
export * from './registrationSchemas.js';
export * from './roster.js';
