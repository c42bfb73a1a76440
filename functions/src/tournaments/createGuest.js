import { guestFormSchema } from '@feltnight/domain/accounts';
import { formHistorySchema, idSchema, mergeFormValues } from '@feltnight/domain/common';
import { findGuestByClientId, writeNewGuest } from '../common/index.js';
import { rewriteClubHistory } from '../identity/index.js';

/** A repeated request stores the name that the form holds by then, in the guest's entries too. */
export const createGuest = {
  access: 'organiser',
  schema: guestFormSchema.shape({
    clubId: idSchema,
    guestId: idSchema,
    formHistory: formHistorySchema,
  }),
  async execute({ database }, input) {
    const { clubId, guestId } = input;
    const { displayName, isRepeat } = await database.runTransaction(async (transaction) => {
      const guest = await findGuestByClientId(database, input, transaction);
      const values = mergeFormValues(guestFormSchema, {
        input,
        storedValues: guest,
        subject: 'guest',
      });
      if (guest) transaction.update(database.doc(`guests/${guestId}`), values);
      else writeNewGuest(database, { clubId, guestId, ...values }, transaction);
      return { ...values, isRepeat: Boolean(guest) };
    });
    if (!isRepeat) return;
    const identity = { playerId: guestId, userId: null, displayName };
    await rewriteClubHistory(database, clubId, { fromId: guestId, identity });
  },
};
