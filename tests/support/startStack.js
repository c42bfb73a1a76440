import { getPorts } from '../../dev/settings.js';
import { ensureBackend } from '../../dev/stack/backend.js';
import { getTestPortOffset } from '../../dev/stack/environment.js';
import { serveWebBuilds } from '../../dev/stack/webBuilds.js';

/** Starts whichever of the backend and the two web apps is not running. Returns a stop function. */
export default async function startStack() {
  const ports = getPorts(getTestPortOffset());
  const stopBackend = await ensureBackend(ports);
  const stopWebBuilds = await serveWebBuilds(ports);
  return () => Promise.all([stopWebBuilds(), stopBackend()]);
}
