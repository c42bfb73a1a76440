import { filterByStatus } from '../tournament/entries.js';
import { getWaitingPosition } from './availability.js';

/** Returns those of `members` who declined or were withdrawn, and are not waiting for a seat. */
export function listDeclinedMembers({ tournament, registrations }, members) {
  const withdrawnIds = new Set(
    filterByStatus(registrations, 'withdrawn').map(({ playerId }) => playerId),
  );
  return members.filter(
    ({ userId }) => withdrawnIds.has(userId) && !getWaitingPosition(tournament, userId),
  );
}

/** Returns those of `members` who have not registered, joined the waiting list or declined. */
export function listSilentMembers({ tournament, registrations }, members) {
  const answeredIds = new Set(
    [...registrations, ...tournament.waitingList].map(({ playerId }) => playerId),
  );
  return members.filter(({ userId }) => !answeredIds.has(userId));
}
