import { guestFormSchema } from '@feltnight/domain/accounts';
import {
  createInvalidRequestError,
  formHistorySchema,
  idSchema,
  mergeFormValues,
} from '@feltnight/domain/common';
import { findClubDocument, getDocument } from '../common/index.js';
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
      const reference = database.doc(`guests/${guestId}`);
      await assertUnusedByUsers(database, guestId, transaction);
      const guest = await findClubDocument(reference, clubId, transaction);
      const values = mergeFormValues(guestFormSchema, {
        input,
        storedValues: guest,
        subject: 'guest',
      });
      if (guest) transaction.update(reference, values);
      else transaction.create(reference, { clubId, ...values, createdAt: new Date() });
      return { ...values, isRepeat: Boolean(guest) };
    });
    if (!isRepeat) return;
    const identity = { playerId: guestId, userId: null, displayName };
    await rewriteClubHistory(database, clubId, { fromId: guestId, identity });
  },
};

// Guests and users share one id space, and a registration is readable by the user of its id.
export async function assertUnusedByUsers(database, guestId, transaction) {
  if (await getDocument(database.doc(`users/${guestId}`), transaction)) {
    throw createInvalidRequestError({ path: 'guestId' });
  }
}
