import { useApi, useIsOnline, useUser } from '@feltnight/state';
import { useEffect, useMemo } from 'react';
import { CommandQueueContext } from './commandQueueContext.js';
import { createCommandQueue } from './createCommandQueue.js';
import { createEntryStore } from './createEntryStore.js';
import { QueueNotices } from './QueueNotices.jsx';

/** Sends the user's queued tournament commands, whichever page is open. */
export function CommandQueueProvider({ children }) {
  const api = useApi();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const queue = useMemo(
    () => createCommandQueue(api, createEntryStore(localStorage, userId)),
    [api, userId],
  );

  useEffect(() => queue.startSending({ isOnline }), [queue, isOnline]);

  useEffect(() => {
    window.addEventListener('storage', queue.handleStorageChange);
    return () => window.removeEventListener('storage', queue.handleStorageChange);
  }, [queue]);

  return (
    <CommandQueueContext.Provider value={queue}>
      {children}
      <QueueNotices />
    </CommandQueueContext.Provider>
  );
}
