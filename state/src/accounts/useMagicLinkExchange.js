import { useState } from 'react';
import { useRequest } from '../hooks/useRequest.js';
import { useApi } from '../services.js';

/**
 * `useRequest` that redeems `token` and then calls `onSignedIn(outcome)`. While the account's
 * password is needed first, `passwordStep` is `{ email, isNew, submitPassword, switchChoice }`.
 */
export function useMagicLinkExchange(token, onSignedIn) {
  const api = useApi();
  const [choice, setChoice] = useState(null);
  const request = useRequest(async (credentials) => {
    const outcome = await api.redeemMagicLink(token, credentials);
    if (!outcome.isPasswordRequired) return onSignedIn(outcome);
    return setChoice({ email: outcome.email, isNew: outcome.purpose === 'resetPassword' });
  });

  const passwordStep = choice && {
    ...choice,
    submitPassword: ({ password }) =>
      request.execute(choice.isNew ? { newPassword: password } : { email: choice.email, password }),
    switchChoice() {
      request.clearError();
      setChoice({ ...choice, isNew: !choice.isNew });
    },
  };
  return { ...request, execute: () => request.execute(), passwordStep };
}
