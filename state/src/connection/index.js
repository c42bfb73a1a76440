export { selectClockOffsetMs } from './connectionSlice.js';
export { useIsOnline } from './useConnection.js';
