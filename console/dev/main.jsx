import { FIREBASE_OPTIONS, getClientPorts, HOST } from '../../dev/settings.js';
import { startConsole } from '../src/startConsole.jsx';

startConsole({
  firebaseOptions: FIREBASE_OPTIONS,
  emulators: { host: HOST, ports: getClientPorts() },
  operator: { name: 'Feltnight Development', email: 'hello@feltnight.test' },
  storeUrls: { ios: 'https://app-store.feltnight.test', android: 'https://play.feltnight.test' },
});
