// The entry point of debug builds: the native services, the emulators and the fake push gateway.
import { FIREBASE_OPTIONS, getPorts, HOST } from '../../dev/settings.js';
import { registerApp } from '../registerApp.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';

const ports = getPorts();

registerApp({
  firebaseOptions: FIREBASE_OPTIONS,
  emulators: { host: HOST, ports },
  webUrl: `http://${HOST}:${ports.console}`,
  createPushGateway: createFakePushGateway,
});
