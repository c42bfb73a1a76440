import { findEntrant } from '../entries.js';
import { findKnockout } from '../knockouts.js';
import { addRebuy } from './addRebuy.js';
import { describeCredit, describeOverride } from './common/descriptions.js';
import { eliminatorIdsSchema } from './common/fieldSchemas.js';
import { getEliminatorsRefusal } from './common/refusals.js';
import { recordKnockout } from './recordKnockout.js';

// Another organiser may have recorded either half already. The other half still applies.
function hasRebuy({ registrations }, { playerId, expectedBuyInCount }) {
  return findEntrant(registrations, playerId)?.buyIns > expectedBuyInCount;
}

function getRefusal(state, command) {
  if (hasRebuy(state, command)) return recordKnockout.getRefusal(state, command);
  return addRebuy.getRefusal(state, command) ?? getEliminatorsRefusal(state.registrations, command);
}

// The rebuy goes first, so that the player never leaves their seat.
function applyKnockoutAndRebuy(state, command, context) {
  if (hasRebuy(state, command)) return recordKnockout.apply(state, command, context);
  const isKnockoutUndone = !findKnockout(findEntrant(state.registrations, command.playerId));
  const rebuy = addRebuy.apply(state, command, context);
  const knockout = recordKnockout.apply(
    { ...state, registrations: rebuy.registrations },
    command,
    context,
  );
  return {
    registrations: knockout.registrations,
    details: { ...knockout.details, ...rebuy.details },
    undoCommand: { ...rebuy.undoCommand, isKnockoutUndone },
  };
}

/** "Out, and rebuys": one action with one undo. */
export const recordKnockoutAndRebuy = {
  schema: addRebuy.schema.shape({ eliminatorIds: eliminatorIdsSchema }),
  states: addRebuy.states,
  isDeferrable: true,
  canAmendResults: true,
  getRefusal,
  apply: applyKnockoutAndRebuy,
  describeEvent: (details, getName) =>
    `${getName(details.playerId)} was out and took a rebuy` +
    describeCredit(details, getName) +
    describeOverride(details),
  describeUndo: ({ playerId }, getName) => `${getName(playerId)}'s knockout and rebuy`,
};
