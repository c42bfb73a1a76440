import { object } from 'yup';
import { createIntegerSchema, idSchema, LIMITS, RefusalError } from '../../common/index.js';
import { findEntrant, updateRegistration } from '../entries.js';
import { changeBuyInCount, findKnockout, setKnockout } from '../knockouts.js';
import { listKnockoutOrder } from '../ranking.js';
import { buyInCountSchema, flagSchema } from './common/fieldSchemas.js';
import { recalculateEntrants, unseatPlayer } from './common/playerUpdates.js';
import {
  createStaleBuyInsError,
  getEntrantRefusal,
  getLastPlayerRefusal,
} from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

// Returns an order at `knockoutIndex` among the knockouts that have no time.
function buildOrderAtIndex(registrations, knockoutIndex) {
  const sequences = listKnockoutOrder(registrations)
    .map(([player]) => findKnockout(player).order)
    .filter(({ timeMs }) => timeMs === 0)
    .map(({ sequence }) => sequence);
  const index = Math.min(knockoutIndex, sequences.length);
  const previousSequence = sequences[index - 1] ?? -LIMITS.maxPlayerCount - 1;
  return { timeMs: 0, sequence: (previousSequence + (sequences[index] ?? 0)) / 2 };
}

// Returns the knockout that applies again once the rebuy is gone, or null.
function findEarlierKnockout(registrations, { playerId, knockoutIndex, isKnockoutUndone }) {
  const player = findEntrant(registrations, playerId);
  if (isKnockoutUndone) return null;
  const stored = findKnockout(player, player.buyIns - 1);
  if (stored || !Number.isInteger(knockoutIndex)) return stored;
  return { order: buildOrderAtIndex(registrations, knockoutIndex), eliminatorIds: [] };
}

function getBuyInRefusal(registrations, command) {
  const { playerId, expectedBuyInCount } = command;
  const player = findEntrant(registrations, playerId);
  if (player.buyIns !== expectedBuyInCount) {
    return createStaleBuyInsError(player, expectedBuyInCount);
  }
  if (player.buyIns === 1) {
    return new RefusalError('buy-in-count', `${player.displayName} has no rebuy.`, { playerId });
  }
  return (
    findEarlierKnockout(registrations, command) && getLastPlayerRefusal(registrations, playerId)
  );
}

function applyRebuyUndo({ registrations: previous }, command) {
  const { playerId } = command;
  const player = findEntrant(previous, playerId);
  const buyInNumber = player.buyIns - 1;
  let registrations = updateRegistration(previous, playerId, changeBuyInCount(player, buyInNumber));
  if (player.status === 'playing') {
    const knockout = findEarlierKnockout(previous, command);
    registrations = setKnockout(registrations, { playerId, buyInNumber }, knockout);
    if (knockout) registrations = unseatPlayer(registrations, playerId);
  }
  return { registrations: recalculateEntrants(registrations), details: { playerId } };
}

/**
 * Removes the last buy-in. A player who was out before it is out again, unless `isKnockoutUndone`.
 * `knockoutIndex` positions that knockout for a registration that stores no `knockouts` of it.
 */
export const undoRebuy = {
  schema: object({
    playerId: idSchema,
    expectedBuyInCount: buyInCountSchema,
    isKnockoutUndone: flagSchema,
    knockoutIndex: createIntegerSchema('Knockout', {
      min: 0,
      max: LIMITS.maxPlayerCount,
    }).notRequired(),
  }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  canAmendResults: true,
  getRefusal: ({ registrations }, command) =>
    getEntrantRefusal(registrations, command.playerId) ?? getBuyInRefusal(registrations, command),
  apply: applyRebuyUndo,
  describeEvent: ({ playerId }, getName) => `${getName(playerId)}'s rebuy was taken back`,
};
