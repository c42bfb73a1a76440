import { FINISHED_TOURNAMENTS_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { useQuery, useStoredDocuments } from '@feltnight/state';

/**
 * Returns the query of one tournament. Without a connection it falls back to the stored history,
 * so that every result listed there opens.
 */
export function useTournamentResults({ clubId, tournamentId }) {
  const query = useQuery(TOURNAMENT_QUERY, tournamentId && { tournamentId });
  const needsFallback = query.isStale && query.data?.state !== 'finished';
  const history = useStoredDocuments([FINISHED_TOURNAMENTS_QUERY], needsFallback ? [clubId] : []);
  const storedTournament = history.find(({ id }) => id === tournamentId);
  return storedTournament ? { ...query, data: storedTournament, error: null } : query;
}
