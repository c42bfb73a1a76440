import { buildRegistrationId, splitIntoChunks, sumBy } from '@feltnight/domain/common';
import { MAX_CHUNK_RESULT_COUNT } from '@feltnight/domain/imports';
import {
  deleteIfUnreferenced,
  deleteUnregisteredGuest,
  getClubDocument,
  getDocument,
  incrementResultsRevision,
  listDocuments,
  queryClub,
} from '../common/index.js';

// Firestore's `in` filter takes at most 30 values.
const TOURNAMENTS_PER_STEP = 30;
const CONCURRENT_DELETE_COUNT = 50;

function queryImported(database, collectionName, { clubId, importId }) {
  return queryClub(database, collectionName, clubId).where('importId', '==', importId);
}

// A commit is limited to 10 MiB, and a delete counts the document's index entries too.
function takeWithinResultLimit(tournaments) {
  let resultCount = 0;
  return tournaments.filter(({ results }) => {
    resultCount += results.length;
    return resultCount <= MAX_CHUNK_RESULT_COUNT;
  });
}

// Returns the number of tournaments that it deleted, each with its registrations and events.
function deleteNextTournaments(database, { clubId, importId }) {
  return database.runTransaction(async (transaction) => {
    const storedImport = await getClubDocument(
      database.doc(`imports/${importId}`),
      clubId,
      transaction,
    );
    const tournamentQuery = queryImported(database, 'tournaments', { clubId, importId });
    const tournaments = takeWithinResultLimit(
      await listDocuments(tournamentQuery.limit(TOURNAMENTS_PER_STEP), transaction),
    );
    if (tournaments.length === 0) return 0;
    const tournamentIds = tournaments.map(({ id }) => id);
    const events = await transaction.get(
      database.collection('tournamentEvents').where('tournamentId', 'in', tournamentIds),
    );

    events.forEach(({ ref }) => transaction.delete(ref));
    for (const { id, results } of tournaments) {
      transaction.delete(database.doc(`tournaments/${id}`));
      results.forEach(({ playerId }) =>
        transaction.delete(database.doc(`registrations/${buildRegistrationId(id, playerId)}`)),
      );
    }
    transaction.update(database.doc(`imports/${importId}`), {
      isComplete: false,
      tournamentCount: storedImport.tournamentCount - tournaments.length,
      resultCount: storedImport.resultCount - sumBy(tournaments, ({ results }) => results.length),
    });
    return tournaments.length;
  });
}

function deleteUnusedLeague(database, { clubId, leagueId }) {
  return deleteIfUnreferenced(database.doc(`leagues/${leagueId}`), {
    clubId,
    collectionName: 'tournaments',
    field: 'leagueId',
  });
}

// A guest or a league that another tournament has used since the import is kept.
async function deleteGuestsAndLeagues(database, { clubId, importId }) {
  const listImported = (collectionName) =>
    listDocuments(queryImported(database, collectionName, { clubId, importId }).select());
  for (const guests of splitIntoChunks(await listImported('guests'), CONCURRENT_DELETE_COUNT)) {
    await Promise.all(
      guests.map(({ id: guestId }) => deleteUnregisteredGuest(database, { clubId, guestId })),
    );
  }
  for (const { id: leagueId } of await listImported('leagues')) {
    await deleteUnusedLeague(database, { clubId, leagueId });
  }
}

/** Removes one batch of the import. Call it again until `isDone`; a repeat changes nothing. */
export async function undoImport({ database }, ids) {
  const importReference = database.doc(`imports/${ids.importId}`);
  if (!(await getDocument(importReference))) return { isDone: true };
  if ((await deleteNextTournaments(database, ids)) > 0) return { isDone: false };

  await deleteGuestsAndLeagues(database, ids);
  const batch = database.batch().delete(importReference);
  incrementResultsRevision(database, ids.clubId, batch);
  await batch.commit();
  return { isDone: true };
}
