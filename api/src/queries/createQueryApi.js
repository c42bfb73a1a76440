import {
  DocumentReference,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';
import { awaitRequest, normalizeError } from '../requests.js';
import { readSnapshot } from '../snapshots.js';
import { chatQueries } from './chatQueries.js';
import { clubQueries } from './clubQueries.js';
import { importQueries } from './importQueries.js';
import { overviewQueries } from './overviewQueries.js';
import { resultQueries } from './resultQueries.js';
import { tournamentQueries } from './tournamentQueries.js';

const QUERIES = {
  ...clubQueries,
  ...tournamentQueries,
  ...resultQueries,
  ...overviewQueries,
  ...chatQueries,
  ...importQueries,
};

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
  function buildQuery(queryName, params) {
    if (!QUERIES[queryName]) throw new RangeError(`Unknown queryName ${queryName}`);
    return QUERIES[queryName](database, params);
  }

  return {
    /** Calls `onData(data, { isFromCache })` with a document, null or a list. */
    subscribeToQuery(queryName, params, { onData, onError }) {
      const target = buildQuery(queryName, params);
      const readData = target instanceof DocumentReference ? readSnapshot : createListReader();
      return onSnapshot(
        target,
        { includeMetadataChanges: true },
        (snapshot) => onData(readData(snapshot), { isFromCache: snapshot.metadata.fromCache }),
        (error) => onError(normalizeError(error)),
      );
    },

    /** Reads the query once from the server. */
    async fetchQuery(queryName, params, { timeoutMs } = {}) {
      const target = buildQuery(queryName, params);
      if (target instanceof DocumentReference) {
        return readSnapshot(await awaitRequest(getDocFromServer(target), timeoutMs));
      }
      return (await awaitRequest(getDocsFromServer(target), timeoutMs)).docs.map(readSnapshot);
    },
  };
}
