/**
 * Returns `{ clubId, name, isActive }` for each of `activeMemberships`, then for each other club
 * of `finishes`, since players keep their stats when they leave a club.
 */
export function listStatsClubs(activeMemberships, finishes) {
  const clubsById = new Map(
    activeMemberships.map(({ clubId, clubName }) => [
      clubId,
      { clubId, name: clubName, isActive: true },
    ]),
  );
  for (const { clubId, clubName } of finishes) {
    if (!clubsById.has(clubId)) {
      clubsById.set(clubId, { clubId, name: clubName ?? 'Former club', isActive: false });
    }
  }
  return [...clubsById.values()];
}
