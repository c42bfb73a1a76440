import { useServices } from '@feltnight/state';
import { useEffect } from 'react';

/** Keeps the display on while mounted. The browser releases the lock whenever the tab is hidden. */
export function useWakeLock() {
  const { appLifecycle } = useServices();

  useEffect(() => {
    if (!navigator.wakeLock) return undefined;
    let lockRequest = Promise.resolve(null);
    const releaseLock = () => lockRequest.then((lock) => lock?.release());
    function acquireLock() {
      releaseLock();
      // The request is refused in a hidden tab and in battery-saver mode.
      lockRequest = navigator.wakeLock.request('screen').catch(() => null);
    }
    acquireLock();
    const unsubscribe = appLifecycle.subscribeToForeground(acquireLock);
    return () => {
      unsubscribe();
      releaseLock();
    };
  }, [appLifecycle]);
}
