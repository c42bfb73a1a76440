import { StoreProvider } from '@feltnight/state';
import { useState } from 'react';
import { Linking } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './src/components/Dialog.js';
import { RecoveryBoundary } from './src/components/RecoveryBoundary.js';
import { ToastProvider } from './src/components/Toast.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { persistedReducers } from './src/store/persistedReducers.js';
import { ThemeProvider } from './src/theme/ThemeProvider.js';

/** The whole app. `services` come from the entry point; docs/architecture.md lists them. */
export function App({ services }) {
  // Linking returns the launch URL on every call. Recovery drops it, since it may cause the error.
  const [launchLink, setLaunchLink] = useState(() => Linking.getInitialURL());
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider services={services} persistedReducers={persistedReducers}>
        <ThemeProvider>
          <RecoveryBoundary onReset={() => setLaunchLink(Promise.resolve(null))}>
            <ToastProvider>
              <DialogProvider>
                <RootNavigator launchLink={launchLink} />
              </DialogProvider>
            </ToastProvider>
          </RecoveryBoundary>
        </ThemeProvider>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
