import { boolean, object } from 'yup';
import { idSchema } from '../common/index.js';
import { blindStructureSchema } from '../structures/index.js';
import { leagueSchema, tournamentSchema } from './planningSchemas.js';

export const structureIdsSchema = object({ clubId: idSchema, structureId: idSchema });
export const leagueIdsSchema = object({
  clubId: idSchema,
  // These two name the club's own standings table and the overview's "No league" filter.
  leagueId: idSchema.notOneOf(['all-time', 'none'], 'An id is not valid.'),
});
export const tournamentIdsSchema = object({ clubId: idSchema, tournamentId: idSchema });

export const saveStructureRequestSchema = blindStructureSchema.concat(structureIdsSchema);
export const saveLeagueRequestSchema = leagueSchema.concat(leagueIdsSchema);
export const saveTournamentRequestSchema = tournamentSchema
  .concat(tournamentIdsSchema)
  .shape({ shouldPublish: boolean().default(false) });
