import { useApi } from '@feltnight/state';
import { useState } from 'react';

/** Returns `existingId`, or a new id that stays the same across retries of a save. */
export function useDocumentId(existingId) {
  const api = useApi();
  const [documentId] = useState(() => existingId ?? api.generateId());
  return documentId;
}
