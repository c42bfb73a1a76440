export * from './clubSchemas.js';
export * from './houseRules.js';
export * from './invitations.js';
export * from './joinCodes.js';
export * from './locations.js';
export * from './members.js';
