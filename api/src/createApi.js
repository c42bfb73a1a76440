import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { collection, connectFirestoreEmulator, doc, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createAccountApi } from './accounts.js';
import { createCallableApi } from './callables.js';
import { createChatApi } from './chat.js';
import { createClubApi } from './clubs.js';
import { createConnectionApi } from './connection.js';
import { createDisplayApi } from './displays.js';
import { createNotificationApi } from './notifications.js';
import { createQueryApi } from './queries/createQueryApi.js';
import { createRegistrationApi } from './registration.js';
import { createSessionApi } from './session.js';

function connectEmulators({ auth, database, functions }, { host, ports }) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(database, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}

/**
 * Creates every server call of one client. `emulators` is `{ host, ports }` in development.
 * `appName` separates several clients in one process.
 */
export function createApi({
  firebaseOptions,
  functionsRegion,
  authPersistence,
  emulators,
  appName,
}) {
  const app = initializeApp(firebaseOptions, appName);
  const firebase = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    database: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
  if (emulators) connectEmulators(firebase, emulators);

  const callables = createCallableApi(firebase);
  const generateId = () => doc(collection(firebase.database, 'ids')).id;
  const context = { ...firebase, ...callables, generateId };
  return {
    ...callables,
    ...createQueryApi(context),
    ...createConnectionApi(context, emulators),
    ...createSessionApi(context),
    ...createAccountApi(context),
    ...createClubApi(context),
    ...createRegistrationApi(context),
    ...createDisplayApi(context),
    ...createChatApi(context),
    ...createNotificationApi(context),
    /** Returns a random document id. A retry that reuses it cannot create a duplicate. */
    generateId,
    closeApp: () => deleteApp(app),
  };
}
