import { useSelector } from 'react-redux';
import { selectIsOnline } from './connectionSlice.js';

/** Returns true while the server answers. See `startConnectionMonitor`. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}
