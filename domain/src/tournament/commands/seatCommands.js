import { RefusalError } from '../../common/index.js';
import { drawRandomSeats, getSeatsPerTable, listSeatablePlayers } from '../../seating/index.js';
import { updateRegistration } from './registrationUpdates.js';

function applyMove(tournament, registrations, { playerId, tableNo, seatNo }) {
  const players = listSeatablePlayers(registrations);
  const player = players.find((candidate) => candidate.playerId === playerId);
  if (!player) {
    throw new RefusalError('not-playing', "That player isn't in play any more.", { playerId });
  }
  if (seatNo > getSeatsPerTable(tournament)) {
    throw new RefusalError('unknown-seat', `The tables have no seat ${seatNo}.`, { seatNo });
  }
  const occupant = players.find((other) => other.tableNo === tableNo && other.seatNo === seatNo);
  if (occupant === player) return registrations;
  const movedRegistrations = updateRegistration(registrations, playerId, { tableNo, seatNo });
  if (!occupant) return movedRegistrations;
  const vacatedSeat = { tableNo: player.tableNo ?? null, seatNo: player.seatNo ?? null };
  return updateRegistration(movedRegistrations, occupant.playerId, vacatedSeat);
}

export function applyMoves({ tournament, registrations }, moves) {
  return moves.reduce((current, move) => applyMove(tournament, current, move), registrations);
}

function listSeatChanges(previousRegistrations, registrations) {
  return registrations
    .map(({ playerId, tableNo, seatNo }, index) => ({
      playerId,
      fromTableNo: previousRegistrations[index].tableNo ?? null,
      fromSeatNo: previousRegistrations[index].seatNo ?? null,
      tableNo: tableNo ?? null,
      seatNo: seatNo ?? null,
    }))
    .filter((move) => move.fromTableNo !== move.tableNo || move.fromSeatNo !== move.seatNo);
}

// Returns null when nothing moved, or when a player had no seat to return to.
function buildUndoCommand(seatChanges) {
  if (seatChanges.length === 0 || seatChanges.some(({ fromTableNo }) => !fromTableNo)) return null;
  const moves = seatChanges.map(({ playerId, fromTableNo, fromSeatNo }) => ({
    playerId,
    tableNo: fromTableNo,
    seatNo: fromSeatNo,
  }));
  return { type: 'movePlayers', moves };
}

export function movePlayers(state, { moves }) {
  const registrations = applyMoves(state, moves);
  // The requested players come first, then those who swapped with them.
  const isRequested = ({ playerId }) => moves.some((move) => move.playerId === playerId);
  const seatChanges = listSeatChanges(state.registrations, registrations).sort(
    (first, second) => Number(isRequested(second)) - Number(isRequested(first)),
  );
  return {
    registrations,
    details: { moves: seatChanges },
    undoCommand: buildUndoCommand(seatChanges),
  };
}

export function drawSeats(state, command, { generateRandomNumber }) {
  const players = listSeatablePlayers(state.registrations);
  if (players.length === 0) throw new RefusalError('no-players', 'Nobody has registered yet.');
  const seats = drawRandomSeats(state.tournament, players, generateRandomNumber);
  const { registrations, undoCommand } = movePlayers(state, { moves: seats });
  const tableCount = Math.max(...seats.map(({ tableNo }) => tableNo));
  return { registrations, details: { tableCount }, undoCommand };
}
