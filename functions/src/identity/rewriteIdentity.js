import { splitIntoChunks } from '@feltnight/domain/common';
import { deleteMatches, incrementResultsRevision, listDocuments } from '../common/index.js';
import { isRename, rewriteMatches } from './documentRewrites.js';
import { listTournamentIds, rewriteTournament } from './tournamentRewrites.js';

const CONCURRENT_TOURNAMENT_COUNT = 8;

/** Returns the clubs that hold a membership or a registration of `userId`, former clubs included. */
export async function listUserClubIds(database, userId) {
  const documentLists = await Promise.all(
    ['memberships', 'registrations'].map((name) =>
      listDocuments(database.collection(name).where('userId', '==', userId).select('clubId')),
    ),
  );
  return [...new Set(documentLists.flat().map(({ clubId }) => clubId))];
}

async function rewriteClubHistory(database, clubId, change) {
  const tournamentIds = await listTournamentIds(database, clubId, change.fromId);
  for (const chunk of splitIntoChunks(tournamentIds, CONCURRENT_TOURNAMENT_COUNT)) {
    await Promise.all(chunk.map((id) => rewriteTournament(database, id, change)));
  }
  // Unconditional, because an interrupted call may already have rewritten every tournament.
  const batch = database.batch();
  incrementResultsRevision(database, clubId, batch);
  await batch.commit();
}

async function rewriteAccountReferences(database, change) {
  const queryByField = (name, field, operator = '==') =>
    database.collection(name).where(field, operator, change.fromId);

  await rewriteMatches(queryByField('messages', 'userId'), change);
  await rewriteMatches(queryByField('tournamentEvents', 'actorId'), change);
  if (isRename(change)) return;
  await rewriteMatches(queryByField('tournaments', 'publishedBy'), change);
  await rewriteMatches(queryByField('messageReports', 'reporterId'), change);
  await rewriteMatches(queryByField('users', 'blockedUserIds', 'array-contains'), change);
  await deleteMatches(queryByField('pushMessages', 'userId'));
  await deleteMatches(queryByField('pushMessages', 'data.senderId'));
}

/**
 * Replaces every copy of the id `fromId` and of that player's name with `identity`
 * (`{ playerId, userId, displayName }`), and has the standings of `clubIds` rebuilt. A guest
 * exists only in the tournaments of one club. Idempotent: repeat the call after a failure.
 */
export async function rewriteIdentity({ database }, { clubIds, fromId, identity, isGuest }) {
  const change = { fromId, identity };
  // First, because the server copies the name of a new registration from the membership.
  if (!isGuest && isRename(change)) {
    await rewriteMatches(database.collection('memberships').where('userId', '==', fromId), change);
  }
  for (const clubId of clubIds) await rewriteClubHistory(database, clubId, change);
  // Last, because it would change the id in results and events apart from their registration.
  if (!isGuest) await rewriteAccountReferences(database, change);
}
