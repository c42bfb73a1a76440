export * from './notifications.js';
export * from './recipients.js';
