import { number, object, string } from 'yup';
import {
  createIntegerSchema,
  createTextSchema,
  formHistorySchema,
  idSchema,
  LIMITS,
} from '../common/index.js';
import { pointsSystemSchema } from '../points/index.js';
import { createDateSchema } from './planningSchemas.js';

function createOptionalCountSchema(label, max) {
  return createIntegerSchema(label, { min: 1, max }).nullable().default(null);
}

/** A `pointsSystem` of null selects the club's. */
export const leagueSchema = object({
  name: createTextSchema('Name', { maxLength: LIMITS.maxTitleLength }),
  startDate: createDateSchema('Start date'),
  endDate: createDateSchema('End date').test(
    'not-before-start',
    "The end date can't be before the start date.",
    (endDate, { parent }) => !endDate || !(endDate < parent.startDate),
  ),
  rankingMethod: string().oneOf(['sum', 'average'], 'Choose total or average.').default('sum'),
  countedResultCount: createOptionalCountSchema('Results counted', LIMITS.maxCountedResultCount),
  minTournamentCount: createOptionalCountSchema('Minimum nights', LIMITS.maxCountedResultCount),
  qualifierCount: createOptionalCountSchema('Places in the final', LIMITS.maxPlayerCount),
  pointsSystem: pointsSystemSchema.nullable().default(null),
});

export const leagueIdsSchema = object({
  clubId: idSchema,
  // These two name the club's own standings table and the overview's "No league" filter.
  leagueId: idSchema.notOneOf(['all-time', 'none'], 'An id is not valid.'),
});

export const saveLeagueRequestSchema = leagueSchema
  .concat(leagueIdsSchema)
  .shape({ formHistory: formHistorySchema });

/** The counts are those that the organiser saw, so that a change meanwhile is refused. */
export const closeLeagueRequestSchema = leagueIdsSchema.shape({
  expectedFinishedCount: number().integer().required(),
  expectedScheduledCount: number().integer().required(),
});

/** `pointsSystem` is the one that the preview used. */
export const recalculateLeagueRequestSchema = leagueIdsSchema.shape({
  recalculationId: idSchema,
  pointsSystem: pointsSystemSchema.required(),
});

export const undoRecalculationRequestSchema = leagueIdsSchema.shape({ recalculationId: idSchema });
