import { OPEN_TOURNAMENTS_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { useQuery, useStoredDocuments } from '@feltnight/state';

/**
 * Returns the query of one tournament. Until the server confirms it, `data` is the newest stored
 * copy, so a listed tournament opens at once and offline.
 */
export function useTournament({ clubId, tournamentId }) {
  const query = useQuery(TOURNAMENT_QUERY, { tournamentId });
  const storedTournament = useStoredDocuments(
    [OPEN_TOURNAMENTS_QUERY, TOURNAMENT_QUERY],
    query.isLive || query.error?.code === 'permission-denied' ? [] : [clubId],
  ).find(({ id }) => id === tournamentId);
  if (!storedTournament) return query;
  return { ...query, data: storedTournament, error: null, isLoading: false };
}
