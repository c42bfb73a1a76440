import { createInvalidRequestError, displayNameSchema, idSchema } from '@feltnight/domain/common';
import { object } from 'yup';
import { findClubDocument, getDocument } from '../common/index.js';

export const createGuest = {
  access: 'organiser',
  schema: object({ clubId: idSchema, guestId: idSchema, displayName: displayNameSchema }),
  execute: ({ database }, { clubId, guestId, displayName }) =>
    database.runTransaction(async (transaction) => {
      const reference = database.doc(`guests/${guestId}`);
      await assertUnusedByUsers(database, guestId, transaction);
      if (await findClubDocument(reference, clubId, transaction)) return;
      transaction.create(reference, { clubId, displayName, createdAt: new Date() });
    }),
};

// Guests and users share one id space, and a registration is readable by the user of its id.
export async function assertUnusedByUsers(database, guestId, transaction) {
  if (await getDocument(database.doc(`users/${guestId}`), transaction)) {
    throw createInvalidRequestError({ path: 'guestId' });
  }
}
