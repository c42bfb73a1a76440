import { formatBlinds, formatCountdown } from '@feltnight/domain/common';
import { formatLevelTitle, useClock } from '@feltnight/state';
import { View } from 'react-native';
import { Card, Fill, Text } from '../../../components/index.js';
import { createStyles, sizes, spacing } from '../../../theme/index.js';

// The characters of the countdown and the blinds that fit 320 pt at full size.
const MAX_FULL_SIZE_LENGTH = 19;

/** Replaces the ring while that is scrolled out of view. Screen readers use the ring. */
export function CompactClock({ tournament, summary: { remainingCount, entrantCount } }) {
  const styles = useStyles();
  const clock = useClock(tournament);
  const blinds = formatBlinds(clock.blindLevel);
  const countdown = formatCountdown(clock.remainingSec);
  const isFullSize = countdown.length + blinds.length <= MAX_FULL_SIZE_LENGTH;
  const isPaused = tournament.state === 'paused';
  return (
    <View aria-hidden style={styles.bar}>
      <Card style={styles.card}>
        <Text
          size={isFullSize ? 36 : 24}
          weight={700}
          color={isPaused ? 'warning' : 'text'}
          isTabular
          allowFontScaling={false}
        >
          {countdown}
        </Text>
        <Fill>
          <Text variant="label" align="right" numberOfLines={1} adjustsFontSizeToFit>
            {`${isPaused ? 'Paused' : formatLevelTitle(clock)} · ${remainingCount}/${entrantCount} left`}
          </Text>
          <Text
            variant="heading"
            size={isFullSize ? 20 : 16}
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
