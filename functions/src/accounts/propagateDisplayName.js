import { getDocument } from '../common/index.js';
import { listUserClubIds, rewriteIdentity } from '../identity/index.js';

/**
 * Copies the current display name of `userId` to every club. It repeats until the name is the
 * same after a rewrite as before it, so overlapping renames end on the latest one.
 */
export async function propagateDisplayName(services, userId) {
  const { database } = services;
  let copiedName = null;
  let profile = await getDocument(database.doc(`users/${userId}`));
  while (profile && profile.displayName !== copiedName) {
    copiedName = profile.displayName;
    await rewriteIdentity(services, {
      clubIds: await listUserClubIds(database, userId),
      fromId: userId,
      identity: { playerId: userId, userId, displayName: copiedName },
    });
    profile = await getDocument(database.doc(`users/${userId}`));
  }
}
