import { WITHDRAWN_REGISTRATION_FIELDS } from '../../../registration/roster.js';
import { findFreeSeat, getTable } from '../../../seating/index.js';
import { buildEntry, findEntrant, findRegistration, updateRegistration } from '../../entries.js';
import { assignKnockoutCredit, listKnockouts, removeEliminators } from '../../knockouts.js';
import { assignPositions } from '../../ranking.js';
import { UNFINISHED_REGISTRATION_FIELDS } from '../../results.js';

export const NO_SEAT = { tableNo: null, seatNo: null };

export function getSeat({ tableNo = null, seatNo = null }) {
  return { tableNo, seatNo };
}

/** Derives positions and credit. Call it after any change of the entrants or their knockouts. */
export function recalculateEntrants(registrations) {
  return assignKnockoutCredit(assignPositions(registrations));
}

/** Drops repeated ids, and players who were taken out of the tournament since. */
export function selectEliminatorIds(registrations, eliminatorIds) {
  return [...new Set(eliminatorIds)].filter((playerId) => findEntrant(registrations, playerId));
}

/** Returns the fields that take `player` out of play and remember their seat. */
export function buildEliminatedFields(player) {
  return { status: 'eliminated', ...NO_SEAT, lastSeat: getSeat(player) };
}

export function unseatPlayer(registrations, playerId) {
  const player = findEntrant(registrations, playerId);
  return updateRegistration(registrations, playerId, buildEliminatedFields(player));
}

function isSeatAvailable({ tournament, registrations }, seat, canReopenTable) {
  if (!seat?.tableNo || !seat.seatNo) return false;
  const { players, seats } = getTable(tournament, registrations, seat.tableNo);
  const isFree = players.every(({ seatNo }) => seatNo !== seat.seatNo);
  return isFree && (canReopenTable || (players.length > 0 && seat.seatNo <= seats.length));
}

/**
 * Puts the player in play, in `preferredSeat` or their `lastSeat` when it is free. `canReopenTable`
 * allows that seat even when its table is now empty.
 */
export function seatPlayer(
  { tournament, registrations },
  playerId,
  { generateRandomNumber, preferredSeat, canReopenTable = false },
) {
  const player = findRegistration(registrations, playerId);
  const returned = updateRegistration(registrations, playerId, {
    status: 'playing',
    ...NO_SEAT,
    lastSeat: null,
    knockouts: listKnockouts(player),
  });
  const candidate = preferredSeat ?? player.lastSeat;
  const seat = isSeatAvailable({ tournament, registrations: returned }, candidate, canReopenTable)
    ? getSeat(candidate)
    : findFreeSeat(tournament, returned, generateRandomNumber);
  return updateRegistration(returned, playerId, seat);
}

/** Removes the players from the entrants, with their counts and their knockout credit. */
export function withdrawPlayers(registrations, playerIds) {
  const changes = {
    ...WITHDRAWN_REGISTRATION_FIELDS,
    ...UNFINISHED_REGISTRATION_FIELDS,
    ...buildEntry(),
    knockouts: [],
    lastSeat: null,
    finishPosition: null,
  };
  return removeEliminators(registrations, playerIds).map((registration) =>
    playerIds.includes(registration.playerId) ? { ...registration, ...changes } : registration,
  );
}
