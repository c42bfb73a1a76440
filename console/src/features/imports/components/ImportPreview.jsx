import { formatCount, formatNumber } from '@feltnight/domain/common';
import { calculateBuyInFigures, formatRecordedAmount } from '@feltnight/domain/overview';
import { SimpleGrid, Stack } from '@mantine/core';
import { AmountInput, Banner, Panel, StatTile } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { NameMatches } from './NameMatches.jsx';
import { PlannedResults } from './PlannedResults.jsx';
import { SeasonsPanel } from './SeasonsPanel.jsx';
import { StoredMatchesPanel } from './StoredMatchesPanel.jsx';

function PlanFigures({ plan }) {
  const figures = calculateBuyInFigures(plan.tournaments);
  const amounts = Object.keys(figures.amountsByCurrency).map((currency) =>
    formatRecordedAmount(figures, currency),
  );
  return (
    <SimpleGrid cols={{ base: 2, sm: 3, lg: 5 }} spacing="xs">
      <StatTile label="Tournaments" value={formatNumber(figures.tournamentCount)} />
      <StatTile label="Results" value={formatNumber(figures.entrantCount)} />
      <StatTile label="Buy-ins" value={formatNumber(figures.buyInCount)} />
      <StatTile label="Recorded" value={amounts.join(' + ') || 'Points only'} />
      <StatTile label="New guests" value={formatNumber(plan.newGuests.length)} />
    </SimpleGrid>
  );
}

function SummaryPanel({ plan, buyIn }) {
  const { currency } = useClub();
  const unchangedCount = plan.items.filter(({ status }) => status === 'unchanged').length;
  return (
    <Panel
      title="Preview"
      description="Points in the file are kept. The rest follow the league's or the club's points system. Nobody is notified."
    >
      <Stack gap="sm">
        <PlanFigures plan={plan} />
        {unchangedCount > 0 && (
          <Banner>
            Skipping {formatCount(unchangedCount, 'tournament')} that your club already has.
          </Banner>
        )}
        {buyIn.isNeeded && (
          <AmountInput
            label={`Buy-in (${currency}), or 0 for points only`}
            currency={currency}
            maw={280}
            value={buyIn.value}
            error={buyIn.error}
            onChange={buyIn.setValue}
          />
        )}
      </Stack>
    </Panel>
  );
}

/** Shows what the import would store. `planning` is the value of `useImportPlan`. */
export function ImportPreview({ planning, records, today }) {
  const { plan } = planning;
  if (plan.items.every(({ status }) => status === 'unchanged') && plan.aliasUpdates.length === 0) {
    return (
      <Banner tone="success">Already imported. Your club has every tournament in this file.</Banner>
    );
  }
  return (
    <>
      <StoredMatchesPanel items={plan.items} onChoose={planning.chooseActions} />
      {plan.tournaments.length > 0 && <SummaryPanel plan={plan} buyIn={planning.buyIn} />}
      <SeasonsPanel {...planning} leagues={records.leagues} today={today} />
      <SimpleGrid cols={{ base: 1, lg: 2 }} style={{ alignItems: 'start' }}>
        <Panel title="Who is who" description="Your choices are remembered for the next import.">
          {plan.duplicateMatchMessage && (
            <Banner tone="danger" mb="sm">
              {plan.duplicateMatchMessage}
            </Banner>
          )}
          <NameMatches
            matches={planning.matches}
            clubPlayers={records.clubPlayers}
            onChange={planning.changeMatch}
          />
        </Panel>
        <PlannedResults plan={plan} records={records} />
      </SimpleGrid>
    </>
  );
}
