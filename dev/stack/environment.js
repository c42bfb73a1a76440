import path from 'node:path';
import { createEmulatorServices } from '../../functions/dev/createEmulatorServices.js';
import { HOST, PROJECT_ID } from '../settings.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const DEFAULT_TEST_PORT_OFFSET = 10_000;

export function getTestPortOffset() {
  return Number(process.env.FELTNIGHT_PORT_OFFSET ?? DEFAULT_TEST_PORT_OFFSET);
}

/** Holds the generated configuration, the bundles and the logs of the stack on `ports`. */
export function getStackDirectory(ports) {
  return path.join(ROOT_DIRECTORY, 'dev/dist', `stack-${ports.firestore}`);
}

export function getFunctionSettings(ports) {
  return {
    smtpUrl: `smtp://${HOST}:${ports.smtp}`,
    webUrl: `http://${HOST}:${ports.console}`,
    unsubscribeUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/unsubscribeFromMail`,
  };
}

/** Points this process's Admin SDK at the stack on `ports`, and returns the server's services. */
export function connectToStack(ports) {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${ports.tasks}`,
  });
  return createEmulatorServices({ projectId: PROJECT_ID, ...getFunctionSettings(ports) });
}
