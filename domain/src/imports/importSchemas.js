import { array, number, object } from 'yup';
import {
  BUY_IN_LIMIT_MESSAGE,
  createIntegerSchema,
  createTextSchema,
  displayNameSchema,
  exceedsBuyInLimit,
  idSchema,
  LIMITS,
} from '../common/index.js';
import { leagueIdsSchema, leagueSchema, tournamentSchema } from '../planning/index.js';
import { MAX_CHUNK_RESULT_COUNT, MAX_CHUNK_TOURNAMENT_COUNT } from './importPlan.js';
import { MAX_IMPORTED_POINTS } from './parseCells.js';

const PLAYER_COUNT_MESSAGE = `A tournament needs ${LIMITS.minPlayerCount} to ${LIMITS.maxPlayerCount} players.`;

const importKeySchema = createTextSchema('Key', { maxLength: 400 });

const resultSchema = object({
  playerId: idSchema,
  finishPosition: createIntegerSchema('Position', { min: 1, max: LIMITS.maxPlayerCount }),
  points: number().required().min(-MAX_IMPORTED_POINTS).max(MAX_IMPORTED_POINTS),
  buyIns: createIntegerSchema('Buy-ins', { min: 1, max: LIMITS.maxBuyInCount }),
});

const importedTournamentSchema = tournamentSchema
  .pick(['title', 'date', 'leagueId', 'currency'])
  .shape({
    importKey: importKeySchema,
    orderInDay: createIntegerSchema('Order', { min: 0, max: LIMITS.maxImportRowCount }),
    buyInAmount: number()
      .required()
      .integer()
      .min(0)
      .test(
        'buy-in-limit',
        BUY_IN_LIMIT_MESSAGE,
        (minorUnits, { parent }) => !exceedsBuyInLimit(minorUnits, parent.currency),
      ),
    results: array(resultSchema.required())
      .required(PLAYER_COUNT_MESSAGE)
      .min(LIMITS.minPlayerCount, PLAYER_COUNT_MESSAGE)
      .max(LIMITS.maxPlayerCount, PLAYER_COUNT_MESSAGE)
      .test(
        'distinct-players',
        'A player is listed twice in one tournament.',
        (results) => new Set(results.map((result) => result?.playerId)).size === results.length,
      ),
  });

function createListSchema(itemSchema, maxCount) {
  return array(itemSchema.required())
    .required()
    .max(maxCount, `One request holds at most ${maxCount} of these.`);
}

export const importIdsSchema = object({ clubId: idSchema, importId: idSchema });

export const importChunkSchema = importIdsSchema.shape({
  sourceName: createTextSchema('File name', { maxLength: 255 }),
  tournaments: createListSchema(importedTournamentSchema, MAX_CHUNK_TOURNAMENT_COUNT).test(
    'result-count',
    `One request holds at most ${MAX_CHUNK_RESULT_COUNT} results.`,
    (tournaments) =>
      tournaments.flatMap((tournament) => tournament?.results).length <= MAX_CHUNK_RESULT_COUNT,
  ),
  newGuests: createListSchema(
    object({ id: idSchema, displayName: displayNameSchema, importKey: importKeySchema }),
    MAX_CHUNK_RESULT_COUNT,
  ),
  newLeagues: createListSchema(
    leagueSchema.shape({ id: leagueIdsSchema.fields.leagueId }),
    MAX_CHUNK_TOURNAMENT_COUNT,
  ),
});
