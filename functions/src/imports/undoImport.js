import { splitIntoChunks, sumBy } from '@feltnight/domain/common';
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
import { restoreReplacedVersion, writeTournament } from './replacedVersions.js';

// Firestore's `in` filter takes at most 30 values.
const TOURNAMENTS_PER_STEP = 30;
const CONCURRENT_DELETE_COUNT = 50;

// A commit is limited to 10 MiB, and a delete counts the document's index entries too.
function takeWithinResultLimit(tournaments) {
  let resultCount = 0;
  return tournaments.filter(({ results }) => {
    resultCount += results.length;
    return resultCount <= MAX_CHUNK_RESULT_COUNT;
  });
}

async function listOtherImportIds(database, { clubId, importId }) {
  const imports = await listDocuments(queryClub(database, 'imports', clubId).select('isUndoing'));
  return imports.filter(({ id, isUndoing }) => id !== importId && !isUndoing).map(({ id }) => id);
}

// Deletes each tournament with its registrations and events, or restores the one it replaced.
async function revertTournaments(database, { tournaments, otherImportIds }, transaction) {
  const tournamentIds = tournaments.map(({ id }) => id);
  const readDependents = (name) =>
    transaction.get(
      database.collection(name).where('tournamentId', 'in', tournamentIds).select('tournamentId'),
    );
  const [registrations, events] = await Promise.all(
    ['registrations', 'tournamentEvents'].map(readDependents),
  );
  for (const tournament of tournaments) {
    const restored = restoreReplacedVersion(tournament, otherImportIds);
    const isRestored = ({ id }) => restored?.registrations.some((other) => other.id === id);
    [...registrations.docs, ...(restored ? [] : events.docs)]
      .filter((snapshot) => snapshot.get('tournamentId') === tournament.id && !isRestored(snapshot))
      .forEach(({ ref }) => transaction.delete(ref));
    if (restored) writeTournament(database, restored, transaction);
    else transaction.delete(database.doc(`tournaments/${tournament.id}`));
  }
}

// Returns the number of tournaments that it reverted. Each step has the standings rebuilt, so
// they are right if no further step follows.
function revertNextTournaments(database, { clubId, importId, otherImportIds }) {
  return database.runTransaction(async (transaction) => {
    const importReference = database.doc(`imports/${importId}`);
    const storedImport = await getClubDocument(importReference, clubId, transaction);
    const tournamentQuery = queryClub(database, 'tournaments', clubId)
      .where('importId', '==', importId)
      .limit(TOURNAMENTS_PER_STEP);
    const tournaments = takeWithinResultLimit(await listDocuments(tournamentQuery, transaction));
    if (tournaments.length === 0) return 0;

    await revertTournaments(database, { tournaments, otherImportIds }, transaction);
    const resultCount = sumBy(tournaments, ({ results }) => results.length);
    transaction.update(importReference, {
      isUndoing: true,
      tournamentCount: storedImport.tournamentCount - tournaments.length,
      resultCount: Math.max(0, storedImport.resultCount - resultCount),
    });
    const tournamentIds = tournaments.map(({ id }) => id);
    incrementResultsRevision(database, clubId, transaction, tournamentIds);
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

// A guest or a league that another tournament uses is kept. A later undo deletes it once unused.
async function deleteGuestsAndLeagues(database, { clubId, otherImportIds }) {
  async function listImported(collectionName) {
    const query = queryClub(database, collectionName, clubId).where('importId', '>', '');
    const documents = await listDocuments(query.select('importId'));
    return documents.filter(({ importId }) => !otherImportIds.includes(importId));
  }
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
  const request = { ...ids, otherImportIds: await listOtherImportIds(database, ids) };
  if ((await revertNextTournaments(database, request)) > 0) return { isDone: false };

  await deleteGuestsAndLeagues(database, request);
  const batch = database.batch().delete(importReference);
  incrementResultsRevision(database, ids.clubId, batch);
  await batch.commit();
  return { isDone: true };
}
