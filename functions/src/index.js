import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { createServices } from './createServices.js';
import { createFirestorePushGateway } from './notifications/createFirestorePushGateway.js';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');
const webUrl = defineString('WEB_URL');

const services = createServices({
  app: initializeApp(),
  createPushGateway: createFirestorePushGateway,
  getMailSettings: () => ({ smtpUrl: smtpUrl.value(), from: mailFrom.value() }),
  getWebUrl: () => webUrl.value(),
  // firebase.json rewrites this path to `unsubscribeFromMail`.
  getUnsubscribeUrl: () => `${webUrl.value()}/unsubscribe`,
});

export default createFunctions(services, {
  mailSecrets: [smtpUrl],
  // About a day, like a trigger. Each task schedules the next, so a dropped one ends the chain.
  taskRetryConfig: { maxAttempts: 1440, minBackoffSeconds: 1, maxBackoffSeconds: 60 },
});
