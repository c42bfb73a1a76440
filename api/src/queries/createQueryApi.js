import {
  DocumentReference,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';
import { awaitRequest, normalizeError } from '../requests.js';
import { readSnapshot } from '../snapshots.js';
import { fetchCurrentDocument } from '../transactions.js';
import { createSnapshotBatcher } from './createSnapshotBatcher.js';
import { subscribeToCount } from './subscribeToCount.js';

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,256}$/;

// Unchanged documents keep their object identity, so memoized rows do not re-render.
function createListReader() {
  const documentsById = new Map();
  return (snapshot) => {
    snapshot.docChanges().forEach(({ type, doc }) => {
      if (type === 'removed') documentsById.delete(doc.id);
      else documentsById.set(doc.id, readSnapshot(doc));
    });
    return snapshot.docs.map(({ id }) => documentsById.get(id));
  };
}

// An id can come from a link. Firestore throws on a malformed one, while the rules deny an unknown
// one, which every screen already explains.
function hasMalformedId(params) {
  return Object.entries(params).some(
    ([name, value]) => name.endsWith('Id') && typeof value === 'string' && !ID_PATTERN.test(value),
  );
}

export function createQueryApi({ database }) {
  const batchCallback = createSnapshotBatcher(database);

  function subscribeToTarget(target, { onData, onError }) {
    const readData = target instanceof DocumentReference ? readSnapshot : createListReader();
    let isSubscribed = true;
    const deliverSnapshot = (snapshot) =>
      isSubscribed && onData(readData(snapshot), { isFromCache: snapshot.metadata.fromCache });
    const unsubscribe = onSnapshot(
      target,
      { includeMetadataChanges: true },
      (snapshot) => batchCallback(() => deliverSnapshot(snapshot)),
      (error) => onError(normalizeError(error)),
    );
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  return {
    /** Calls `onData(data, { isFromCache })` with a document, null or a list. */
    subscribeToQuery(query, params, { onData, onError }) {
      if (hasMalformedId(params)) {
        onError(normalizeError({ code: 'permission-denied' }));
        return () => {};
      }
      const subscribe = (observer) =>
        subscribeToTarget(query.buildTarget(database, params), observer);
      if (!query.buildCountedTarget) return subscribe({ onData, onError });
      return subscribeToCount(query.buildCountedTarget(database, params), subscribe, {
        onData,
        onError,
      });
    },

    /** Reads a document query from the server, even while a listener holds a copy of it. */
    fetchCurrentDocument: (query, params) =>
      fetchCurrentDocument(query.buildTarget(database, params)),

    /** Reads the query once from the server. */
    async fetchQuery(query, params, { timeoutMs } = {}) {
      const target = query.buildTarget(database, params);
      if (target instanceof DocumentReference) {
        return readSnapshot(await awaitRequest(getDocFromServer(target), timeoutMs));
      }
      return (await awaitRequest(getDocsFromServer(target), timeoutMs)).docs.map(readSnapshot);
    },
  };
}
