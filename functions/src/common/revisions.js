import { FieldValue } from 'firebase-admin/firestore';

// Beyond this, one query for the whole history is quicker than reading by id.
const MAX_CHANGED_TOURNAMENT_COUNT = 200;

export function getResultsCacheReference(database, clubId) {
  return database.doc(`resultsCaches/${clubId}`);
}

/**
 * Requests a rebuild of the club's standings and overview. `writer` is a transaction or batch.
 * `tournamentIds` lists every tournament whose results changed, and is empty when only a league
 * did. Without it, the rebuild reads all of the club's tournaments.
 */
export function incrementResultsRevision(database, clubId, writer, tournamentIds) {
  writer.update(database.doc(`clubs/${clubId}`), { resultsRevision: FieldValue.increment(1) });
  if (!tournamentIds || tournamentIds.length > MAX_CHANGED_TOURNAMENT_COUNT) return;
  const change = { clubId, changeCount: FieldValue.increment(1) };
  if (tournamentIds.length > 0) {
    change.changedTournamentIds = FieldValue.arrayUnion(...tournamentIds);
  }
  writer.set(getResultsCacheReference(database, clubId), change, { merge: true });
}
