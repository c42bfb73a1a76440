import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';
import { createApi } from '@feltnight/api';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { App } from './App.jsx';
import { routes } from './navigation/routes.js';
import { appLifecycle } from './services/appLifecycle.js';
import { networkStatus } from './services/networkStatus.js';
import { storage } from './services/storage.js';

export function startConsole({ operator, ...apiOptions }) {
  const services = {
    api: createApi({ ...apiOptions, authPersistence: browserLocalPersistence }),
    webUrl: window.location.origin,
    crashReporter: { reportError: (error) => window.reportError(error) },
    operator,
    appLifecycle,
    networkStatus,
    storage,
  };
  createRoot(document.getElementById('root')).render(
    <App services={services} router={createBrowserRouter(routes)} />,
  );
}
