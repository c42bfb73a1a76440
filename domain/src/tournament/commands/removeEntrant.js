import { object } from 'yup';
import { idSchema } from '../../common/index.js';
import { listEntrants } from '../entries.js';
import { recalculateEntrants, withdrawPlayers } from './common/playerUpdates.js';
import {
  getEntrantRefusal,
  getLastPlayerRefusal,
  getPlayerCountRefusal,
} from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

export const removeEntrant = {
  schema: object({ playerId: idSchema }),
  states: IN_PROGRESS_STATES,
  isDeferrable: true,
  getRefusal: ({ registrations }, { playerId }) =>
    getEntrantRefusal(registrations, playerId) ??
    getPlayerCountRefusal(listEntrants(registrations).length - 1) ??
    getLastPlayerRefusal(registrations, playerId),
  apply: ({ registrations }, { playerId }) => ({
    registrations: recalculateEntrants(withdrawPlayers(registrations, [playerId])),
    details: { playerId },
  }),
  describeEvent: ({ playerId }, getName) => `${getName(playerId)} didn't play`,
};
