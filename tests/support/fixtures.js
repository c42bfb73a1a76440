import { randomUUID } from 'node:crypto';
import { generateJoinCode } from '@feltnight/domain/clubs';
import { createRange, DAY_MS } from '@feltnight/domain/common';
import { buildRegistration } from '@feltnight/domain/tournament';
import {
  buildClub,
  buildMembership,
  buildProfile,
  buildTournament,
  getPlayerName,
} from '@feltnight/domain/testing/builders.js';
import { geohashForLocation } from 'geofire-common';
import {
  convertToStoredFields,
  getDocument,
  readSnapshot,
} from '../../functions/src/common/index.js';
import { deferCleanUp } from './cleanUp.js';
import { database, services } from './stack.js';

export function generateId() {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}

export function readDocument(documentPath) {
  return getDocument(database.doc(documentPath));
}

/**
 * Returns the documents of `collectionPath` whose fields equal every entry of `filters`. Only the
 * first is part of the query, so that a test's own query needs no composite index.
 */
export async function findDocuments(collectionPath, filters = {}) {
  const [queryFilter, ...otherFilters] = Object.entries(filters);
  const collection = database.collection(collectionPath);
  const query = queryFilter ? collection.where(queryFilter[0], '==', queryFilter[1]) : collection;
  const { docs } = await query.get();
  return docs
    .filter((snapshot) => otherFilters.every(([field, value]) => snapshot.get(field) === value))
    .map(readSnapshot);
}

export async function storeDocument(collectionPath, document) {
  await database.doc(`${collectionPath}/${document.id}`).set(convertToStoredFields(document));
  return document;
}

/** Creates an account with a profile. Returns `{ id, email, password, displayName }`. */
export async function createUser({ displayName = 'Maya', ...profileOverrides } = {}) {
  const id = generateId();
  const user = { id, email: `${id}@feltnight.test`, password: 'test-password', displayName };
  const { email, password } = user;
  await services.auth.createUser({ uid: id, email, password, emailVerified: true });
  await storeDocument('users', buildProfile({ id, email, displayName, ...profileOverrides }));
  return user;
}

export function addMember(club, user, overrides) {
  const { id: userId, displayName } = user;
  const fields = {
    clubId: club.id,
    clubName: club.name,
    userId,
    displayName,
    joinedAt: Date.now(),
  };
  return storeDocument('memberships', buildMembership({ ...fields, ...overrides }));
}

// The Tasks emulator retries a running tournament's task every second until the task is stale.
async function stopClocks(clubId) {
  const tournaments = await findDocuments('tournaments', { clubId, state: 'running' });
  await Promise.all(
    tournaments.map(({ id }) =>
      database.doc(`tournaments/${id}`).update({ state: 'paused', pausedRemainingSec: 60 }),
    ),
  );
}

/** Pauses the club's running tournaments after the test. `createClub` calls it by itself. */
export function deferClockStop(clubId) {
  deferCleanUp(() => stopClocks(clubId));
}

/**
 * Creates a club of `memberCount` users named Maya, Priya, Tom and so on. Returns
 * `{ club, members, organiser }`; the organiser is `members[0]`.
 */
export async function createClub({ memberCount = 2, ...overrides } = {}) {
  const fields = buildClub({
    id: generateId(),
    joinCode: generateJoinCode(Math.random),
    memberCount,
    ...overrides,
  });
  const club = { ...fields, geohash: geohashForLocation([fields.lat, fields.lng]) };
  await storeDocument('clubs', club);
  await storeDocument('joinCodes', { id: club.joinCode, clubId: club.id });
  const members = await Promise.all(
    createRange(memberCount).map((index) => createUser({ displayName: getPlayerName(index) })),
  );
  const firstJoinedAt = Date.now() - memberCount * DAY_MS;
  await Promise.all(
    members.map((member, index) =>
      addMember(club, member, {
        role: index === 0 ? 'organiser' : 'player',
        joinedAt: firstJoinedAt + index * DAY_MS,
      }),
    ),
  );
  deferClockStop(club.id);
  return { club, members, organiser: members[0] };
}

/** Creates a tournament scheduled for tomorrow, with a registration and a slot for each player. */
export async function createTournament(club, { players = [], ...overrides } = {}) {
  const tournament = buildTournament({
    id: generateId(),
    clubId: club.id,
    startsAt: Date.now() + DAY_MS,
    // Not announced, so that a test sees only the news that it causes.
    announcedTournamentCount: 0,
    ...overrides,
  });
  const firstRegisteredAt = Date.now() - players.length;
  const batch = database.batch();
  batch.set(database.doc(`tournaments/${tournament.id}`), convertToStoredFields(tournament));
  players.forEach(({ id, displayName }, slotIndex) => {
    const registration = buildRegistration(
      tournament,
      { playerId: id, userId: id, displayName },
      firstRegisteredAt + slotIndex,
    );
    batch.set(
      database.doc(`registrations/${registration.id}`),
      convertToStoredFields({ ...registration, slotIndex }),
    );
    batch.set(database.doc(`tournaments/${tournament.id}/slots/${slotIndex}`), {
      clubId: club.id,
      playerId: id,
    });
  });
  await batch.commit();
  return tournament;
}
