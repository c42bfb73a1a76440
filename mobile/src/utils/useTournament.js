import { OPEN_TOURNAMENTS_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';

/**
 * Returns the query of one tournament. Until the server confirms it, `data` comes from the club's
 * list, so a listed tournament opens at once and offline.
 */
export function useTournament({ clubId, tournamentId }) {
  const query = useQuery(TOURNAMENT_QUERY, { tournamentId });
  const openTournaments = useQuery(OPEN_TOURNAMENTS_QUERY, { clubId }).data;
  const listedTournament = openTournaments?.find(({ id }) => id === tournamentId);
  if (query.isLive || !listedTournament) return query;
  return { ...query, data: listedTournament, error: null, isLoading: false };
}
