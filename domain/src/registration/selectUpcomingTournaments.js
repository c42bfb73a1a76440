import { isOverdue } from './availability.js';

/** Returns the scheduled `tournaments` as `{ upcoming, overdue }`, each earliest first. */
export function splitScheduledTournaments(tournaments, nowMs) {
  const scheduledTournaments = tournaments
    .filter(({ state }) => state === 'scheduled')
    .sort((first, second) => first.startsAt - second.startsAt);
  return {
    upcoming: scheduledTournaments.filter((tournament) => !isOverdue(tournament, nowMs)),
    overdue: scheduledTournaments.filter((tournament) => isOverdue(tournament, nowMs)),
  };
}

/**
 * Returns the earliest `maxCount` upcoming tournaments, and then overdue ones while there is room.
 * The earliest upcoming one of `registeredTournamentIds` is always among them, replacing the last
 * if necessary.
 */
export function selectUpcomingTournaments(
  tournaments,
  { registeredTournamentIds, maxCount, nowMs },
) {
  const { upcoming, overdue } = splitScheduledTournaments(tournaments, nowMs);
  const registeredIndex = upcoming.findIndex(({ id }) => registeredTournamentIds.includes(id));
  if (registeredIndex < maxCount) return [...upcoming, ...overdue].slice(0, maxCount);
  return [...upcoming.slice(0, maxCount - 1), upcoming[registeredIndex]];
}
