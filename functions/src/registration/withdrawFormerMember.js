import { getWaitingPosition, removeFromRoster } from '@feltnight/domain/registration';
import {
  getDocument,
  getMembershipReference,
  listDocuments,
  listPlayerRegistrations,
  queryScheduledTournaments,
} from '../common/index.js';
import { updateScheduledRoster } from './rosters.js';

async function listEnteredTournaments(database, { clubId, playerId }) {
  // The waiting lists are read first, so that a promotion between the two reads is not missed.
  const tournaments = await listDocuments(
    queryScheduledTournaments(database, clubId).select('waitingList'),
  );
  const registrations = await listPlayerRegistrations(database, { clubId, playerId });
  return tournaments.filter(
    (tournament) =>
      getWaitingPosition(tournament, playerId) ||
      registrations.some(({ tournamentId }) => tournamentId === tournament.id),
  );
}

/**
 * Frees the seats and waiting list entries of `userId` in the club's scheduled tournaments.
 * Idempotent. It skips a user who is active again, so a late trigger withdraws no new registration.
 */
export async function withdrawFormerMember({ database }, { clubId, userId }) {
  const membershipReference = getMembershipReference(database, clubId, userId);
  const tournaments = await listEnteredTournaments(database, { clubId, playerId: userId });
  for (const { id } of tournaments) {
    await updateScheduledRoster(database, id, async (roster, transaction) => {
      const membership = await getDocument(membershipReference, transaction);
      return membership?.status === 'active' ? roster : removeFromRoster(roster, userId);
    });
  }
}
