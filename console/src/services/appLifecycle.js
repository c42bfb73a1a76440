export const appLifecycle = {
  isInForeground: () => document.visibilityState === 'visible',

  subscribeToForeground(onForeground) {
    function handleVisibilityChange() {
      if (document.visibilityState === 'visible') onForeground();
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
};
