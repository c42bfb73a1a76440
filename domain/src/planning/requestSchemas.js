import { boolean, object } from 'yup';
import { formHistorySchema, idSchema } from '../common/index.js';
import { blindStructureSchema } from '../structures/index.js';
import { recurrenceSchema } from './series.js';
import { tournamentSchema } from './tournamentSchemas.js';

export const structureIdsSchema = object({ clubId: idSchema, structureId: idSchema });
export const tournamentIdsSchema = object({ clubId: idSchema, tournamentId: idSchema });

export const saveStructureRequestSchema = blindStructureSchema
  .concat(structureIdsSchema)
  .shape({ formHistory: formHistorySchema });

/** `includesLater` extends a request to the later tournaments of the same series. */
export const seriesRequestSchema = tournamentIdsSchema.shape({
  includesLater: boolean().default(false),
});
export const cancelSeriesRequestSchema = tournamentIdsSchema.shape({ commandId: idSchema });

export const tournamentFormSchema = tournamentSchema.shape({
  recurrence: recurrenceSchema.nullable().default(null),
  includesLater: seriesRequestSchema.fields.includesLater,
  shouldUpdateLevels: boolean().default(false),
});
export const saveTournamentRequestSchema = tournamentFormSchema
  .concat(tournamentIdsSchema)
  .shape({ formHistory: formHistorySchema, shouldPublish: boolean().default(false) });
