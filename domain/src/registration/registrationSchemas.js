import { object } from 'yup';
import { idSchema } from '../common/index.js';

export const waitingListRequestSchema = object({ clubId: idSchema, tournamentId: idSchema });

export const rosterPlayerRequestSchema = waitingListRequestSchema.shape({ playerId: idSchema });
