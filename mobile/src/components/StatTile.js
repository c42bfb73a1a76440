import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/index.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

/** A label over a figure, with an optional `suffix` after it. Read aloud as one phrase. */
export function StatTile({ label, value, suffix, isHighlighted }) {
  return (
    <Card
      accessible
      aria-label={[`${label}:`, value, suffix].filter((part) => part || part === 0).join(' ')}
      isHighlighted={isHighlighted}
      style={styles.tile}
    >
      <Text
        variant="label"
        size={11}
        color={isHighlighted ? 'accent' : undefined}
        numberOfLines={1}
      >
        {label}
      </Text>
      <Text variant="heading" size={20} numberOfLines={1}>
        {value}
        {Boolean(suffix) && <Text variant="caption">{`\u2002${suffix}`}</Text>}
      </Text>
    </Card>
  );
}

/** Lays StatTiles out in a row, and wraps them when their text does not fit. */
export function StatTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: spacing.md, borderRadius: radii.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
