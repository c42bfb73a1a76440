import { isInProgress } from '@feltnight/domain/clock';
import { splitScheduledTournaments } from '@feltnight/domain/registration';
import { useServerTime } from '@feltnight/state';
import { SimpleGrid } from '@mantine/core';
import { QueryState } from '../../../components/index.js';
import {
  EmptySummaryCard,
  TournamentSummaryCard,
} from '../../planning/components/TournamentSummaryCard.jsx';

function SummaryCards({ tournaments }) {
  const { upcoming, overdue } = splitScheduledTournaments(tournaments, useServerTime());
  if (tournaments.length === 0) return <EmptySummaryCard />;
  const liveTournaments = tournaments.filter(isInProgress);
  const shownTournaments =
    liveTournaments.length > 0 ? liveTournaments : [...upcoming, ...overdue].slice(0, 1);
  return (
    <SimpleGrid spacing="sm">
      {shownTournaments.map((tournament) => (
        <TournamentSummaryCard key={tournament.id} tournament={tournament} />
      ))}
    </SimpleGrid>
  );
}

/** Shows every live tournament of the `openTournaments` query, or else the next one. */
export function NextTournament({ query }) {
  return (
    <QueryState query={query} skeletonHeights={[196]}>
      {(tournaments) => <SummaryCards tournaments={tournaments} />}
    </QueryState>
  );
}
