import { object } from 'yup';
import { formatOrdinal, idSchema, RefusalError } from '../../common/index.js';
import { filterByStatus, findEntrant } from '../entries.js';
import { buildNextOrder, findKnockout, isTiedOrder, setKnockout } from '../knockouts.js';
import { describeCredit } from './common/descriptions.js';
import {
  buyInCountSchema,
  eliminatorIdsSchema,
  flagSchema,
  optionalIdSchema,
} from './common/fieldSchemas.js';
import { awardResults, isConfirmedWin } from './common/finishing.js';
import {
  buildKnockoutDetails,
  buildRestoreCommand,
  describeOutcome,
  findTiedOrder,
} from './common/knockoutUpdates.js';
import { recalculateEntrants, selectEliminatorIds, unseatPlayer } from './common/playerUpdates.js';
import {
  createDuplicateError,
  createStaleBuyInsError,
  getEliminatorsRefusal,
  getEntrantRefusal,
  getLastPlayerRefusal,
} from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

// Two recordings of one knockout give it the earlier time unless it is tied, and the credit that
// was stored first. A tie with a player who has since returned to play is dropped.
function mergeKnockout(registrations, command) {
  const player = findEntrant(registrations, command.playerId);
  const buyInNumber = command.expectedBuyInCount ?? player.buyIns;
  const stored = findKnockout(player, buyInNumber);
  const order =
    findTiedOrder(registrations, command) ?? buildNextOrder(registrations, command.occurredAt);
  const eliminatorIds = selectEliminatorIds(registrations, command.eliminatorIds);
  const isEarlier =
    !stored || (order.timeMs < stored.order.timeMs && !isTiedOrder(registrations, stored.order));
  const addsCredit = !stored || (stored.eliminatorIds.length === 0 && eliminatorIds.length > 0);
  return {
    player,
    buyInNumber,
    stored,
    isChanged: isEarlier || addsCredit,
    knockout: {
      order: isEarlier ? order : stored.order,
      eliminatorIds: addsCredit ? eliminatorIds : stored.eliminatorIds,
    },
  };
}

// A knockout that arrives after the finish must not change the order that an organiser confirmed.
function getFinishedOrderRefusal({ tournament, registrations }, command) {
  if (tournament.state !== 'finished') return null;
  const { player, buyInNumber, knockout } = mergeKnockout(registrations, command);
  if (buyInNumber !== player.buyIns) return null;
  const { playerId, displayName, finishPosition } = player;
  const recorded = recalculateEntrants(
    setKnockout(registrations, { playerId, buyInNumber }, knockout),
  );
  const isSamePosition = findEntrant(recorded, playerId).finishPosition === finishPosition;
  if (isSamePosition && finishPosition > 1) return null;
  const userMessage = `The tournament has finished with ${displayName} in ${formatOrdinal(finishPosition)}. If that's wrong, use Correct results.`;
  return new RefusalError('invalid-state', userMessage, { playerId, finishPosition });
}

function getBuyInRefusal(registrations, command) {
  const { player, buyInNumber, isChanged } = mergeKnockout(registrations, command);
  const { playerId, displayName, buyIns } = player;
  if (buyInNumber > buyIns) return createStaleBuyInsError(player, buyInNumber);
  if (!isChanged && !isConfirmedWin(registrations, command)) {
    const outcome = buyInNumber < buyIns ? 'was out and has rebought' : 'is already out';
    return createDuplicateError('already-out', `${displayName} ${outcome}.`, { playerId });
  }
  // The opponent's rebuy or late entry may still wait on another console.
  if (command.hasSeenOpponent || buyInNumber < buyIns) return null;
  return getLastPlayerRefusal(registrations, playerId);
}

function applyKnockout({ tournament, registrations: previous }, command, context) {
  const { playerId, confirmedWinnerId } = command;
  const { player, buyInNumber, stored, knockout } = mergeKnockout(previous, command);
  const recorded = setKnockout(previous, { playerId, buyInNumber }, knockout);
  const isEliminated = !stored && buyInNumber === player.buyIns;
  const registrations = recalculateEntrants(
    isEliminated ? unseatPlayer(recorded, playerId) : recorded,
  );
  const state = { tournament, registrations };
  return {
    ...(isConfirmedWin(registrations, command)
      ? awardResults(state, { rankedPlayerIds: [confirmedWinnerId] }, context)
      : state),
    details: {
      ...buildKnockoutDetails(registrations, { playerId, buyInNumber }),
      isDuplicate: Boolean(stored),
    },
    undoCommand: stored
      ? buildRestoreCommand(playerId, stored)
      : { type: 'undoKnockout', playerId, expectedBuyInCount: buyInNumber },
  };
}

/**
 * Ends the buy-in `expectedBuyInCount`, by default the current one. The player stays in play when
 * a rebuy has followed it. The tournament finishes only when `confirmedWinnerId` alone is left.
 */
export const recordKnockout = {
  schema: object({
    playerId: idSchema,
    expectedBuyInCount: buyInCountSchema.notRequired(),
    eliminatorIds: eliminatorIdsSchema,
    tiedWithPlayerId: optionalIdSchema,
    confirmedWinnerId: optionalIdSchema,
    hasSeenOpponent: flagSchema,
  }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  canAmendResults: true,
  getRefusal: (state, command) =>
    getEntrantRefusal(state.registrations, command.playerId) ??
    getEliminatorsRefusal(state.registrations, command) ??
    getFinishedOrderRefusal(state, command) ??
    getBuyInRefusal(state.registrations, command),
  apply: applyKnockout,
  pinFields: ({ registrations }) => ({
    hasSeenOpponent: filterByStatus(registrations, 'playing').length > 1,
  }),
  describeEvent(details, getName) {
    const outcome = `${details.finishPosition ? 'is' : 'was'} ${describeOutcome(details)}`;
    const note = details.isDuplicate ? ' (recorded twice, counted once)' : '';
    return `${getName(details.playerId)} ${outcome}${describeCredit(details, getName)}${note}`;
  },
  describeUndo: (details, getName) =>
    details.isDuplicate
      ? `second record of ${getName(details.playerId)}'s knockout`
      : `${getName(details.playerId)} ${describeOutcome(details)}`,
};
