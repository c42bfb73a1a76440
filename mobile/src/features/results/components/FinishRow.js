import { formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { View } from 'react-native';
import { ListRow, Row, Text, Touchable } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';

/**
 * One player's result in one tournament. With `isDropped`, its points are struck through.
 * `onPressPoints` makes them a button of their own.
 */
export function FinishRow({
  finishPosition,
  points,
  decimalCount,
  title,
  subtitle,
  isDropped,
  onPress,
  onPressPoints,
}) {
  const styles = useStyles();
  const position = formatOrdinal(finishPosition);
  const isWin = finishPosition === 1 && !isDropped;
  const mutedColor = isDropped ? 'textSecondary' : undefined;
  const labelParts = [position, title, subtitle, `${formatPoints(points)} points`];
  const Score = onPressPoints ? Touchable : View;
  return (
    <Row gap="xs">
      <ListRow
        style={styles.result}
        accessible
        aria-label={[...labelParts, isDropped && 'dropped'].filter(Boolean).join(', ')}
        leading={
          <View style={[styles.position, isWin && styles.win, isDropped && styles.dropped]}>
            <Text size={14} weight={700} color={mutedColor ?? (isWin ? 'onPrimary' : 'accent')}>
              {position}
            </Text>
          </View>
        }
        title={title}
        titleColor={mutedColor}
        titleLineCount={2}
        subtitle={subtitle}
        subtitleLineCount={5}
        onPress={onPress}
      />
      <Score
        aria-hidden={!onPressPoints}
        aria-label={onPressPoints && `How ${formatPoints(points)} points add up`}
        onPress={onPressPoints}
        style={styles.score}
      >
        <Text size={14} weight={700} color={mutedColor} style={isDropped && styles.struck}>
          {formatPoints(points, { decimalCount })} pts
        </Text>
        {isDropped && <Text variant="caption">Dropped</Text>}
      </Score>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  position: {
    minWidth: 40,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.accentTint,
  },
  win: { backgroundColor: colors.primary },
  dropped: { backgroundColor: colors.raised },
  result: { flex: 1 },
  score: { minWidth: 56, alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center' },
  struck: { textDecorationLine: 'line-through' },
}));
