import { getTable, listSeatablePlayers, pickFreeSeat } from '../../../seating/index.js';
import { getSeat } from './playerUpdates.js';

export function isSameSeat(first, second) {
  return (
    (first.tableNo ?? null) === (second.tableNo ?? null) &&
    (first.seatNo ?? null) === (second.seatNo ?? null)
  );
}

/**
 * Applies `moves` in order, and returns `{ registrations, isAdapted }`. A move to a taken seat
 * swaps, unless its `occupantPlayerId` names somebody else, or nobody with null. The player then
 * gets another seat at that table, or stays. `isAdapted` is true when a move did not go as asked.
 */
export function applyMoves({ tournament, registrations }, moves, generateRandomNumber) {
  const playersById = new Map(
    listSeatablePlayers(registrations).map((player) => [player.playerId, player]),
  );
  const unmovedIds = new Set(moves.map(({ playerId }) => playerId));
  const setSeat = (player, seat) => playersById.set(player.playerId, { ...player, ...seat });

  function applyMove({ playerId, occupantPlayerId, ...target }) {
    const player = playersById.get(playerId);
    unmovedIds.delete(playerId);
    if (!player) return false;
    if (isSameSeat(player, target)) return true;
    const players = [...playersById.values()];
    const occupant = target.tableNo && players.find((other) => isSameSeat(other, target));
    const canSwap =
      occupantPlayerId === undefined ||
      occupantPlayerId === occupant?.playerId ||
      unmovedIds.has(occupant?.playerId);
    if (!occupant || canSwap) {
      if (occupant) setSeat(occupant, getSeat(player));
      setSeat(player, getSeat(target));
      return true;
    }
    const table = getTable(tournament, players, target.tableNo);
    const otherSeat = pickFreeSeat(table, generateRandomNumber);
    if (otherSeat && player.tableNo !== target.tableNo) setSeat(player, otherSeat);
    return false;
  }

  const isAdapted = moves.map(applyMove).includes(false);
  return {
    registrations: registrations.map((player) => playersById.get(player.playerId) ?? player),
    isAdapted,
  };
}

/** `registrations` must be in the order of `previousRegistrations`. */
export function listSeatChanges(previousRegistrations, registrations) {
  return registrations.flatMap((registration, index) => {
    if (isSameSeat(registration, previousRegistrations[index])) return [];
    const { tableNo: fromTableNo, seatNo: fromSeatNo } = getSeat(previousRegistrations[index]);
    return { playerId: registration.playerId, fromTableNo, fromSeatNo, ...getSeat(registration) };
  });
}

/** Returns the command that reverses `seatChanges` and displaces nobody, or null without any. */
export function buildSeatUndoCommand(seatChanges) {
  if (seatChanges.length === 0) return null;
  const moves = seatChanges.map(({ playerId, fromTableNo, fromSeatNo }) => ({
    playerId,
    tableNo: fromTableNo,
    seatNo: fromSeatNo,
    occupantPlayerId: null,
  }));
  return { type: 'movePlayers', moves };
}
