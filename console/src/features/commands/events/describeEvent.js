import { formatCount, formatOrdinal } from '@feltnight/domain/common';
import { formatSeat } from '@feltnight/domain/seating';

const MAX_NAMED_MOVE_COUNT = 9;
const UNKNOWN_PLAYER_NAME = 'A player';

function describeLevel({ levelNumber, isBreak }) {
  return isBreak ? 'the break' : `level ${levelNumber}`;
}

function describeMoves({ moves }, getName) {
  if (moves.length === 0) return 'Seats unchanged';
  if (moves.length > MAX_NAMED_MOVE_COUNT) return `${moves.length} players moved`;
  const descriptions = moves.map((move) =>
    move.tableNo
      ? `${getName(move.playerId)} moved to ${formatSeat(move)}`
      : `${getName(move.playerId)} left their seat`,
  );
  return descriptions.join('; ');
}

function describeCorrection({ changes, fromLeagueId, toLeagueId }, getName) {
  const descriptions = changes.flatMap((change) => {
    const name = getName(change.playerId);
    return [
      change.fromPosition !== change.toPosition &&
        `${name} from ${formatOrdinal(change.fromPosition)} to ${formatOrdinal(change.toPosition)}`,
      change.fromBuyIns !== change.toBuyIns &&
        `${name} from ${change.fromBuyIns} to ${formatCount(change.toBuyIns, 'buy-in')}`,
    ].filter(Boolean);
  });
  if (fromLeagueId !== toLeagueId) {
    descriptions.push(toLeagueId ? 'league changed' : 'taken out of its league');
  }
  return ['Results corrected', descriptions.join('; ')].filter(Boolean).join(': ');
}

const DESCRIPTIONS = {
  startTournament: ({ entrantCount }) => `Started with ${formatCount(entrantCount, 'player')}`,
  pauseClock: () => 'Clock paused',
  resumeClock: () => 'Clock resumed',
  skipLevel: (details) => `Skipped to ${describeLevel(details)}`,
  returnToPreviousLevel: (details) => `Went back to ${describeLevel(details)}`,
  adjustLevelTime: ({ deltaMin }) =>
    deltaMin > 0 ? `${deltaMin} min added to the level` : `${-deltaMin} min taken off the level`,
  updateFutureLevels: () => 'Later levels changed',
  addEntrant: (details, getName) => `${getName(details.playerId)} joined at ${formatSeat(details)}`,
  removeEntrant: ({ playerId }, getName) => `${getName(playerId)} didn't play`,
  recordKnockout: ({ playerId, finishPosition }, getName) =>
    `${getName(playerId)} is out in ${formatOrdinal(finishPosition)}`,
  undoKnockout: ({ playerId }, getName) => `${getName(playerId)} is back in`,
  addRebuy: ({ playerId }, getName) => `${getName(playerId)} took a rebuy`,
  undoRebuy: ({ playerId }, getName) => `${getName(playerId)}'s rebuy was taken back`,
  drawSeats: ({ tableCount }) => `Seats drawn on ${formatCount(tableCount, 'table')}`,
  movePlayers: describeMoves,
  finishTournament: ({ playerId }, getName) => `Finished: ${getName(playerId)} won`,
  reopenTournament: () => 'Tournament reopened',
  correctResults: describeCorrection,
  cancelTournament: () => 'Tournament cancelled',
};

const UNDO_SUBJECTS = {
  addEntrant: ({ playerId }, getName) => `${getName(playerId)}'s late entry`,
  recordKnockout: ({ playerId, finishPosition }, getName) =>
    `${getName(playerId)} out in ${formatOrdinal(finishPosition)}`,
  addRebuy: ({ playerId }, getName) => `${getName(playerId)}'s rebuy`,
  drawSeats: () => 'seat draw',
  movePlayers: ({ moves }, getName) =>
    moves.length === 1 ? `${getName(moves[0].playerId)}'s move` : `${moves.length} seat moves`,
};

function createNameLookup(registrations) {
  return (playerId) =>
    registrations.find((registration) => registration.playerId === playerId)?.displayName ??
    UNKNOWN_PLAYER_NAME;
}

/** Returns the log's sentence for `event`. Events hold player ids; names are in `registrations`. */
export function describeEvent({ type, details }, registrations) {
  return DESCRIPTIONS[type]?.(details, createNameLookup(registrations)) ?? 'Tournament updated';
}

/** Returns the label of the button that undoes `event`, such as "Undo: Alex out in 15th". */
export function describeUndo({ type, details }, registrations) {
  return `Undo: ${UNDO_SUBJECTS[type](details, createNameLookup(registrations))}`;
}
