import { formatPoints } from '@feltnight/domain/common';
import { describePlayerRecord } from '@feltnight/domain/standings';
import { Center, Group, Text } from '@mantine/core';
import { mdiTrophy } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';

const BACKGROUND = `linear-gradient(135deg, ${getColor('tableCenter')}, ${getColor('tableEdge')})`;

/** `champions` are one or more standings rows. */
export function ChampionCard({ champions, headline, label = 'Season over', ...props }) {
  const [{ points }] = champions;
  const record = champions.length === 1 ? ` · ${describePlayerRecord(champions[0])}` : '';
  return (
    <Group wrap="nowrap" p="lg" bdrs="lg" bg={BACKGROUND} c={getColor('onDark')} {...props}>
      <Center w={64} h={64} flex="none" bdrs="50%" bg={getColor('primary')}>
        <Icon path={mdiTrophy} size={36} color="onPrimary" />
      </Center>
      <div style={{ minWidth: 0, overflowWrap: 'anywhere' }}>
        <Text size="xs" fw={700} tt="uppercase" lts={1}>
          {label}
        </Text>
        <Text fz={{ base: 'md', xs: 'xl' }} fw={800} lh={1.25}>
          {headline}
        </Text>
        <Text size="sm">
          {formatPoints(points)} points{record}
        </Text>
      </div>
    </Group>
  );
}
