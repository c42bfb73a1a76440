export { chatOperations } from './operations.js';
export { deleteMessageReports } from './reports.js';
