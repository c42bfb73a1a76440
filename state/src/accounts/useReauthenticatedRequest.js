import { useState } from 'react';
import { useRequest } from '../hooks/useRequest.js';
import { useApi } from '../services.js';

/**
 * `useRequest` for a `sendRequest` that needs a recent sign-in. `needsReauthentication` replaces
 * the error when the server finds the sign-in too old, and `execute({ password })` then renews it.
 */
export function useReauthenticatedRequest(sendRequest) {
  const api = useApi();
  const [needsReauthentication, setNeedsReauthentication] = useState(false);
  const request = useRequest(async (credentials) => {
    if (credentials) await api.reauthenticateUser(credentials);
    try {
      await sendRequest();
    } catch (error) {
      if (error.code !== 'reauthentication-required') throw error;
      setNeedsReauthentication(true);
    }
  });
  return { ...request, needsReauthentication };
}
