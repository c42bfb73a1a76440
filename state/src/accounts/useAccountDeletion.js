import { useState } from 'react';
import { useRequest } from '../hooks/useRequest.js';
import { useApi } from '../services.js';

/**
 * `useRequest` for `api.deleteAccount`, which awaits `onDeleted` after it. `needsReauthentication`
 * replaces the error when the server finds the sign-in too old.
 */
export function useAccountDeletion(onDeleted) {
  const api = useApi();
  const [needsReauthentication, setNeedsReauthentication] = useState(false);
  const request = useRequest(async (credentials) => {
    try {
      await api.deleteAccount(credentials);
      await onDeleted();
    } catch (error) {
      if (error.code !== 'reauthentication-required') throw error;
      setNeedsReauthentication(true);
    }
  });
  return { ...request, needsReauthentication };
}
