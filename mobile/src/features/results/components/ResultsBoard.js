import { LEAGUES_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { formatCount, formatNumber } from '@feltnight/domain/common';
import { describePointsMultiplier } from '@feltnight/domain/planning';
import {
  calculateResultFigures,
  describeStandingChange,
  listResultDetails,
} from '@feltnight/domain/standings';
import { useQuery, useUser } from '@feltnight/state';
import { useMemo, useState } from 'react';
import { Badge, Row, StatTile, StatTileRow } from '../../../components/index.js';
import { indexPlayerNames } from '../indexPlayerNames.js';
import { Leaderboard } from './Leaderboard.js';
import { PointsRulesButton } from './PointsRulesButton.js';
import { PointsSheet } from './PointsSheet.js';
import { WinnerConfetti } from './WinnerConfetti.js';

function listEntries(results) {
  const namesByPlayerId = indexPlayerNames(results);
  return results.map((result) => {
    const buyInLabel = formatCount(result.buyIns, 'buy-in');
    const details = listResultDetails(result, namesByPlayerId);
    return {
      ...result,
      rank: result.finishPosition,
      detail: details.join(' · ') || buyInLabel,
      shortDetail: details[0] ?? buyInLabel,
    };
  });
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
  const { entrantCount, buyInCount, addOnCount, recordedLabel } =
    calculateResultFigures(tournament);
  return (
    <StatTileRow>
      <StatTile label="Entrants" value={formatNumber(entrantCount)} />
      <StatTile label="Buy-ins" value={formatNumber(buyInCount)} />
      {addOnCount > 0 && <StatTile label="Add-ons" value={formatNumber(addOnCount)} />}
      {recordedLabel && <StatTile label="Recorded" value={recordedLabel} />}
    </StatTileRow>
  );
}

export function ResultsBoard({ tournament }) {
  const userId = useUser()?.id;
  const entries = useMemo(() => listEntries(tournament.results), [tournament.results]);
  const ownEntry = entries.find(({ playerId }) => playerId === userId);
  const [selectedPlayerId, setSelectedPlayerId] = useState(null);
  const selectedEntry = entries.find(({ playerId }) => playerId === selectedPlayerId);
  const { id: tournamentId, clubId, pointsSystem } = tournament;
  const multiplierLabel = describePointsMultiplier(tournament);
  const standingChange = useStandingChange(tournament, ownEntry?.playerId);
  return (
    <>
      <Leaderboard
        entries={entries}
        ownDetail={standingChange}
        summary={<ResultFigures tournament={tournament} />}
        notice={
          multiplierLabel && (
            <Row>
              <Badge icon="star-four-points" label={multiplierLabel} />
            </Row>
          )
        }
        footer={pointsSystem && <PointsRulesButton params={{ clubId, tournamentId }} />}
        onSelect={setSelectedPlayerId}
      />
      {selectedEntry && (
        <PointsSheet
          tournament={tournament}
          result={selectedEntry}
          onClose={() => setSelectedPlayerId(null)}
        />
      )}
      {ownEntry?.rank === 1 && !tournament.importId && (
        <WinnerConfetti tournamentId={tournament.id} />
      )}
    </>
  );
}
