import { array, lazy, mixed, object, string } from 'yup';
import {
  createIntegerSchema,
  idSchema,
  INVALID_REQUEST_MESSAGE,
  LIMITS,
} from '../../common/index.js';

const PLAYER_COUNT_MESSAGE = `A tournament can have at most ${LIMITS.maxPlayerCount} players.`;

const levelIndexSchema = createIntegerSchema('Level', { min: 0, max: LIMITS.maxLevelCount - 1 });
const buyInCountSchema = createIntegerSchema('Buy-ins', { min: 1, max: LIMITS.maxBuyInCount });

function createPlayerListSchema(itemSchema) {
  return array(itemSchema)
    .required('The players are missing.')
    .max(LIMITS.maxPlayerCount, PLAYER_COUNT_MESSAGE);
}

const playerIdsSchema = createPlayerListSchema(idSchema);

const moveSchema = object({
  playerId: idSchema,
  tableNo: createIntegerSchema('Table', { min: 1, max: LIMITS.maxPlayerCount }),
  seatNo: createIntegerSchema('Seat', { min: 1, max: LIMITS.maxSeatsPerTable }),
}).required();

const buyInsByPlayerIdSchema = lazy((counts) => {
  const playerIds = Object.keys(counts ?? {}).slice(0, LIMITS.maxPlayerCount);
  return object(Object.fromEntries(playerIds.map((playerId) => [playerId, buyInCountSchema])));
});

// The server adds `pointsSystem` to startTournament and the player's identity to addEntrant.
const FIELDS_BY_TYPE = {
  startTournament: { checkedInPlayerIds: playerIdsSchema },
  cancelTournament: {},
  pauseClock: {},
  resumeClock: {},
  skipLevel: { expectedLevelIndex: levelIndexSchema },
  returnToPreviousLevel: { expectedLevelIndex: levelIndexSchema },
  adjustLevelTime: {
    expectedLevelIndex: levelIndexSchema,
    deltaMin: createIntegerSchema('Minutes', {
      min: -LIMITS.maxLevelDurationMin,
      max: LIMITS.maxLevelDurationMin,
    }),
  },
  // The handler validates `levels` together with the levels that have started.
  updateFutureLevels: {
    expectedLevelIndex: levelIndexSchema,
    levels: array(mixed())
      .required('The levels are missing.')
      .max(LIMITS.maxLevelCount, `A structure can have at most ${LIMITS.maxLevelCount} levels.`),
  },
  addEntrant: { playerId: idSchema },
  removeEntrant: { playerId: idSchema },
  recordKnockout: { playerId: idSchema },
  undoKnockout: { playerId: idSchema },
  addRebuy: { playerId: idSchema, expectedBuyInCount: buyInCountSchema },
  undoRebuy: {
    playerId: idSchema,
    expectedBuyInCount: buyInCountSchema,
    knockoutIndex: createIntegerSchema('Knockout', {
      min: 0,
      max: LIMITS.maxPlayerCount,
    }).notRequired(),
  },
  drawSeats: {},
  movePlayers: { moves: createPlayerListSchema(moveSchema).min(1, 'No move was given.') },
  finishTournament: { rankedPlayerIds: playerIdsSchema },
  reopenTournament: {},
  correctResults: {
    rankedPlayerIds: playerIdsSchema,
    buyInsByPlayerId: buyInsByPlayerIdSchema,
    leagueId: idSchema.notRequired(),
  },
};

export const COMMAND_TYPES = Object.keys(FIELDS_BY_TYPE);

export const commandSchema = lazy((command) =>
  object({
    type: string().required(INVALID_REQUEST_MESSAGE).oneOf(COMMAND_TYPES, INVALID_REQUEST_MESSAGE),
    undoneEventId: idSchema.notRequired(),
    ...(COMMAND_TYPES.includes(command?.type) ? FIELDS_BY_TYPE[command.type] : {}),
  }).required(INVALID_REQUEST_MESSAGE),
);
