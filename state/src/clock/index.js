export { describeClockAlert, formatAnte, formatLevelTitle } from './clockText.js';
export { isFinalMinute } from './detectClockAlert.js';
export { describeExtraEntries, listExtraEntries } from './entryText.js';
export { useClock, useClockLevel, useServerTime } from './useClock.js';
export { useClockAlerts } from './useClockAlerts.js';
export { useOpenWindows } from './useOpenWindows.js';
