import {
  calculateRankChange,
  describeBestResult,
  describeGapToLead,
  describeMissingTournaments,
  describePlayerRecord,
  describeQualifiers,
  describeStandingsBasis,
  findLastQualifiedIndex,
  listChampions,
  selectPodiumEntries,
} from '@feltnight/domain/standings';
import { useLeaguePhase, useUser } from '@feltnight/state';
import { useCallback, useMemo, useState } from 'react';
import { Text } from '../../../components/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';
import { ChampionCard } from './ChampionCard.js';
import { Leaderboard } from './Leaderboard.js';
import { PlayerResultsSheet } from './PlayerResultsSheet.js';
import { PointsRulesButton } from './PointsRulesButton.js';

function listEntries(rows) {
  // The line for the final cannot run through the podium, so there the qualifiers are labelled.
  const isLineInPodium = findLastQualifiedIndex(rows) < selectPodiumEntries(rows).length - 1;
  return rows.map((row) => ({
    ...row,
    detail: describePlayerRecord(row),
    shortDetail:
      describeMissingTournaments(row) ??
      (isLineInPodium && row.isQualified ? 'qualifying' : describeBestResult(row)),
    rankChange: calculateRankChange(row),
  }));
}

function ChampionBanner({ league, rows }) {
  const champions = useLeaguePhase(league) === 'ended' ? listChampions(rows) : [];
  if (champions.length === 0) return null;
  return <ChampionCard champions={champions} league={league} />;
}

/**
 * A standings document with at least one row. `league` is null for the all-time table. A
 * `chart` replaces the podium.
 */
export function StandingsBoard({ standings, league, chart }) {
  const { clubId, rows } = standings;
  const userId = useUser()?.id;
  const [selectedPlayerId, setSelectedPlayerId] = useState(null);
  const openPlayer = useOpenPlayer(clubId);
  const selectEntry = useCallback(({ playerId }) => setSelectedPlayerId(playerId), []);
  const entries = useMemo(() => listEntries(rows), [rows]);
  const ownRow = rows.find(({ playerId }) => playerId === userId);
  const selectedRow = rows.find(({ playerId }) => playerId === selectedPlayerId);
  return (
    <>
      <Leaderboard
        clubId={clubId}
        entries={entries}
        chart={chart}
        ownDetail={ownRow && describeGapToLead(ownRow, rows)}
        notice={league && !chart && <ChampionBanner league={league} rows={rows} />}
        summary={
          <Text variant="caption" align="center">
            {describeStandingsBasis(standings, league)}
            {rows.some(({ droppedCount }) => droppedCount > 0) &&
              '\nTap a total to see which were dropped'}
          </Text>
        }
        footer={<PointsRulesButton params={{ clubId, leagueId: league?.id }} />}
        qualifierLabel={league?.qualifierCount && describeQualifiers(league)}
        hasTabBar
        // An all-time total is the sum of every result, which the player's page lists.
        onSelectPoints={league ? selectEntry : openPlayer}
      />
      {selectedRow && (
        <PlayerResultsSheet
          clubId={clubId}
          league={league}
          row={selectedRow}
          onClose={() => setSelectedPlayerId(null)}
        />
      )}
    </>
  );
}
