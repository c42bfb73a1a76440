import { object } from 'yup';
import { idSchema, RefusalError } from '../../common/index.js';
import { formatSeat, isValidSeat, listSeatablePlayers } from '../../seating/index.js';
import { createPlayerListSchema, optionalIdSchema, seatSchema } from './common/fieldSchemas.js';
import {
  applyMoves,
  buildSeatUndoCommand,
  isSameSeat,
  listSeatChanges,
} from './common/seatMoves.js';
import { IN_PROGRESS_STATES } from './common/states.js';

const MAX_NAMED_MOVE_COUNT = 9;
const ADAPTED_WARNING =
  'The seating had changed, so a player got another seat or stayed. Check the seating chart.';

const moveSchema = seatSchema
  .shape({ playerId: idSchema, occupantPlayerId: optionalIdSchema })
  .required();

// A move without a seat undoes the first draw, so it is possible only before the start.
function isValidTarget(tournament, move) {
  if (!move.tableNo && !move.seatNo) return tournament.state === 'scheduled';
  return Boolean(move.tableNo && move.seatNo) && isValidSeat(tournament, move);
}

function getRefusal(state, { moves }) {
  const invalidMove = moves.find((move) => !isValidTarget(state.tournament, move));
  if (invalidMove) {
    const { tableNo, seatNo } = invalidMove;
    return new RefusalError('unknown-seat', "That seat doesn't exist.", { tableNo, seatNo });
  }
  // Whether anybody moves does not depend on which free seat is picked.
  const { registrations, isAdapted } = applyMoves(state, moves, () => 0);
  if (!isAdapted || listSeatChanges(state.registrations, registrations).length > 0) return null;
  const playerIds = listSeatablePlayers(registrations).map(({ playerId }) => playerId);
  return moves.some(({ playerId }) => playerIds.includes(playerId))
    ? new RefusalError('seat-taken', 'That seat has just been taken.')
    : new RefusalError('not-playing', "That player isn't in play any more.");
}

function applyPlayerMoves(state, { moves }, { generateRandomNumber }) {
  const { registrations, isAdapted } = applyMoves(state, moves, generateRandomNumber);
  // The requested players come first, then those who swapped with them.
  const requestedIds = new Set(moves.map(({ playerId }) => playerId));
  const seatChanges = listSeatChanges(state.registrations, registrations).sort(
    (first, second) => requestedIds.has(second.playerId) - requestedIds.has(first.playerId),
  );
  return {
    registrations,
    details: { moves: seatChanges },
    undoCommand: buildSeatUndoCommand(seatChanges),
    warning: isAdapted ? ADAPTED_WARNING : null,
  };
}

function pinFields({ registrations }, { moves }) {
  const players = listSeatablePlayers(registrations);
  const findOccupantId = (move) =>
    (move.tableNo && players.find((player) => isSameSeat(player, move))?.playerId) ?? null;
  return { moves: moves.map((move) => ({ occupantPlayerId: findOccupantId(move), ...move })) };
}

function describeEvent({ moves }, getName) {
  if (moves.length === 0) return 'Seats unchanged';
  if (moves.length > 1 && moves.every(({ tableNo }) => !tableNo)) return 'Seats cleared';
  if (moves.length > MAX_NAMED_MOVE_COUNT) return `${moves.length} players moved`;
  const descriptions = moves.map((move) =>
    move.tableNo
      ? `${getName(move.playerId)} moved to ${formatSeat(move)}`
      : `${getName(move.playerId)} left their seat`,
  );
  return descriptions.join('; ');
}

/** See `applyMoves`. The move of a player who is no longer in play is skipped. */
export const movePlayers = {
  schema: object({ moves: createPlayerListSchema(moveSchema).min(1, 'No move was given.') }),
  states: ['scheduled', ...IN_PROGRESS_STATES],
  isDeferrable: true,
  getRefusal,
  apply: applyPlayerMoves,
  pinFields,
  describeEvent,
  describeUndo: ({ moves }, getName) =>
    moves.length === 1 ? `${getName(moves[0].playerId)}'s move` : `${moves.length} seat moves`,
};
