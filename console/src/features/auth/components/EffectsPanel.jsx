import { Group, Stack, Text } from '@mantine/core';
import { Icon, Panel } from '../../../components/index.js';

/** Lists the `{ icon, text }` effects of a deletion. */
export function EffectsPanel({ effects }) {
  return (
    <Panel title="What happens">
      <Stack gap="sm">
        {effects.map(({ icon, text }) => (
          <Group key={text} gap="sm" wrap="nowrap">
            <Icon path={icon} size={22} color="accent" />
            <Text>{text}</Text>
          </Group>
        ))}
      </Stack>
    </Panel>
  );
}
