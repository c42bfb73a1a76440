import { AppState } from 'react-native';

const MAX_LAUNCH_DURATION_MS = 500;

export const appLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  /** Resolves when the first screen has rendered and the JavaScript thread is idle. */
  waitUntilLaunched: () =>
    new Promise((resolve) => requestIdleCallback(resolve, { timeout: MAX_LAUNCH_DURATION_MS })),

  subscribeToForeground(onForeground) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  },
};
