import { defineConfig } from 'vitest/config';
import { getWorkerCount } from './tests/support/workers.js';

const emulatorSettings = {
  globalSetup: 'tests/support/startBackend.js',
  maxWorkers: getWorkerCount(),
  testTimeout: 90_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 60_000 } },
};

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,api,theme,functions,dev,scripts,bench}/**/*.test.js'],
          exclude: ['**/node_modules/**', '**/dist/**'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'console',
          include: ['console/src/**/*.test.{js,jsx}', 'state/src/**/*.test.{js,jsx}'],
          environment: 'jsdom',
          setupFiles: 'console/testing/setup.js',
          testTimeout: 60_000,
        },
      },
      { test: { name: 'indexes', include: ['tests/indexes/*.test.js'], ...emulatorSettings } },
      { test: { name: 'rules', include: ['tests/rules/**/*.test.js'], ...emulatorSettings } },
      {
        test: {
          name: 'integration',
          include: ['tests/integration/**/*.test.js'],
          setupFiles: 'tests/support/cleanUpAfterEach.js',
          ...emulatorSettings,
        },
      },
    ],
  },
});
