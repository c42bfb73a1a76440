import { listDocuments } from '../common/index.js';
import { copyDisplayName } from '../identity/index.js';

/** Copies the current display name of `userId` to each club that they belong to or have asked. */
export async function propagateDisplayName({ database }, userId) {
  const memberships = await listDocuments(
    database.collection('memberships').where('userId', '==', userId).select('clubId'),
  );
  await copyDisplayName(database, { userId, clubIds: memberships.map(({ clubId }) => clubId) });
}
