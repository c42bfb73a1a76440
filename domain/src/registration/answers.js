import { filterByStatus } from '../tournament/entries.js';
import { getWaitingPosition, isActiveRegistration } from './availability.js';

/** Returns those of `members` who declined or were withdrawn, and are not waiting for a seat. */
export function listDeclinedMembers({ tournament, registrations }, members) {
  const withdrawnIds = new Set(
    filterByStatus(registrations, 'withdrawn').map(({ playerId }) => playerId),
  );
  return members.filter(
    ({ userId }) => withdrawnIds.has(userId) && !getWaitingPosition(tournament, userId),
  );
}

/** Returns the user ids of the members who hold a seat, and of those who wait for one. */
export function listEnteredUserIds({ tournament, registrations }) {
  return {
    registeredIds: registrations
      .filter((registration) => registration.userId && isActiveRegistration(registration))
      .map(({ userId }) => userId),
    waitingIds: tournament.waitingList.map(({ playerId }) => playerId),
  };
}

/** Returns the ids of the players who have registered, joined the waiting list or declined. */
export function listAnsweredIds({ tournament, registrations }) {
  return [...registrations, ...tournament.waitingList].map(({ playerId }) => playerId);
}

export function listSilentMembers(roster, members) {
  const answeredIds = new Set(listAnsweredIds(roster));
  return members.filter(({ userId }) => !answeredIds.has(userId));
}
