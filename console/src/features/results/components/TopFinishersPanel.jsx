import { formatPoints } from '@feltnight/domain';
import { Group, Stack, Text } from '@mantine/core';
import { Panel, PlayerLabel } from '../../../components/index.js';
import { Rank } from './Rank.jsx';

const LISTED_RESULT_COUNT = 5;

export function TopFinishersPanel({ results }) {
  return (
    <Panel title="Top finishers">
      <Stack component="ol" gap="sm" m={0} p={0}>
        {results
          .slice(0, LISTED_RESULT_COUNT)
          .map(({ playerId, displayName, finishPosition, points }) => (
            <Group key={playerId} component="li" gap="sm" wrap="nowrap">
              <Rank rank={finishPosition} />
              <PlayerLabel displayName={displayName} flex={1} />
              <Text fw={700} flex="none" className="tabular">
                {formatPoints(points)} pts
              </Text>
            </Group>
          ))}
      </Stack>
    </Panel>
  );
}
