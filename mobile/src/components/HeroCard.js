import { View } from 'react-native';
import { createStyles, radii, spacing } from '../theme/index.js';
import { Logo } from './Logo.js';
import { TableSurface } from './TableSurface.js';
import { Text } from './Text.js';

const MAX_SHORT_TITLE_LENGTH = 18;

/** A card in the table's green, or grey with `isMuted`. Its text uses the `onDark` colours. */
export function HeroCard({ isMuted, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {!isMuted && <TableSurface centerX="10%" centerY="0%" radius="120%" />}
      <Logo size={168} color="onDark" style={styles.watermark} />
      {children}
    </View>
  );
}

/** The heading of a HeroCard. A long `title` uses a smaller size. */
export function HeroTitle({ title }) {
  const variant = title.length > MAX_SHORT_TITLE_LENGTH ? 'title' : 'display';
  return (
    <Text role="heading" variant={variant} color="onDark">
      {title}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.darkHeader,
  },
  watermark: { position: 'absolute', top: -12, right: -34, opacity: 0.1 },
}));
