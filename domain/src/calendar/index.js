export { calendarEntrySchema, formatCalendarFile } from './calendarFiles.js';
