import { removeFromRoster } from '@feltnight/domain/registration';
import {
  filterByWaitingPlayer,
  getDocument,
  getMembershipReference,
  listDocuments,
  listPlayerRegistrations,
  queryClub,
} from '../common/index.js';
import { updateScheduledRoster } from './rosters.js';

async function listEnteredTournamentIds(database, member) {
  const { clubId, userId } = member;
  // The waiting lists are read first, so that a promotion between the two reads is not missed.
  const waitlistedTournaments = await listDocuments(
    filterByWaitingPlayer(queryClub(database, 'tournaments', clubId), member).select(),
  );
  const registrations = await listPlayerRegistrations(database, { clubId, playerId: userId });
  return new Set([
    ...waitlistedTournaments.map(({ id }) => id),
    ...registrations
      .filter(({ finishedAt }) => !finishedAt)
      .map(({ tournamentId }) => tournamentId),
  ]);
}

/**
 * Frees the seats and waiting list entries of `userId` in the club's scheduled tournaments.
 * Idempotent. It skips a user who is active again, so a late trigger withdraws no new registration.
 */
export async function withdrawFormerMember({ database }, { clubId, userId, displayName }) {
  const membershipReference = getMembershipReference(database, clubId, userId);
  for (const id of await listEnteredTournamentIds(database, { clubId, userId, displayName })) {
    await updateScheduledRoster(database, id, async (roster, transaction) => {
      const membership = await getDocument(membershipReference, transaction);
      return membership?.status === 'active' ? roster : removeFromRoster(roster, userId);
    });
  }
}
