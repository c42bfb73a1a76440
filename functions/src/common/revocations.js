import { HOUR_MS } from '@feltnight/domain/common';
import { createSignInError } from './access.js';
import { getDocument } from './documents.js';

// An ID token lasts one hour, and revoking the refresh tokens does not shorten that.
const TIME_TO_LIVE_MS = 2 * HOUR_MS;

function getRevocationReference(database, userId) {
  return database.doc(`tokenRevocations/${userId}`);
}

/**
 * Makes the callables and firestore.rules refuse each ID token of `userId` whose address is
 * unverified. Verify the address next, so that later tokens pass.
 */
export function revokeUnverifiedTokens(database, userId) {
  const expiresAt = new Date(Date.now() + TIME_TO_LIVE_MS);
  return getRevocationReference(database, userId).set({ expiresAt });
}

/** Refuses a token that `revokeUnverifiedTokens` covers. A verified address costs no read. */
export async function assertTokenNotRevoked(database, { userId, authToken }) {
  if (authToken?.email_verified) return;
  if (await getDocument(getRevocationReference(database, userId))) throw createSignInError();
}
