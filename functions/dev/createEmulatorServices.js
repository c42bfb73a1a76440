import { initializeApp } from 'firebase-admin/app';
import { createServices } from '../src/createServices.js';
import { createFirestorePushGateway } from '../src/notifications/createFirestorePushGateway.js';

/** Creates the services for the emulators that the `…_EMULATOR_HOST` variables name. */
export function createEmulatorServices({ projectId, smtpUrl, webUrl, unsubscribeUrl }) {
  // Without a serviceAccountId, enqueuing a task queries the cloud metadata server.
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  return createServices({
    app: initializeApp({ projectId, serviceAccountId }),
    createPushGateway: createFirestorePushGateway,
    getMailSettings: () => ({ smtpUrl, from: 'Feltnight <hello@feltnight.test>' }),
    getWebUrl: () => webUrl,
    getUnsubscribeUrl: () => unsubscribeUrl,
  });
}
