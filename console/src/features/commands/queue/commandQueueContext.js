import { createContext, useContext, useSyncExternalStore } from 'react';

export const CommandQueueContext = createContext(null);

/** Returns the signed-in user's command `queue` and its current `entries`. */
export function useCommandQueue() {
  const queue = useContext(CommandQueueContext);
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  return { queue, entries };
}
