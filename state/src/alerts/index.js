export { describeClockAlert, formatAnte, formatLevelTitle } from './clockText.js';
export { isFinalMinute } from './detectClockAlert.js';
export { useClockAlerts } from './useClockAlerts.js';
