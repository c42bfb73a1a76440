export * from './drafts.js';
export * from './reports.js';
export * from './timeline.js';
export * from './unread.js';
