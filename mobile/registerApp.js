import { createLazyApi } from '@feltnight/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry, Platform } from 'react-native';
import { App } from './App.js';
import { name as appName } from './app.json';
import { alerts } from './src/services/alerts.js';
import { appearance } from './src/services/appearance.js';
import { appLifecycle } from './src/services/appLifecycle.js';
import { registerBackgroundTask } from './src/services/backgroundFetch.js';
import { ClubMap } from './src/services/ClubMap.js';
import { startCrashReporter } from './src/services/crashReporter.js';
import { keepAwake } from './src/services/keepAwake.js';
import { location } from './src/services/location.js';
import { networkStatus } from './src/services/networkStatus.js';
import { notifications, registerBackgroundHandler } from './src/services/notifications.js';
import { sharing } from './src/services/sharing.js';
import { SkeletonPlaceholder } from './src/services/SkeletonPlaceholder.js';

/** Registers the app with the phone's native services. Both native entry points call it. */
export function registerApp({ firebaseOptions, emulators, webUrl, sentryDsn, createPushGateway }) {
  const crashReporter = startCrashReporter(sentryDsn);
  const storage = AsyncStorage;
  const api = createLazyApi(() => ({
    firebaseOptions,
    emulators,
    authPersistence: getReactNativePersistence(storage),
  }));
  // Apple's map needs no key. Google's crashes without one.
  const hasMap = Platform.OS === 'ios' || Boolean(process.env.FELTNIGHT_ANDROID_MAPS_KEY);
  const services = {
    api,
    storage,
    webUrl,
    crashReporter,
    alerts,
    appearance,
    appLifecycle,
    keepAwake,
    location,
    networkStatus,
    notifications,
    sharing,
    SkeletonPlaceholder,
    // Metro loads a module at its first use, so the wrapper keeps the map out of the launch.
    ClubMap: hasMap ? (props) => <ClubMap {...props} /> : null,
    pushGateway: createPushGateway({ api, notifications, storage }),
  };
  registerBackgroundHandler();
  registerBackgroundTask(
    () => services.pushGateway.collectMessages(notifications.displayNotification),
    crashReporter.reportError,
  );
  AppRegistry.registerComponent(appName, () => () => <App services={services} />);
}
