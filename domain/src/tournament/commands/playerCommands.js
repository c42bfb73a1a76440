import { LIMITS, RefusalError } from '../../common/index.js';
import { buildRegistration, filterByStatus, listEntrants } from '../entries.js';
import {
  eliminatePlayer,
  getEntrant,
  listKnockoutOrder,
  NO_SEAT,
  renumberPositions,
  seatPlayer,
  updateRegistration,
} from './registrationUpdates.js';
import { finishIfDecided, revokeResults } from './resultCommands.js';

export function assertPlayerCount(playerCount) {
  const { minPlayerCount, maxPlayerCount } = LIMITS;
  if (playerCount < minPlayerCount || playerCount > maxPlayerCount) {
    const userMessage = `A tournament needs ${minPlayerCount} to ${maxPlayerCount} players.`;
    throw new RefusalError('player-count', userMessage, { playerCount });
  }
}

export function addEntrant({ tournament, registrations }, command, context) {
  const { playerId, displayName, userId = null } = command;
  const entrants = listEntrants(registrations);
  if (entrants.some((entrant) => entrant.playerId === playerId)) {
    throw new RefusalError('already-entered', `${displayName} is already in this tournament.`, {
      playerId,
    });
  }
  assertPlayerCount(entrants.length + 1);
  // A withdrawn registration of the same player is replaced.
  const extendedRegistrations = [
    ...registrations.filter((registration) => registration.playerId !== playerId),
    buildRegistration(tournament, { playerId, userId, displayName }, context.nowMs),
  ];
  const seatedRegistrations = seatPlayer(
    { tournament, registrations: extendedRegistrations },
    playerId,
    context,
  );
  const { tableNo, seatNo } = getEntrant(seatedRegistrations, playerId);
  return {
    registrations: seatedRegistrations,
    details: { playerId, tableNo, seatNo },
    undoCommand: { type: 'removeEntrant', playerId },
  };
}

export function removeEntrant({ tournament, registrations }, { playerId }, context) {
  getEntrant(registrations, playerId);
  assertPlayerCount(listEntrants(registrations).length - 1);
  const changes = {
    status: 'withdrawn',
    ...NO_SEAT,
    lastSeat: null,
    finishPosition: null,
    buyIns: 1,
  };
  const remaining = renumberPositions(updateRegistration(registrations, playerId, changes));
  return {
    ...finishIfDecided({ tournament, registrations: remaining }, context),
    details: { playerId },
  };
}

export function recordKnockout({ tournament, registrations }, { playerId }, context) {
  const { status, displayName } = getEntrant(registrations, playerId);
  if (status !== 'playing') {
    throw new RefusalError('already-out', `${displayName} is already out.`, { playerId });
  }
  const remaining = eliminatePlayer(registrations, playerId);
  return {
    ...finishIfDecided({ tournament, registrations: remaining }, context),
    details: { playerId, finishPosition: getEntrant(remaining, playerId).finishPosition },
    undoCommand: { type: 'undoKnockout', playerId },
  };
}

function undoFinalKnockout(state, playerId, context) {
  const { survivorCount, results } = state.tournament;
  if (survivorCount !== 2 || results[1].playerId !== playerId) {
    throw new RefusalError('invalid-state', 'The tournament has finished. Reopen it first.', {
      playerId,
    });
  }
  return revokeResults(state, context);
}

export function undoKnockout(state, { playerId }, context) {
  const details = { playerId };
  if (state.tournament.state === 'finished') {
    return { ...undoFinalKnockout(state, playerId, context), details };
  }
  const { status, displayName } = getEntrant(state.registrations, playerId);
  if (status !== 'eliminated') {
    throw new RefusalError('not-out', `${displayName} is still playing.`, { playerId });
  }
  return {
    registrations: seatPlayer(state, playerId, { ...context, canReopenTable: true }),
    details,
  };
}

function changeBuyInCount(registrations, { playerId, expectedBuyInCount }, delta) {
  const { buyIns, displayName } = getEntrant(registrations, playerId);
  if (buyIns !== expectedBuyInCount) {
    throw new RefusalError('stale-buy-ins', `${displayName}'s buy-ins have just changed.`, {
      playerId,
      expectedBuyInCount,
      buyIns,
    });
  }
  if (buyIns + delta < 1 || buyIns + delta > LIMITS.maxBuyInCount) {
    const userMessage = `A player has 1 to ${LIMITS.maxBuyInCount} buy-ins.`;
    throw new RefusalError('buy-in-count', userMessage, { playerId, buyIns });
  }
  return updateRegistration(registrations, playerId, { buyIns: buyIns + delta });
}

export function addRebuy({ tournament, registrations }, command, context) {
  const { playerId, expectedBuyInCount } = command;
  if (tournament.rebuyStack === 0) {
    throw new RefusalError('rebuys-disabled', 'This tournament has no rebuys.');
  }
  const rebought = changeBuyInCount(registrations, command, 1);
  const knockoutIndex = listKnockoutOrder(registrations).indexOf(playerId);
  const wasOut = knockoutIndex !== -1;
  return {
    registrations: wasOut
      ? seatPlayer({ tournament, registrations: rebought }, playerId, context)
      : rebought,
    details: { playerId },
    undoCommand: {
      type: 'undoRebuy',
      playerId,
      expectedBuyInCount: expectedBuyInCount + 1,
      knockoutIndex: wasOut ? knockoutIndex : null,
    },
  };
}

/** A `knockoutIndex` other than null also puts the player back out, at that index. */
export function undoRebuy(state, command) {
  const { playerId, knockoutIndex = null } = command;
  const registrations = changeBuyInCount(state.registrations, command, -1);
  const details = { playerId };
  if (knockoutIndex === null || getEntrant(registrations, playerId).status !== 'playing') {
    return { registrations, details };
  }
  if (filterByStatus(registrations, 'playing').length <= 2) {
    throw new RefusalError(
      'would-finish',
      'That would leave one player. Undo the later knockouts first.',
      { playerId },
    );
  }
  return { registrations: eliminatePlayer(registrations, playerId, knockoutIndex), details };
}
