import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';
import { build } from 'vite';
import { HOST } from '../settings.js';
import { getStackDirectory, ROOT_DIRECTORY } from './environment.js';
import { isPortInUse, listenOnPort } from './ports.js';

const BUILD_COMMANDS = {
  console: (outputDirectory) =>
    build({
      configFile: path.join(ROOT_DIRECTORY, 'console/dev/vite.config.js'),
      build: { outDir: outputDirectory, emptyOutDir: true },
      logLevel: 'error',
    }),
  preview: (outputDirectory) =>
    execa({
      cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    })`node dev/buildPreview.js ${outputDirectory}`,
};

// Serves the console under its deployed headers, with the emulators added to `connect-src`.
function setHostingHeaders(response) {
  const { hosting } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  for (const { key, value } of hosting.headers[0].headers) {
    response.setHeader(key, value.replace('connect-src', `connect-src http://${HOST}:*`));
  }
}

async function serveBuild(appName, ports) {
  if (await isPortInUse(ports[appName])) return async () => {};
  const outputDirectory = path.join(getStackDirectory(ports), appName);
  await BUILD_COMMANDS[appName](outputDirectory);
  const setHeaders = appName === 'console' ? setHostingHeaders : undefined;
  const server = createServer(sirv(outputDirectory, { single: true, setHeaders }));
  return listenOnPort(server, ports[appName]);
}

/**
 * Builds and serves the console and the phone preview from their dev entry points, optimized as
 * in a release. `FELTNIGHT_APPS=console` or `preview` limits it to one. Returns a stop function.
 */
export async function serveWebBuilds(ports) {
  const appNames = process.env.FELTNIGHT_APPS?.split(',') ?? Object.keys(BUILD_COMMANDS);
  const stopFunctions = await Promise.all(appNames.map((name) => serveBuild(name, ports)));
  return () => Promise.all(stopFunctions.map((stopServer) => stopServer()));
}
