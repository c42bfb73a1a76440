import { Group, Paper, Text } from '@mantine/core';

/** A label over a figure, with an optional `suffix`. `isDense` makes room for a long one. */
export function StatTile({ label, value, suffix, isDense }) {
  return (
    <Paper
      role="group"
      aria-label={label}
      radius="md"
      px="md"
      py="sm"
      bd="1px solid var(--color-border)"
    >
      <div className="label">{label}</div>
      <Group gap="0 8px" align="baseline">
        <Text fz={isDense ? 20 : { base: 20, md: 28 }} fw={700} lh={1.3}>
          {value}
        </Text>
        {suffix && (
          <Text size="sm" c="dimmed" fw={500}>
            {' '}
            {suffix}
          </Text>
        )}
      </Group>
    </Paper>
  );
}
