import { existsSync } from 'node:fs';
import path from 'node:path';
import { assertSettings } from '@feltnight/domain';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

export const CLIENT_SETTING_NAMES = [
  'FELTNIGHT_FIREBASE_PROJECT_ID',
  'FELTNIGHT_FIREBASE_API_KEY',
  'FELTNIGHT_WEB_URL',
];

/** Loads `.env` and returns the values of `names`. Exits with one line when any is missing. */
export function requireSettings(names) {
  const settingsPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);
  const settings = Object.fromEntries(names.map((name) => [name, process.env[name]]));
  try {
    assertSettings(settings);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
  return settings;
}
