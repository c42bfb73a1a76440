import { idSchema } from '../common/index.js';
import { tournamentIdsSchema } from '../planning/index.js';

export const rosterPlayerRequestSchema = tournamentIdsSchema.shape({ playerId: idSchema });
