import { createTimeoutError, describeError, REQUEST_TIMEOUT_MS } from '@feltnight/domain/common';
import { closeListener, markStale, openListener, receiveData } from './queriesSlice.js';
import { shareUnchangedData } from './shareUnchangedData.js';

/** The key is also the serialized request, with `params` in a fixed order. */
export function buildQueryKey(query, params) {
  const sortedParams = Object.keys(params)
    .sort()
    .map((name) => [name, params[name]]);
  return JSON.stringify([query.name, Object.fromEntries(sortedParams)]);
}

function serializeError(error) {
  return { code: error.code, userMessage: describeError(error) };
}

/** Shares one Firestore listener per key among its users, and dispatches its snapshots. */
export function createSubscriptionRegistry(api, store) {
  const subscriptions = new Map();

  function startListener(query, key) {
    const [queryName, { isTransient = false, ...params }] = JSON.parse(key);
    const reportError = (error) => store.dispatch(markStale({ key, error: serializeError(error) }));
    const timer = setTimeout(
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
      clearTimeout(timer);
      const data = shareUnchangedData(store.getState().queries.entries[key]?.data, snapshotData);
      const clubId = params.clubId ?? data?.clubId ?? null;
      const entry = { data, clubId, receivedAt: Date.now(), isTransient };
      store.dispatch(receiveData({ key, queryName, entry }));
    }

    function handleError(error) {
      clearTimeout(timer);
      reportError(error);
    }

    store.dispatch(openListener({ key }));
    const unsubscribe = api.subscribeToQuery(query, params, {
      onData: handleData,
      onError: handleError,
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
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
      const subscription = subscriptions.get(key);
      if (!subscription) return;
      const hasTimedOut = store.getState().queries.listeners[key]?.error?.code === 'timeout';
      subscription.stopListener();
      subscription.stopListener = startListener(subscription.query, key);
      if (hasTimedOut) api.restartConnection();
    },
  };
}
