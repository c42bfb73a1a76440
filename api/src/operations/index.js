export * from './accountOperations.js';
export * from './chatOperations.js';
export * from './clubOperations.js';
export * from './guestOperations.js';
export * from './importOperations.js';
export * from './memberOperations.js';
export * from './planningOperations.js';
export * from './registrationOperations.js';
