import { array, boolean, number, object, string } from 'yup';
import {
  BUY_IN_LIMIT_MESSAGE,
  createIntegerSchema,
  createTextSchema,
  DISPLAY_NAME_LENGTHS,
  exceedsBuyInLimit,
  idSchema,
  isVisibleName,
  LIMITS,
} from '../common/index.js';
import {
  createDateSchema,
  leagueIdsSchema,
  leagueSchema,
  tournamentSchema,
} from '../planning/index.js';
import { resultSchema } from '../tournament/index.js';
import { MAX_CHUNK_RESULT_COUNT, MAX_CHUNK_TOURNAMENT_COUNT } from './importPlan.js';
import { MAX_ALIAS_COUNT } from './matchPlayers.js';

const PLAYER_COUNT_MESSAGE = `A tournament needs ${LIMITS.minPlayerCount} to ${LIMITS.maxPlayerCount} players.`;

const importKeySchema = createTextSchema('Key', { maxLength: 400 });

// Unlike a typed name, it can be "Former player", which an export holds for a deleted account.
const importedNameSchema = createTextSchema('Name', DISPLAY_NAME_LENGTHS).test(
  'visible',
  'A name has hidden characters.',
  (name) => !name || isVisibleName(name),
);

const amountSchema = number()
  .integer()
  .min(0)
  .test(
    'buy-in-limit',
    BUY_IN_LIMIT_MESSAGE,
    (minorUnits, { parent }) => !exceedsBuyInLimit(minorUnits ?? 0, parent.currency),
  );

const importedTournamentSchema = tournamentSchema
  .pick(['title', 'date', 'leagueId', 'currency'])
  .shape({
    importKey: importKeySchema,
    orderInDay: createIntegerSchema('Order', { min: 0, max: LIMITS.maxImportRowCount }),
    buyInAmount: amountSchema.required(),
    rebuyAmount: amountSchema.nullable().default(null),
    addOnAmount: amountSchema.default(0),
    entrantCount: createIntegerSchema('Field size', { min: 0, max: LIMITS.maxPlayerCount }).default(
      0,
    ),
    // When false, the server scores the results, and a later correction rescores them.
    hasGivenPoints: boolean().default(true),
    replaces: object({ tournamentId: idSchema, version: string().required() })
      .nullable()
      .default(null),
    results: array(resultSchema.omit(['eliminatorIds']).required())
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
    object({ id: idSchema, displayName: importedNameSchema, importKey: importKeySchema }),
    MAX_CHUNK_RESULT_COUNT,
  ),
  newLeagues: createListSchema(
    leagueSchema.shape({ id: leagueIdsSchema.fields.leagueId }),
    MAX_CHUNK_TOURNAMENT_COUNT,
  ),
});

/** A league update whose `leagueId` is null gives the club itself its `pointsSystem`. */
export const finishImportSchema = object({
  clubId: idSchema,
  leagueUpdates: createListSchema(
    object({
      leagueId: leagueIdsSchema.fields.leagueId.nullable(),
      endDate: createDateSchema('End date').notRequired(),
      pointsSystem: leagueSchema.fields.pointsSystem,
    }),
    MAX_CHUNK_TOURNAMENT_COUNT,
  ).default([]),
  aliasUpdates: createListSchema(
    object({ playerId: idSchema, aliasKeys: createListSchema(importKeySchema, MAX_ALIAS_COUNT) }),
    MAX_CHUNK_RESULT_COUNT,
  ).default([]),
});
