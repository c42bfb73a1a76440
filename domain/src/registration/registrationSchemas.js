import { array, boolean } from 'yup';
import { idSchema, LIMITS } from '../common/index.js';
import { tournamentIdsSchema } from '../planning/index.js';

export const rosterPlayerRequestSchema = tournamentIdsSchema.shape({ playerId: idSchema });

export const rosterPlayersRequestSchema = tournamentIdsSchema.shape({
  playerIds: array(idSchema)
    .required('Tick at least one player.')
    .min(1, 'Tick at least one player.')
    .max(LIMITS.maxPlayerCount, `A tournament holds at most ${LIMITS.maxPlayerCount} players.`),
});

/** `isWaiting` says that the organiser saw the player on the waiting list, not in a seat. */
export const withdrawPlayerRequestSchema = rosterPlayerRequestSchema.shape({
  isWaiting: boolean().default(false),
});
