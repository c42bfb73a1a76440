import { TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';
import { useClub } from '../navigation/clubContext.js';

/** Subscribes to a tournament. `data` is null when the current club has none with that id. */
export function useClubTournament(tournamentId) {
  const club = useClub();
  const query = useQuery(TOURNAMENT_QUERY, tournamentId ? { tournamentId } : null);
  // The rules deny reading a missing tournament, so a deleted one arrives as this error.
  const isDenied = query.error?.code === 'permission-denied';
  const isInOtherClub = Boolean(query.data) && query.data.clubId !== club.id;
  if (tournamentId && !isDenied && !isInOtherClub) return query;
  return { ...query, data: null, error: null, isLoading: false, isLive: true };
}
