import { formatPointsGain, idSchema, RefusalError } from '../../common/index.js';
import { adjustmentSchema, MAX_ADJUSTMENT_COUNT } from '../results.js';
import { ADJUSTABLE_STATES, listAdjustments, replaceAdjustments } from './common/adjustments.js';
import { getEntrantRefusal } from './common/refusals.js';

function getCountRefusal(state, { playerId, points }) {
  if (points === 0) return new RefusalError('invalid-input', 'Enter points to add or take away.');
  if (listAdjustments(state, playerId).length < MAX_ADJUSTMENT_COUNT) return null;
  const userMessage = `A player can have at most ${MAX_ADJUSTMENT_COUNT} adjustments in a tournament.`;
  return new RefusalError('too-many-adjustments', userMessage, { playerId });
}

function applyAdjustment(state, { playerId, points, reason }) {
  const adjustments = [...listAdjustments(state, playerId), { points, reason }];
  return {
    ...replaceAdjustments(state, playerId, adjustments),
    details: { playerId, points, reason },
    undoCommand: { type: 'removeAdjustment', playerId, points, reason },
  };
}

/** Adds signed `points` with a `reason`, during play or afterwards. */
export const adjustPoints = {
  schema: adjustmentSchema.shape({ playerId: idSchema }),
  states: ADJUSTABLE_STATES,
  isDeferrable: true,
  getRefusal: (state, command) =>
    getEntrantRefusal(state.registrations, command.playerId) ?? getCountRefusal(state, command),
  apply: applyAdjustment,
  describeEvent: ({ playerId, points, reason }, getName) =>
    `${formatPointsGain(points)} for ${getName(playerId)}: ${reason}`,
  describeUndo: ({ playerId, points }, getName) =>
    `${formatPointsGain(points)} for ${getName(playerId)}`,
};
