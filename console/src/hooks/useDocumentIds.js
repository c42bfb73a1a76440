import { useApi } from '@feltnight/state';
import { useState } from 'react';

/** Returns `getNewId(key)`, which gives the same new id for the same key across retries of a save. */
export function useDocumentIds() {
  const api = useApi();
  const [getNewId] = useState(() => {
    const idsByKey = new Map();
    return (key) => {
      if (!idsByKey.has(key)) idsByKey.set(key, api.generateId());
      return idsByKey.get(key);
    };
  });
  return getNewId;
}
