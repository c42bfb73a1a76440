import { TOURNAMENT_EVENTS_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';

export const EVENT_PAGE_SIZE = 30;

/** Subscribes to the first page of a tournament's event log, newest first. */
export function useLatestEvents(clubId, tournamentId) {
  return useQuery(TOURNAMENT_EVENTS_QUERY, { clubId, tournamentId, maxCount: EVENT_PAGE_SIZE });
}
