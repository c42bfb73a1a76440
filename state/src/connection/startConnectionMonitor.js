import { startTimeout } from '@feltnight/api/timers';
import { selectIsOnline, setIsOnline } from './connectionSlice.js';

const PING_INTERVAL_MS = 5000;
const RECOVERY_PING_INTERVAL_MS = 2000;
// Longer than an interval, so that one lost ping or a slow link does not count as offline.
const RESPONSE_TIMEOUT_MS = 8000;
const MAX_SILENCE_MS = PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS;

/**
 * Keeps `isOnline` in `store` true while the server answers pings. After any interruption it
 * reopens Firestore's streams and calls `onRecovery`. Returns a function that stops it.
 */
export function startConnectionMonitor({ api, networkStatus, appLifecycle }, store, onRecovery) {
  // Pings overlap, so that neither a slow nor a lost one delays the next.
  let sentCount = 0;
  let lastSettledNumber = 0;
  let lastResponseAt = Date.now();
  let isInterrupted = false;
  let pingTimer;
  let cancelResponseTimeout = null;

  function stopResponseTimeout() {
    cancelResponseTimeout?.();
    cancelResponseTimeout = null;
  }

  function reportOffline() {
    stopResponseTimeout();
    isInterrupted = true;
    store.dispatch(setIsOnline(false));
  }

  async function handleResponse(pingNumber) {
    if (pingNumber <= lastSettledNumber) return;
    const needsRestart = isInterrupted || pingNumber > lastSettledNumber + 1;
    lastSettledNumber = pingNumber;
    lastResponseAt = Date.now();
    isInterrupted = false;
    stopResponseTimeout();
    if (!needsRestart) return;
    // A restart also skips the rest of Firestore's reconnection backoff, which can reach a minute.
    await api.restartConnection();
    store.dispatch(setIsOnline(true));
    onRecovery();
  }

  function sendPing() {
    const isRecovering = sentCount > lastSettledNumber;
    clearTimeout(pingTimer);
    pingTimer = setTimeout(sendPing, isRecovering ? RECOVERY_PING_INTERVAL_MS : PING_INTERVAL_MS);
    // Timed from a ping and not from a response, since a hidden page may send only one a minute.
    cancelResponseTimeout ??= startTimeout(reportOffline, RESPONSE_TIMEOUT_MS);
    sentCount += 1;
    const pingNumber = sentCount;
    // A failed ping shows as silence, and as a gap before the next response's number.
    api.pingServer().then(
      () => handleResponse(pingNumber),
      () => {},
    );
  }

  function ignoreSentPings() {
    lastSettledNumber = sentCount;
  }

  // The device's report can be wrong, so pings continue, and only a response ends the outage.
  function handleNetworkChange(hasNetwork) {
    if (!hasNetwork) {
      ignoreSentPings();
      reportOffline();
    } else if (!selectIsOnline(store.getState())) {
      sendPing();
    }
  }

  // A suspended app sends no pings, and the system may have dropped its streams.
  function handleForeground() {
    if (Date.now() - lastResponseAt > MAX_SILENCE_MS) isInterrupted = true;
    sendPing();
  }

  const unsubscribers = [
    networkStatus.subscribe(handleNetworkChange),
    appLifecycle.subscribeToForeground(handleForeground),
  ];
  sendPing();
  return () => {
    ignoreSentPings();
    clearTimeout(pingTimer);
    stopResponseTimeout();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
