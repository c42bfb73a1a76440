import { View } from 'react-native';
import { Logo, TableSurface } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';

/** A card in the table's green with a chip in its corner. Its text uses the `onDark` colours. */
export function ClubHero({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, style]}>
      <TableSurface centerX="15%" centerY="0%" radius="120%" />
      <Logo size={170} color="onDark" style={styles.watermark} />
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    gap: spacing.sm,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.tableEdge,
  },
  watermark: { position: 'absolute', top: -20, right: -36, opacity: 0.1 },
}));
