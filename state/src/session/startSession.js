import { setClockOffset, setNetworkAvailability } from '../connection/connectionSlice.js';
import { clearSession, selectUser, setUser } from './sessionSlice.js';

const CLOCK_RETRY_DELAY_MS = 5000;
const CLOCK_REFINEMENT_DELAY_MS = 4000;

/**
 * Keeps the user, the network status and the clock offset in `store` current. Call it after
 * rehydration. Returns a function that stops it.
 */
export function startSession({ api, networkStatus, appLifecycle }, store) {
  let clockTimer;
  let isMeasuring = false;

  async function synchronizeClock({ isRefinement = false } = {}) {
    clearTimeout(clockTimer);
    const state = store.getState();
    if (isMeasuring || !selectUser(state) || !state.connection.isNetworkAvailable) return;
    isMeasuring = true;
    try {
      store.dispatch(setClockOffset(await api.measureClockOffset()));
      // Start-up and waking keep the app busy, which skews the round trips by tens of ms.
      if (!isRefinement) clockTimer = setTimeout(refineClock, CLOCK_REFINEMENT_DELAY_MS);
    } catch {
      // The stored offset stays in use until a measurement succeeds.
      clockTimer = setTimeout(refineClock, CLOCK_RETRY_DELAY_MS);
    } finally {
      isMeasuring = false;
    }
  }

  function refineClock() {
    return synchronizeClock({ isRefinement: true });
  }

  function handleUserChange(user) {
    const previousUser = selectUser(store.getState());
    if (previousUser && previousUser.id !== user?.id) store.dispatch(clearSession());
    store.dispatch(setUser(user));
    synchronizeClock();
  }

  async function handleNetworkChange(isAvailable) {
    if (store.getState().connection.isNetworkAvailable === isAvailable) return;
    store.dispatch(setNetworkAvailability(isAvailable));
    if (!isAvailable) return;
    // A restart skips the rest of Firestore's reconnection backoff, which can reach a minute.
    await api.restartConnection();
    synchronizeClock();
  }

  const unsubscribers = [
    api.subscribeToUser(handleUserChange),
    networkStatus.subscribe(handleNetworkChange),
    appLifecycle.subscribeToForeground(() => synchronizeClock()),
  ];
  return () => {
    clearTimeout(clockTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
