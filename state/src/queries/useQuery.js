import { createOfflineError } from '@feltnight/domain/common';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsAwaitingClockOffset, selectIsOnline } from '../connection/connectionSlice.js';
import { useServices } from '../services.js';
import { selectIsStarted } from '../session/sessionSlice.js';
import { CONNECTING_LISTENER } from './queriesSlice.js';
import { buildQueryKey } from './queryKeys.js';

const OFFLINE_ERROR = createOfflineError();

export const DISABLED_QUERY = {
  data: undefined,
  error: null,
  isLoading: false,
  isLive: false,
  isStale: false,
  retry: () => {},
};

// After a sign-in, data waits for the clock offset, so that no screen shows the device's time.
const selectIsDeferred = (state) => !selectIsStarted(state) || selectIsAwaitingClockOffset(state);

/** Subscribes to `query` once for each element of `paramsList`. See `useQuery`. */
export function useQueries(query, paramsList) {
  const { subscriptions } = useServices();
  const joinedKeys = paramsList.map((params) => buildQueryKey(query, params)).join('\n');
  const keys = useMemo(() => joinedKeys.split('\n').filter(Boolean), [joinedKeys]);

  const isDeferred = useSelector(selectIsDeferred);
  useEffect(() => {
    if (isDeferred) return undefined;
    const releaseFunctions = keys.map((key) => subscriptions.acquireSubscription(query, key));
    return () => releaseFunctions.forEach((releaseSubscription) => releaseSubscription());
  }, [subscriptions, query, keys, isDeferred]);

  const isOnline = useSelector(selectIsOnline);
  const dataList = useSelector(
    ({ queries }) => keys.map((key) => queries.entries[key]?.data),
    shallowEqual,
  );
  const listeners = useSelector(
    ({ queries }) => keys.map((key) => queries.listeners[key] ?? CONNECTING_LISTENER),
    shallowEqual,
  );

  return useMemo(
    () =>
      keys.map((key, index) => {
        const data = dataList[index];
        const listener = listeners[index];
        const failure = isOnline ? listener.error : OFFLINE_ERROR;
        const error = data === undefined ? failure : null;
        return {
          data,
          error,
          isLoading: data === undefined && !error,
          isLive: isOnline && listener.status === 'live',
          isStale: !isOnline || listener.status === 'stale',
          retry: () => subscriptions.restartSubscription(key),
        };
      }),
    [keys, dataList, listeners, isOnline, subscriptions],
  );
}

/**
 * Subscribes to a value of `@feltnight/api/queries` while mounted; null `params` disable it.
 * `data` is stored data until the server answers, and undefined when there is none. `error` is
 * set only when there is no `data` to show. `isLive` means that the server has confirmed `data`,
 * and `isStale` that updates have stopped.
 */
export function useQuery(query, params) {
  return useQueries(query, params ? [params] : [])[0] ?? DISABLED_QUERY;
}

/** Merges `queries` into one whose `data` is the list of their data, once all have some. */
export function combineQueries(...queries) {
  const error = queries.find((query) => query.error)?.error ?? null;
  const hasAllData = queries.every(({ data }) => data !== undefined);
  return {
    data: hasAllData ? queries.map(({ data }) => data) : undefined,
    error,
    isLoading: !hasAllData && !error,
    isLive: queries.every(({ isLive }) => isLive),
    isStale: queries.some(({ isStale }) => isStale),
    retry: () => queries.filter(({ isLive }) => !isLive).forEach((query) => query.retry()),
  };
}
