import { execa } from 'execa';
import { expect, test } from 'vitest';

const SETTINGS = {
  FELTNIGHT_FIREBASE_PROJECT_ID: 'demo-release',
  FELTNIGHT_FIREBASE_API_KEY: 'key',
  FELTNIGHT_WEB_URL: 'https://feltnight.test',
};

function checkSettings({ extraNames = [], overrides }) {
  const options = { cwd: import.meta.dirname, env: { ...SETTINGS, ...overrides }, reject: false };
  return execa(options)`node checkSettings.js ${extraNames}`;
}

const buildFailure = (name) => ({ exitCode: 1, stderr: expect.stringContaining(name) });

test('complete settings pass', async () => {
  expect(await checkSettings({})).toMatchObject({ exitCode: 0 });
});

test('a missing setting fails and is named', async () => {
  expect(await checkSettings({ extraNames: ['UNSET_SETTING'] })).toMatchObject(
    buildFailure('UNSET_SETTING'),
  );
});

test.each(['https://feltnight.test/', 'http://feltnight.test', 'feltnight.test'])(
  'the web address %s fails and is named',
  async (webUrl) => {
    expect(await checkSettings({ overrides: { FELTNIGHT_WEB_URL: webUrl } })).toMatchObject(
      buildFailure('FELTNIGHT_WEB_URL'),
    );
  },
);
