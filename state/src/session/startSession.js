import { startOutbox } from '../chat/startOutbox.js';
import { awaitClockOffset } from '../connection/connectionSlice.js';
import { createClockSynchronizer } from '../connection/createClockSynchronizer.js';
import { startConnectionMonitor } from '../connection/startConnectionMonitor.js';
import { startListenerVerification } from '../queries/startListenerVerification.js';
import { clearSession, markStarted, selectUser, setUser } from './sessionSlice.js';

/**
 * Starts what runs on every screen: it keeps the user, the connection state and the clock offset
 * in `store` current. Call it after rehydration. Returns a function that stops it.
 */
export function startSession(services, store) {
  const { api, appLifecycle } = services;
  const { synchronizeClock, stopSynchronizing } = createClockSynchronizer(api, store);

  function handleUserChange(user) {
    const previousUser = selectUser(store.getState());
    if (previousUser && previousUser.id !== user?.id) store.dispatch(clearSession());
    if (user && !previousUser) store.dispatch(awaitClockOffset());
    store.dispatch(setUser(user));
    synchronizeClock();
  }

  const stopFunctions = [
    api.subscribeToUser(handleUserChange),
    appLifecycle.subscribeToForeground(synchronizeClock),
    stopSynchronizing,
    startConnectionMonitor(services, store, synchronizeClock),
    startListenerVerification(services, store),
    startOutbox(services, store),
  ];
  store.dispatch(markStarted());
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
