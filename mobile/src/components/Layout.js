import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';

/** Lays children out horizontally, centred on the cross axis. `gap` is a spacing name. */
export function Row({ gap = 'md', style, ...props }) {
  return <View style={[styles.row, { gap: spacing[gap] }, style]} {...props} />;
}

/** Takes the remaining width of a Row, and lets its text truncate. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

/** Lays children out vertically. `gap` is a spacing name. */
export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
