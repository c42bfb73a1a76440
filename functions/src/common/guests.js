import { createInvalidRequestError } from '@feltnight/domain/common';
import { findClubDocument, getDocument } from './documents.js';

/**
 * Returns the guest of an id that a client generated, or null when it is unused. Refuses a user's
 * id: guests and users share one id space, and a registration is readable by the user of its id.
 */
export async function findGuestByClientId(database, { clubId, guestId }, transaction) {
  const [user, guest] = await Promise.all([
    getDocument(database.doc(`users/${guestId}`), transaction),
    findClubDocument(database.doc(`guests/${guestId}`), clubId, transaction),
  ]);
  if (user) throw createInvalidRequestError({ path: 'guestId' });
  return guest;
}

export function writeNewGuest(database, { clubId, guestId, displayName }, transaction) {
  transaction.set(database.doc(`guests/${guestId}`), {
    clubId,
    displayName,
    createdAt: new Date(),
  });
}
