const { existsSync } = require('node:fs');
const path = require('node:path');

const SETTINGS_PATH = path.resolve(__dirname, '../.env');
const SETTING_NAMES = [
  'FELTNIGHT_FIREBASE_PROJECT_ID',
  'FELTNIGHT_FIREBASE_API_KEY',
  'FELTNIGHT_WEB_URL',
  'FELTNIGHT_SENTRY_DSN',
  'FELTNIGHT_ANDROID_MAPS_KEY',
];

/** Loads the workspace's `.env`, and returns the settings that Babel inlines into the bundle. */
exports.readPhoneSettings = function readPhoneSettings() {
  if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH);
  return Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]]));
};
