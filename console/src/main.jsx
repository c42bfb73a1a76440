// The release entry point.
import { assertSettings } from '@feltnight/domain/common';
import { startConsole } from './startConsole.jsx';

const projectId = import.meta.env.FELTNIGHT_FIREBASE_PROJECT_ID;
const apiKey = import.meta.env.FELTNIGHT_FIREBASE_API_KEY;

assertSettings({ FELTNIGHT_FIREBASE_PROJECT_ID: projectId, FELTNIGHT_FIREBASE_API_KEY: apiKey });

startConsole({
  firebaseOptions: { projectId, apiKey },
  operator: {
    name: import.meta.env.FELTNIGHT_OPERATOR_NAME,
    email: import.meta.env.FELTNIGHT_OPERATOR_EMAIL,
  },
  storeUrls: {
    ios: import.meta.env.FELTNIGHT_APP_STORE_URL,
    android: import.meta.env.FELTNIGHT_PLAY_STORE_URL,
  },
});
