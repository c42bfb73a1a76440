import { formatBlinds, formatCountdown } from '@feltnight/domain/common';
import { formatLevelTitle, useClock } from '@feltnight/state';
import { View } from 'react-native';
import { Card, Fill, Text } from '../../../components/index.js';
import { createStyles, sizes, spacing } from '../../../theme/index.js';

const MAX_SHORT_BLINDS_LENGTH = 13;

/** Stands in for the ring while that is scrolled away. Screen readers use the ring. */
export function CompactClock({ tournament, summary: { remainingCount, entrantCount } }) {
  const styles = useStyles();
  const clock = useClock(tournament);
  const blinds = formatBlinds(clock.blindLevel);
  const isPaused = tournament.state === 'paused';
  return (
    <View aria-hidden style={styles.bar}>
      <Card style={styles.card}>
        <Text
          size={36}
          weight={700}
          color={isPaused ? 'warning' : 'text'}
          isTabular
          allowFontScaling={false}
        >
          {formatCountdown(clock.remainingSec)}
        </Text>
        <Fill>
          <Text variant="label" align="right" numberOfLines={1}>
            {`${isPaused ? 'Paused' : formatLevelTitle(clock)} · ${remainingCount}/${entrantCount} left`}
          </Text>
          <Text
            variant="heading"
            size={blinds.length > MAX_SHORT_BLINDS_LENGTH ? 16 : 20}
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {blinds}
          </Text>
        </Fill>
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
