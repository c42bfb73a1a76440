import { CLUB_SUMMARY_QUERY } from '@feltnight/api/queries';
import { formatCount, formatNumber, getDeviceTimeZone } from '@feltnight/domain/common';
import {
  calculateBuyInFigures,
  filterOverviewTournaments,
  formatRecordedAmount,
  listRecordedCurrencies,
  readSummaryPages,
} from '@feltnight/domain/overview';
import { isValidCalendarDate } from '@feltnight/domain/planning';
import { useQuery } from '@feltnight/state';
import { Button, Group, Skeleton, Stack, Text, Title } from '@mantine/core';
import { mdiFilter } from '@mdi/js';
import { lazy, Suspense, useMemo, useState } from 'react';
import { Banner, EmptyState, Panel, StatTile, StatTileRow } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { formatAmountLabel } from '../formatAmountLabel.js';
import { FigureBreakdown } from './FigureBreakdown.jsx';
import { EMPTY_FILTERS, FigureFilters } from './FigureFilters.jsx';

// The chart library is larger than the rest of the page, which does not wait for it.
const FigureChart = lazy(async () => ({
  default: (await import('./FigureChart.jsx')).FigureChart,
}));
const CHART_PANEL_HEIGHT = 334;

// A date input reports years such as 0002 while one is being typed.
const readDate = (text) => (isValidCalendarDate(text) ? text : null);

function FilteredFigures({ tournaments, leagues }) {
  const totals = useMemo(() => calculateBuyInFigures(tournaments), [tournaments]);
  const currencies = listRecordedCurrencies(totals, useClub().currency);
  const averageEntrantCount = Math.round(totals.entrantCount / totals.tournamentCount);
  return (
    <>
      <StatTileRow>
        <StatTile label="Tournaments" value={formatNumber(totals.tournamentCount)} />
        <StatTile
          label="Entrants"
          value={formatNumber(totals.entrantCount)}
          suffix={`about ${averageEntrantCount} a night`}
        />
        <StatTile label="Rebuys" value={formatNumber(totals.rebuyCount)} />
        <StatTile label="Buy-ins" value={formatNumber(totals.buyInCount)} suffix="with rebuys" />
        {totals.addOnCount > 0 && (
          <StatTile label="Add-ons" value={formatNumber(totals.addOnCount)} />
        )}
        {currencies.map((currency) => (
          <StatTile
            key={currency}
            label={formatAmountLabel(currency, currencies)}
            value={formatRecordedAmount(totals, currency)}
          />
        ))}
      </StatTileRow>
      <Suspense fallback={<Skeleton height={CHART_PANEL_HEIGHT} />}>
        <FigureChart tournaments={tournaments} currencies={currencies} />
      </Suspense>
      <FigureBreakdown
        tournaments={tournaments}
        leagues={leagues}
        currencies={currencies}
        hasAddOns={totals.addOnCount > 0}
      />
    </>
  );
}

/** The totals, chart and tables of the club's stored summary `pages`. */
export function BuyInFigures({ pages, leagues }) {
  const clubId = useClub().id;
  const omittedCount = useQuery(CLUB_SUMMARY_QUERY, { clubId }).data?.omittedTournamentCount;
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const allTournaments = useMemo(() => readSummaryPages(pages), [pages]);
  const tournaments = useMemo(
    () =>
      filterOverviewTournaments(allTournaments, {
        leagueId: filters.leagueId,
        fromDate: readDate(filters.fromDate),
        toDate: readDate(filters.toDate),
        timeZone: getDeviceTimeZone(),
      }),
    [allTournaments, filters],
  );

  return (
    <Stack component="section" aria-label="Buy-in figures" gap="sm" mt="sm">
      <Group justify="space-between" align="flex-end" gap="sm">
        <div>
          <Title order={2} fz={20}>
            Buy-in figures
          </Title>
          <Text size="sm" c="dimmed">
            From finished tournaments, for your records only.
          </Text>
        </div>
        <FigureFilters filters={filters} leagues={leagues} onChange={setFilters} />
      </Group>
      {omittedCount > 0 && (
        <Banner tone="warning">
          The history is too long to add up in full, so these figures leave out the oldest{' '}
          {formatCount(omittedCount, 'tournament')}.
        </Banner>
      )}
      {tournaments.length > 0 ? (
        <FilteredFigures tournaments={tournaments} leagues={leagues} />
      ) : (
        <Panel>
          <EmptyState
            icon={mdiFilter}
            title="No tournaments match"
            message="No tournament finished in that league between those dates."
          >
            <Button variant="default" onClick={() => setFilters(EMPTY_FILTERS)}>
              Show all tournaments
            </Button>
          </EmptyState>
        </Panel>
      )}
    </Stack>
  );
}
