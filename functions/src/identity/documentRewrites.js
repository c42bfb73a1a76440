import { isDeepStrictEqual } from 'node:util';
import { replaceIdentity } from '@feltnight/domain/accounts';
import { listReferenceChunks } from '../common/index.js';

/** Returns true when `change` replaces only the name. */
export function isRename({ fromId, identity }) {
  return identity.playerId === fromId;
}

/** Writes the document of `snapshot` with `fromId` replaced, under a new id if its id holds it. */
export function rewriteDocument(snapshot, { fromId, identity }, transaction) {
  if (!snapshot.exists) return;
  const fields = replaceIdentity(snapshot.data(), fromId, identity);
  if (isDeepStrictEqual(fields, snapshot.data())) return;
  const [prefix, ownerId] = snapshot.id.split('_');
  const id = ownerId === fromId ? `${prefix}_${identity.playerId}` : snapshot.id;
  if (id !== snapshot.id) transaction.delete(snapshot.ref);
  transaction.set(snapshot.ref.parent.doc(id), fields);
}

/** Rewrites each document of `query`. It is read again in a transaction, so no write is lost. */
export async function rewriteMatches(query, change) {
  for (const references of await listReferenceChunks(query)) {
    await query.firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...references);
      snapshots.forEach((snapshot) => rewriteDocument(snapshot, change, transaction));
    });
  }
}
