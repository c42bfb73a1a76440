import { JOIN_WAITING_LIST, LEAVE_WAITING_LIST } from '@feltnight/api/operations';
import { describeError, isConnectionError } from '@feltnight/domain/common';
import { getRegistrationStatus, getWaitingPosition } from '@feltnight/domain/registration';
import {
  selectClockOffsetMs,
  useApi,
  useIsOnline,
  useProfile,
  useRequest,
  useServerTime,
  useUser,
} from '@feltnight/state';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { useConfirmation, useToast } from '../../components/index.js';
import {
  buildLeaveWaitingListPrompt,
  buildTournamentFullPrompt,
  buildUnregisterPrompt,
} from './registrationPrompts.js';

/** Each request resolves with the `{ status, waitingPosition }` that the server confirmed. */
function useRegistrationRequests(tournament, registrations) {
  const api = useApi();
  const { displayName } = useProfile().data ?? {};
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const input = { clubId: tournament.clubId, tournamentId: tournament.id };
  return {
    async registerUser() {
      await api.registerForTournament({ tournament, registrations, displayName, clockOffsetMs });
      AccessibilityInfo.announceForAccessibility(`You're in for ${tournament.title}`);
      return { status: 'registered' };
    },
    async withdrawUser() {
      await api.withdrawFromTournament({ tournament });
      return { status: 'open' };
    },
    async joinWaitingList() {
      const { waitingPosition } = await api.executeOperation(JOIN_WAITING_LIST, input);
      return { status: waitingPosition ? 'waiting' : 'registered', waitingPosition };
    },
    async leaveWaitingList() {
      await api.executeOperation(LEAVE_WAITING_LIST, input);
      return { status: 'full' };
    },
  };
}

/**
 * Returns the user's `status` in a scheduled tournament (see `getRegistrationStatus`) and the
 * actions that change it. `error` is set after a connection failure, and `retry` repeats that
 * request. Any other refusal is shown at once.
 */
export function useRegistration(tournament, registrations = []) {
  const { id: userId } = useUser();
  const nowMs = useServerTime();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const requests = useRegistrationRequests(tournament, registrations);
  const request = useRequest((requestName) => requests[requestName]());

  // The response can precede the snapshot, so its result applies until `storedStatus` changes.
  const storedStatus = getRegistrationStatus({ tournament, registrations }, userId, nowMs);
  const [result, setResult] = useState(null);
  if (result && result.storedStatus !== storedStatus) setResult(null);

  async function sendRequest(requestName) {
    const { isSuccess, value, error } = await request.execute(requestName);
    if (isSuccess) {
      setResult({ storedStatus, ...value });
    } else if (isConnectionError(error)) {
      setResult((previous) => ({ ...previous, storedStatus, error, requestName }));
    } else if (error?.code === 'tournament-full') {
      await confirmRequest('joinWaitingList', buildTournamentFullPrompt(tournament));
    } else if (error) {
      showToast(describeError(error), 'danger');
    }
  }

  async function confirmRequest(requestName, prompt) {
    if (await requestConfirmation(prompt)) await sendRequest(requestName);
  }

  return {
    status: result?.status ?? storedStatus,
    waitingPosition: result?.waitingPosition ?? getWaitingPosition(tournament, userId),
    isPending: request.isPending,
    isDisabled: !isOnline,
    error: isConnectionError(request.error) ? result?.error : null,
    retry: () => sendRequest(result.requestName),
    registerUser: () => sendRequest('registerUser'),
    withdrawUser: () => confirmRequest('withdrawUser', buildUnregisterPrompt(tournament, nowMs)),
    leaveWaitingList: () =>
      confirmRequest('leaveWaitingList', buildLeaveWaitingListPrompt(tournament)),
  };
}
