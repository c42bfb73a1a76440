import { formatCount, formatNumber, sumBy } from '@feltnight/domain/common';
import { Button, Group, Progress, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { mdiCheckAll } from '@mdi/js';
import {
  Banner,
  EmptyState,
  ErrorBanner,
  Panel,
  StatTile,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { useImportPlan } from '../useImportPlan.js';
import { NameMatches } from './NameMatches.jsx';
import { PlannedResults } from './PlannedResults.jsx';

function PlanFigures({ plan }) {
  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="xs">
      <StatTile label="Tournaments" value={formatNumber(plan.tournaments.length)} />
      <StatTile
        label="Results"
        value={formatNumber(sumBy(plan.tournaments, ({ results }) => results.length))}
      />
      <StatTile label="New guests" value={formatNumber(plan.newGuests.length)} />
      <StatTile label="New leagues" value={formatNumber(plan.newLeagues.length)} />
    </SimpleGrid>
  );
}

export function ImportPreview({ onCancel, onImported, ...source }) {
  const club = useClub();
  const {
    plan,
    matches,
    chooseMatch,
    skippedCount,
    needsBuyIn,
    buyIn,
    storeRequest,
    storedFraction,
  } = useImportPlan(source);
  const { isPending, error } = storeRequest;
  useUnsavedChangesGuard(isPending);

  async function storePlan() {
    if ((await storeRequest.execute()).isSuccess) onImported(plan.tournaments.length);
  }

  if (plan.tournaments.length === 0) {
    return (
      <Panel>
        <EmptyState
          icon={mdiCheckAll}
          title="Already imported"
          message={`Your club has every tournament in ${source.sourceName}.`}
        >
          <Button onClick={onCancel}>Choose another file</Button>
        </EmptyState>
      </Panel>
    );
  }
  return (
    <>
      <Panel
        title={`Preview of ${source.sourceName}`}
        description="Points in the file are kept. The rest follow your club's points system. Nobody is notified."
      >
        <Stack gap="sm">
          <PlanFigures plan={plan} />
          {skippedCount > 0 && (
            <Banner>
              Skipping {formatCount(skippedCount, 'tournament')} that your club already has.
            </Banner>
          )}
          {plan.clashMessage && <Banner tone="danger">{plan.clashMessage}</Banner>}
          <ErrorBanner error={error} />
          {isPending && (
            <Progress
              aria-label="Import progress"
              value={Math.round(storedFraction * 100)}
              size="lg"
              animated
            />
          )}
          <Group align="flex-end" gap="xs">
            {needsBuyIn && (
              <TextInput
                label={`Buy-in (${club.currency}), or 0 for points only`}
                inputMode="decimal"
                disabled={isPending}
                value={buyIn.text}
                error={!buyIn.isValid && 'Enter an amount such as 20 or 19.99.'}
                onChange={(event) => buyIn.setText(event.currentTarget.value)}
              />
            )}
            <Button variant="default" ml="auto" disabled={isPending} onClick={onCancel}>
              Cancel
            </Button>
            <Button
              loading={isPending}
              disabled={Boolean(plan.clashMessage) || !buyIn.isValid}
              onClick={storePlan}
            >
              {error ? 'Retry' : `Import ${formatCount(plan.tournaments.length, 'tournament')}`}
            </Button>
          </Group>
        </Stack>
      </Panel>
      <SimpleGrid cols={{ base: 1, lg: 2 }} style={{ alignItems: 'start' }}>
        <Panel
          title="Who is who"
          description="A guest can be linked to a member later, under Members."
        >
          <NameMatches
            matches={matches}
            clubPlayers={source.records.clubPlayers}
            disabled={isPending}
            onChoose={chooseMatch}
          />
        </Panel>
        <PlannedResults plan={plan} records={source.records} />
      </SimpleGrid>
    </>
  );
}
