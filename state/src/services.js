import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that the entry point passed in, plus `subscriptions` and `persistor`. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useApi() {
  return useServices().api;
}
