import { formatNumber, formatOrdinal } from '@feltnight/domain/common';
import { describePointsMultiplier } from '@feltnight/domain/planning';
import { describeShortScope, listRanksAfter } from '@feltnight/domain/season';
import {
  calculateRankChange,
  calculateResultFigures,
  describeMovement,
  describeStandingChange,
  listResultDetails,
} from '@feltnight/domain/standings';
import { useTournamentStandings, useUser } from '@feltnight/state';
import { useCallback, useMemo, useState } from 'react';
import { Badge, Row, StatTile, StatTileRow } from '../../../components/index.js';
import { indexPlayerNames } from '../indexPlayerNames.js';
import { Leaderboard } from './Leaderboard.js';
import { PointsRulesButton } from './PointsRulesButton.js';
import { PointsSheet } from './PointsSheet.js';
import { WinnerConfetti } from './WinnerConfetti.js';

/** A result has a `standing` once the server has added `tournament` to `standings`. */
function listEntries({ id, results }, standings) {
  const namesByPlayerId = indexPlayerNames(results);
  const standingsByPlayerId = new Map(
    listRanksAfter(standings, id).map((row) => [row.playerId, row]),
  );
  return results.map((result) => {
    const details = listResultDetails(result, namesByPlayerId);
    const entry = {
      ...result,
      rank: result.finishPosition,
      detail: details.join(' · '),
      shortDetail: details[0],
    };
    const standing = standingsByPlayerId.get(result.playerId);
    if (!standing) return entry;
    const scope = describeShortScope(standings);
    return {
      ...entry,
      standing,
      detail: `${describeMovement(standing)} ${scope}\n${entry.detail}`.trim(),
      shortDetail: `${formatOrdinal(standing.rank)} ${scope}`,
      podiumNote: details[0],
      rankChange: calculateRankChange(standing),
    };
  });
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
  const { league, standings } = useTournamentStandings(tournament);
  const entries = useMemo(() => listEntries(tournament, standings), [tournament, standings]);
  const ownEntry = entries.find(({ playerId }) => playerId === userId);
  const [selectedPlayerId, setSelectedPlayerId] = useState(null);
  const selectedEntry = entries.find(({ playerId }) => playerId === selectedPlayerId);
  const { id: tournamentId, clubId, pointsSystem } = tournament;
  const multiplierLabel = describePointsMultiplier(tournament);
  const selectEntry = useCallback(({ playerId }) => setSelectedPlayerId(playerId), []);
  return (
    <>
      <Leaderboard
        clubId={clubId}
        entries={entries}
        ownDetail={ownEntry?.standing && describeStandingChange(ownEntry.standing, league)}
        summary={<ResultFigures tournament={tournament} />}
        notice={
          multiplierLabel && (
            <Row>
              <Badge icon="star-four-points" label={multiplierLabel} />
            </Row>
          )
        }
        footer={pointsSystem && <PointsRulesButton params={{ clubId, tournamentId }} />}
        onSelectPoints={selectEntry}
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
