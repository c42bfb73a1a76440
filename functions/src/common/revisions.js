import { FieldValue } from 'firebase-admin/firestore';

/** Requests a rebuild of the club's standings and overview. `writer` is a transaction or batch. */
export function incrementResultsRevision(database, clubId, writer) {
  writer.update(database.doc(`clubs/${clubId}`), { resultsRevision: FieldValue.increment(1) });
}
