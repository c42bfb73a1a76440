import { existsSync } from 'node:fs';
import path from 'node:path';
import { assertSettings } from '@feltnight/domain/common';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

const CLIENT_SETTING_NAMES = [
  'FELTNIGHT_FIREBASE_PROJECT_ID',
  'FELTNIGHT_FIREBASE_API_KEY',
  'FELTNIGHT_WEB_URL',
];

// Links are built by appending a path to the value.
function assertWebUrl(webUrl) {
  if (!/^https:\/\/[^/]+$/.test(webUrl)) {
    throw new Error(
      `FELTNIGHT_WEB_URL must be an https origin without a trailing slash, not "${webUrl}".`,
    );
  }
}

/**
 * Loads `.env`, and returns the settings that every release needs and those of `extraNames`. Exits
 * with one line when any is missing or malformed.
 */
export function requireSettings(extraNames) {
  const settingsPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);
  const settings = Object.fromEntries(
    [...CLIENT_SETTING_NAMES, ...extraNames].map((name) => [name, process.env[name]]),
  );
  try {
    assertSettings(settings);
    assertWebUrl(settings.FELTNIGHT_WEB_URL);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
  return settings;
}
