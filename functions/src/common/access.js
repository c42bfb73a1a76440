import { isOrganiser, RefusalError } from '@feltnight/domain';
import { getDocument, getMembershipReference } from './documents.js';

export function assertSignedIn(userId) {
  if (!userId) throw new RefusalError('unauthenticated', 'Sign in to continue.');
}

export function assertActiveMember(membership) {
  if (membership?.status !== 'active') {
    throw new RefusalError('not-a-member', "You're not a member of this club.");
  }
}

export function assertOrganiser(membership) {
  if (!isOrganiser(membership)) {
    throw new RefusalError('not-an-organiser', 'Only an organiser of this club can do that.');
  }
}

/** Returns `{ playerId, userId, displayName }` of an active member or a guest of `clubId`. */
export async function getClubPlayer(database, { clubId, playerId }, transaction) {
  const [membership, guest] = await Promise.all([
    getDocument(getMembershipReference(database, clubId, playerId), transaction),
    getDocument(database.doc(`guests/${playerId}`), transaction),
  ]);
  if (membership?.status === 'active') {
    return { playerId, userId: playerId, displayName: membership.displayName };
  }
  if (guest?.clubId === clubId) return { playerId, userId: null, displayName: guest.displayName };
  throw new RefusalError('unknown-player', "That player isn't a member or guest of this club.", {
    clubId,
    playerId,
  });
}
