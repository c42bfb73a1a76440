import { initializeApp } from 'firebase-admin/app';
import { createServices } from '../src/createServices.js';
import { createFirestorePushGateway } from '../src/notifications/createFirestorePushGateway.js';

// The Admin SDK's own limit for one transaction.
const MAX_ATTEMPT_COUNT = 5;

// The SDK retries a transaction that lost a lock when the error says "transaction has expired".
// The emulator words that error differently. Remove this once the two agree.
function retryClosedTransactions(database) {
  const runTransaction = database.runTransaction.bind(database);
  database.runTransaction = async (...parameters) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runTransaction(...parameters);
      } catch (error) {
        const isClosed = error.message.includes('Transaction is invalid or closed');
        if (!isClosed || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}

/** Creates the services for the emulators that the `…_EMULATOR_HOST` variables name. */
export function createEmulatorServices({ projectId, smtpUrl, webUrl, unsubscribeUrl }) {
  // Without a serviceAccountId, enqueuing a task queries the cloud metadata server.
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  const services = createServices({
    app: initializeApp({ projectId, serviceAccountId }),
    createPushGateway: createFirestorePushGateway,
    getMailSettings: () => ({ smtpUrl, from: 'Feltnight <hello@feltnight.test>' }),
    getWebUrl: () => webUrl,
    getUnsubscribeUrl: () => unsubscribeUrl,
  });
  retryClosedTransactions(services.database);
  return services;
}
