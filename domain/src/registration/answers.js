import { filterByStatus } from '../tournament/entries.js';
import { getWaitingPosition } from './availability.js';

/** Returns the withdrawn registrations of members who are not waiting for a seat. */
export function listDeclinedMembers({ tournament, registrations }) {
  return filterByStatus(registrations, 'withdrawn').filter(
    ({ userId, playerId }) => userId && !getWaitingPosition(tournament, playerId),
  );
}

/** Returns those of `members` who have not registered, joined the waiting list or declined. */
export function listSilentMembers({ tournament, registrations }, members) {
  const answeredIds = new Set(
    [...registrations, ...tournament.waitingList].map(({ playerId }) => playerId),
  );
  return members.filter(({ userId }) => userId && !answeredIds.has(userId));
}
