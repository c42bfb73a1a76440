import { number, object } from 'yup';
import { idSchema, INVALID_REQUEST_MESSAGE, RefusalError } from '../../common/index.js';
import { findEntrant } from '../entries.js';
import { buildFollowingOrder, findKnockout, setKnockout } from '../knockouts.js';
import { listResults, storeResults } from '../results.js';
import { describeCredit } from './common/descriptions.js';
import {
  buyInCountSchema,
  eliminatorIdsSchema,
  flagSchema,
  optionalIdSchema,
  timeSchema,
} from './common/fieldSchemas.js';
import {
  buildKnockoutDetails,
  buildRestoreCommand,
  describeOutcome,
  findTiedOrder,
} from './common/knockoutUpdates.js';
import { recalculateEntrants, selectEliminatorIds } from './common/playerUpdates.js';
import { getEliminatorsRefusal, getEntrantRefusal } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

const MAX_SEQUENCE = 1_000_000;

const orderSchema = object({
  timeMs: timeSchema.required(INVALID_REQUEST_MESSAGE),
  sequence: number()
    .required(INVALID_REQUEST_MESSAGE)
    .min(-MAX_SEQUENCE, INVALID_REQUEST_MESSAGE)
    .max(MAX_SEQUENCE, INVALID_REQUEST_MESSAGE),
});

function findStoredKnockout(registrations, { playerId, buyInNumber }) {
  const player = findEntrant(registrations, playerId);
  return findKnockout(player, buyInNumber ?? player.buyIns);
}

function getKnockoutRefusal({ tournament, registrations }, command) {
  const { playerId, tiedWithPlayerId } = command;
  if (!tournament.startedAt) {
    const userMessage = "This tournament wasn't run on the clock. Use Correct results.";
    return new RefusalError('invalid-state', userMessage, { playerId });
  }
  if (!findStoredKnockout(registrations, command)) {
    return new RefusalError('not-out', 'That knockout has been undone.', { playerId });
  }
  if (tiedWithPlayerId && !findTiedOrder(registrations, command)) {
    const userMessage = 'A position can only be shared with a player who is out.';
    return new RefusalError('not-out', userMessage, { playerId: tiedWithPlayerId });
  }
  return null;
}

function selectOrder(registrations, command, storedOrder) {
  if (command.isUntied) return buildFollowingOrder(registrations, storedOrder);
  return findTiedOrder(registrations, command) ?? command.order ?? storedOrder;
}

function applyKnockoutCorrection({ tournament, registrations: previous }, command, context) {
  const stored = findStoredKnockout(previous, command);
  const target = { playerId: command.playerId, buyInNumber: stored.buyInNumber };
  const registrations = recalculateEntrants(
    setKnockout(previous, target, {
      order: selectOrder(previous, command, stored.order),
      eliminatorIds: selectEliminatorIds(previous, command.eliminatorIds ?? stored.eliminatorIds),
    }),
  );
  const state = { tournament, registrations };
  return {
    ...(tournament.state === 'finished'
      ? storeResults(state, listResults(registrations), context)
      : state),
    details: buildKnockoutDetails(registrations, target),
    undoCommand: buildRestoreCommand(command.playerId, stored),
  };
}

/**
 * Changes the credit or the tie of the knockout that ended `buyInNumber`, by default the current
 * buy-in. `isUntied` ranks the player above those they were tied with. An undo passes `order`.
 */
export const correctKnockout = {
  schema: object({
    playerId: idSchema,
    buyInNumber: buyInCountSchema.notRequired(),
    eliminatorIds: eliminatorIdsSchema,
    tiedWithPlayerId: optionalIdSchema,
    isUntied: flagSchema,
    order: orderSchema.default(undefined).notRequired(),
  }),
  states: [...IN_PROGRESS_STATES, 'finished'],
  isDeferrable: true,
  getRefusal: (state, command) =>
    getEntrantRefusal(state.registrations, command.playerId) ??
    getEliminatorsRefusal(state.registrations, command) ??
    getKnockoutRefusal(state, command),
  apply: applyKnockoutCorrection,
  describeEvent: (details, getName) =>
    `Corrected: ${getName(details.playerId)} ${describeOutcome(details)}` +
    describeCredit(details, getName),
  describeUndo: ({ playerId }, getName) => `correction of ${getName(playerId)}'s knockout`,
};
