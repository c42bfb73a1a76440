import { formatCount, formatDate, formatOrdinal } from '@feltnight/domain/common';
import { countEntrants } from '@feltnight/domain/tournament';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, DateTile, Fill, Icon, Row, Text, Touchable } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { formatWinnerNames } from '../formatWinnerNames.js';

export const HistoryRow = memo(function HistoryRow({ tournament, userId, isNarrow, onSelect }) {
  const { title, startsAt, results } = tournament;
  const ownPosition = results.find(({ playerId }) => playerId === userId)?.finishPosition;
  const winnerNames = formatWinnerNames(results);
  const playerCount = formatCount(countEntrants(results, tournament), 'player');
  const labelParts = [
    title,
    formatDate(startsAt),
    playerCount,
    winnerNames && `won by ${winnerNames}`,
    ownPosition && `you finished ${formatOrdinal(ownPosition)}`,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(tournament)}
      style={styles.row}
    >
      <DateTile epochMs={startsAt} />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Row gap="xs">
          {Boolean(winnerNames) && <Icon name="crown" size={14} color="accent" />}
          <Text variant="caption" numberOfLines={2} style={styles.detail}>
            {[winnerNames, playerCount].filter(Boolean).join(' · ')}
          </Text>
        </Row>
      </Fill>
      {Boolean(ownPosition) && (
        <Badge tone={ownPosition === 1 ? 'primary' : 'accent'} label={formatOrdinal(ownPosition)} />
      )}
      {!isNarrow && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  detail: { flexShrink: 1 },
});
