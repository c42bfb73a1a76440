import { useWindowDimensions, View } from 'react-native';
import { createStyles, radii, spacing } from '../theme/index.js';
import { useIsKeyboardVisible } from '../utils/useIsKeyboardVisible.js';
import { Icon } from './Icon.js';
import { Logo } from './Logo.js';
import { TableSurface } from './TableSurface.js';
import { Text } from './Text.js';

const HEIGHT = 164;
const COMPACT_SCALE = 0.62;
// In a shorter window, the full-size picture pushes the actions out of view.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

function PlayingCard({ icon, color, hasRank, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {hasRank && (
        <Text weight={800} size={18} color={color} allowFontScaling={false} style={styles.rank}>
          A
        </Text>
      )}
      <Icon name={icon} size={44} color={color} />
    </View>
  );
}

/** Two cards on a table. The front card shows `icon`, or the ace of hearts without one. */
export function TableIllustration({ icon }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={[styles.frame, isCompact && styles.compact]}>
      <View style={styles.table}>
        <TableSurface />
      </View>
      <PlayingCard icon="cards-spade" color="onPrimary" hasRank style={styles.backCard} />
      <PlayingCard
        icon={icon ?? 'cards-heart'}
        color="live"
        hasRank={!icon}
        style={styles.frontCard}
      />
      <Logo size={36} style={styles.chip} />
    </View>
  );
}

/** A TableIllustration above a form. It is hidden while the keyboard needs the space. */
export function FormIllustration({ icon }) {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;
  return (
    <View style={styles.formHeader}>
      <TableIllustration icon={icon} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  formHeader: { alignItems: 'center', paddingVertical: spacing.xl },
  frame: { width: 264, height: HEIGHT },
  compact: {
    marginVertical: (-HEIGHT * (1 - COMPACT_SCALE)) / 2,
    transform: [{ scale: COMPACT_SCALE }],
  },
  table: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 132,
    overflow: 'hidden',
    borderRadius: 66,
    borderWidth: 7,
    borderColor: colors.tableRail,
    backgroundColor: colors.tableEdge,
  },
  card: {
    position: 'absolute',
    top: 6,
    width: 78,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.onDark,
    boxShadow: `0 2px 10px ${colors.darkOverlay}`,
  },
  backCard: { left: 66, transform: [{ rotate: '-12deg' }] },
  frontCard: { left: 120, transform: [{ rotate: '9deg' }] },
  rank: { position: 'absolute', top: spacing.xs, left: spacing.sm },
  chip: { position: 'absolute', right: 38, bottom: 16 },
}));
