import { formatPointsGain, idSchema } from '../../common/index.js';
import { adjustmentSchema } from '../results.js';
import { ADJUSTABLE_STATES, listAdjustments, replaceAdjustments } from './common/adjustments.js';
import { createDuplicateError, getEntrantRefusal } from './common/refusals.js';

function findAdjustmentIndex(state, { playerId, points, reason }) {
  return listAdjustments(state, playerId)
    .map((adjustment) => adjustment.points === points && adjustment.reason === reason)
    .lastIndexOf(true);
}

function getRefusal(state, command) {
  const entrantRefusal = getEntrantRefusal(state.registrations, command.playerId);
  if (entrantRefusal || findAdjustmentIndex(state, command) !== -1) return entrantRefusal;
  return createDuplicateError('no-adjustment', 'That adjustment has already been removed.');
}

function applyAdjustmentRemoval(state, command) {
  const { playerId, points, reason } = command;
  const removedIndex = findAdjustmentIndex(state, command);
  const adjustments = listAdjustments(state, playerId).filter((_, index) => index !== removedIndex);
  return {
    ...replaceAdjustments(state, playerId, adjustments),
    details: { playerId, points, reason },
  };
}

/** Removes the player's latest adjustment with these `points` and this `reason`. */
export const removeAdjustment = {
  schema: adjustmentSchema.shape({ playerId: idSchema }),
  states: ADJUSTABLE_STATES,
  isDeferrable: true,
  getRefusal,
  apply: applyAdjustmentRemoval,
  describeEvent: ({ playerId, points, reason }, getName) =>
    `Removed ${formatPointsGain(points)} for ${getName(playerId)}: ${reason}`,
};
