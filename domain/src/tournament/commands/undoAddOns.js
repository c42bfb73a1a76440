import { object } from 'yup';
import { findEntrant } from '../entries.js';
import { describePlayers } from './common/descriptions.js';
import { playerIdsSchema } from './common/fieldSchemas.js';
import { createDuplicateError } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

function listIdsWithAddOn({ registrations }, { playerIds }) {
  return [...new Set(playerIds)].filter((id) => findEntrant(registrations, id)?.addOnCount);
}

function applyAddOnUndo(state, command) {
  const playerIds = listIdsWithAddOn(state, command);
  return {
    registrations: state.registrations.map((registration) =>
      playerIds.includes(registration.playerId) ? { ...registration, addOnCount: 0 } : registration,
    ),
    details: { playerIds },
  };
}

export const undoAddOns = {
  schema: object({ playerIds: playerIdsSchema }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  canAmendResults: true,
  getRefusal: (state, command) =>
    listIdsWithAddOn(state, command).length === 0
      ? createDuplicateError('no-add-on', 'Those add-ons have already been taken back.')
      : null,
  apply: applyAddOnUndo,
  describeEvent: ({ playerIds }, getName) =>
    `Add-on taken back for ${describePlayers(playerIds, getName)}`,
};
