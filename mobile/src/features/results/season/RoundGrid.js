import { formatDate, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import {
  countGridDecimals,
  describeGridCell,
  listGridCells,
  listRounds,
} from '@feltnight/domain/season';
import { useUser } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  CardList,
  Fill,
  IconButton,
  Row,
  ScreenToolbar,
  Text,
  Touchable,
} from '../../../components/index.js';
import { createStyles, radii, sizes, spacing } from '../../../theme/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';

const CELL_WIDTH = 40;
const MIN_NAME_WIDTH = 84;
const ROW_INSET = spacing.lg + 1;
const FIXED_TEXT = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

function ResultCell({ cell: { finishPosition, points, isDropped }, decimalCount }) {
  const styles = useStyles();
  if (finishPosition === null) {
    return (
      <View style={styles.cell}>
        <Text variant="caption" {...FIXED_TEXT}>
          –
        </Text>
      </View>
    );
  }
  const isWin = finishPosition === 1 && !isDropped;
  const isPodium = finishPosition <= 3 && !isDropped;
  const color = isWin ? 'onPrimary' : undefined;
  return (
    <View style={[styles.cell, styles.played, isPodium && styles.podium, isWin && styles.win]}>
      <Text size={14} weight={700} color={isDropped ? 'textSecondary' : color} {...FIXED_TEXT}>
        {finishPosition}
      </Text>
      <Text
        variant="caption"
        size={11}
        color={color}
        adjustsFontSizeToFit
        style={isDropped && styles.struck}
        {...FIXED_TEXT}
      >
        {formatPoints(points, { decimalCount })}
      </Text>
    </View>
  );
}

const GridRow = memo(function GridRow({
  standings,
  league,
  row,
  decimalCount,
  startIndex,
  endIndex,
}) {
  const styles = useStyles();
  const openPlayer = useOpenPlayer(standings.clubId);
  const isOwn = row.playerId === useUser()?.id;
  const cells = listGridCells(standings, standings.rows.indexOf(row), league).slice(
    startIndex,
    endIndex,
  );
  const summary = `${formatOrdinal(row.rank)} · ${formatPoints(row.points, { decimalCount })}`;
  return (
    <Touchable
      aria-label={[row.displayName, summary, ...cells.map(describeGridCell)].join('. ')}
      style={styles.row}
      onPress={() => openPlayer(row)}
    >
      <Fill style={styles.name}>
        <Text size={14} weight={700} color={isOwn ? 'accent' : 'text'} numberOfLines={2}>
          {row.displayName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {summary}
        </Text>
      </Fill>
      {cells.map((cell) => (
        <ResultCell key={cell.tournamentId} cell={cell} decimalCount={decimalCount} />
      ))}
    </Touchable>
  );
});

function RoundButton({ clubId, round: { tournamentId, roundNumber, title, startsAt } }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Night ${roundNumber}: ${title}`}
      hitSlop={{ left: 2, right: 2 }}
      style={useStyles().round}
      onPress={() => navigation.navigate('Results', { clubId, tournamentId })}
    >
      <Text size={14} weight={700} {...FIXED_TEXT}>
        {roundNumber}
      </Text>
      <Text variant="caption" size={11} adjustsFontSizeToFit {...FIXED_TEXT}>
        {formatDate(startsAt, 'dayMonth')}
      </Text>
    </Touchable>
  );
}

/** Each player's finish and points by round. It shows the latest rounds that fit, and pages back. */
export function RoundGrid({ standings, league }) {
  const styles = useStyles();
  const cellsWidth = useWindowDimensions().width - 2 * (sizes.gutter + ROW_INSET) - MIN_NAME_WIDTH;
  const columnCount = Math.max(1, Math.floor(cellsWidth / CELL_WIDTH));
  const [laterCount, setLaterCount] = useState(0);
  const rounds = listRounds(standings);
  const decimalCount = countGridDecimals(standings);
  const maxLaterCount = Math.max(0, rounds.length - columnCount);
  const endIndex = rounds.length - Math.min(laterCount, maxLaterCount);
  const startIndex = Math.max(0, endIndex - columnCount);
  const showRounds = (offset) =>
    setLaterCount(Math.max(0, Math.min(rounds.length - endIndex - offset, maxLaterCount)));
  return (
    <>
      <ScreenToolbar>
        <View style={styles.header}>
          <Row gap="xs" style={styles.paging}>
            {maxLaterCount > 0 ? (
              <>
                <IconButton
                  icon="chevron-left"
                  label="Earlier nights"
                  disabled={startIndex === 0}
                  onPress={() => showRounds(-columnCount)}
                />
                <IconButton
                  icon="chevron-right"
                  label="Later nights"
                  disabled={endIndex === rounds.length}
                  onPress={() => showRounds(columnCount)}
                />
              </>
            ) : (
              <Text variant="label" style={styles.label}>
                Night
              </Text>
            )}
          </Row>
          {rounds.slice(startIndex, endIndex).map((round) => (
            <RoundButton key={round.tournamentId} clubId={standings.clubId} round={round} />
          ))}
        </View>
      </ScreenToolbar>
      <CardList
        items={standings.rows}
        keyExtractor={({ playerId }) => playerId}
        renderRow={(row) => (
          <GridRow
            standings={standings}
            league={league}
            row={row}
            decimalCount={decimalCount}
            startIndex={startIndex}
            endIndex={endIndex}
          />
        )}
        hasBottomBar
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', paddingRight: ROW_INSET, marginBottom: -spacing.xs },
  paging: { flex: 1 },
  label: { marginLeft: ROW_INSET },
  round: { width: CELL_WIDTH, minHeight: sizes.touchTarget, justifyContent: 'center' },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  name: { paddingRight: spacing.xs, paddingVertical: spacing.xs },
  cell: {
    width: CELL_WIDTH - 3,
    minHeight: 40,
    marginHorizontal: 1.5,
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  played: { backgroundColor: colors.raised },
  podium: { backgroundColor: colors.accentTint },
  win: { backgroundColor: colors.primary },
  struck: { textDecorationLine: 'line-through' },
}));
