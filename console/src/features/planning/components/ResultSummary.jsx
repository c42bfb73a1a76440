import { formatBuyInTotal, formatCount } from '@feltnight/domain/common';
import { calculateBuyInFigures } from '@feltnight/domain/overview';
import { SimpleGrid, Stack } from '@mantine/core';
import { StatTile } from '../../../components/index.js';
import { TopFinishersPanel } from '../../results/components/TopFinishersPanel.jsx';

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
      <TopFinishersPanel results={tournament.results} />
    </Stack>
  );
}
