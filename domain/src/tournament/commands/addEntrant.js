import { object } from 'yup';
import { formatSeat } from '../../seating/index.js';
import { findEntrant, listEntrants } from '../entries.js';
import { describeClosedWindow } from '../entryWindows.js';
import { describeOverride } from './common/descriptions.js';
import { flagSchema, NEW_PLAYER_FIELDS } from './common/fieldSchemas.js';
import { getSeat, recalculateEntrants, seatPlayer } from './common/playerUpdates.js';
import { createDuplicateError, getLimitRefusal, getPlayerCountRefusal } from './common/refusals.js';
import { registerPlayers } from './common/resultInputs.js';
import { IN_PROGRESS_STATES } from './common/states.js';

function describeLimit({ tournament }, { occurredAt }) {
  return describeClosedWindow(tournament, 'lateEntry', occurredAt);
}

function getRefusal(state, command) {
  const { playerId } = command;
  const entrant = findEntrant(state.registrations, playerId);
  if (entrant) {
    const userMessage = `${entrant.displayName} is already in this tournament.`;
    return createDuplicateError('already-entered', userMessage, { playerId });
  }
  return (
    getPlayerCountRefusal(listEntrants(state.registrations).length + 1) ??
    getLimitRefusal(describeLimit(state, command), command)
  );
}

function apply(state, command, context) {
  const { playerId } = command;
  const registered = registerPlayers(state, [command], context.nowMs);
  const registrations = seatPlayer({ ...state, registrations: registered }, playerId, context);
  return {
    registrations: recalculateEntrants(registrations),
    details: {
      playerId,
      ...getSeat(findEntrant(registrations, playerId)),
      isOverride: Boolean(describeLimit(state, command)),
    },
    undoCommand: { type: 'removeEntrant', playerId },
  };
}

export const addEntrant = {
  schema: object({ ...NEW_PLAYER_FIELDS, isOverride: flagSchema }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  getRefusal,
  apply,
  describeEvent: (details, getName) =>
    `${getName(details.playerId)} joined at ${formatSeat(details)}${describeOverride(details)}`,
  describeUndo: ({ playerId }, getName) => `${getName(playerId)}'s late entry`,
};
