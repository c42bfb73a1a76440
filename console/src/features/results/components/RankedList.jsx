import { countPointsDecimals, formatPoints } from '@feltnight/domain/common';
import { Group, Stack, Text } from '@mantine/core';
import { PlayerLabel } from '../../../components/index.js';
import { Rank } from './Rank.jsx';

/** A short ranking. `entries` are sorted `{ playerId, displayName, rank, points }`. */
export function RankedList({ entries }) {
  const decimalCount = countPointsDecimals(entries);
  return (
    <Stack component="ol" gap="sm" m={0} p={0}>
      {entries.map(({ playerId, displayName, rank, points }) => (
        <Group key={playerId} component="li" gap="sm" wrap="nowrap">
          <Rank rank={rank} />
          <PlayerLabel displayName={displayName} flex={1} />
          <Text fw={700} flex="none" className="tabular">
            {formatPoints(points, { decimalCount })} pts
          </Text>
        </Group>
      ))}
    </Stack>
  );
}
