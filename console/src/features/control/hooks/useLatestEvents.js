import { useQuery } from '@feltnight/state';

export const EVENT_PAGE_SIZE = 30;

/** Subscribes to the first page of a tournament's event log, newest first. */
export function useLatestEvents(clubId, tournamentId) {
  return useQuery('tournamentEvents', { clubId, tournamentId, maxCount: EVENT_PAGE_SIZE });
}
