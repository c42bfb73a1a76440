import { createRange, HOUR_MS, RefusalError } from '../common/index.js';
import { filterByStatus, findRegistration } from '../tournament/entries.js';

export const OVERDUE_AFTER_MS = 12 * HOUR_MS;

/** Returns true for a tournament that is still scheduled long after its start time. */
export function isOverdue({ state, startsAt }, nowMs) {
  return state === 'scheduled' && nowMs >= startsAt + OVERDUE_AFTER_MS;
}

export function createTournamentFullError({ id, capacity }) {
  return new RefusalError('tournament-full', 'Tournament full', { tournamentId: id, capacity });
}

export function assertTournamentScheduled({ id, state }) {
  if (state === 'scheduled') return;
  const userMessages = {
    draft: 'Publish this tournament first.',
    cancelled: 'This tournament was cancelled.',
    finished: 'This tournament has finished.',
  };
  const userMessage = userMessages[state] ?? 'This tournament has already started.';
  throw new RefusalError('registration-closed', userMessage, { tournamentId: id, state });
}

export function assertRegistrationOpen(tournament, nowMs) {
  assertTournamentScheduled(tournament);
  if (nowMs < tournament.startsAt) return;
  throw new RefusalError('registration-closed', 'Registration has closed.', {
    tournamentId: tournament.id,
    startsAt: tournament.startsAt,
  });
}

/** Returns true unless `registration` is missing or withdrawn. */
export function isActiveRegistration(registration) {
  return Boolean(registration) && registration.status !== 'withdrawn';
}

/** Returns the registrations that hold a slot, earliest `createdAt` first. */
export function listRegisteredPlayers(registrations) {
  return filterByStatus(registrations, 'registered').sort(
    (first, second) => first.createdAt - second.createdAt,
  );
}

export function listTakenSlotIndexes(registrations) {
  return filterByStatus(registrations, 'registered').map(({ slotIndex }) => slotIndex);
}

export function listFreeSlotIndexes(capacity, takenSlotIndexes) {
  return createRange(capacity).filter((slotIndex) => !takenSlotIndexes.includes(slotIndex));
}

/** Returns 0 while anyone is waiting, because a freed seat is reserved for the first in line. */
export function countFreeSeats({ capacity, waitingList }, registrations) {
  if (waitingList.length > 0) return 0;
  return Math.max(0, capacity - filterByStatus(registrations, 'registered').length);
}

/** Returns the 1-based position of `playerId` on the waiting list, or null. */
export function getWaitingPosition({ waitingList }, playerId) {
  const index = waitingList.findIndex((entry) => entry.playerId === playerId);
  return index === -1 ? null : index + 1;
}

/** Returns what one player's status depends on: `{ ownRegistration, registeredCount }`. */
export function summarizeRoster(registrations, playerId) {
  return {
    ownRegistration: findRegistration(registrations, playerId),
    registeredCount: filterByStatus(registrations, 'registered').length,
  };
}

/** Returns `registered`, `waiting`, `closed`, `full` or `open` for a scheduled tournament. */
export function getRegistrationStatus(
  { tournament, ownRegistration, registeredCount },
  playerId,
  nowMs,
) {
  if (isActiveRegistration(ownRegistration)) return 'registered';
  if (getWaitingPosition(tournament, playerId)) return 'waiting';
  if (nowMs >= tournament.startsAt) return 'closed';
  const isFull = tournament.waitingList.length > 0 || registeredCount >= tournament.capacity;
  return isFull ? 'full' : 'open';
}
