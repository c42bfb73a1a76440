import { CLUB_QUERY, OPEN_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { buildResultsCard, buildStandingsCard } from '@feltnight/domain/sharing';
import { useMemo } from 'react';
import { useServerTime } from '../clock/useClock.js';
import { useQuery } from '../queries/useQuery.js';
import { useLeaguePhase } from './useLeagueCalendar.js';
import { useTournamentStandings } from './useTournamentStandings.js';

// Each hook returns null while a part of the card is loading. A part that fails to load is left
// out, so that a card can be made offline.

/** Returns `{ clubName, nextTournament, nowMs }`, or null while loading. */
function useClubFields(clubId) {
  const nowMs = useServerTime();
  const clubQuery = useQuery(CLUB_QUERY, { clubId });
  const openQuery = useQuery(OPEN_TOURNAMENTS_QUERY, { clubId });
  const isLoading = clubQuery.isLoading || openQuery.isLoading;
  const clubName = clubQuery.data?.name;
  const nextTournament = openQuery.data?.find(
    ({ state, startsAt }) => state === 'scheduled' && startsAt > nowMs,
  );
  return useMemo(
    () => (isLoading ? null : { clubName, nextTournament, nowMs }),
    [isLoading, clubName, nextTournament, nowMs],
  );
}

export function useResultsCard(tournament) {
  const clubFields = useClubFields(tournament.clubId);
  const { standings, league, isLoading } = useTournamentStandings(tournament);
  return useMemo(
    () =>
      clubFields && !isLoading
        ? buildResultsCard({ ...clubFields, tournament, standings, league })
        : null,
    [clubFields, isLoading, tournament, standings, league],
  );
}

/** `league` is null for the all-time table. */
export function useStandingsCard(standings, league) {
  const clubFields = useClubFields(standings.clubId);
  const isEnded = useLeaguePhase(league) === 'ended';
  return useMemo(
    () => clubFields && buildStandingsCard({ ...clubFields, standings, league, isEnded }),
    [clubFields, standings, league, isEnded],
  );
}
