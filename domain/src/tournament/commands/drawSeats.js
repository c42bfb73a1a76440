import { formatCount, RefusalError } from '../../common/index.js';
import { drawRandomSeats, listSeatablePlayers } from '../../seating/index.js';
import { applyMoves, buildSeatUndoCommand, listSeatChanges } from './common/seatMoves.js';
import { IN_PROGRESS_STATES } from './common/states.js';

function applySeatDraw(state, command, { generateRandomNumber }) {
  const players = listSeatablePlayers(state.registrations);
  const seats = drawRandomSeats(state.tournament, players, generateRandomNumber);
  const { registrations } = applyMoves(state, seats);
  return {
    registrations,
    details: { tableCount: Math.max(...seats.map(({ tableNo }) => tableNo)) },
    undoCommand: buildSeatUndoCommand(listSeatChanges(state.registrations, registrations)),
  };
}

export const drawSeats = {
  states: ['scheduled', ...IN_PROGRESS_STATES],
  getRefusal: ({ registrations }) =>
    listSeatablePlayers(registrations).length === 0
      ? new RefusalError('no-players', 'Nobody has registered yet.')
      : null,
  apply: applySeatDraw,
  describeEvent: ({ tableCount }) => `Seats drawn on ${formatCount(tableCount, 'table')}`,
  describeUndo: () => 'seat draw',
};
