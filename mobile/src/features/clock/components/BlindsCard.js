import { formatBlinds } from '@feltnight/domain/common';
import { formatAnte } from '@feltnight/state';
import { useWindowDimensions, View } from 'react-native';
import { Card, Divider, Text } from '../../../components/index.js';
import { createStyles, spacing } from '../../../theme/index.js';

// The mean width of a character of bold blinds, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.52;
const MIN_NEXT_FONT_SIZE = 18;

function estimateWidth(level, fontSize) {
  return formatBlinds(level).length * fontSize * CHARACTER_WIDTH_EM;
}

function NextBlinds({ label, level, fontSize, style }) {
  return (
    <View accessible style={style}>
      <Text variant="label">{label}</Text>
      <Text variant="heading" size={fontSize}>
        {level ? formatBlinds(level) : 'Same blinds'}
      </Text>
      <Text variant="small" color="textSecondary">
        {level ? formatAnte(level) : 'This level repeats'}
      </Text>
    </View>
  );
}

/** The current and next blinds, side by side when both fit in `width` and stacked otherwise. */
export function BlindsCard({ clockLevel, width, maxFontSize }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { blindLevel, nextBlindLevel, isBreak } = clockLevel;
  const innerWidth = width - 2 * spacing.lg;
  const fontSize = Math.floor(Math.min(maxFontSize, innerWidth / estimateWidth(blindLevel, 1)));
  const nextFontSize = Math.max(MIN_NEXT_FONT_SIZE, Math.round(fontSize / 2));
  const nextWidth = estimateWidth(nextBlindLevel ?? blindLevel, nextFontSize * fontScale);
  const isStacked = estimateWidth(blindLevel, fontSize) + nextWidth + spacing.xxxl > innerWidth;

  return (
    <Card style={[styles.card, !isStacked && styles.columns]}>
      <View accessible style={styles.current}>
        <Text variant="label">{isBreak ? 'After the break' : 'Blinds'}</Text>
        <Text size={fontSize} weight={700} allowFontScaling={false}>
          {formatBlinds(blindLevel)}
        </Text>
        <Text variant="small" weight={700} color={blindLevel.ante ? 'accent' : 'textSecondary'}>
          {formatAnte(blindLevel)}
        </Text>
      </View>
      {isStacked && <Divider />}
      <NextBlinds
        label={isBreak ? 'Then' : 'Next'}
        level={nextBlindLevel}
        fontSize={nextFontSize}
        style={isStacked ? styles.nextRow : styles.nextColumn}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  columns: { flexDirection: 'row' },
  current: { flexGrow: 1 },
  nextColumn: {
    flexShrink: 1,
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  nextRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
}));
