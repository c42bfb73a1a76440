import { object } from 'yup';
import { normalizeDisplayName } from '../../common/index.js';
import { formatSeat } from '../../seating/index.js';
import { findEntrant, listEntrants } from '../entries.js';
import { describeClosedWindow } from '../entryWindows.js';
import { describeOverride } from './common/descriptions.js';
import { flagSchema, NEW_PLAYER_FIELDS, seatSchema } from './common/fieldSchemas.js';
import { getSeat, recalculateEntrants, seatPlayer } from './common/playerUpdates.js';
import { createDuplicateError, getLimitRefusal, getPlayerCountRefusal } from './common/refusals.js';
import { registerPlayers } from './common/resultInputs.js';
import { isSameSeat } from './common/seatMoves.js';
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

// Two consoles that each create the same guest give them different ids.
function describeNamesake({ registrations }, { isNewGuest, displayName }) {
  const isNamesake = (entrant) =>
    normalizeDisplayName(entrant.displayName) === normalizeDisplayName(displayName);
  if (!isNewGuest || !listEntrants(registrations).some(isNamesake)) return null;
  return `Another ${displayName} is already in this tournament. If they are the same person, choose "Didn't play" for one.`;
}

function applyLateEntry(state, command, context) {
  const { playerId, expectedSeat } = command;
  const registered = registerPlayers(state, [command], context.nowMs);
  const registrations = seatPlayer({ ...state, registrations: registered }, playerId, {
    ...context,
    preferredSeat: expectedSeat,
  });
  const seat = getSeat(findEntrant(registrations, playerId));
  const isReseated = expectedSeat && !isSameSeat(seat, expectedSeat);
  const warnings = [
    describeNamesake(state, command),
    isReseated && `The seating had changed, so their seat is ${formatSeat(seat)}.`,
  ];
  return {
    registrations: recalculateEntrants(registrations),
    details: { playerId, ...seat, isOverride: Boolean(describeLimit(state, command)) },
    undoCommand: { type: 'removeEntrant', playerId },
    warning: warnings.filter(Boolean).join(' ') || null,
  };
}

/** Enters a late player. `expectedSeat` is the seat that the console announced. */
export const addEntrant = {
  schema: object({
    ...NEW_PLAYER_FIELDS,
    isOverride: flagSchema,
    expectedSeat: seatSchema.default(undefined).notRequired(),
  }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  getRefusal,
  apply: applyLateEntry,
  pinFields: (state, command, details) => ({ expectedSeat: getSeat(details) }),
  describeEvent: (details, getName) =>
    `${getName(details.playerId)} joined at ${formatSeat(details)}${describeOverride(details)}`,
  describeUndo: ({ playerId }, getName) => `${getName(playerId)}'s late entry`,
};
