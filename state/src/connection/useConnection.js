import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../services.js';
import { selectIsNetworkAvailable } from './connectionSlice.js';

export const HEARTBEAT_INTERVAL_MS = 15_000;
const RECOVERY_INTERVAL_MS = 2000;

/** Returns false while the device reports no network. */
export function useIsOnline() {
  return useSelector(selectIsNetworkAvailable);
}

/**
 * Detects and repairs a silently dropped connection while a live clock is mounted. Returns true
 * while the server answers and none of `queries` is stale.
 */
export function useConnectionMonitor(...queries) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [isServerReachable, setIsServerReachable] = useState(true);
  const hasStaleQuery = queries.some(({ isStale }) => isStale);

  useEffect(() => {
    if (!isOnline) return undefined;
    let isMounted = true;
    let timer;

    async function checkConnection() {
      const isReachable = await api.pingServer().then(
        () => true,
        () => false,
      );
      if (!isMounted) return;
      setIsServerReachable(isReachable);
      timer = setTimeout(
        checkConnection,
        isReachable ? HEARTBEAT_INTERVAL_MS : RECOVERY_INTERVAL_MS,
      );
      if (!isReachable) await api.restartConnection();
    }

    const needsRecovery = hasStaleQuery || !isServerReachable;
    timer = setTimeout(
      checkConnection,
      needsRecovery ? RECOVERY_INTERVAL_MS : HEARTBEAT_INTERVAL_MS,
    );
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [api, isOnline, hasStaleQuery, isServerReachable]);

  return isOnline && isServerReachable && !hasStaleQuery;
}
