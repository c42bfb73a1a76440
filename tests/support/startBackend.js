import { getPorts } from '../../dev/settings.js';
import { ensureBackend } from '../../dev/stack/backend.js';
import { getTestPortOffset } from '../../dev/stack/environment.js';

export default function startBackend() {
  return ensureBackend(getPorts(getTestPortOffset()));
}
