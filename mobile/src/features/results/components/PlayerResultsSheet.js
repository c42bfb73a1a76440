import { LEAGUE_RESULTS_QUERY } from '@feltnight/api/queries';
import {
  countPointsDecimals,
  formatDate,
  formatOrdinal,
  formatPoints,
} from '@feltnight/domain/common';
import {
  describeAverage,
  describePlayerRecord,
  listPlayerResults,
  listResultPointsParts,
} from '@feltnight/domain/standings';
import { useQuery } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  BottomSheet,
  QueryState,
  Stack,
  StatTile,
  StatTileRow,
  Text,
} from '../../../components/index.js';
import { FinishRow } from './FinishRow.js';
import { PointsParts } from './PointsParts.js';

function ResultItem({
  result: { tournament, playerId, finishPosition, points, isDropped },
  decimalCount,
  onSelect,
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <FinishRow
        finishPosition={finishPosition}
        points={points}
        decimalCount={decimalCount}
        title={tournament.title}
        subtitle={formatDate(tournament.startsAt)}
        isDropped={isDropped}
        onPress={() => onSelect(tournament.id)}
        onPressPoints={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <PointsParts parts={listResultPointsParts(tournament, playerId)} points={points} />
      )}
    </>
  );
}

/** The results behind a standings `row`: every one in `league`. */
export function PlayerResultsSheet({ clubId, league, row, onClose }) {
  const navigation = useNavigation();
  const query = useQuery(LEAGUE_RESULTS_QUERY, { clubId, leagueId: league.id });

  function openResults(tournamentId) {
    onClose();
    navigation.navigate('Results', { clubId, tournamentId });
  }

  function renderResults(results) {
    const decimalCount = countPointsDecimals(results);
    return results.map((result) => (
      <ResultItem
        key={result.tournament.id}
        result={result}
        decimalCount={decimalCount}
        onSelect={openResults}
      />
    ));
  }

  return (
    <BottomSheet title={row.displayName} onClose={onClose}>
      <Stack>
        <StatTileRow>
          <StatTile label="Rank" value={formatOrdinal(row.rank)} isHighlighted />
          <StatTile label="Points" value={formatPoints(row.points)} />
        </StatTileRow>
        <Text variant="caption">
          {league.name} · {describePlayerRecord(row)}
          {row.totalPoints !== undefined && ` · ${describeAverage(row)}`}
          {'\nTap any points to see how they add up'}
        </Text>
        <Text role="heading" variant="label">
          Results
        </Text>
      </Stack>
      <QueryState query={query} skeletonRows={[48, 48, 48]}>
        {(tournaments) => renderResults(listPlayerResults(tournaments, row.playerId, league))}
      </QueryState>
    </BottomSheet>
  );
}
