import { Text } from '@mantine/core';

export function NoMatchNotice() {
  return (
    <Text c="dimmed" ta="center" py="xl">
      Nobody by that name is in this tournament. Add them as a late entry.
    </Text>
  );
}
