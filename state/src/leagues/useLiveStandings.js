import { LEAGUE_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { calculateLiveStandings } from '@feltnight/domain/standings';
import { useMemo } from 'react';
import { combineQueries, useQuery } from '../queries/useQuery.js';

/**
 * Returns a query whose `data` is the result of `calculateLiveStandings` plus its `inputs`. It is
 * null before the start. Outside a league, `inputs.league` is null and the rows hold only its results.
 */
export function useLiveStandings(tournament, registrations) {
  const { clubId, leagueId } = tournament;
  const hasStarted = isInProgress(tournament);
  const isEnabled = hasStarted && Boolean(leagueId);
  const query = combineQueries(
    useQuery(LEAGUE_QUERY, isEnabled ? { leagueId } : null),
    useQuery(STANDINGS_QUERY, isEnabled ? { clubId, leagueId } : null),
  );
  const [league, standings] = isEnabled ? (query.data ?? []) : [null, null];
  const data = useMemo(() => {
    if (!hasStarted) return null;
    if (league === undefined) return undefined;
    const inputs = { tournament, registrations, standings, league };
    return { ...calculateLiveStandings(inputs), inputs };
  }, [hasStarted, tournament, registrations, standings, league]);
  return { ...query, data };
}
