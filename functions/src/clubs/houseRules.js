import { houseRulesSchema } from '@feltnight/domain/clubs';
import { clubIdSchema, formHistorySchema, mergeFormValues } from '@feltnight/domain/common';
import { getDocument } from '../common/index.js';

export const saveHouseRules = {
  access: 'organiser',
  schema: clubIdSchema.concat(houseRulesSchema).shape({ formHistory: formHistorySchema }),
  execute: ({ database }, input) =>
    database.runTransaction(async (transaction) => {
      const reference = database.doc(`houseRules/${input.clubId}`);
      const storedValues = (await getDocument(reference, transaction)) ?? { rules: [] };
      const { rules } = mergeFormValues(houseRulesSchema, { input, storedValues, subject: 'page' });
      transaction.set(reference, { clubId: input.clubId, rules, updatedAt: new Date() });
    }),
};
