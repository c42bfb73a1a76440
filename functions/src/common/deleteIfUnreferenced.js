import { queryClub } from './documents.js';

/**
 * Deletes `reference` unless a document of the club in `collectionName` holds its id in `field`.
 * Returns true when it is deleted. Whatever stores such an id must read `reference` in its own
 * transaction, so that it commits either before this one or not at all.
 */
export function deleteIfUnreferenced(reference, { clubId, collectionName, field }) {
  const database = reference.firestore;
  const query = queryClub(database, collectionName, clubId).where(field, '==', reference.id);
  return database.runTransaction(async (transaction) => {
    await transaction.get(reference);
    const { empty: isUnreferenced } = await transaction.get(query.limit(1));
    if (isUnreferenced) transaction.delete(reference);
    return isUnreferenced;
  });
}
