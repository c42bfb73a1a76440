// A `change` is `{ fromId, identity: { playerId, userId, displayName } }`. Each function here is
// idempotent, and reads only documents that refer to the person.
import { listStoredFields } from '@feltnight/domain/accounts';
import { FORMER_PLAYER_NAME, splitIntoChunks } from '@feltnight/domain/common';
import {
  deleteMatches,
  filterByWaitingPlayer,
  getDocument,
  getMembershipReference,
  incrementResultsRevision,
  listDocuments,
  listPlayerRegistrations,
  queryClub,
} from '../common/index.js';
import { rewriteDocument, rewriteMatches } from './documentRewrites.js';
import { listTournamentIds, rewriteTournament } from './tournamentRewrites.js';

const CONCURRENT_TOURNAMENT_COUNT = 8;
const RENAMED_STATUSES = ['active', 'pending'];

/** Returns the clubs that hold a membership or a registration of `userId`, former clubs included. */
export async function listUserClubIds(database, userId) {
  const documentLists = await Promise.all(
    ['memberships', 'registrations'].map((name) =>
      listDocuments(database.collection(name).where('userId', '==', userId).select('clubId')),
    ),
  );
  return [...new Set(documentLists.flat().map(({ clubId }) => clubId))];
}

// Reads the new id's registrations, because an interrupted call may have moved all of the old ones.
async function requestTotalsRebuild(database, clubId, playerId) {
  const registrations = await listPlayerRegistrations(database, { clubId, playerId });
  const tournamentIds = registrations
    .filter(({ finishedAt }) => finishedAt)
    .map(({ tournamentId }) => tournamentId);
  if (tournamentIds.length === 0) return;
  const batch = database.batch();
  incrementResultsRevision(database, clubId, batch, tournamentIds);
  await batch.commit();
}

/** Applies `change` to the club's tournaments that the player entered, and then to its totals. */
export async function rewriteClubHistory(database, clubId, change) {
  const tournamentIds = await listTournamentIds(database, clubId, change.fromId);
  for (const chunk of splitIntoChunks(tournamentIds, CONCURRENT_TOURNAMENT_COUNT)) {
    await Promise.all(chunk.map((id) => rewriteTournament(database, id, change)));
  }
  await requestTotalsRebuild(database, clubId, change.identity.playerId);
}

/**
 * Returns false when the club gets no rename. A waiting list entry is found by the name in the
 * membership, so one transaction renames both.
 */
function renameMembership(database, clubId, change) {
  return database.runTransaction(async (transaction) => {
    const reference = getMembershipReference(database, clubId, change.fromId);
    const membership = await transaction.get(reference);
    if (!RENAMED_STATUSES.includes(membership.get('status'))) return false;
    const tournaments = await transaction.get(
      filterByWaitingPlayer(queryClub(database, 'tournaments', clubId), membership.data()),
    );
    [membership, ...tournaments.docs].forEach((snapshot) =>
      rewriteDocument(snapshot, change, transaction),
    );
    return true;
  });
}

async function renameMember(database, { clubId, userId, displayName }) {
  const change = { fromId: userId, identity: { playerId: userId, userId, displayName } };
  // First, because the server copies the name of a new registration from the membership.
  if (!(await renameMembership(database, clubId, change))) return;
  await rewriteClubHistory(database, clubId, change);
  for (const { collectionName, field } of listStoredFields('nameCopyFields')) {
    const query = queryClub(database, collectionName, clubId).where(field, '==', userId);
    await rewriteMatches(query, change);
  }
}

/**
 * Copies the profile's name to those of `clubIds` where the user is active or pending. It repeats
 * until the name is the same after a pass as before it, so overlapping renames end on the latest.
 */
export async function copyDisplayName(database, { userId, clubIds }) {
  const profileReference = database.doc(`users/${userId}`);
  let copiedName = null;
  let profile = await getDocument(profileReference);
  while (profile && profile.displayName !== copiedName) {
    copiedName = profile.displayName;
    for (const clubId of clubIds) {
      await renameMember(database, { clubId, userId, displayName: copiedName });
    }
    profile = await getDocument(profileReference);
  }
}

/** Replaces the user with the former player `formerPlayerId`, or deletes what was theirs alone. */
export async function anonymizeUser(database, { userId, displayName, formerPlayerId, clubIds }) {
  const identity = { playerId: formerPlayerId, userId: null, displayName: FORMER_PLAYER_NAME };
  const change = { fromId: userId, identity };
  const listQueries = (key, operator) =>
    listStoredFields(key).map(({ collectionName, field }) =>
      database.collection(collectionName).where(field, operator, userId),
    );

  for (const clubId of clubIds) await rewriteClubHistory(database, clubId, change);
  // After the history, because they would change the id in a result apart from its registration.
  const referenceQueries = [
    filterByWaitingPlayer(database.collection('tournaments'), { userId, displayName }),
    ...listQueries('nameCopyFields', '=='),
    ...listQueries('userIdFields', '=='),
    ...listQueries('userIdListFields', 'array-contains'),
  ];
  for (const query of referenceQueries) await rewriteMatches(query, change);
  for (const query of listQueries('ownerFields', '==')) await deleteMatches(query);
}
