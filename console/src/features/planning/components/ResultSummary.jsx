import { formatBuyInTotal, formatCount } from '@feltnight/domain/common';
import { summarizeEntries } from '@feltnight/domain/tournament';
import { SimpleGrid, Stack } from '@mantine/core';
import { StatTile } from '../../../components/index.js';
import { TopFinishersPanel } from '../../results/components/TopFinishersPanel.jsx';

/** The figures and top finishers of a finished tournament. */
export function ResultSummary({ tournament }) {
  const summary = summarizeEntries(tournament, tournament.results);
  const { entrantCount, rebuyCount, addOnCount } = summary;
  const addOnText = addOnCount > 0 ? ` and ${formatCount(addOnCount, 'add-on')}` : '';
  return (
    <Stack gap="sm">
      <SimpleGrid cols={2} spacing="sm">
        <StatTile
          label="Entrants"
          value={entrantCount}
          suffix={`with ${formatCount(rebuyCount, 'rebuy')}${addOnText}`}
        />
        <StatTile label="Buy-ins" value={formatBuyInTotal(tournament, summary)} />
      </SimpleGrid>
      <TopFinishersPanel results={tournament.results} />
    </Stack>
  );
}
