// A registration's `knockouts` has one `{ buyInNumber, order, eliminatorIds }` for each buy-in that
// a knockout ended. `order` is `{ timeMs, sequence }`; players with an equal `order` are tied.
import { findEntrant, listEntrants, updateRegistration } from './entries.js';

// The least common multiple of 1 to 10, so that shares of a knockout are summed as integers.
const UNITS_PER_KNOCKOUT = 2520;

export function compareOrders(first, second) {
  return first.timeMs - second.timeMs || first.sequence - second.sequence;
}

/** Returns the order of a knockout whose time is unknown. It precedes all timed ones. */
export function buildUntimedOrder(finishPosition) {
  return { timeMs: 0, sequence: -finishPosition };
}

/** An eliminated player without stored `knockouts` has one, ordered by `finishPosition`. */
export function listKnockouts({ knockouts, status, buyIns, finishPosition, eliminatorIds = [] }) {
  if (knockouts || status !== 'eliminated') return knockouts ?? [];
  return [{ buyInNumber: buyIns, order: buildUntimedOrder(finishPosition), eliminatorIds }];
}

export function findKnockout(registration, buyInNumber = registration.buyIns) {
  return listKnockouts(registration).find((other) => other.buyInNumber === buyInNumber) ?? null;
}

export function listAllKnockouts(registrations) {
  return listEntrants(registrations).flatMap(listKnockouts);
}

/** Returns an order at `timeMs` that follows every stored order of that time. */
export function buildNextOrder(registrations, timeMs) {
  const sequences = listAllKnockouts(registrations).map(({ order }) => order.sequence);
  return { timeMs, sequence: Math.floor(Math.max(0, ...sequences)) + 1 };
}

/** Returns an order directly after `order`, and before every later knockout. */
export function buildFollowingOrder(registrations, { timeMs, sequence }) {
  const laterSequences = listAllKnockouts(registrations)
    .filter(({ order }) => order.timeMs === timeMs && order.sequence > sequence)
    .map(({ order }) => order.sequence);
  return { timeMs, sequence: (sequence + Math.min(sequence + 1, ...laterSequences)) / 2 };
}

export function isTiedOrder(registrations, order) {
  const isEqual = (knockout) => compareOrders(knockout.order, order) === 0;
  return listAllKnockouts(registrations).filter(isEqual).length > 1;
}

/** Stores `fields` as the knockout of the buy-in, or removes that knockout when they are null. */
export function setKnockout(registrations, { playerId, buyInNumber }, fields) {
  const others = listKnockouts(findEntrant(registrations, playerId)).filter(
    (knockout) => knockout.buyInNumber !== buyInNumber,
  );
  const knockouts = fields ? [...others, { ...fields, buyInNumber }] : others;
  return updateRegistration(registrations, playerId, {
    knockouts: knockouts.sort((first, second) => first.buyInNumber - second.buyInNumber),
  });
}

/** Returns `{ buyIns, knockouts }` for a corrected count. A player who is out stays out. */
export function changeBuyInCount(registration, buyIns) {
  const lastKnockout = findKnockout(registration);
  const keptKnockouts = listKnockouts(registration).filter(({ buyInNumber }) =>
    lastKnockout ? buyInNumber < Math.min(buyIns, registration.buyIns) : buyInNumber <= buyIns,
  );
  return {
    buyIns,
    knockouts: lastKnockout
      ? [...keptKnockouts, { ...lastKnockout, buyInNumber: buyIns }]
      : keptKnockouts,
  };
}

/** Takes away all credit of `playerIds`. Those who shared a knockout with them get their share. */
export function removeEliminators(registrations, playerIds) {
  const isRemoved = (playerId) => playerIds.includes(playerId);
  return registrations.map((registration) => {
    const knockouts = listKnockouts(registration);
    if (!knockouts.some(({ eliminatorIds }) => eliminatorIds.some(isRemoved))) return registration;
    return {
      ...registration,
      knockouts: knockouts.map((knockout) => ({
        ...knockout,
        eliminatorIds: knockout.eliminatorIds.filter((playerId) => !isRemoved(playerId)),
      })),
    };
  });
}

/** Derives each entrant's `knockoutCount` and `eliminatorIds` from the stored knockouts. */
export function assignKnockoutCredit(registrations) {
  const unitCountsByPlayerId = new Map();
  const getUnitCount = (playerId) => unitCountsByPlayerId.get(playerId) ?? 0;
  for (const { eliminatorIds } of listAllKnockouts(registrations)) {
    const unitCount = UNITS_PER_KNOCKOUT / eliminatorIds.length;
    for (const playerId of eliminatorIds) {
      unitCountsByPlayerId.set(playerId, getUnitCount(playerId) + unitCount);
    }
  }
  return registrations.map((registration) => {
    const knockoutCount = getUnitCount(registration.playerId) / UNITS_PER_KNOCKOUT;
    const eliminatorIds = findKnockout(registration)?.eliminatorIds ?? [];
    const isUnchanged =
      knockoutCount === (registration.knockoutCount ?? 0) &&
      eliminatorIds.join() === (registration.eliminatorIds ?? []).join();
    return isUnchanged ? registration : { ...registration, knockoutCount, eliminatorIds };
  });
}
