import { removeFromRoster } from '@feltnight/domain/registration';
import {
  getDocument,
  getMembershipReference,
  listDocuments,
  queryScheduledTournaments,
} from '../common/index.js';
import { updateScheduledRoster } from './rosters.js';

/**
 * Frees the seats and waiting list entries of `userId` in the club's scheduled tournaments.
 * Idempotent. It skips a user who is active again, so a late trigger withdraws no new registration.
 */
export async function withdrawFormerMember({ database }, { clubId, userId }) {
  const membershipReference = getMembershipReference(database, clubId, userId);
  const tournaments = await listDocuments(queryScheduledTournaments(database, clubId).select());
  for (const { id } of tournaments) {
    await updateScheduledRoster(database, id, async (roster, transaction) => {
      const membership = await getDocument(membershipReference, transaction);
      return membership?.status === 'active' ? roster : removeFromRoster(roster, userId);
    });
  }
}
