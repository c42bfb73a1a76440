import { object } from 'yup';
import { formatCount, idSchema, LIMITS, RefusalError } from '../../common/index.js';
import { findEntrant, updateRegistration } from '../entries.js';
import { describeClosedWindow } from '../entryWindows.js';
import { changeBuyInCount } from '../knockouts.js';
import { describeOverride } from './common/descriptions.js';
import { buyInCountSchema, flagSchema } from './common/fieldSchemas.js';
import { recalculateEntrants, seatPlayer } from './common/playerUpdates.js';
import {
  createDuplicateError,
  createStaleBuyInsError,
  getEntrantRefusal,
  getLimitRefusal,
} from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

function describeLimit({ tournament, registrations }, { playerId, occurredAt }) {
  const { displayName, buyIns } = findEntrant(registrations, playerId);
  const maxRebuyCount = tournament.maxRebuyCount ?? Infinity;
  if (buyIns - 1 >= maxRebuyCount) {
    return `${displayName} has reached the limit of ${formatCount(maxRebuyCount, 'rebuy')}.`;
  }
  return describeClosedWindow(tournament, 'rebuy', occurredAt);
}

function getBuyInRefusal({ tournament, registrations }, { playerId, expectedBuyInCount }) {
  const player = findEntrant(registrations, playerId);
  const { displayName, buyIns } = player;
  if (tournament.rebuyStack === 0) {
    return new RefusalError('rebuys-disabled', 'This tournament has no rebuys.');
  }
  if (buyIns > expectedBuyInCount) {
    const userMessage = `${displayName}'s rebuy is already recorded.`;
    return createDuplicateError('stale-buy-ins', userMessage, { playerId, buyIns });
  }
  if (buyIns !== expectedBuyInCount) return createStaleBuyInsError(player, expectedBuyInCount);
  if (buyIns < LIMITS.maxBuyInCount) return null;
  const userMessage = `A player has 1 to ${LIMITS.maxBuyInCount} buy-ins.`;
  return new RefusalError('buy-in-count', userMessage, { playerId, buyIns });
}

// After the finish the player keeps their position, and their last knockout ends the new buy-in.
function addBuyIn(state, player, context) {
  const { playerId, status, buyIns } = player;
  if (state.tournament.state === 'finished') {
    return updateRegistration(state.registrations, playerId, changeBuyInCount(player, buyIns + 1));
  }
  const seated = status === 'playing' ? state.registrations : seatPlayer(state, playerId, context);
  return updateRegistration(seated, playerId, { buyIns: buyIns + 1 });
}

function applyRebuy(state, command, context) {
  const { playerId } = command;
  const player = findEntrant(state.registrations, playerId);
  return {
    registrations: recalculateEntrants(addBuyIn(state, player, context)),
    details: { playerId, isOverride: Boolean(describeLimit(state, command)) },
    undoCommand: { type: 'undoRebuy', playerId, expectedBuyInCount: player.buyIns + 1 },
  };
}

/** Adds the buy-in after `expectedBuyInCount`, and returns an eliminated player to play. */
export const addRebuy = {
  schema: object({
    playerId: idSchema,
    expectedBuyInCount: buyInCountSchema,
    isOverride: flagSchema,
  }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  canAmendResults: true,
  getRefusal: (state, command) =>
    getEntrantRefusal(state.registrations, command.playerId) ??
    getBuyInRefusal(state, command) ??
    getLimitRefusal(describeLimit(state, command), command),
  apply: applyRebuy,
  describeEvent: (details, getName) =>
    `${getName(details.playerId)} took a rebuy${describeOverride(details)}`,
  describeUndo: ({ playerId }, getName) => `${getName(playerId)}'s rebuy`,
};
