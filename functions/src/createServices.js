import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';

/**
 * Creates what every handler receives as its first argument. `getMailSettings` returns
 * `{ smtpUrl, from }`. It and `getWebUrl` are functions because deployed settings are readable
 * only while a request runs.
 */
export function createServices({ app, createPushGateway, getMailSettings, getWebUrl }) {
  const database = getFirestore(app);
  return {
    database,
    auth: getAuth(app),
    pushGateway: createPushGateway(database),
    getWebUrl,
    getTaskQueue: (functionName) => getFunctions(app).taskQueue(functionName),
    async sendMail(message) {
      // Loaded on first use, to keep it out of every other function's cold start.
      const { createTransport } = await import('nodemailer');
      const { smtpUrl, from } = getMailSettings();
      await createTransport(smtpUrl).sendMail({ from, ...message });
    },
  };
}
