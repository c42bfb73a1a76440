import { convertTimestampsToMillis } from '@feltnight/domain/common';

/**
 * Returns `{ id, ...fields }` with timestamps as epoch milliseconds, or null for a missing
 * document. `isPending` is set while the server has not confirmed this client's write.
 */
export function readSnapshot(snapshot) {
  if (!snapshot.exists()) return null;
  const fields = convertTimestampsToMillis(snapshot.data({ serverTimestamps: 'estimate' }));
  const document = { id: snapshot.id, ...fields };
  return snapshot.metadata.hasPendingWrites ? { ...document, isPending: true } : document;
}
