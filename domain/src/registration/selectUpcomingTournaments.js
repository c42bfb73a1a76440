/**
 * Returns the earliest `maxCount` scheduled tournaments. The earliest one of
 * `registeredTournamentIds` is always among them, replacing the last if necessary.
 */
export function selectUpcomingTournaments(tournaments, { registeredTournamentIds, maxCount }) {
  const scheduledTournaments = tournaments
    .filter(({ state }) => state === 'scheduled')
    .sort((first, second) => first.startsAt - second.startsAt);
  const registeredIndex = scheduledTournaments.findIndex(({ id }) =>
    registeredTournamentIds.includes(id),
  );
  if (registeredIndex < maxCount) return scheduledTournaments.slice(0, maxCount);
  return [...scheduledTournaments.slice(0, maxCount - 1), scheduledTournaments[registeredIndex]];
}
