import { RefusalError, sumBy } from '@feltnight/domain/common';
import { getStoredVersion } from '@feltnight/domain/imports';
import {
  assertInClub,
  convertToStoredFields,
  findClubDocument,
  getDocument,
  hashSecret,
  listDocuments,
  queryRegistrations,
} from '../common/index.js';
import { buildImportedDocuments } from './buildImportedDocuments.js';
import { writeTournament } from './replacedVersions.js';
import { readDocuments, resolveLeagues, resolvePlayers } from './resolveReferences.js';

const REPLACEABLE_STATES = ['scheduled', 'finished'];

// Returns the stored `{ tournament, registrations }`, unless they have changed since the preview.
async function readReplaced(database, { id, clubId, replaces, stored }, transaction) {
  if (!replaces) return null;
  assertInClub(stored, database.doc(`tournaments/${id}`), clubId);
  if (!REPLACEABLE_STATES.includes(stored.state) || getStoredVersion(stored) !== replaces.version) {
    throw new RefusalError(
      'stale-preview',
      `${stored.title} has changed since the preview. Choose the file again to compare them.`,
      { tournamentId: id },
    );
  }
  const registrations = await listDocuments(queryRegistrations(database, id), transaction);
  return { tournament: stored, registrations };
}

function assertNotUndoing(storedImport) {
  if (!storedImport?.isUndoing) return;
  throw new RefusalError('import-undone', 'Another organiser is undoing this import.');
}

/**
 * Stores whole tournaments in one transaction. A new tournament's id derives from its `importKey`,
 * so one that is sent again, by any import, is skipped, as is a repeated replacement.
 */
export async function importChunk({ database }, { clubId, importId, sourceName, ...chunk }) {
  const club = await getDocument(database.doc(`clubs/${clubId}`));
  const importReference = database.doc(`imports/${importId}`);
  const candidatesById = new Map(
    chunk.tournaments.map((tournament) => [
      tournament.replaces?.tournamentId ??
        hashSecret(`${clubId} ${tournament.importKey}`).slice(0, 32),
      tournament,
    ]),
  );

  await database.runTransaction(async (transaction) => {
    const [storedImport, storedTournaments] = await Promise.all([
      findClubDocument(importReference, clubId, transaction),
      readDocuments(database, 'tournaments', candidatesById.keys(), transaction),
    ]);
    assertNotUndoing(storedImport);
    const tournaments = [...candidatesById]
      .map(([id, fields]) => ({ ...fields, id, clubId, stored: storedTournaments.get(id) }))
      .filter(({ replaces, stored }) => (replaces ? stored?.importId !== importId : !stored));
    if (tournaments.length === 0) return;
    const request = { ...chunk, clubId, tournaments };
    const [{ playersById, missingGuests }, { leaguesById, missingLeagues }, replacedList] =
      await Promise.all([
        resolvePlayers(database, request, transaction),
        resolveLeagues(database, request, transaction),
        Promise.all(tournaments.map((imported) => readReplaced(database, imported, transaction))),
      ]);

    const createDocument = (collectionName, document) =>
      transaction.create(
        database.doc(`${collectionName}/${document.id}`),
        convertToStoredFields(document),
      );
    missingGuests.forEach((guest) =>
      createDocument('guests', { ...guest, clubId, importId, createdAt: Date.now() }),
    );
    missingLeagues.forEach((league) => createDocument('leagues', { ...league, clubId, importId }));
    tournaments.forEach((imported, index) => {
      const league = leaguesById.get(imported.leagueId);
      const context = { club, league, importId, playersById, replaced: replacedList[index] };
      writeTournament(database, buildImportedDocuments(imported, context), transaction);
    });
    const progress = {
      clubId,
      sourceName,
      isComplete: false,
      createdAt: storedImport?.createdAt ?? Date.now(),
      tournamentCount: (storedImport?.tournamentCount ?? 0) + tournaments.length,
      resultCount:
        (storedImport?.resultCount ?? 0) + sumBy(tournaments, ({ results }) => results.length),
    };
    transaction.set(importReference, convertToStoredFields(progress));
  });
}
