export * from './calendarEntries.js';
export * from './news.js';
export * from './notifications.js';
export * from './recipients.js';
