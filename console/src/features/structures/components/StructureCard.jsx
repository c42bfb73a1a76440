import { formatBlinds } from '@feltnight/domain/common';
import { describeStructureLength } from '@feltnight/domain/structures';
import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';

/** One bar a level: its width is the duration and its height the big blind's logarithm. */
function LevelBars({ levels }) {
  const logarithms = levels
    .filter(({ isBreak }) => !isBreak)
    .map(({ bigBlind }) => Math.log(bigBlind));
  const minLogarithm = Math.min(...logarithms);
  const logarithmRange = Math.max(...logarithms) - minLogarithm || 1;
  const calculateHeight = ({ isBreak, bigBlind }) =>
    isBreak ? 6 : 10 + (54 * (Math.log(bigBlind) - minLogarithm)) / logarithmRange;

  return (
    <Group aria-hidden h={64} gap={levels.length > 40 ? 1 : 4} align="flex-end" wrap="nowrap">
      {levels.map((level, index) => (
        <Box
          key={index}
          flex={`${level.durationMin} 1 0`}
          h={calculateHeight(level)}
          bdrs={4}
          bg={getColor(level.isBreak ? 'textSecondary' : 'primary')}
        />
      ))}
    </Group>
  );
}

/** A structure or a preset. `children` are its actions. */
export function StructureCard({ structure: { name, description, levels }, titleOrder, children }) {
  return (
    <Panel component="article" aria-label={name}>
      <Stack h="100%" gap="sm">
        <Box flex={1}>
          <Title order={titleOrder} fz={18} style={{ overflowWrap: 'anywhere' }}>
            {name}
          </Title>
          <Text size="sm" c="dimmed">
            {description ?? describeStructureLength(levels)}
          </Text>
        </Box>
        <div>
          <LevelBars levels={levels} />
          <Group justify="space-between" mt={4} fz="xs" c="dimmed" className="tabular">
            <span>{formatBlinds(levels[0])}</span>
            <span>{formatBlinds(levels.at(-1))}</span>
          </Group>
        </div>
        <Group gap="xs">{children}</Group>
      </Stack>
    </Panel>
  );
}
