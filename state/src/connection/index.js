export { selectClockOffsetMs } from './connectionSlice.js';
export { useConnectionMonitor, useIsOnline } from './useConnection.js';
