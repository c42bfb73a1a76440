import { TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';
import { useHistory } from './useHistory.js';

/**
 * Returns the query of one tournament. Without a connection it falls back to the stored history,
 * so that every result listed there opens.
 */
export function useTournamentResults({ clubId, tournamentId }) {
  const query = useQuery(TOURNAMENT_QUERY, { tournamentId });
  const needsFallback = query.isStale && query.data?.state !== 'finished';
  const history = useHistory(needsFallback ? clubId : null);
  const storedTournament = history.data?.find(({ id }) => id === tournamentId);
  return storedTournament ? { ...query, data: storedTournament, error: null } : query;
}
