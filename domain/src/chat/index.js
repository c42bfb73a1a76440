export * from './drafts.js';
export * from './messageQuota.js';
export * from './reports.js';
export * from './timeline.js';
export * from './unread.js';
