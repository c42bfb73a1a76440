import { createFunctions } from '../src/createFunctions.js';
import { createEmulatorServices } from './createEmulatorServices.js';

const services = createEmulatorServices({
  projectId: process.env.GCLOUD_PROJECT,
  smtpUrl: process.env.SMTP_URL,
  webUrl: process.env.WEB_URL,
  unsubscribeUrl: process.env.UNSUBSCRIBE_URL,
});

export default createFunctions(services, {
  mailSecrets: [],
  // The Tasks emulator ignores scheduleTime, so an early task is retried every second until due.
  taskRetryConfig: { maxAttempts: 1_000_000, minBackoffSeconds: 1, maxBackoffSeconds: 1 },
});
