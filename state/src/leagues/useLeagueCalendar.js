import { CLUB_QUERY, OPEN_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { findFeaturedLeague, getClubDate, getLeaguePhase } from '@feltnight/domain/leagues';
import { useMemo } from 'react';
import { useServerTime } from '../clock/useClock.js';
import { useQuery } from '../queries/useQuery.js';

function useClubDate(clubId) {
  const timeZone = useQuery(CLUB_QUERY, clubId && { clubId }).data?.timeZone;
  const nowMs = useServerTime();
  return useMemo(() => getClubDate({ timeZone }, nowMs), [timeZone, nowMs]);
}

/** Returns `upcoming`, `current` or `ended`, or null when `league` is null. */
export function useLeaguePhase(league) {
  const date = useClubDate(league?.clubId);
  const query = useQuery(OPEN_TOURNAMENTS_QUERY, league && { clubId: league.clubId });
  return league ? getLeaguePhase(league, date, query.data) : null;
}

/** Returns the league whose table opens first, or null for the all-time table. */
export function useFeaturedLeague(clubId, leagues = []) {
  return findFeaturedLeague(leagues, useClubDate(clubId));
}
