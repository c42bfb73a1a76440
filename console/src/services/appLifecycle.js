export const appLifecycle = {
  isInForeground: () => document.visibilityState === 'visible',

  // Connecting is quick beside the download of a page, so the console does not defer it.
  waitUntilLaunched: async () => {},

  subscribeToForeground(onForeground) {
    function handleVisibilityChange() {
      if (document.visibilityState === 'visible') onForeground();
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
};
