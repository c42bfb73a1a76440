import { PUBLIC_CLUBS_QUERY } from '@feltnight/api/queries';
import { listNearbyGeohashRanges, selectNearbyClubs } from '@feltnight/domain/clubs';
import { combineQueries, useQueries } from '@feltnight/state';
import { useMemo } from 'react';

/** Returns the query of the public clubs around `center`, nearest first. */
export function useNearbyClubs(center) {
  // Transient, because the ranges reveal the user's position and must not be stored.
  const paramsList = listNearbyGeohashRanges(center).map((range) => ({
    ...range,
    isTransient: true,
  }));
  const rangeQueries = useQueries(PUBLIC_CLUBS_QUERY, paramsList);
  return useMemo(() => {
    const query = combineQueries(...rangeQueries);
    return { ...query, data: query.data && selectNearbyClubs(query.data.flat(), center) };
  }, [rangeQueries, center]);
}
