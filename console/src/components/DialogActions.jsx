import { Button, Group } from '@mantine/core';
import { getColor } from '../theme/theme.js';

/** Cancel beside the main button `children`. It stays in view while a long dialog scrolls. */
export function DialogActions({ cancelLabel = 'Cancel', onCancel, children }) {
  return (
    <Group
      justify="flex-end"
      gap="xs"
      pos="sticky"
      bottom={0}
      // The margin leaves room for the focus ring of the field above.
      mt={4}
      pt="sm"
      pb="md"
      mb="calc(var(--mantine-spacing-lg) * -1)"
      bg={getColor('card')}
      style={{ zIndex: 2 }}
    >
      <Button variant="default" onClick={onCancel}>
        {cancelLabel}
      </Button>
      {children}
    </Group>
  );
}
