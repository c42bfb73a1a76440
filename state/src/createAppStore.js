import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore } from 'redux-persist';
import { outboxReducer } from './chat/outboxSlice.js';
import { connectionReducer } from './connection/connectionSlice.js';
import { createTypeCheckTransform } from './createTypeCheckTransform.js';
import { queriesReducer } from './queries/queriesSlice.js';
import { queryCacheTransform } from './queries/queryCacheTransform.js';
import { sessionReducer } from './session/sessionSlice.js';

// Raise the version and add a migration whenever the stored shape of a slice changes.
const STORAGE_VERSION = 1;
const MIGRATIONS = {};
const WRITE_THROTTLE_MS = 250;

/**
 * Creates the store with the shared slices plus the app's own `persistedReducers`. Each slice
 * has its own storage key, so a corrupt value resets that slice alone.
 */
export function createAppStore({ storage, persistedReducers = {} }) {
  function persistSlice(key, reducer, { transforms = [], ...options } = {}) {
    const config = {
      key: `feltnight-${key}`,
      version: STORAGE_VERSION,
      storage,
      timeout: 0,
      migrate: createMigrate(MIGRATIONS),
      transforms: [...transforms, createTypeCheckTransform(reducer(undefined, { type: 'init' }))],
    };
    return persistReducer({ ...config, ...options }, reducer);
  }

  const appReducers = Object.entries(persistedReducers).map(([key, reducer]) => [
    key,
    persistSlice(key, reducer),
  ]);
  const store = configureStore({
    reducer: combineReducers({
      session: persistSlice('session', sessionReducer, { whitelist: ['user'] }),
      connection: persistSlice('connection', connectionReducer, { whitelist: ['clockOffsetMs'] }),
      queries: persistSlice('queries', queriesReducer, {
        whitelist: ['entries'],
        transforms: [queryCacheTransform],
        throttle: WRITE_THROTTLE_MS,
      }),
      outbox: persistSlice('outbox', outboxReducer),
      ...Object.fromEntries(appReducers),
    }),
    // Both checks walk the whole query cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });

  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
