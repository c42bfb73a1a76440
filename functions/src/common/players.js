import { RefusalError } from '@feltnight/domain/common';
import { deleteIfUnreferenced } from './deleteIfUnreferenced.js';
import { getDocument, getMembershipReference, listDocuments, queryClub } from './documents.js';

/**
 * Returns `{ playerId, userId, displayName }` when `membership` is active or `guest` belongs to
 * `clubId`, and otherwise null. Either document may be missing.
 */
export function selectClubPlayer({ clubId, playerId }, { membership, guest }) {
  if (membership?.status === 'active') {
    return { playerId, userId: playerId, displayName: membership.displayName };
  }
  if (guest?.clubId === clubId) return { playerId, userId: null, displayName: guest.displayName };
  return null;
}

/** Returns the `selectClubPlayer` result for `playerId`, or refuses when there is none. */
export async function getClubPlayer(database, { clubId, playerId }, transaction) {
  const [membership, guest] = await Promise.all([
    getDocument(getMembershipReference(database, clubId, playerId), transaction),
    getDocument(database.doc(`guests/${playerId}`), transaction),
  ]);
  const player = selectClubPlayer({ clubId, playerId }, { membership, guest });
  if (player) return player;
  throw new RefusalError('unknown-player', "That player isn't a member or guest of this club.", {
    clubId,
    playerId,
  });
}

export function listPlayerRegistrations(database, { clubId, playerId }) {
  return listDocuments(
    queryClub(database, 'registrations', clubId).where('playerId', '==', playerId),
  );
}

/** A waiting list entry holds the name in the user's membership, and must match it whole. */
export function filterByWaitingPlayer(tournamentQuery, { userId, displayName }) {
  return tournamentQuery.where('waitingList', 'array-contains', { playerId: userId, displayName });
}

/** Deletes the guest unless it has a registration. Returns true when it is deleted. */
export function deleteUnregisteredGuest(database, { clubId, guestId }) {
  return deleteIfUnreferenced(database.doc(`guests/${guestId}`), {
    clubId,
    collectionName: 'registrations',
    field: 'playerId',
  });
}
