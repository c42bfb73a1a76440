import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/browser.js';
import { getWorkerCount } from './support/workers.js';
import { getTestPortOffset } from '../dev/stack/environment.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `dist/results-${getTestPortOffset()}`,
  globalSetup: './support/startStack.js',
  fullyParallel: true,
  workers: getWorkerCount(),
  // The emulator can lose a write that a trigger commits while a screen opens its listener. A test
  // that passes only on its retry is reported as flaky.
  retries: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
