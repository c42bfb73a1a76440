import { describeMagicLinkFailure } from '@feltnight/domain';
import { useState } from 'react';
import { useRequest } from '../hooks/useRequest.js';
import { useApi } from '../services.js';

/** `useRequest` for `api.sendMagicLink`, plus `sentEmail` and the user's `errorMessage`. */
export function useMagicLinkRequest() {
  const api = useApi();
  const [sentEmail, setSentEmail] = useState(null);
  const request = useRequest(async (fields) => {
    await api.sendMagicLink(fields);
    setSentEmail(fields.email);
  });
  return {
    ...request,
    sentEmail,
    errorMessage: request.error && describeMagicLinkFailure(request.error),
    clearSentEmail: () => setSentEmail(null),
  };
}
