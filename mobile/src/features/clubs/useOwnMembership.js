import { useMemberships } from '@feltnight/state';

/** Returns the query of the user's membership of `clubId`. Its `data` is null when there is none. */
export function useOwnMembership(clubId) {
  const query = useMemberships();
  if (query.data === undefined) return query;
  const membership = query.data.find((candidate) => candidate.clubId === clubId) ?? null;
  // Stored data may predate a join, and the rules refuse reads until the server has stored one.
  const isUnconfirmed = membership ? membership.isPending : !query.isLive;
  if (isUnconfirmed && !query.isStale) return { ...query, data: undefined, isLoading: true };
  return { ...query, data: membership?.isPending ? null : membership };
}
