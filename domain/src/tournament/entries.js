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

/** Returns the counts of a registration or result, with the default for each absent one. */
export function buildEntry({ buyIns, addOnCount, knockoutCount, eliminatorIds, adjustments } = {}) {
  return {
    buyIns: buyIns ?? 1,
    addOnCount: addOnCount ?? 0,
    knockoutCount: knockoutCount ?? 0,
    eliminatorIds: eliminatorIds ?? [],
    adjustments: adjustments ?? [],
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

export function findRegistration(registrations, playerId) {
  return registrations.find((registration) => registration.playerId === playerId) ?? null;
}

export function findEntrant(registrations, playerId) {
  const registration = findRegistration(registrations, playerId);
  return registration && isEntrant(registration) ? registration : null;
}

/** Changed registrations are new objects and the others keep their identity. */
export function updateRegistration(registrations, playerId, changes) {
  return registrations.map((registration) =>
    registration.playerId === playerId ? { ...registration, ...changes } : registration,
  );
}

/**
 * Sums `entries`, which are a tournament's registrations or its results. `totalAmount` is in minor
 * units, and `averageStack` is null when `remainingCount` is 0.
 */
export function summarizeEntries(tournament, entries) {
  const { startingStack = 0, rebuyStack = 0, buyInAmount = 0 } = tournament;
  // A result has no `status`.
  const entrants = entries.filter((entry) => !entry.status || isEntrant(entry));
  const entrantCount = entrants.length;
  const remainingCount = filterByStatus(entrants, 'playing').length;
  const buyInCount = sumBy(entrants, ({ buyIns }) => buyIns);
  const rebuyCount = buyInCount - entrantCount;
  const addOnCount = sumBy(entrants, (entrant) => entrant.addOnCount ?? 0);
  const totalChips =
    entrantCount * startingStack +
    rebuyCount * rebuyStack +
    addOnCount * (tournament.addOnStack ?? 0);
  const totalAmount =
    entrantCount * buyInAmount +
    rebuyCount * (tournament.rebuyAmount ?? buyInAmount) +
    addOnCount * (tournament.addOnAmount ?? 0);
  return {
    entrantCount,
    remainingCount,
    buyInCount,
    rebuyCount,
    addOnCount,
    totalChips,
    totalAmount,
    averageStack: remainingCount === 0 ? null : Math.round(totalChips / remainingCount),
  };
}

export function calculateAverageStack(tournament, registrations) {
  return summarizeEntries(tournament, registrations).averageStack;
}

export function convertToBigBlinds(chipCount, { bigBlind }) {
  return Math.round(chipCount / bigBlind);
}
