import { convertTimestampsToMillis } from '@feltnight/domain/common';

/** Returns `{ id, ...fields }` with timestamps as epoch milliseconds, or null for a missing document. */
export function readSnapshot(snapshot) {
  if (!snapshot.exists()) return null;
  return { id: snapshot.id, ...convertTimestampsToMillis(snapshot.data()) };
}
