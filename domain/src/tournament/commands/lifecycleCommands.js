import { RefusalError } from '../../common/index.js';
import { filterByStatus } from '../entries.js';
import { WITHDRAWN_REGISTRATION_FIELDS } from '../../registration/index.js';
import { drawRandomSeats, getSeatsPerTable, isSeated } from '../../seating/index.js';
import { assertPlayerCount } from './playerCommands.js';
import { NO_SEAT, seatPlayer } from './registrationUpdates.js';
import { applyMoves } from './seatCommands.js';

function checkInPlayers(tournament, registrations, checkedInPlayerIds) {
  const registeredIds = filterByStatus(registrations, 'registered').map(({ playerId }) => playerId);
  const unknownPlayerId = checkedInPlayerIds.find((playerId) => !registeredIds.includes(playerId));
  if (unknownPlayerId) {
    throw new RefusalError(
      'not-registered',
      'A ticked player has just unregistered. Check the list and start again.',
      { playerId: unknownPlayerId },
    );
  }
  return registrations.map((registration) => {
    if (registration.status !== 'registered') return registration;
    if (!checkedInPlayerIds.includes(registration.playerId)) {
      return { ...registration, ...WITHDRAWN_REGISTRATION_FIELDS };
    }
    // `seatsPerTable` may have been lowered since the draw.
    const hasValidSeat =
      isSeated(registration) && registration.seatNo <= getSeatsPerTable(tournament);
    return { ...registration, status: 'playing', ...(hasValidSeat ? {} : NO_SEAT) };
  });
}

function seatUnseatedPlayers({ tournament, registrations }, context) {
  const players = filterByStatus(registrations, 'playing');
  if (!players.some(isSeated)) {
    const seats = drawRandomSeats(tournament, players, context.generateRandomNumber);
    return applyMoves({ tournament, registrations }, seats);
  }
  return players
    .filter((player) => !isSeated(player))
    .map(({ playerId }) => playerId)
    .sort()
    .reduce(
      (current, playerId) => seatPlayer({ tournament, registrations: current }, playerId, context),
      registrations,
    );
}

export function startTournament({ tournament, registrations }, command, context) {
  const checkedIn = checkInPlayers(tournament, registrations, command.checkedInPlayerIds);
  const entrantCount = filterByStatus(checkedIn, 'playing').length;
  assertPlayerCount(entrantCount);
  return {
    tournament: {
      ...tournament,
      state: 'running',
      pointsSystem: command.pointsSystem,
      startedAt: context.nowMs,
      currentLevel: 0,
      levelStartedAt: context.nowMs,
      pausedRemainingSec: null,
      waitingList: [],
    },
    registrations: seatUnseatedPlayers({ tournament, registrations: checkedIn }, context),
    details: { entrantCount },
  };
}

/** firestore.rules reads `wasDraft`, to keep a cancelled draft from the players. */
export function cancelTournament({ tournament }) {
  const wasDraft = tournament.state === 'draft';
  return { tournament: { ...tournament, state: 'cancelled', wasDraft, waitingList: [] } };
}
