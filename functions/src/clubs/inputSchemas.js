import { clubSchema, idSchema } from '@feltnight/domain';
import { object } from 'yup';

export const clubIdSchema = object({ clubId: idSchema });
export const clubInputSchema = clubIdSchema.concat(clubSchema);
export const memberInputSchema = clubIdSchema.shape({ memberId: idSchema });
