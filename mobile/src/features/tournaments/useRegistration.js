import {
  DECLINE_TOURNAMENT,
  JOIN_WAITING_LIST,
  LEAVE_WAITING_LIST,
} from '@feltnight/api/operations';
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
import { useRosterSummary } from './useRosterSummary.js';

/** Each request resolves with the `{ status, waitingPosition, isDeclined }` that the server confirmed. */
function useRegistrationRequests(tournament, registrations) {
  const api = useApi();
  const showToast = useToast();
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
      return { status: 'open', isDeclined: true };
    },
    async declineTournament() {
      await api.executeOperation(DECLINE_TOURNAMENT, input);
      return { isDeclined: true };
    },
    async joinWaitingList() {
      const { waitingPosition } = await api.executeOperation(JOIN_WAITING_LIST, input);
      return { status: waitingPosition ? 'waiting' : 'registered', waitingPosition };
    },
    async leaveWaitingList() {
      const { isRegistered } = await api.executeOperation(LEAVE_WAITING_LIST, input);
      if (isRegistered) showToast('A seat had just come free, and it is yours.');
      return isRegistered ? { status: 'registered' } : { status: 'full', isDeclined: true };
    },
  };
}

// The count arrives apart from the user's registration, so `open` and `full` are one answer.
function getStoredAnswer(status, isWithdrawn) {
  if (status !== 'open' && status !== 'full') return status;
  return isWithdrawn ? 'declined' : 'unanswered';
}

/**
 * Returns the user's `status` in a scheduled tournament (see `getRegistrationStatus`) and the
 * actions that change it. `error` is set after a connection failure, and `retry` repeats that
 * request. Any other refusal is shown at once. `registrations` is optional.
 */
export function useRegistration(tournament, registrations) {
  const { id: userId } = useUser();
  const nowMs = useServerTime();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const requests = useRegistrationRequests(tournament, registrations);
  const request = useRequest((requestName) => requests[requestName]());
  const [lastRequestName, setLastRequestName] = useState(null);
  const summary = useRosterSummary(tournament, registrations);

  // The response can precede the snapshot, so its result applies until `storedAnswer` changes.
  const storedStatus = getRegistrationStatus({ tournament, ...summary }, userId, nowMs);
  const isWithdrawn = summary.ownRegistration?.status === 'withdrawn';
  const storedAnswer = getStoredAnswer(storedStatus, isWithdrawn);
  const [result, setResult] = useState(null);
  if (result && result.storedAnswer !== storedAnswer) setResult(null);

  async function sendRequest(requestName) {
    setLastRequestName(requestName);
    const { isSuccess, value, error } = await request.execute(requestName);
    if (isSuccess) {
      setResult({ storedAnswer, ...value });
    } else if (isConnectionError(error)) {
      setResult((previous) => ({ ...previous, storedAnswer, error }));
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
    ...summary,
    status: result?.status ?? storedStatus,
    isDeclined: result?.isDeclined ?? isWithdrawn,
    waitingPosition: result?.waitingPosition ?? getWaitingPosition(tournament, userId),
    pendingRequestName: request.isPending ? lastRequestName : null,
    isDisabled: !isOnline,
    error: isConnectionError(request.error) ? result?.error : null,
    retry: () => sendRequest(lastRequestName),
    registerUser: () => sendRequest('registerUser'),
    declineTournament: () => sendRequest('declineTournament'),
    withdrawUser: () => confirmRequest('withdrawUser', buildUnregisterPrompt(tournament, nowMs)),
    leaveWaitingList: () =>
      confirmRequest('leaveWaitingList', buildLeaveWaitingListPrompt(tournament)),
  };
}
