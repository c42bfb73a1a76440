export { describeClockAlert, formatAnte, formatLevelTitle } from './clockText.js';
export { isFinalMinute } from './detectClockAlert.js';
export { useClockAlerts } from './useClockAlerts.js';
export { describeExtraEntries, listExtraEntries } from './entryText.js';
export { useLiveStandings } from './useLiveStandings.js';
export { useOpenWindows } from './useOpenWindows.js';
