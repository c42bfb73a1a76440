// Keeps the tests' backend running, so that repeated test runs skip its start-up.
import { getPorts } from './settings.js';
import { startBackend } from './stack/backend.js';
import { getTestPortOffset } from './stack/environment.js';

const backend = await startBackend({ ports: getPorts(getTestPortOffset()), shouldWatch: true });
console.log(`Test emulators are ready (process ${process.pid}). Log: ${backend.logPath}`);
process.once('SIGINT', backend.stop);
process.once('SIGTERM', backend.stop);
await backend.exit;
