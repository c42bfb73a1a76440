import { collection, query, where } from 'firebase/firestore';

/** The rules read `clubId`, so every list of a club's documents must filter on it. */
export function queryClub(database, collectionName, clubId, ...constraints) {
  return query(collection(database, collectionName), where('clubId', '==', clubId), ...constraints);
}
