import { canRequestMembership, describeRemoval } from '@feltnight/domain/clubs';
import { buildMembershipId, RefusalError } from '@feltnight/domain/common';
import { doc, getDocFromServer, serverTimestamp } from 'firebase/firestore';
import { awaitRequest, catchDenial } from './requests.js';
import { readSnapshot } from './snapshots.js';
import { setDocument } from './transactions.js';

export function createClubApi({ auth, database }) {
  // The rules refuse a repeated join too, so only the stored membership tells the outcome. This
  // read also brings the listeners up to date, so the next screen knows of the membership.
  async function assertJoined(reference, club) {
    const membership = readSnapshot(await awaitRequest(getDocFromServer(reference)));
    const context = { clubId: club.id };
    if (canRequestMembership(membership)) {
      throw new RefusalError('club-changed', 'This club has just changed. Try again.', context);
    }
    if (membership.status === 'removed') {
      throw new RefusalError('membership-removed', describeRemoval(club.name), context);
    }
  }

  return {
    /**
     * Joins a public `club`, or asks to join a private one with its `joinCode`. `club` is
     * `{ id, name, visibility }`.
     */
    async joinClub({ club, joinCode, displayName }) {
      const userId = auth.currentUser.uid;
      const reference = doc(database, 'memberships', buildMembershipId(club.id, userId));
      const membership = {
        clubId: club.id,
        clubName: club.name,
        userId,
        displayName,
        joinedAt: serverTimestamp(),
        ...(club.visibility === 'public' ? { status: 'active' } : { status: 'pending', joinCode }),
      };
      await catchDenial(setDocument(reference, membership), () => {});
      await assertJoined(reference, club);
    },
  };
}
