import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';
import { createApi } from '@feltnight/api';
import { PAIRED_DISPLAY_PATH } from '@feltnight/domain/displays';
import { browserLocalPersistence, indexedDBLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, matchPath } from 'react-router';
import { App } from './App.jsx';
import { routes } from './navigation/routes.js';
import { appLifecycle } from './services/appLifecycle.js';
import { networkStatus } from './services/networkStatus.js';
import { createStorage } from './services/storage.js';

// Auth takes the first that it can write to, so a full localStorage signs nobody out.
const AUTH_PERSISTENCE = [browserLocalPersistence, indexedDBLocalPersistence];

export function startConsole({ operator, storeUrls, ...apiOptions }) {
  // A TV has its own sign-in and cache, so opening one leaves an organiser's untouched.
  const isDisplay = Boolean(matchPath(PAIRED_DISPLAY_PATH, window.location.pathname));
  const appName = isDisplay ? 'display' : undefined;
  const services = {
    api: createApi({ ...apiOptions, appName, authPersistence: AUTH_PERSISTENCE }),
    webUrl: window.location.origin,
    crashReporter: { reportError: (error) => window.reportError(error) },
    operator,
    storeUrls,
    appLifecycle,
    networkStatus,
    storage: createStorage(isDisplay ? 'display:' : ''),
  };
  createRoot(document.getElementById('root')).render(
    <App services={services} router={createBrowserRouter(routes)} />,
  );
}
