import { FINISHED_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { DAY_MS } from '@feltnight/domain/common';
import { usePagedQuery, usePrefetch } from '@feltnight/state';

const PAGING = { orderField: 'startsAt', pageSize: 20 };

/** Returns the paged query of the club's finished tournaments. A null `clubId` disables it. */
export function useHistory(clubId) {
  return usePagedQuery(FINISHED_TOURNAMENTS_QUERY, clubId && { clubId }, PAGING);
}

/** Keeps the first page of `useHistory` stored, and at most a day old. */
export function useHistoryPrefetch(clubId) {
  usePrefetch(FINISHED_TOURNAMENTS_QUERY, { clubId, maxCount: PAGING.pageSize }, DAY_MS);
}
