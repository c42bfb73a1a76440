import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { execa } from 'execa';
import { HOST, METRO_PORT } from '../settings.js';
import { ROOT_DIRECTORY } from './environment.js';
import { isPortInUse } from './ports.js';

const POLL_INTERVAL_MS = 200;

function startServer(workspace, [command, ...args]) {
  return execa(command, args, {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    preferLocal: true,
    reject: false,
    stdio: ['ignore', 'ignore', 'inherit'],
    // Its own process group keeps Ctrl-C from reaching it before `stop` does.
    detached: true,
  });
}

async function waitForPort(port) {
  while (!(await isPortInUse(port))) await waitForTimeout(POLL_INTERVAL_MS);
}

/** Starts Vite, Metro for devices and Metro for the preview. `failure` rejects when one exits. */
export function startDevServers(ports) {
  const buildAddressFlags = (port) => ['--host', HOST, '--port', String(port)];
  const servers = [
    startServer('console', ['vite', '--config', 'dev/vite.config.js']),
    startServer('mobile', [
      'react-native',
      'start',
      '--no-interactive',
      ...buildAddressFlags(METRO_PORT),
    ]),
    startServer('mobile', [
      'metro',
      'serve',
      '--config',
      'dev/metro.preview.config.js',
      ...buildAddressFlags(ports.preview),
    ]),
  ];
  const failure = Promise.race(servers).then(({ command }) => {
    throw new Error(`"${command}" stopped.`);
  });
  // The caller awaits it only once the backend has started.
  failure.catch(() => {});

  return {
    failure,
    /** Also requests the preview's bundle, so that the first page load is quick. */
    async waitUntilReady() {
      await Promise.all([ports.console, METRO_PORT, ports.preview].map(waitForPort));
      const response = await fetch(
        `http://${HOST}:${ports.preview}/dev/preview.bundle?platform=web`,
      );
      const body = await response.text();
      if (!response.ok) {
        console.error(`The phone preview failed to bundle: ${JSON.parse(body).message}`);
      }
    },
    stop() {
      servers.forEach((server) => server.kill());
      return Promise.all(servers);
    },
  };
}
