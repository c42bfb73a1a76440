import { object } from 'yup';
import {
  assertRecentSignIn,
  createSignInError,
  getDocument,
  revokeUnverifiedTokens,
} from '../common/index.js';

/** Deletes the magic links of `email`, except the one with the document id `keptLinkId`. */
export async function deleteMagicLinks(database, email, keptLinkId) {
  const links = await database.collection('magicLinkTokens').where('email', '==', email).get();
  await Promise.all(
    links.docs.filter(({ id }) => id !== keptLinkId).map(({ ref }) => ref.delete()),
  );
}

/**
 * The rules deny the profile to a session that signed in before `minSignInTimeSec`, and the apps
 * sign out on that denial. Phones that stay signed in store their push token again.
 */
function endSessionsBefore(database, userId, minSignInTimeSec) {
  const reference = database.doc(`users/${userId}`);
  return database.runTransaction(async (transaction) => {
    const profile = await getDocument(reference, transaction);
    if (!profile) return;
    if (minSignInTimeSec < profile.minSignInTimeSec) throw createSignInError();
    if (minSignInTimeSec === profile.minSignInTimeSec) return;
    transaction.update(reference, { minSignInTimeSec, pushTokens: [] });
  });
}

/** Gives the account a new password, which ends every session and all links but `keptLinkId`. */
export async function replacePassword({ auth, database }, { user, password, keptLinkId }) {
  await auth.updateUser(user.uid, { password });
  await auth.revokeRefreshTokens(user.uid);
  await revokeUnverifiedTokens(database, user.uid);
  await endSessionsBefore(database, user.uid, Math.floor(Date.now() / 1000));
  await deleteMagicLinks(database, user.email, keptLinkId);
}

/** Follows a password change, for which Firebase Auth itself revokes only the refresh tokens. */
export const endOtherSessions = {
  access: 'user',
  schema: object({}),
  async execute({ database }, input, { userId, authToken }) {
    assertRecentSignIn(authToken, 'Sign in again to do this.');
    await endSessionsBefore(database, userId, authToken.auth_time);
    await deleteMagicLinks(database, authToken.email);
  },
};
