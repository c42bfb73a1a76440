import {
  DocumentReference,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';
import { awaitRequest, normalizeError } from '../requests.js';
import { readSnapshot } from '../snapshots.js';

// Unchanged documents keep their object identity, so memoized rows do not re-render.
function createListReader() {
  const documentsById = new Map();
  return (snapshot) => {
    snapshot.docChanges({ includeMetadataChanges: true }).forEach(({ type, doc }) => {
      if (type === 'removed') documentsById.delete(doc.id);
      else documentsById.set(doc.id, readSnapshot(doc));
    });
    return snapshot.docs.map(({ id }) => documentsById.get(id));
  };
}

export function createQueryApi({ database }) {
  return {
    /** Calls `onData(data, { isFromCache })` with a document, null or a list. */
    subscribeToQuery(query, params, { onData, onError }) {
      const target = query.buildTarget(database, params);
      const readData = target instanceof DocumentReference ? readSnapshot : createListReader();
      return onSnapshot(
        target,
        { includeMetadataChanges: true },
        (snapshot) => onData(readData(snapshot), { isFromCache: snapshot.metadata.fromCache }),
        (error) => onError(normalizeError(error)),
      );
    },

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
