import { FINISHED_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { DAY_MS } from '@feltnight/domain/common';
import { usePagedQuery, usePrefetch, useStoredDocuments } from '@feltnight/state';

const PAGING = { orderField: 'startsAt', pageSize: 20 };

/**
 * Returns the paged query of the club's finished tournaments. When the first page is neither
 * stored nor reachable, `data` is the few that Home has stored.
 */
export function useHistory(clubId) {
  const query = usePagedQuery(FINISHED_TOURNAMENTS_QUERY, { clubId }, PAGING);
  const storedTournaments = useStoredDocuments(
    [FINISHED_TOURNAMENTS_QUERY],
    query.error ? [clubId] : [],
  );
  return storedTournaments.length > 0 ? { ...query, data: storedTournaments, error: null } : query;
}

/** Keeps the first page of `useHistory` stored, and at most a day old. */
export function useHistoryPrefetch(clubId) {
  usePrefetch(FINISHED_TOURNAMENTS_QUERY, { clubId, maxCount: PAGING.pageSize }, DAY_MS);
}
