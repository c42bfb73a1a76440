import { array, boolean, lazy, number, object } from 'yup';
import {
  createIntegerSchema,
  displayNameSchema,
  idSchema,
  INVALID_REQUEST_MESSAGE,
  LIMITS,
} from '../../../common/index.js';
import { resultSchema } from '../../results.js';

const PLAYER_COUNT_MESSAGE = `A tournament can have at most ${LIMITS.maxPlayerCount} players.`;

export const flagSchema = boolean().notRequired();
export const optionalIdSchema = idSchema.notRequired();
export const versionSchema = number().integer(INVALID_REQUEST_MESSAGE).notRequired();
export const buyInCountSchema = resultSchema.fields.buyIns;
export const eliminatorIdsSchema = resultSchema.fields.eliminatorIds.default(undefined).nullable();

export const timeSchema = number()
  .min(Date.UTC(1900, 0), INVALID_REQUEST_MESSAGE)
  .max(Date.UTC(2100, 0), INVALID_REQUEST_MESSAGE);

export const levelIndexSchema = createIntegerSchema('Level', {
  min: 0,
  max: LIMITS.maxLevelCount - 1,
});

export const seatSchema = object({
  tableNo: createIntegerSchema('Table', { min: 1, max: LIMITS.maxPlayerCount }).nullable(),
  seatNo: createIntegerSchema('Seat', { min: 1, max: LIMITS.maxSeatsPerTable }).nullable(),
});

export function createPlayerListSchema(itemSchema) {
  return array(itemSchema)
    .required('The players are missing.')
    .max(LIMITS.maxPlayerCount, PLAYER_COUNT_MESSAGE);
}

export const playerIdsSchema = createPlayerListSchema(idSchema);

/** Returns the schema of an optional object that holds one `valueSchema` for each player id. */
export function createPlayerMapSchema(valueSchema) {
  return lazy((values) => {
    const playerIds = Object.keys(values ?? {}).slice(0, LIMITS.maxPlayerCount);
    const fields = Object.fromEntries(playerIds.map((playerId) => [playerId, valueSchema]));
    return object(fields).nullable();
  });
}

/** The server replaces `displayName` with the stored one, unless it creates the guest. */
export const NEW_PLAYER_FIELDS = {
  playerId: idSchema,
  isNewGuest: flagSchema,
  displayName: displayNameSchema.when('isNewGuest', {
    is: true,
    otherwise: (schema) => schema.notRequired().transform(() => null),
  }),
};

/** Each of `tiedPlayerIds` shares the position of the player before them in `rankedPlayerIds`. */
export const RANKING_FIELDS = {
  rankedPlayerIds: playerIdsSchema,
  tiedPlayerIds: playerIdsSchema.notRequired(),
};
