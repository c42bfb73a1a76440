import { useMemberships } from '@feltnight/state';

/** Returns the query of the user's membership of `clubId`. Its `data` is null when there is none. */
export function useOwnMembership(clubId) {
  const query = useMemberships();
  if (query.data === undefined) return query;
  const membership = query.data.find((candidate) => candidate.clubId === clubId) ?? null;
  // Stored data may predate a join.
  const isUnconfirmed = !membership && !query.isLive && !query.isStale;
  if (isUnconfirmed) return { ...query, data: undefined, isLoading: true };
  return { ...query, data: membership };
}
