import { FINISHED_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { usePagedQuery } from '@feltnight/state';

const PAGING = { orderField: 'startsAt', pageSize: 20 };

/** Returns the paged query of the club's finished tournaments. A null `clubId` disables it. */
export function useHistory(clubId) {
  return usePagedQuery(FINISHED_TOURNAMENTS_QUERY, clubId && { clubId }, PAGING);
}
