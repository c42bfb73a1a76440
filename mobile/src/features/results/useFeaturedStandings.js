import { STANDINGS_QUERY } from '@feltnight/api/queries';
import { useFeaturedLeague, useQuery } from '@feltnight/state';
import { useLatestLeagues } from './useLatestLeagues.js';

/** Returns the `standings` that the Standings tab opens on, and their `league` or null. */
export function useFeaturedStandings(clubId) {
  const leagues = useLatestLeagues(clubId);
  const league = useFeaturedLeague(clubId, leagues);
  const query = useQuery(STANDINGS_QUERY, leagues && { clubId, leagueId: league?.id ?? null });
  return { league, standings: query.data };
}
