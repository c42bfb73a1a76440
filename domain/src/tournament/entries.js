import { buildRegistrationId, sortByDisplayName, sumBy } from '../common/index.js';

/** Returns the fields of a new registration. `userId` is null for a guest. */
export function buildRegistration(tournament, { playerId, userId, displayName }, nowMs) {
  return {
    id: buildRegistrationId(tournament.id, playerId),
    clubId: tournament.clubId,
    tournamentId: tournament.id,
    playerId,
    userId,
    displayName,
    createdAt: nowMs,
    status: 'registered',
    slotIndex: null,
    tableNo: null,
    seatNo: null,
    buyIns: 1,
    finishPosition: null,
    points: null,
  };
}

export function filterByStatus(registrations, ...statuses) {
  return registrations.filter(({ status }) => statuses.includes(status));
}

export function isEntrant({ status }) {
  return status === 'playing' || status === 'eliminated';
}

export function listEntrants(registrations) {
  return registrations.filter(isEntrant);
}

export function listRemainingPlayers(registrations) {
  return sortByDisplayName(filterByStatus(registrations, 'playing'));
}

/** Returns the eliminated players, best `finishPosition` first. */
export function listEliminatedPlayers(registrations) {
  return filterByStatus(registrations, 'eliminated').sort(
    (first, second) => first.finishPosition - second.finishPosition,
  );
}

/** `averageStack` is null when `remainingCount` is 0. */
export function summarizeEntrants({ startingStack, rebuyStack }, registrations) {
  const entrants = listEntrants(registrations);
  const remainingCount = filterByStatus(entrants, 'playing').length;
  const buyInCount = sumBy(entrants, ({ buyIns }) => buyIns);
  const rebuyCount = buyInCount - entrants.length;
  const totalChips = entrants.length * startingStack + rebuyCount * rebuyStack;
  return {
    entrantCount: entrants.length,
    remainingCount,
    buyInCount,
    rebuyCount,
    totalChips,
    averageStack: remainingCount === 0 ? null : Math.round(totalChips / remainingCount),
  };
}

export function calculateAverageStack(tournament, registrations) {
  return summarizeEntrants(tournament, registrations).averageStack;
}

export function convertToBigBlinds(chipCount, { bigBlind }) {
  return Math.round(chipCount / bigBlind);
}
