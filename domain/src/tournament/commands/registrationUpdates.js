import { RefusalError } from '../../common/index.js';
import { listEliminatedPlayers, listEntrants } from '../entries.js';
import { findFreeSeat, listTables } from '../../seating/index.js';

export const NO_SEAT = { tableNo: null, seatNo: null };

/** Changed registrations are new objects and the others keep their identity. */
export function updateRegistration(registrations, playerId, changes) {
  return registrations.map((registration) =>
    registration.playerId === playerId ? { ...registration, ...changes } : registration,
  );
}

export function getEntrant(registrations, playerId) {
  const entrant = listEntrants(registrations).find((candidate) => candidate.playerId === playerId);
  if (!entrant) {
    throw new RefusalError('not-an-entrant', "That player isn't in this tournament.", { playerId });
  }
  return entrant;
}

/** Returns the ids of the eliminated players, first out first. */
export function listKnockoutOrder(registrations) {
  return listEliminatedPlayers(registrations)
    .map(({ playerId }) => playerId)
    .reverse();
}

/** With `n` entrants, gives `knockoutOrder[0]` position `n`, the next `n − 1`, and so on. */
export function renumberPositions(registrations, knockoutOrder = listKnockoutOrder(registrations)) {
  const entrantCount = listEntrants(registrations).length;
  return registrations.map((registration) => {
    const knockoutIndex = knockoutOrder.indexOf(registration.playerId);
    const finishPosition = entrantCount - knockoutIndex;
    const isUnchanged = knockoutIndex === -1 || finishPosition === registration.finishPosition;
    return isUnchanged ? registration : { ...registration, finishPosition };
  });
}

/** Eliminates the player as the latest knockout, or at `knockoutIndex` of the knockout order. */
export function eliminatePlayer(registrations, playerId, knockoutIndex = Infinity) {
  const { tableNo = null, seatNo = null } = getEntrant(registrations, playerId);
  const knockoutOrder = listKnockoutOrder(registrations);
  knockoutOrder.splice(knockoutIndex, 0, playerId);
  const changes = { status: 'eliminated', ...NO_SEAT, lastSeat: { tableNo, seatNo } };
  return renumberPositions(updateRegistration(registrations, playerId, changes), knockoutOrder);
}

function canReclaimSeat(tables, lastSeat, canReopenTable) {
  if (!lastSeat?.tableNo) return false;
  const table = tables.find(({ tableNo }) => tableNo === lastSeat.tableNo);
  return table ? !table.seats[lastSeat.seatNo - 1].player : canReopenTable;
}

/**
 * Puts the player in play, in their last seat when it is free. `canReopenTable` allows that seat
 * even when its table is now empty.
 */
export function seatPlayer(
  { tournament, registrations },
  playerId,
  { generateRandomNumber, canReopenTable = false },
) {
  const { lastSeat } = registrations.find((registration) => registration.playerId === playerId);
  const seat = canReclaimSeat(listTables(tournament, registrations), lastSeat, canReopenTable)
    ? lastSeat
    : findFreeSeat(tournament, registrations, generateRandomNumber);
  const changes = { status: 'playing', finishPosition: null, lastSeat: null, ...seat };
  return renumberPositions(updateRegistration(registrations, playerId, changes));
}

export function assertSamePlayers(playerIds, registrations) {
  const isSameSet =
    playerIds.length === registrations.length &&
    registrations.every(({ playerId }) => playerIds.includes(playerId));
  if (!isSameSet) {
    throw new RefusalError(
      'stale-ranking',
      'The players have changed. Check the order and try again.',
      {
        rankedCount: playerIds.length,
        expectedCount: registrations.length,
      },
    );
  }
}
