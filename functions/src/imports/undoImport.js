import {
  buildRegistrationId,
  MAX_CHUNK_RESULT_COUNT,
  splitIntoChunks,
  sumBy,
} from '@feltnight/domain';
import {
  getDocument,
  getClubDocument,
  incrementResultsRevision,
  listDocuments,
  queryClub,
} from '../common/index.js';

// Firestore's `in` filter takes at most 30 values.
const TOURNAMENTS_PER_STEP = 30;
const CONCURRENT_CHECK_COUNT = 50;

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
    const tournamentQuery = queryClub(database, 'tournaments', clubId).where(
      'importId',
      '==',
      importId,
    );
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

// Deletes the import's documents of `collectionName` to which no document of `usedIn` refers.
async function deleteUnused(database, { clubId, importId }, { collectionName, usedIn, field }) {
  const { docs } = await queryClub(database, collectionName, clubId)
    .where('importId', '==', importId)
    .get();
  for (const snapshots of splitIntoChunks(docs, CONCURRENT_CHECK_COUNT)) {
    await Promise.all(
      snapshots.map(async ({ id, ref }) => {
        const uses = await queryClub(database, usedIn, clubId)
          .where(field, '==', id)
          .limit(1)
          .get();
        if (uses.empty) await ref.delete();
      }),
    );
  }
}

/** Removes one batch of the import. Call it again until `isDone`; a repeat changes nothing. */
export async function undoImport({ database }, ids) {
  const importReference = database.doc(`imports/${ids.importId}`);
  if (!(await getDocument(importReference))) return { isDone: true };
  if ((await deleteNextTournaments(database, ids)) > 0) return { isDone: false };

  await deleteUnused(database, ids, {
    collectionName: 'guests',
    usedIn: 'registrations',
    field: 'playerId',
  });
  await deleteUnused(database, ids, {
    collectionName: 'leagues',
    usedIn: 'tournaments',
    field: 'leagueId',
  });
  const batch = database.batch().delete(importReference);
  incrementResultsRevision(database, ids.clubId, batch);
  await batch.commit();
  return { isDone: true };
}
