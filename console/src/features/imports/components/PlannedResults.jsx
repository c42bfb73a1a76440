import { formatBuyIn, formatCount } from '@feltnight/domain/common';
import { calculateStandings } from '@feltnight/domain/standings';
import { NativeSelect, SegmentedControl, Stack, Text } from '@mantine/core';
import { useMemo, useState } from 'react';
import { listLeagueOptions, PagedItems, Panel } from '../../../components/index.js';
import { StandingsTable } from '../../results/components/StandingsTable.jsx';
import { formatCalendarDate } from '../formatCalendarDate.js';

const PAGE_SIZE = 25;
const VIEWS = ['Tournaments', 'Standings'];

function PlannedTournament({ tournament, league }) {
  const { date, title, results } = tournament;
  const facts = [
    league?.name,
    formatCount(results.length, 'player'),
    formatBuyIn(tournament),
    results[0].finishPosition === 1 && `won by ${results[0].displayName}`,
  ];
  return (
    <div>
      <Text fw={700} truncate>
        {formatCalendarDate(date)} · {title}
      </Text>
      <Text size="sm" c="dimmed">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </div>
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
  const allTournaments = useMemo(
    () => [...plan.tournaments, ...records.finishedTournaments],
    [plan, records],
  );
  return (
    <Panel
      title="After the import"
      actions={<SegmentedControl aria-label="View" data={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'Standings' ? (
        <PlannedStandings tournaments={allTournaments} leagues={leagues} />
      ) : (
        <Stack gap="sm">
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
        </Stack>
      )}
    </Panel>
  );
}
