export * from './accountDeletion.js';
export * from './accountSchemas.js';
export * from './magicLinks.js';
export * from './replaceIdentity.js';
export * from './storedData.js';
