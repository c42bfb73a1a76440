import { getCountFromServer } from 'firebase/firestore';
import { normalizeError } from '../requests.js';

/**
 * Calls `onData({ count })` with the size of `countedTarget` after each server snapshot that
 * `subscribeToChanges(observer)` delivers. Returns a function that unsubscribes.
 */
export function subscribeToCount(countedTarget, subscribeToChanges, { onData, onError }) {
  // Responses can arrive out of order or after the end, so only the latest request's is delivered.
  let latestRequest = null;

  function requestCount() {
    const request = getCountFromServer(countedTarget);
    latestRequest = request;
    request.then(
      (snapshot) => request === latestRequest && onData(snapshot.data(), { isFromCache: false }),
      (error) => request === latestRequest && onError(normalizeError(error)),
    );
  }

  const unsubscribe = subscribeToChanges({
    onData: (_, { isFromCache }) => (isFromCache ? onData(null, { isFromCache }) : requestCount()),
    onError,
  });
  return () => {
    latestRequest = null;
    unsubscribe();
  };
}
