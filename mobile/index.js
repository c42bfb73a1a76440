// The release entry point. Babel inlines the settings.
import { assertSettings } from '@feltnight/domain/common';
import { registerApp } from './registerApp.js';
import { createPushGateway } from './src/services/createPushGateway.js';

const projectId = process.env.FELTNIGHT_FIREBASE_PROJECT_ID;
const apiKey = process.env.FELTNIGHT_FIREBASE_API_KEY;
const webUrl = process.env.FELTNIGHT_WEB_URL;

assertSettings({
  FELTNIGHT_FIREBASE_PROJECT_ID: projectId,
  FELTNIGHT_FIREBASE_API_KEY: apiKey,
  FELTNIGHT_WEB_URL: webUrl,
});

registerApp({
  firebaseOptions: { projectId, apiKey },
  webUrl,
  sentryDsn: process.env.FELTNIGHT_SENTRY_DSN,
  createPushGateway,
});
