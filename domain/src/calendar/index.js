export * from './calendarFiles.js';
