// The browser preview's entry point: the emulators, and fakes for what a browser lacks.
import { createLazyApi } from '@feltnight/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { FIREBASE_OPTIONS, getClientPorts, HOST } from '../../dev/settings.js';
import { App } from '../App.js';
import { appLifecycle } from '../src/services/appLifecycle.js';
import { createBrowserNotifications } from './fakes/createBrowserNotifications.js';
import { createBrowserServices } from './fakes/createBrowserServices.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';
import { PreviewClubMap } from './fakes/PreviewClubMap.js';
import { loadFonts } from './loadFonts.js';

const ports = getClientPorts();
const api = createLazyApi(() => ({
  firebaseOptions: FIREBASE_OPTIONS,
  authPersistence: browserLocalPersistence,
  emulators: { host: HOST, ports },
}));
const notifications = createBrowserNotifications();
const services = {
  ...createBrowserServices(),
  api,
  appLifecycle,
  notifications,
  storage: AsyncStorage,
  webUrl: `http://${HOST}:${ports.console}`,
  pushGateway: createFakePushGateway({ api, notifications, storage: AsyncStorage }),
  ClubMap: (props) => <PreviewClubMap {...props} />,
};

loadFonts().then(() => {
  AppRegistry.registerComponent('Feltnight', () => () => <App services={services} />);
  AppRegistry.runApplication('Feltnight', { rootTag: document.getElementById('root') });
});
