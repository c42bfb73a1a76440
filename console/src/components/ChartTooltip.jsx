import { Paper, Text } from '@mantine/core';

export function ChartTooltip({ title, lines }) {
  return (
    <Paper px="sm" py="xs" shadow="md" maw={240} bd="1px solid var(--color-border)">
      <Text fw={700} size="sm">
        {title}
      </Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} size="sm" c="dimmed">
          {line}
        </Text>
      ))}
    </Paper>
  );
}
