import { SERIES_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { listLaterTournaments } from '@feltnight/domain/planning';
import { useQuery } from '@feltnight/state';

/** Returns the drafts and scheduled tournaments after `tournament` in its series, if it has one. */
export function useLaterTournaments(tournament) {
  const { clubId, seriesId } = tournament ?? {};
  const { data } = useQuery(SERIES_TOURNAMENTS_QUERY, seriesId ? { clubId, seriesId } : null);
  return listLaterTournaments(data ?? [], tournament);
}
