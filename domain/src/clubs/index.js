export * from './clubSchemas.js';
export * from './joinCodes.js';
export * from './locations.js';
export * from './members.js';
