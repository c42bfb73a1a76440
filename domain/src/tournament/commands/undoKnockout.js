import { object } from 'yup';
import { idSchema, RefusalError } from '../../common/index.js';
import { findEntrant } from '../entries.js';
import { findKnockout, setKnockout } from '../knockouts.js';
import { buyInCountSchema } from './common/fieldSchemas.js';
import { revokeResults } from './common/finishing.js';
import { recalculateEntrants, seatPlayer } from './common/playerUpdates.js';
import { getEntrantRefusal } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

function getKnockoutRefusal({ tournament, registrations }, { playerId, expectedBuyInCount }) {
  const player = findEntrant(registrations, playerId);
  const buyInNumber = expectedBuyInCount ?? player.buyIns;
  const isLastKnockout =
    tournament.survivorCount === 2 && player.finishPosition === 2 && buyInNumber === player.buyIns;
  if (tournament.state === 'finished' && !isLastKnockout) {
    const userMessage = 'The tournament has finished. Reopen it first.';
    return new RefusalError('invalid-state', userMessage, { playerId });
  }
  if (findKnockout(player, buyInNumber)) return null;
  const userMessage =
    player.status === 'playing'
      ? `${player.displayName} is still playing.`
      : `That knockout of ${player.displayName} has already been undone.`;
  return new RefusalError('not-out', userMessage, { playerId });
}

function applyKnockoutUndo(state, { playerId, expectedBuyInCount }, context) {
  const { tournament } = state;
  if (tournament.state === 'finished') {
    const playerIds = [tournament.results[0].playerId, playerId];
    return { ...revokeResults(state, playerIds, context), details: { playerId } };
  }
  const { buyIns } = findEntrant(state.registrations, playerId);
  const buyInNumber = expectedBuyInCount ?? buyIns;
  const hasRebought = buyInNumber < buyIns;
  const cleared = setKnockout(state.registrations, { playerId, buyInNumber }, null);
  const seatOptions = { ...context, canReopenTable: true };
  const registrations = hasRebought
    ? cleared
    : seatPlayer({ tournament, registrations: cleared }, playerId, seatOptions);
  return { registrations: recalculateEntrants(registrations), details: { playerId, hasRebought } };
}

/** Removes the knockout of the buy-in `expectedBuyInCount`, by default the current one. */
export const undoKnockout = {
  schema: object({ playerId: idSchema, expectedBuyInCount: buyInCountSchema.notRequired() }),
  states: [...IN_PROGRESS_STATES, 'finished'],
  isDeferrable: true,
  getRefusal: (state, command) =>
    getEntrantRefusal(state.registrations, command.playerId) ?? getKnockoutRefusal(state, command),
  apply: applyKnockoutUndo,
  describeEvent: ({ playerId, hasRebought }, getName) =>
    hasRebought
      ? `${getName(playerId)}'s earlier knockout was taken back`
      : `${getName(playerId)} is back in`,
};
