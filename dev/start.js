// `npm run dev`: the backend with demo data, the console, Metro and the phone's browser preview.
import path from 'node:path';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { getPorts, HOST, METRO_PORT } from './settings.js';
import { startBackend } from './stack/backend.js';
import { startDevServers } from './stack/devServers.js';
import { connectToStack, ROOT_DIRECTORY } from './stack/environment.js';
import { assertPrerequisites } from './stack/prerequisites.js';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/emulator-data');

const ports = getPorts();

function printAddresses() {
  const logins = DEMO_LOGINS.map(({ email, description }) => `  ${email.padEnd(24)}${description}`);
  console.log(`
Feltnight is running.

  Console        http://${HOST}:${ports.console}
  Phone preview  http://${HOST}:${ports.preview}
  Mail inbox     http://${HOST}:${ports.inbox}
  Metro          http://${HOST}:${METRO_PORT}

Test logins, all with the password ${DEMO_PASSWORD}:

${logins.join('\n')}

Ctrl-C stops everything and keeps the data. Delete .local/ to start again.`);
}

async function runUntilInterrupted() {
  // Stays subscribed, so that a second signal cannot cut the saving of the data short.
  const interruption = new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve));
  });
  await assertPrerequisites({ ...ports, metro: METRO_PORT });

  console.log('Starting the emulators and the bundlers. The first start takes about a minute.');
  const devServers = startDevServers(ports);
  let backend;
  try {
    backend = await startBackend({ ports, dataDirectory: DATA_DIRECTORY, shouldWatch: true });
    await seedDemoData(connectToStack(ports));
    const backendFailure = backend.exit.then(() => {
      throw new Error(`The emulators stopped. See ${backend.logPath}`);
    });
    const termination = Promise.race([interruption, devServers.failure, backendFailure]);
    await Promise.race([devServers.waitUntilReady().then(printAddresses), termination]);
    await termination;
  } finally {
    console.log('\nStopping and saving the data…');
    await Promise.all([devServers.stop(), backend?.stop()]);
  }
}

try {
  await runUntilInterrupted();
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
