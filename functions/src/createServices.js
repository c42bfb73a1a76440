import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { createMailSender } from './createMailSender.js';

/**
 * Creates what every handler receives as its first argument. `getMailSettings` returns
 * `{ smtpUrl, from }`. It and the URLs are functions because deployed settings are readable
 * only while a request runs.
 */
export function createServices({
  app,
  createPushGateway,
  getMailSettings,
  getWebUrl,
  getUnsubscribeUrl,
}) {
  const database = getFirestore(app);
  return {
    database,
    auth: getAuth(app),
    pushGateway: createPushGateway(database),
    getWebUrl,
    getUnsubscribeUrl,
    getTaskQueue: (functionName) => getFunctions(app).taskQueue(functionName),
    sendMail: createMailSender(getMailSettings),
  };
}
