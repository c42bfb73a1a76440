import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { buildAppAssociations } from './appAssociations.js';
import { ROOT_DIRECTORY } from './settings.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const CLUB_PATH = '/clubs/abcdefghij0123456789';
const TOURNAMENT_PATH = `${CLUB_PATH}/tournaments/ABCDEFGHIJ0123456789`;

function isOpenedOnIos(pathname) {
  const files = buildAppAssociations({ APPLE_TEAM_ID: 'TEAM123456' });
  const match = files['apple-app-site-association'].applinks.details[0].components.find(
    (component) => {
      const pattern = component['/'].replaceAll('?', '.').replaceAll('*', '.*');
      return new RegExp(`^${pattern}$`).test(pathname);
    },
  );
  return Boolean(match) && !match.exclude;
}

function isOpenedOnAndroid(pathname) {
  const manifestPath = path.join(ROOT_DIRECTORY, 'mobile/android/app/src/main/AndroidManifest.xml');
  const filters = readFileSync(manifestPath, 'utf8').matchAll(/android:path(\w+)="(.+?)"/g);
  return [...filters].some(([, kind, value]) =>
    kind === 'Prefix' ? pathname.startsWith(value) : new RegExp(`^${value}$`).test(pathname),
  );
}

describe.each([
  ['iOS', isOpenedOnIos],
  ['Android', isOpenedOnAndroid],
])('%s', (_, isOpenedInApp) => {
  test.each([
    '/join/RVR234',
    '/invite/abcdefghij0123456789',
    CLUB_PATH,
    `${CLUB_PATH}/standings`,
    TOURNAMENT_PATH,
    `${TOURNAMENT_PATH}/results`,
  ])('opens %s in the app', (pathname) => expect(isOpenedInApp(pathname)).toBe(true));

  test.each([
    '/',
    '/link',
    '/privacy',
    '/clubs/new',
    `${CLUB_PATH}/members`,
    `${CLUB_PATH}/tournaments`,
    `${CLUB_PATH}/tournaments/new`,
    `${CLUB_PATH}/tournaments/enter-result`,
    `${TOURNAMENT_PATH}/control`,
  ])('leaves %s to the browser', (pathname) => expect(isOpenedInApp(pathname)).toBe(false));
});

test("names each of Android's signing certificates", () => {
  const settings = { ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}` };
  expect(buildAppAssociations(settings)['assetlinks.json'][0].target).toMatchObject({
    package_name: 'app.feltnight',
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
  });
});

test('refuses a malformed fingerprint by name', () => {
  expect(() => buildAppAssociations({ ANDROID_CERT_FINGERPRINTS: 'AB:CD' })).toThrow(
    'ANDROID_CERT_FINGERPRINTS',
  );
});

test('writes no file for a platform without its setting', () => {
  expect(buildAppAssociations({})).toEqual({});
});
