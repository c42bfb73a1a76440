import { LEAGUE_TOURNAMENT_COUNT_QUERY } from '@feltnight/api/queries';
import { createRange, formatCount } from '@feltnight/domain/common';
import {
  describeGridCell,
  describeSeasonPosition,
  describeSeasonProgress,
} from '@feltnight/domain/season';
import { listPlayerRounds } from '@feltnight/domain/standings';
import { useQuery, useUser } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Fill, Icon, Row, SectionTitle, Text } from '../../../components/index.js';
import { createStyles, spacing } from '../../../theme/index.js';
import { useFeaturedStandings } from '../../results/useFeaturedStandings.js';

const MAX_CELL_COUNT = 12;
// Positions from 100 need wider cells.
const MAX_WIDE_CELL_COUNT = 9;
// In a longer season, this many of the cells are kept for the nights still to come.
const MIN_FUTURE_CELL_COUNT = 2;

function FinishStrip({ rounds, futureCount }) {
  const styles = useStyles();
  const hasWideCells = rounds.some(({ finishPosition }) => finishPosition >= 100);
  const cellCount = hasWideCells ? MAX_WIDE_CELL_COUNT : MAX_CELL_COUNT;
  const shownRounds = rounds.slice(Math.min(futureCount, MIN_FUTURE_CELL_COUNT) - cellCount);
  const futureIndexes = createRange(Math.min(futureCount, cellCount - shownRounds.length));
  return (
    <View accessible aria-label={shownRounds.map(describeGridCell).join('. ')} style={styles.strip}>
      {shownRounds.map(({ tournamentId, finishPosition }) => (
        <View
          key={tournamentId}
          style={[styles.cell, finishPosition && styles.played, finishPosition === 1 && styles.win]}
        >
          <Text
            size={12}
            weight={700}
            color={finishPosition === 1 ? 'onPrimary' : 'accent'}
            allowFontScaling={false}
          >
            {finishPosition ?? '–'}
          </Text>
        </View>
      ))}
      {futureIndexes.map((index) => (
        <View key={index} style={styles.cell} />
      ))}
    </View>
  );
}

function SeasonCard({ league, standings, rowIndex }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { clubId, leagueId, rows, tournamentCount } = standings;
  const row = rows[rowIndex];
  const plannedCount = useQuery(LEAGUE_TOURNAMENT_COUNT_QUERY, league && { clubId, leagueId }).data
    ?.count;
  const rounds = listPlayerRounds(standings, rowIndex);
  const isAhead = row.isQualified ?? row.rank === 1;
  const color = isAhead ? 'success' : 'textSecondary';
  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('Club', { clubId, screen: 'Standings', params: { leagueId } })
      }
    >
      <Row>
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {league?.name ?? 'All-time'}
          </Text>
        </Fill>
        <Text variant="caption">
          {league
            ? describeSeasonProgress(standings, plannedCount)
            : formatCount(tournamentCount, 'night')}
        </Text>
      </Row>
      {rounds.length > 0 && (
        <FinishStrip
          rounds={rounds}
          futureCount={Math.max(0, (plannedCount ?? 0) - tournamentCount)}
        />
      )}
      <Row gap="xs">
        <Icon name={isAhead ? 'check-circle' : 'podium-gold'} size={14} color={color} />
        <Fill>
          <Text variant="caption" color={color}>
            {describeSeasonPosition(row, rows)}
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}

/** The user's season in a club. Renders nothing until they have a result in its table. */
export function SeasonSection({ membership: { clubId, clubName }, hasClubName }) {
  const userId = useUser()?.id;
  const { league, standings } = useFeaturedStandings(clubId);
  const rowIndex = standings?.rows.findIndex(({ playerId }) => playerId === userId) ?? -1;
  if (rowIndex === -1) return null;
  return (
    <>
      <SectionTitle
        icon="trophy"
        title={league ? 'Your season' : 'Your form'}
        trailing={hasClubName && <Text variant="caption">{clubName}</Text>}
      />
      <SeasonCard league={league} standings={standings} rowIndex={rowIndex} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm },
  strip: { flexDirection: 'row', gap: 3 },
  cell: {
    flex: 1,
    maxWidth: 44,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.raised,
  },
  played: { backgroundColor: colors.accentTint },
  win: { backgroundColor: colors.primary },
}));
