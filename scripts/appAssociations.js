// The two files with which the web host lets the phone app open its https links.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const APPLICATION_ID = 'app.feltnight';
const FINGERPRINT_PATTERN = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

// iOS takes the first match, and `*` also matches a slash. AndroidManifest.xml has the same paths.
const IOS_PATH_COMPONENTS = [
  { '/': '/join/*' },
  { '/': '/invite/*' },
  { '/': '/clubs/*/tournaments/*/results' },
  { '/': '/clubs/*/tournaments/*/*', exclude: true },
  { '/': '/clubs/*/tournaments/new', exclude: true },
  { '/': '/clubs/*/tournaments/enter-result', exclude: true },
  { '/': '/clubs/*/tournaments/?*' },
  { '/': '/clubs/*/standings' },
  { '/': '/clubs/*/*', exclude: true },
  { '/': '/clubs/new', exclude: true },
  { '/': '/clubs/?*' },
];

function buildAssetLinks(fingerprintList) {
  const fingerprints = fingerprintList.split(',').map((text) => text.trim().toUpperCase());
  const invalidFingerprint = fingerprints.find((text) => !FINGERPRINT_PATTERN.test(text));
  if (invalidFingerprint !== undefined) {
    throw new Error(
      `ANDROID_CERT_FINGERPRINTS must hold SHA-256 fingerprints such as AB:CD:…, not "${invalidFingerprint}".`,
    );
  }
  const target = {
    namespace: 'android_app',
    package_name: APPLICATION_ID,
    sha256_cert_fingerprints: fingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

function buildAppleAssociation(teamId) {
  const details = [{ appIDs: [`${teamId}.${APPLICATION_ID}`], components: IOS_PATH_COMPONENTS }];
  return { applinks: { details } };
}

/** Returns the content of each `.well-known` file whose setting is present, by file name. */
export function buildAppAssociations({ ANDROID_CERT_FINGERPRINTS, APPLE_TEAM_ID }) {
  const files = {};
  if (ANDROID_CERT_FINGERPRINTS)
    files['assetlinks.json'] = buildAssetLinks(ANDROID_CERT_FINGERPRINTS);
  if (APPLE_TEAM_ID) files['apple-app-site-association'] = buildAppleAssociation(APPLE_TEAM_ID);
  return files;
}

export async function writeAppAssociations(siteDirectory, files) {
  const directory = path.join(siteDirectory, '.well-known');
  await mkdir(directory, { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), JSON.stringify(content));
  }
}
