import { object } from 'yup';
import { RefusalError } from '../../common/index.js';
import { findEntrant } from '../entries.js';
import { describeClosedWindow } from '../entryWindows.js';
import { findKnockout } from '../knockouts.js';
import { describeOverride, describePlayers } from './common/descriptions.js';
import { flagSchema, playerIdsSchema } from './common/fieldSchemas.js';
import { createDuplicateError, getEntrantRefusal, getLimitRefusal } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

function describeLimit({ tournament }, { occurredAt }) {
  return describeClosedWindow(tournament, 'addOn', occurredAt);
}

function wasPlaying(player, timeMs) {
  return player.status === 'playing' || findKnockout(player).order.timeMs > timeMs;
}

// Splits the ticked players into those who get their add-on and those who could not take one.
function classifyPlayers(registrations, { playerIds, occurredAt }) {
  const newIds = [...new Set(playerIds)].filter(
    (id) => !findEntrant(registrations, id)?.addOnCount,
  );
  const addedIds = newIds.filter((playerId) => {
    const player = findEntrant(registrations, playerId);
    return player && wasPlaying(player, occurredAt);
  });
  return { addedIds, skippedIds: newIds.filter((playerId) => !addedIds.includes(playerId)) };
}

function getRefusal(state, command) {
  const { tournament, registrations } = state;
  if (!tournament.addOnStack) {
    return new RefusalError('add-ons-disabled', 'This tournament has no add-on.');
  }
  const { addedIds, skippedIds } = classifyPlayers(registrations, command);
  if (addedIds.length > 0) return getLimitRefusal(describeLimit(state, command), command);
  const [playerId] = skippedIds;
  if (!playerId) return createDuplicateError('has-add-on', 'Those add-ons are already recorded.');
  return (
    getEntrantRefusal(registrations, playerId) ??
    new RefusalError('not-playing', "A player who is out can't take the add-on.", { playerId })
  );
}

function applyAddOns(state, command) {
  const { addedIds: playerIds, skippedIds } = classifyPlayers(state.registrations, command);
  return {
    registrations: state.registrations.map((registration) =>
      playerIds.includes(registration.playerId) ? { ...registration, addOnCount: 1 } : registration,
    ),
    details: { playerIds, isOverride: Boolean(describeLimit(state, command)) },
    undoCommand: { type: 'undoAddOns', playerIds },
    warning:
      skippedIds.length > 0 ? 'A ticked player was no longer in play, and got no add-on.' : null,
  };
}

/** Gives each of `playerIds` their one add-on. A player who has it is left as they are. */
export const recordAddOns = {
  schema: object({
    playerIds: playerIdsSchema.min(1, 'Tick at least one player.'),
    isOverride: flagSchema,
  }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  canAmendResults: true,
  getRefusal,
  apply: applyAddOns,
  describeEvent: (details, getName) =>
    `${describePlayers(details.playerIds, getName)} took the add-on${describeOverride(details)}`,
  describeUndo: ({ playerIds }, getName) =>
    playerIds.length === 1 ? `${getName(playerIds[0])}'s add-on` : `${playerIds.length} add-ons`,
};
