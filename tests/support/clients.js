import { randomUUID } from 'node:crypto';
import { createApi } from '@feltnight/api';
import { inMemoryPersistence } from 'firebase/auth';
import { FIREBASE_OPTIONS, HOST } from '../../dev/settings.js';
import { deferCleanUp } from './cleanUp.js';
import { ports } from './stack.js';

/** Returns the apps' own `api` on the test stack, signed in as `user` when one is given. */
export async function createClient(user) {
  const api = createApi({
    firebaseOptions: FIREBASE_OPTIONS,
    authPersistence: inMemoryPersistence,
    emulators: { host: HOST, ports },
    appName: randomUUID(),
  });
  deferCleanUp(api.closeApp);
  if (user) await api.signIn(user);
  return api;
}

/** Returns the mails to `address`, newest first, as `{ to, subject, text, html, calendar, headers }`. */
export async function listMails(address) {
  const response = await fetch(
    `http://${HOST}:${ports.inbox}/mails.json?to=${encodeURIComponent(address)}`,
  );
  return response.json();
}
