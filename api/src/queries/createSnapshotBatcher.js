import { onSnapshotsInSync } from 'firebase/firestore';

/**
 * Returns `batchCallback(callback)`. Firestore reports one transaction to each listener in a
 * separate task; batched callbacks run in one task, so no screen renders half a transaction.
 */
export function createSnapshotBatcher(database) {
  const callbacks = [];
  onSnapshotsInSync(database, () => callbacks.splice(0).forEach((callback) => callback()));
  return (callback) => callbacks.push(callback);
}
