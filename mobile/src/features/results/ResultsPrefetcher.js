import { useMemberships } from '@feltnight/state';
import { useHistoryPrefetch } from './useHistory.js';

function ClubPrefetcher({ clubId }) {
  useHistoryPrefetch(clubId);
  return null;
}

/** Stores the latest results of each of the user's clubs, so that they open offline. */
export function ResultsPrefetcher() {
  const { activeMemberships, isLive } = useMemberships();
  if (!isLive) return null;
  return activeMemberships.map(({ clubId }) => <ClubPrefetcher key={clubId} clubId={clubId} />);
}
