import { randomUUID } from 'node:crypto';
import { deleteAccountSchema, STORED_COLLECTIONS } from '@feltnight/domain/accounts';
import { assertRecentSignIn, deleteAuthUser, getDocument } from '../common/index.js';
import { anonymizeUser, listUserClubIds } from '../identity/index.js';
import { withdrawFormerMember } from '../registration/index.js';
import { endMembership } from './endMembership.js';
import { deleteMagicLinks } from './sessions.js';

/**
 * Stores `deletion { formerPlayerId, clubIds }` on the profile and returns the profile, or null
 * without one. A retry then uses the same id and still finds the clubs that the user has left.
 */
async function prepareDeletion(database, userId) {
  const currentClubIds = await listUserClubIds(database, userId);
  const reference = database.doc(`users/${userId}`);
  return database.runTransaction(async (transaction) => {
    const profile = await getDocument(reference, transaction);
    if (!profile) return null;
    const deletion = {
      formerPlayerId: profile.deletion?.formerPlayerId ?? randomUUID(),
      clubIds: [...new Set([...(profile.deletion?.clubIds ?? []), ...currentClubIds])],
    };
    transaction.update(reference, { deletion });
    return { ...profile, deletion };
  });
}

async function anonymizeClubData(services, { userId, displayName }, { formerPlayerId, clubIds }) {
  for (const clubId of clubIds) {
    await endMembership(services.database, { clubId, userId });
    // The membership trigger does this too, but it may run after the id has been rewritten.
    await withdrawFormerMember(services, { clubId, userId, displayName });
  }
  await anonymizeUser(services.database, { userId, displayName, formerPlayerId, clubIds });
}

/** Anonymizes a member of `clubId` again when their account is deleted or being deleted. */
export async function repeatAnonymization(services, { clubId, userId, displayName }) {
  const profile = await getDocument(services.database.doc(`users/${userId}`));
  if (profile && !profile.deletion) return;
  const deletion = profile?.deletion ?? { formerPlayerId: randomUUID(), clubIds: [clubId] };
  await anonymizeClubData(services, { userId, displayName }, deletion);
}

/** Every step is idempotent. The sign-in is deleted last, so the user can retry after a failure. */
export const deleteAccount = {
  access: 'user',
  schema: deleteAccountSchema,
  async execute(services, input, { userId, authToken }) {
    const { auth, database } = services;
    assertRecentSignIn(authToken, "Confirm it's you to delete your account.");
    const profile = await prepareDeletion(database, userId);
    if (profile) {
      const { displayName, deletion } = profile;
      await anonymizeClubData(services, { userId, displayName }, deletion);
    }
    await deleteMagicLinks(database, authToken.email);
    for (const { name } of STORED_COLLECTIONS.filter(({ isKeyedByUser }) => isKeyedByUser)) {
      await database.doc(`${name}/${userId}`).delete();
    }
    await deleteAuthUser(auth, userId);
  },
};
