import { describeError } from '@feltnight/domain/common';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { Button } from './Button.js';
import { Stack } from './Layout.js';
import { TableIllustration } from './TableIllustration.js';
import { Text } from './Text.js';

const ERROR_APPEARANCES = {
  offline: { icon: 'wifi-off', title: 'No connection' },
  timeout: { icon: 'timer-sand', title: 'No answer yet' },
  'permission-denied': { icon: 'lock', title: 'Members only' },
};
const DEFAULT_ERROR_APPEARANCE = { icon: 'alert-circle', title: "That didn't load" };

/** A picture, a title, one sentence, and the next actions as `children`. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <Stack gap="sm" style={styles.container}>
      <TableIllustration icon={icon} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children && <Stack style={styles.actions}>{children}</Stack>}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      {...(ERROR_APPEARANCES[error.code] ?? DEFAULT_ERROR_APPEARANCE)}
      message={describeError(error)}
    >
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  title: { marginTop: spacing.lg },
  actions: { alignSelf: 'stretch', marginTop: spacing.lg },
});
