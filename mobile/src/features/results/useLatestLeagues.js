import { LEAGUES_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';

// Home does not read a club's whole list of leagues, and the one in season is among the latest.
const LATEST_LEAGUE_COUNT = 3;

/** Returns the club's latest leagues, or undefined while they load. */
export function useLatestLeagues(clubId) {
  return useQuery(LEAGUES_QUERY, { clubId, maxCount: LATEST_LEAGUE_COUNT }).data;
}
