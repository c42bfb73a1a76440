import { usePagedQuery } from '@feltnight/state';

const PAGE_SIZE = 20;

/** Returns the paged query of the club's finished tournaments. A null `clubId` disables it. */
export function useHistory(clubId) {
  return usePagedQuery('finishedTournaments', clubId && { clubId }, PAGE_SIZE);
}
