import { AppState } from 'react-native';

export const appLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  subscribeToForeground(onForeground) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  },
};
