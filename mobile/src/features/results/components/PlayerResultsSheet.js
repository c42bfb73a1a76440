import { LEAGUE_RESULTS_QUERY } from '@feltnight/api/queries';
import { formatDate, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import {
  describeAverage,
  describePlayerRecord,
  describeTableScope,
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
import { useHistory } from '../useHistory.js';
import { FinishRow } from './FinishRow.js';
import { PointsParts } from './PointsParts.js';

function ResultItem({
  result: { tournament, playerId, finishPosition, points, isDropped },
  onSelect,
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <FinishRow
        finishPosition={finishPosition}
        points={points}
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

function ResultList({ results, onSelect }) {
  if (results.length === 0) {
    return <Text color="textSecondary">No results in the latest tournaments.</Text>;
  }
  return results.map((result) => (
    <ResultItem key={result.tournament.id} result={result} onSelect={onSelect} />
  ));
}

/** The results behind a standings `row`: all of a `league`, or the latest when it is null. */
export function PlayerResultsSheet({ clubId, league, row, onClose }) {
  const navigation = useNavigation();
  const leagueResults = useQuery(LEAGUE_RESULTS_QUERY, league && { clubId, leagueId: league.id });
  const history = useHistory(league ? null : clubId);

  function openResults(tournamentId) {
    onClose();
    navigation.navigate('Results', { clubId, tournamentId });
  }

  return (
    <BottomSheet title={row.displayName} onClose={onClose}>
      <Stack>
        <StatTileRow>
          <StatTile label="Rank" value={formatOrdinal(row.rank)} isHighlighted />
          <StatTile label="Points" value={formatPoints(row.points)} />
        </StatTileRow>
        <Text variant="caption">
          {describePlayerRecord(row)} {describeTableScope(league)}
          {row.totalPoints !== undefined && ` · ${describeAverage(row)}`}
          {'\nTap any points to see how they add up'}
        </Text>
        <Text role="heading" variant="label">
          {league ? 'Results' : 'Latest results'}
        </Text>
      </Stack>
      <QueryState query={league ? leagueResults : history} skeletonRows={[48, 48, 48]}>
        {(tournaments) => (
          <ResultList
            results={listPlayerResults(tournaments, row.playerId, league)}
            onSelect={openResults}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
}
