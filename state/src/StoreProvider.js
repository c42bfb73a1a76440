import { createElement, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createAppStore } from './createAppStore.js';
import { createSubscriptionRegistry } from './queries/createSubscriptionRegistry.js';
import { ServicesContext } from './services.js';
import { startSession } from './session/startSession.js';

/**
 * Provides the store and `services`. Renders `children` once stored data has been loaded, and
 * connects when `appLifecycle.waitUntilLaunched` resolves, so that the stored data shows first.
 */
export function StoreProvider({ services, persistedReducers, children }) {
  const [app, setApp] = useState(null);

  useEffect(() => {
    const { store, persistor, rehydration } = createAppStore({
      storage: services.storage,
      persistedReducers,
    });
    const subscriptions = createSubscriptionRegistry(services.api, store);
    const startup = rehydration.then(async () => {
      setApp({ store, services: { ...services, subscriptions, persistor } });
      await services.appLifecycle.waitUntilLaunched();
      return startSession({ ...services, subscriptions }, store);
    });
    return () => {
      startup.then((stopSession) => stopSession());
    };
  }, [services, persistedReducers]);

  if (!app) return null;
  const content = createElement(ServicesContext.Provider, { value: app.services }, children);
  return createElement(Provider, { store: app.store }, content);
}
