import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { Stack } from './Layout.js';
import { Text } from './Text.js';

/** A titled group of a settings screen. */
export function OptionGroup({ title, children }) {
  return (
    <Stack gap="sm" style={styles.group}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
});
