import { useServices } from '@feltnight/state';
import { View } from 'react-native';
import { createStyles, radii, spacing, useTheme } from '../theme/index.js';
import { useIsMotionReduced } from '../utils/useIsMotionReduced.js';

/**
 * Shimmering blocks in the shape of the content. Each element of `rows` is a height, or
 * `{ height, columnCount }` for blocks side by side, or `{ diameter }` for a centred circle.
 */
export function Skeleton({ rows }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { SkeletonPlaceholder } = useServices();
  const isMotionReduced = useIsMotionReduced();

  // SkeletonPlaceholder inspects its children's styles, so they must be plain Views.
  function renderRow(row, rowIndex) {
    const { height, columnCount = 1, diameter } = typeof row === 'number' ? { height: row } : row;
    const blockStyle = diameter
      ? { ...styles.circle, width: diameter, height: diameter }
      : { ...styles.block, height };
    return (
      <View key={rowIndex} style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <View key={columnIndex} style={blockStyle} />
        ))}
      </View>
    );
  }

  return (
    <View accessible role="progressbar" aria-label="Loading">
      <SkeletonPlaceholder
        backgroundColor={colors.skeleton}
        highlightColor={colors.skeletonHighlight}
        speed={isMotionReduced ? 0 : 1200}
      >
        <View style={styles.rows}>{rows.map(renderRow)}</View>
      </SkeletonPlaceholder>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  block: { flex: 1, borderRadius: radii.lg, backgroundColor: colors.skeleton },
  circle: { borderRadius: radii.pill, backgroundColor: colors.skeleton },
}));
