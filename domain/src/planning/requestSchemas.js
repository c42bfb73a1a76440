import { boolean, object } from 'yup';
import { idSchema } from '../common/index.js';
import { blindStructureSchema } from '../structures/index.js';
import { tournamentSchema } from './planningSchemas.js';

export const structureIdsSchema = object({ clubId: idSchema, structureId: idSchema });
export const tournamentIdsSchema = object({ clubId: idSchema, tournamentId: idSchema });

export const saveStructureRequestSchema = blindStructureSchema.concat(structureIdsSchema);
export const saveTournamentRequestSchema = tournamentSchema
  .concat(tournamentIdsSchema)
  .shape({ shouldPublish: boolean().default(false) });
