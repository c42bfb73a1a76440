import { getAvatarColor, getInitial } from '@feltnight/theme';
import { Center, Group, Text } from '@mantine/core';
import { getColor } from '../theme/theme.js';

export function Avatar({ displayName, size = 34 }) {
  return (
    <Center
      aria-hidden
      w={size}
      h={size}
      flex="none"
      bdrs="50%"
      bg={getAvatarColor(displayName)}
      c={getColor('onPrimary')}
      fz={size * 0.42}
      fw={700}
    >
      {getInitial(displayName)}
    </Center>
  );
}

/** An avatar beside a name, with an optional `detail` line. */
export function PlayerLabel({ displayName, detail, ...props }) {
  return (
    <Group gap="sm" wrap="nowrap" miw={0} {...props}>
      <Avatar displayName={displayName} />
      <div style={{ minWidth: 0 }}>
        <Text fw={700} lh={1.25} truncate>
          {displayName}
        </Text>
        {detail && (
          <Text component="div" size="xs" c="dimmed" truncate>
            {detail}
          </Text>
        )}
      </div>
    </Group>
  );
}
