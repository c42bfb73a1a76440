import { LEAGUES_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { useQuery } from '../queries/useQuery.js';

/**
 * Returns the `standings` that a tournament counts for, undefined until loaded, and their
 * `league`, which is null for the all-time table.
 */
export function useTournamentStandings({ clubId, leagueId }) {
  const leaguesQuery = useQuery(LEAGUES_QUERY, leagueId && { clubId });
  const league = leaguesQuery.data?.find(({ id }) => id === leagueId) ?? null;
  const isLeagueKnown = !leagueId || leaguesQuery.data !== undefined;
  const query = useQuery(
    STANDINGS_QUERY,
    isLeagueKnown && { clubId, leagueId: league?.id ?? null },
  );
  return { league, standings: query.data, isLoading: leaguesQuery.isLoading || query.isLoading };
}
