import {
  formatAmount,
  formatCount,
  formatOrdinal,
  formatPoints,
  joinDisplayNames,
} from '@feltnight/domain/common';
import { formatCalendarDate } from '@feltnight/domain/planning';
import { calculateStandings } from '@feltnight/domain/standings';
import { listWinners, summarizeEntries } from '@feltnight/domain/tournament';
import { Accordion, NativeSelect, SegmentedControl, Stack, Text } from '@mantine/core';
import { useMemo, useState } from 'react';
import { listLeagueOptions, PagedItems, Panel } from '../../../components/index.js';
import { StandingsTable } from '../../results/components/StandingsTable.jsx';

const PAGE_SIZE = 12;
const VIEWS = ['Tournaments', 'Standings'];

function describeResult({ displayName, points, buyIns, addOnCount, knockoutCount }) {
  const counts = [
    buyIns > 1 && formatCount(buyIns, 'buy-in'),
    addOnCount > 0 && formatCount(addOnCount, 'add-on'),
    knockoutCount > 0 && formatCount(knockoutCount, 'knockout'),
  ];
  return [displayName, `${formatPoints(points)} points`, ...counts].filter(Boolean).join(' · ');
}

function PlannedTournament({ tournament, league }) {
  const { date, title, results, entrantCount, currency } = tournament;
  const { buyInCount, addOnCount, totalAmount } = summarizeEntries(tournament, results);
  const winners = listWinners(results);
  const summaryParts = [
    league?.name,
    (entrantCount > results.length ? `${results.length} of ` : '') +
      formatCount(entrantCount, 'entrant'),
    formatCount(buyInCount, 'buy-in'),
    addOnCount > 0 && formatCount(addOnCount, 'add-on'),
    totalAmount > 0 && formatAmount(totalAmount, currency),
    winners.length > 0 && `won by ${joinDisplayNames(winners)}`,
  ];
  return (
    <Accordion.Item value={tournament.importKey}>
      <Accordion.Control px={0} styles={{ label: { paddingBlock: 8 } }}>
        <Text component="div" fw={700} truncate>
          {formatCalendarDate(date)} · {title}
        </Text>
        <Text component="div" size="sm" c="dimmed">
          {summaryParts.filter(Boolean).join(' · ')}
        </Text>
      </Accordion.Control>
      <Accordion.Panel>
        {results.map((result) => (
          <Text key={result.playerId} size="sm">
            <b>{formatOrdinal(result.finishPosition)}</b> {describeResult(result)}
          </Text>
        ))}
      </Accordion.Panel>
    </Accordion.Item>
  );
}

function PlannedStandings({ tournaments, leagues }) {
  const [leagueId, setLeagueId] = useState('');
  const rows = useMemo(() => {
    const league = leagues.find(({ id }) => id === leagueId);
    const included = league
      ? tournaments.filter((tournament) => tournament.leagueId === leagueId)
      : tournaments;
    return calculateStandings(included, league);
  }, [tournaments, leagues, leagueId]);
  return (
    <Stack gap="xs">
      <NativeSelect
        aria-label="Table"
        data={listLeagueOptions(leagues, 'All-time')}
        value={leagueId}
        onChange={(event) => setLeagueId(event.currentTarget.value)}
      />
      <StandingsTable rows={rows} />
    </Stack>
  );
}

/** The tournaments that `plan` adds, and the standings together with the club's own `records`. */
export function PlannedResults({ plan, records }) {
  const [view, setView] = useState(VIEWS[0]);
  const leagues = useMemo(() => [...plan.newLeagues, ...records.leagues], [plan, records]);
  const allTournaments = useMemo(() => {
    const replacedIds = new Set(plan.tournaments.map(({ replaces }) => replaces?.tournamentId));
    const isKept = ({ id, state }) => state === 'finished' && !replacedIds.has(id);
    return [...plan.tournaments, ...records.storedTournaments.filter(isKept)];
  }, [plan, records]);
  return (
    <Panel
      title="After the import"
      actions={<SegmentedControl aria-label="View" data={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'Standings' ? (
        <PlannedStandings tournaments={allTournaments} leagues={leagues} />
      ) : (
        <Accordion multiple keepMounted={false}>
          {plan.tournaments.length === 0 && <Text c="dimmed">Nothing changes.</Text>}
          <PagedItems items={plan.tournaments} pageSize={PAGE_SIZE}>
            {(tournaments) =>
              tournaments.map((tournament) => (
                <PlannedTournament
                  key={tournament.importKey}
                  tournament={tournament}
                  league={leagues.find(({ id }) => id === tournament.leagueId)}
                />
              ))
            }
          </PagedItems>
        </Accordion>
      )}
    </Panel>
  );
}
