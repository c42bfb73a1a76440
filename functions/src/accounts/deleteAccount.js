import { randomUUID } from 'node:crypto';
import {
  deleteAccountSchema,
  FORMER_PLAYER_NAME,
  selectSuccessor,
} from '@feltnight/domain/accounts';
import { RefusalError } from '@feltnight/domain/common';
import {
  deleteMatches,
  getDocument,
  getMembershipReference,
  getRevocationReference,
  listDocuments,
  queryClub,
} from '../common/index.js';
import { listUserClubIds, rewriteIdentity } from '../identity/index.js';
import { withdrawFormerMember } from '../registration/index.js';

const MAX_SIGN_IN_AGE_SEC = 300;

function assertRecentSignIn(authToken) {
  if (Date.now() / 1000 - authToken.auth_time <= MAX_SIGN_IN_AGE_SEC) return;
  throw new RefusalError('reauthentication-required', "Confirm it's you to delete your account.", {
    maxSignInAgeSec: MAX_SIGN_IN_AGE_SEC,
  });
}

/**
 * Returns `{ formerPlayerId, clubIds }`, or null without a profile. It is stored on the profile,
 * so that a retry uses the same id and still finds the clubs that the user has left by then.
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
    return deletion;
  });
}

function archiveClub(database, club, inactiveMemberships, transaction) {
  transaction.update(database.doc(`clubs/${club.id}`), { isArchived: true, visibility: 'private' });
  transaction.delete(database.doc(`joinCodes/${club.joinCode}`));
  inactiveMemberships
    .filter(({ status }) => status === 'pending')
    .forEach(({ id }) => transaction.delete(database.doc(`memberships/${id}`)));
}

function endMembership(database, clubId, userId) {
  return database.runTransaction(async (transaction) => {
    const [club, memberships] = await Promise.all([
      getDocument(database.doc(`clubs/${clubId}`), transaction),
      listDocuments(queryClub(database, 'memberships', clubId), transaction),
    ]);
    const others = memberships.filter((membership) => membership.userId !== userId);
    transaction.delete(getMembershipReference(database, clubId, userId));

    const successor = selectSuccessor(others);
    if (successor) {
      transaction.update(database.doc(`memberships/${successor.id}`), { role: 'organiser' });
    } else if (!others.some(({ status }) => status === 'active')) {
      archiveClub(database, club, others, transaction);
    }
  });
}

async function anonymizeClubData(services, userId, { formerPlayerId, clubIds }) {
  for (const clubId of clubIds) {
    await endMembership(services.database, clubId, userId);
    // The membership trigger does this too, but it may run after the id has been rewritten.
    await withdrawFormerMember(services, { clubId, userId });
  }
  await rewriteIdentity(services, {
    clubIds,
    fromId: userId,
    identity: { playerId: formerPlayerId, userId: null, displayName: FORMER_PLAYER_NAME },
  });
}

/** Anonymizes a member of `clubId` again when their account is deleted or being deleted. */
export async function repeatAnonymization(services, { clubId, userId }) {
  const profile = await getDocument(services.database.doc(`users/${userId}`));
  if (profile && !profile.deletion) return;
  const deletion = profile?.deletion ?? { formerPlayerId: randomUUID(), clubIds: [clubId] };
  await anonymizeClubData(services, userId, deletion);
}

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Every step is idempotent. The sign-in is deleted last, so the user can retry after a failure. */
export const deleteAccount = {
  access: 'user',
  schema: deleteAccountSchema,
  async execute(services, input, { userId, authToken }) {
    const { auth, database } = services;
    assertRecentSignIn(authToken);
    const deletion = await prepareDeletion(database, userId);
    if (deletion) await anonymizeClubData(services, userId, deletion);
    await deleteMatches(
      database.collection('magicLinkTokens').where('email', '==', authToken.email),
    );
    await getRevocationReference(database, userId).delete();
    await database.doc(`clockProbes/${userId}`).delete();
    await database.doc(`users/${userId}`).delete();
    await deleteAuthUser(auth, userId);
  },
};
