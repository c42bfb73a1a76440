import {
  calculateBuyInFigures,
  formatBuyInTotal,
  formatCount,
  formatOrdinal,
  formatPoints,
} from '@feltnight/domain';
import { Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { Panel, PlayerLabel, StatTile } from '../../../components/index.js';

const SHOWN_RESULT_COUNT = 5;

/** The figures and top finishers of a finished tournament. */
export function ResultSummary({ tournament }) {
  const { entrantCount, buyInCount, rebuyCount } = calculateBuyInFigures([tournament]);
  return (
    <Stack gap="sm">
      <SimpleGrid cols={2} spacing="sm">
        <StatTile
          label="Entrants"
          value={entrantCount}
          suffix={`with ${formatCount(rebuyCount, 'rebuy')}`}
        />
        <StatTile label="Buy-ins" value={formatBuyInTotal(tournament, buyInCount)} />
      </SimpleGrid>
      <Panel title="Top finishers">
        <Stack gap="sm">
          {tournament.results.slice(0, SHOWN_RESULT_COUNT).map((result) => (
            <Group key={result.playerId} gap="sm" wrap="nowrap">
              <Text w={32} flex="none" c="dimmed" fw={600}>
                {formatOrdinal(result.finishPosition)}
              </Text>
              <PlayerLabel displayName={result.displayName} flex={1} />
              <Text fw={700} flex="none" className="tabular">
                {formatPoints(result.points)} pts
              </Text>
            </Group>
          ))}
        </Stack>
      </Panel>
    </Stack>
  );
}
