import {
  buildMembershipId,
  buildRegistrationId,
  convertTimestampsToMillis,
  RefusalError,
} from '@feltnight/domain/common';

/** Returns `{ id, ...fields }` with timestamps as epoch milliseconds, or null when missing. */
export function readSnapshot(snapshot) {
  return snapshot?.exists
    ? { id: snapshot.id, ...convertTimestampsToMillis(snapshot.data()) }
    : null;
}

/** Returns the document `before` and `after` a trigger's `event`, each null where it is missing. */
export function readChange({ id, data }) {
  return { eventId: id, before: readSnapshot(data.before), after: readSnapshot(data.after) };
}

/** Reads `reference`, inside `transaction` when one is given. */
export async function getDocument(reference, transaction) {
  return readSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Runs `query`, inside `transaction` when one is given. */
export async function listDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(readSnapshot);
}

/** The inverse of `readSnapshot`: drops `id` and stores top-level `…At` numbers as timestamps. */
export function convertToStoredFields(document) {
  return Object.fromEntries(
    Object.entries(document)
      .filter(([key]) => key !== 'id')
      .map(([key, value]) => [
        key,
        key.endsWith('At') && typeof value === 'number' ? new Date(value) : value,
      ]),
  );
}

export function assertInClub(document, { path }, clubId) {
  if (document?.clubId === clubId) return;
  throw new RefusalError('not-found', "That doesn't exist in this club any more.", {
    path,
    clubId,
  });
}

/** Reads `reference`, and refuses unless the document exists and belongs to `clubId`. */
export async function getClubDocument(reference, clubId, transaction) {
  const document = await getDocument(reference, transaction);
  assertInClub(document, reference, clubId);
  return document;
}

/**
 * Like `getClubDocument`, but returns null for a missing document, so that a create or a delete
 * can be repeated.
 */
export async function findClubDocument(reference, clubId, transaction) {
  const document = await getDocument(reference, transaction);
  if (document) assertInClub(document, reference, clubId);
  return document;
}

/** Reads the profile of `userId`, and refuses when it has none yet. */
export async function getProfile(database, userId, transaction) {
  const profile = await getDocument(database.doc(`users/${userId}`), transaction);
  if (!profile) throw new RefusalError('profile-missing', 'Choose your display name first.');
  return profile;
}

export function getMembershipReference(database, clubId, userId) {
  return database.doc(`memberships/${buildMembershipId(clubId, userId)}`);
}

export function getRegistrationReference(database, tournamentId, playerId) {
  return database.doc(`registrations/${buildRegistrationId(tournamentId, playerId)}`);
}

export function queryRegistrations(database, tournamentId) {
  return database.collection('registrations').where('tournamentId', '==', tournamentId);
}

export function queryClub(database, collectionName, clubId) {
  return database.collection(collectionName).where('clubId', '==', clubId);
}

export function queryActiveMemberships(database, clubId) {
  return queryClub(database, 'memberships', clubId).where('status', '==', 'active');
}

export function queryOrganisers(database, clubId) {
  return queryActiveMemberships(database, clubId).where('role', '==', 'organiser');
}

export function querySeriesTournaments(database, { clubId, seriesId }) {
  return queryClub(database, 'tournaments', clubId).where('seriesId', '==', seriesId);
}

export function queryLeagueTournaments(database, { id, clubId }) {
  return queryClub(database, 'tournaments', clubId).where('leagueId', '==', id);
}

/** Selects the league's tournaments that are scheduled or in progress. */
export function queryOpenTournaments(database, league) {
  return queryLeagueTournaments(database, league)
    .where('state', 'in', ['scheduled', 'running', 'paused'])
    .select('leagueId', 'state', 'title');
}
