// Imported by the dev entry points of both apps, so it must not use Node's modules.

export const PROJECT_ID = 'demo-feltnight';
export const HOST = '127.0.0.1';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

const BASE_PORTS = {
  console: 5173,
  preview: 8082,
  inbox: 8025,
  smtp: 2525,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  tasks: 9499,
  eventarc: 9299,
  hub: 4400,
  logging: 4500,
};

export const METRO_PORT = 8081;

/** Returns the ports of one stack. `npm run dev` uses offset 0, and the tests use another. */
export function getPorts(portOffset = 0) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}

/** Browser tests set `globalThis.feltnightPorts` to point a page at their own stack. */
export function getClientPorts() {
  return globalThis.feltnightPorts ?? getPorts();
}
