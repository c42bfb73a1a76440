export const networkStatus = {
  /** Calls `onChange(isOnline)` now and on every change. */
  subscribe(onChange) {
    const reportStatus = () => onChange(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
