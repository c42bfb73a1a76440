import { createWriteStream } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { createFunctionsBundler } from '../../functions/bundle.js';
import { HOST, PROJECT_ID } from '../settings.js';
import { getFunctionSettings, getStackDirectory, ROOT_DIRECTORY } from './environment.js';

const READY_TEXT = 'All emulators ready';
// The Functions emulator starts one process for each concurrent request to a function.
const MAX_CONCURRENT_REQUEST_COUNT = 3;
const CALLABLE_NAMES = [
  'executeTournamentCommand',
  'executeClubOperation',
  'executeAccountOperation',
];

async function writeJson(filePath, value) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

async function prepareStackDirectory(directory, ports) {
  const buildAddress = (name) => ({ host: HOST, port: ports[name] });
  await writeJson(path.join(directory, 'firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: buildAddress('auth'),
      firestore: { ...buildAddress('firestore'), websocketPort: ports.firestoreWebsocket },
      functions: buildAddress('functions'),
      tasks: buildAddress('tasks'),
      eventarc: buildAddress('eventarc'),
      hub: buildAddress('hub'),
      logging: buildAddress('logging'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // A recent `motd.fetched` keeps the CLI from requesting its daily message.
  await writeJson(path.join(directory, 'config/configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  const { smtpUrl, webUrl, unsubscribeUrl } = getFunctionSettings(ports);
  await writeFile(
    path.join(directory, 'functions/.env'),
    `SMTP_URL=${smtpUrl}\nWEB_URL=${webUrl}\nUNSUBSCRIBE_URL=${unsubscribeUrl}\n`,
  );

  // The CLI refuses paths outside its project directory.
  for (const [linkName, targetName] of [
    ['firestore.rules', 'firestore.rules'],
    ['functions/node_modules', 'node_modules'],
  ]) {
    await rm(path.join(directory, linkName), { force: true });
    await symlink(path.join(ROOT_DIRECTORY, targetName), path.join(directory, linkName));
  }
}

function waitUntilReady(subprocess, logPath) {
  return new Promise((resolve, reject) => {
    subprocess.all.on('data', (chunk) => {
      if (String(chunk).includes(READY_TEXT)) resolve();
      if (String(chunk).includes('Failed to load function definition')) {
        reject(new Error(`The functions failed to load. See ${logPath}`));
      }
    });
    subprocess.then(() => reject(new Error(`The emulators failed to start. See ${logPath}`)));
  });
}

// A process takes seconds to start, which a first request would otherwise wait for.
async function startCallableProcesses(ports) {
  for (const name of CALLABLE_NAMES) {
    const url = `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
    const sendPreflight = () => fetch(url, { method: 'OPTIONS' });
    await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUEST_COUNT }, sendPreflight));
  }
}

/**
 * Starts the Auth, Firestore, Functions and Tasks emulators. With `dataDirectory`, data is loaded
 * from it and saved to it on stop. Returns `{ stop, exit, logPath }`.
 */
export async function startEmulators({ ports, dataDirectory, shouldWatch = false }) {
  const directory = getStackDirectory(ports);
  const bundler = await createFunctionsBundler({
    entryPath: 'dev/index.js',
    outputDirectory: path.join(directory, 'functions'),
  });
  await bundler.rebuild();
  if (shouldWatch) await bundler.watch();
  await prepareStackDirectory(directory, ports);
  await mkdir(path.join(directory, 'tmp'), { recursive: true });

  const subprocess = execa(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions,tasks',
      `--project=${PROJECT_ID}`,
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    {
      cwd: directory,
      all: true,
      buffer: false,
      reject: false,
      stdin: 'ignore',
      // Its own process group keeps Ctrl-C from reaching it twice, which would skip the export.
      detached: Boolean(dataDirectory),
      env: {
        XDG_CONFIG_HOME: path.join(directory, 'config'),
        TMPDIR: path.join(directory, 'tmp'),
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_REQUEST_COUNT),
      },
    },
  );
  const logPath = path.join(directory, 'emulators.log');
  subprocess.all.pipe(createWriteStream(logPath));
  const interruptEmulators = () => process.kill(subprocess.pid, 'SIGINT');
  process.once('exit', interruptEmulators);
  const exit = subprocess.then(() => process.off('exit', interruptEmulators));

  async function stopEmulators() {
    if (subprocess.exitCode === null && subprocess.signalCode === null) interruptEmulators();
    await Promise.all([exit, bundler.dispose()]);
  }

  try {
    await waitUntilReady(subprocess, logPath);
    await startCallableProcesses(ports);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return { stop: stopEmulators, exit, logPath };
}
