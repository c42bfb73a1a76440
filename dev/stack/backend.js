import { startEmulators } from './emulators.js';
import { startMailServer } from './mailServer.js';
import { isPortInUse } from './ports.js';

/** Starts the emulators and the mail server. Returns `{ stop, exit, logPath }`. */
export async function startBackend(options) {
  const emulators = await startEmulators(options);
  const stopMailServer = await startMailServer(options.ports);
  return { ...emulators, stop: () => Promise.all([emulators.stop(), stopMailServer()]) };
}

/** Starts a backend on `ports` unless one runs there. Returns a function that undoes that. */
export async function ensureBackend(ports) {
  if (await isPortInUse(ports.inbox)) return async () => {};
  return (await startBackend({ ports })).stop;
}
