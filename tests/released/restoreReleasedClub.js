// `version-1/` holds what commit 983293e stored for one club: its Firestore documents, and the
// local storage of Maya's console and Priya's phone. Never regenerate or edit those files.
//
// In the running tournament Dev is out in 7th and Elena in 6th, Tom has rebought, and the guest
// Uncle Rob entered late. The console's queue holds Freya's knockout and rebuy, then Uncle Rob's
// knockout.
import { readFileSync } from 'node:fs';
import { deferClockStop, generateId } from '../support/fixtures.js';
import { database, services } from '../support/stack.js';

const PASSWORD = 'test-password';
const ID_PATTERN = /\b[A-Za-z0-9]{20,}\b/g;
const EPOCH_MS_PATTERN = /\b1\d{12}\b/g;

function readFixture(name) {
  return readFileSync(new URL(`version-1/${name}.json`, import.meta.url), 'utf8');
}

function reviveTimestamp(_, value) {
  return value?.timestampMs ? new Date(value.timestampMs) : value;
}

/** Parses the fixtures with new ids, so that tests can share a stack, and with times moved to now. */
function parseFixtures() {
  const texts = ['firestore', 'console', 'phone'].map(readFixture);
  const { capturedAt, documents } = JSON.parse(texts[0]);
  const keys = [...Object.keys(documents), ...Object.keys(JSON.parse(texts[1]))];
  const storedIds = new Set(keys.join(' ').replaceAll('_', ' ').match(ID_PATTERN));
  const newIds = new Map([...storedIds].map((id) => [id, generateId()]));
  const storedIdPattern = new RegExp([...storedIds].join('|'), 'g');
  const shiftMs = Date.now() - capturedAt;
  return texts.map((text) =>
    JSON.parse(
      text
        .replace(EPOCH_MS_PATTERN, (epochMs) => Number(epochMs) + shiftMs)
        .replace(storedIdPattern, (id) => newIds.get(id)),
      reviveTimestamp,
    ),
  );
}

function listCollection(documents, collectionName) {
  return Object.entries(documents)
    .map(([path, fields]) => ({ segments: path.split('/'), fields }))
    .filter(({ segments }) => segments.length === 2 && segments[0] === collectionName)
    .map(({ segments, fields }) => ({ id: segments[1], ...fields }));
}

function indexByField(documents, field) {
  return Object.fromEntries(documents.map((document) => [document[field], document]));
}

/** Stores a copy of the released club. `players` are keyed by name and `tournaments` by title. */
export async function restoreReleasedClub() {
  const [{ documents }, consoleStorage, phoneStorage] = parseFixtures();
  const users = listCollection(documents, 'users').map((user) => ({ ...user, password: PASSWORD }));
  await Promise.all(
    users.map(({ id, email, password }) =>
      services.auth.createUser({ uid: id, email, password, emailVerified: true }),
    ),
  );
  const batch = database.batch();
  Object.entries(documents).forEach(([path, fields]) => batch.set(database.doc(path), fields));
  await batch.commit();

  const [club] = listCollection(documents, 'clubs');
  deferClockStop(club.id);
  return {
    club,
    players: indexByField([...users, ...listCollection(documents, 'guests')], 'displayName'),
    tournaments: indexByField(listCollection(documents, 'tournaments'), 'title'),
    consoleStorage,
    phoneStorage,
  };
}
