import { MAGIC_LINK_FAILURE_MESSAGE } from '@feltnight/domain/accounts';
import { RefusalError } from '@feltnight/domain/common';
import { useState } from 'react';
import { useRequest } from '../hooks/useRequest.js';
import { useApi } from '../services.js';

// Only the rate limit has a reason that the user can act on. `code` is kept for the Offline bar.
function convertError(error) {
  if (!error || error.code === 'rate-limited') return error;
  return new RefusalError(error.code, MAGIC_LINK_FAILURE_MESSAGE);
}

/** `useRequest` for `api.sendMagicLink`, plus `sentEmail`, the address of the last sent link. */
export function useMagicLinkRequest() {
  const request = useRequest(useApi().sendMagicLink);
  const [sentEmail, setSentEmail] = useState(null);

  async function sendLink(fields) {
    const { isSuccess, error } = await request.execute(fields);
    if (isSuccess) setSentEmail(fields.email);
    return { isSuccess, error: convertError(error) };
  }

  return {
    execute: sendLink,
    isPending: request.isPending,
    error: convertError(request.error),
    sentEmail,
    clearSentEmail: () => setSentEmail(null),
  };
}
