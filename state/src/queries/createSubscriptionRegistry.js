import { OWN_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { startTimeout } from '@feltnight/api/timers';
import { createTimeoutError, describeError, REQUEST_TIMEOUT_MS } from '@feltnight/domain/common';
import { closeListener, markStale, openListener, receiveData } from './queriesSlice.js';
import { shareUnchangedData } from './shareUnchangedData.js';

function serializeError(error) {
  return { code: error.code, userMessage: describeError(error) };
}

/** Shares one Firestore listener per key among its users, and dispatches its snapshots. */
export function createSubscriptionRegistry(api, store) {
  const subscriptions = new Map();

  function startListener(query, key) {
    const [queryName, { isTransient = false, ...params }] = JSON.parse(key);
    const reportError = (error) => store.dispatch(markStale({ key, error: serializeError(error) }));
    const cancelTimeout = startTimeout(
      () => reportError(createTimeoutError(REQUEST_TIMEOUT_MS)),
      REQUEST_TIMEOUT_MS,
    );

    function handleData(snapshotData, { isFromCache }) {
      // Firestore's cache is empty after a restart, so its snapshots never replace stored data.
      if (isFromCache) {
        const wasLive = store.getState().queries.listeners[key]?.status === 'live';
        if (wasLive) store.dispatch(markStale({ key, error: null }));
        return;
      }
      cancelTimeout();
      const data = shareUnchangedData(store.getState().queries.entries[key]?.data, snapshotData);
      const clubId = params.clubId ?? data?.clubId ?? null;
      const entry = { data, clubId, receivedAt: Date.now(), isTransient };
      store.dispatch(receiveData({ key, queryName, entry }));
    }

    function handleError(error) {
      cancelTimeout();
      reportError(error);
      if (error.code === 'permission-denied' && query !== OWN_MEMBERSHIPS_QUERY) {
        queueMicrotask(refreshMemberships);
      }
    }

    store.dispatch(openListener({ key }));
    const unsubscribe = api.subscribeToQuery(query, params, {
      onData: handleData,
      onError: handleError,
    });
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }

  /** Closes every listener of `keys` before it opens any, so that none reuses another's copy. */
  function reopenListeners(keys, { restartsConnection }) {
    keys.forEach((key) => subscriptions.get(key).stopListener());
    if (restartsConnection) api.restartConnection();
    keys.forEach((key) => {
      const subscription = subscriptions.get(key);
      subscription.stopListener = startListener(subscription.query, key);
    });
  }

  // A denial usually means that a membership has ended, and that listener may have missed it.
  function refreshMemberships() {
    const keys = [...subscriptions.keys()].filter(
      (key) => subscriptions.get(key).query === OWN_MEMBERSHIPS_QUERY,
    );
    reopenListeners(keys, { restartsConnection: false });
  }

  return {
    /** Opens the listener of `key` if needed. Returns a function that releases this use of it. */
    acquireSubscription(query, key) {
      if (!subscriptions.has(key)) {
        subscriptions.set(key, { query, useCount: 0, stopListener: startListener(query, key) });
      }
      const subscription = subscriptions.get(key);
      subscription.useCount += 1;
      // The release is deferred so that an effect that re-runs keeps its listener.
      return () =>
        queueMicrotask(() => {
          subscription.useCount -= 1;
          if (subscription.useCount > 0) return;
          subscription.stopListener();
          subscriptions.delete(key);
          store.dispatch(closeListener({ key }));
        });
    },

    restartSubscription(key) {
      if (!subscriptions.has(key)) return;
      const hasTimedOut = store.getState().queries.listeners[key]?.error?.code === 'timeout';
      reopenListeners([key], { restartsConnection: hasTimedOut });
    },

    /** Reads every open query again in full, on a new stream. */
    reopenAllListeners: () =>
      reopenListeners([...subscriptions.keys()], { restartsConnection: true }),
  };
}
