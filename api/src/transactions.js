import { runTransaction } from 'firebase/firestore';
import { awaitRequest, awaitWrite } from './requests.js';
import { readSnapshot } from './snapshots.js';

const SINGLE_ATTEMPT = { maxAttempts: 1 };

/**
 * Commits what `addWrites(transaction)` sets, updates or deletes. Every client write is a
 * transaction: unlike `setDoc` and `updateDoc`, it changes no snapshot until the server has stored
 * it, and a failed one is not queued for later.
 */
export function commitWrites(database, addWrites, timeoutMs) {
  const commit = runTransaction(
    database,
    async (transaction) => {
      addWrites(transaction);
    },
    SINGLE_ATTEMPT,
  );
  return awaitWrite(commit, timeoutMs);
}

export function updateDocument(reference, fields, timeoutMs) {
  const addUpdate = (transaction) => transaction.update(reference, fields);
  return commitWrites(reference.firestore, addUpdate, timeoutMs);
}

export function setDocument(reference, fields) {
  return commitWrites(reference.firestore, (transaction) => transaction.set(reference, fields));
}

/** Reads from the server in one round trip. `getDocFromServer` returns an open listener's copy. */
export function fetchCurrentDocument(reference) {
  const read = new Promise((resolve, reject) => {
    async function readAndAbort(transaction) {
      resolve(readSnapshot(await transaction.get(reference)));
      throw new Error('Aborted, since a read needs no commit');
    }
    runTransaction(reference.firestore, readAndAbort, SINGLE_ATTEMPT).catch(reject);
  });
  return awaitRequest(read);
}
