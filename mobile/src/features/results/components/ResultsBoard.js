import { LEAGUES_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { formatCount, formatNumber } from '@feltnight/domain/common';
import { calculateResultFigures, describeStandingChange } from '@feltnight/domain/standings';
import { useQuery, useUser } from '@feltnight/state';
import { useMemo } from 'react';
import { StatTile, StatTileRow } from '../../../components/index.js';
import { Leaderboard } from './Leaderboard.js';
import { WinnerConfetti } from './WinnerConfetti.js';

function buildEntry(result) {
  return { ...result, rank: result.finishPosition, detail: formatCount(result.buyIns, 'buy-in') };
}

/**
 * Describes what `tournament` did to the rank of `playerId`. Returns null unless it is the last
 * tournament of its table, which also covers the moment before the server has rebuilt the table.
 */
function useStandingChange({ id, clubId, leagueId }, playerId) {
  const leagues = useQuery(LEAGUES_QUERY, playerId && leagueId && { clubId }).data;
  const league = leagues?.find((candidate) => candidate.id === leagueId) ?? null;
  const isLeagueKnown = !leagueId || leagues !== undefined;
  const params = playerId && isLeagueKnown && { clubId, leagueId: league?.id ?? null };
  const standings = useQuery(STANDINGS_QUERY, params).data;
  if (standings?.lastTournamentId !== id) return null;
  const row = standings.rows.find((candidate) => candidate.playerId === playerId);
  return row ? describeStandingChange(row, league) : null;
}

function ResultFigures({ tournament }) {
  const { entrantCount, buyInCount, recordedLabel } = calculateResultFigures(tournament);
  return (
    <StatTileRow>
      <StatTile label="Entrants" value={formatNumber(entrantCount)} />
      <StatTile label="Buy-ins" value={formatNumber(buyInCount)} />
      {recordedLabel && <StatTile label="Recorded" value={recordedLabel} />}
    </StatTileRow>
  );
}

export function ResultsBoard({ tournament }) {
  const userId = useUser()?.id;
  const entries = useMemo(() => tournament.results.map(buildEntry), [tournament.results]);
  const ownEntry = entries.find(({ playerId }) => playerId === userId);
  const standingChange = useStandingChange(tournament, ownEntry?.playerId);
  return (
    <>
      <Leaderboard
        entries={entries}
        ownDetail={standingChange}
        summary={<ResultFigures tournament={tournament} />}
      />
      {ownEntry?.rank === 1 && !tournament.importId && (
        <WinnerConfetti tournamentId={tournament.id} />
      )}
    </>
  );
}
