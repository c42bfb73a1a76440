import { LOOK_UP_INVITATION, LOOK_UP_JOIN_CODE } from '@feltnight/api/operations';
import { isConnectionError } from '@feltnight/domain/common';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRequest } from '../hooks/useRequest.js';
import { useApi } from '../services.js';

/**
 * Asks the server once for the club behind a link. Returns `{ club, error, isRefused, retry }`,
 * where `isRefused` means that a retry cannot help.
 */
function useClubLookup(operation, input) {
  const api = useApi();
  const [club, setClub] = useState(null);
  const { error, execute } = useRequest(async () =>
    setClub(await api.executeOperation(operation, input)),
  );
  const startLookup = useEffectEvent(execute);
  useEffect(() => {
    startLookup();
  }, []);

  const isRefused = Boolean(error?.userMessage) && !isConnectionError(error);
  return { club, error, isRefused, retry: execute };
}

export function useInvitation(invitationId) {
  return useClubLookup(LOOK_UP_INVITATION, { invitationId });
}

export function useJoinCode(joinCode) {
  return useClubLookup(LOOK_UP_JOIN_CODE, { joinCode });
}
