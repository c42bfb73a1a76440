import { Group, Text } from '@mantine/core';
import { ErrorBanner } from './Banner.jsx';
import classes from './FormActions.module.css';

/** The buttons of a long form, kept in view together with the `error` of a refused save. */
export function FormActions({ error, errorAction, isDirty, children }) {
  return (
    <div className={classes.bar}>
      <ErrorBanner error={error} action={errorAction} mb="sm" />
      <Group justify="flex-end" gap="xs">
        {isDirty && (
          <Text size="sm" c="dimmed">
            Not saved yet
          </Text>
        )}
        {children}
      </Group>
    </div>
  );
}
