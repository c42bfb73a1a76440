import { isInProgress } from '@feltnight/domain/clock';
import { SimpleGrid } from '@mantine/core';
import { QueryState } from '../../../components/index.js';
import {
  EmptySpotlight,
  TournamentSpotlight,
} from '../../planning/components/TournamentSpotlight.jsx';

function renderTournaments(tournaments) {
  if (tournaments.length === 0) return <EmptySpotlight />;
  const liveTournaments = tournaments.filter(isInProgress);
  const shownTournaments = liveTournaments.length > 0 ? liveTournaments : tournaments.slice(0, 1);
  return (
    <SimpleGrid spacing="sm">
      {shownTournaments.map((tournament) => (
        <TournamentSpotlight key={tournament.id} tournament={tournament} />
      ))}
    </SimpleGrid>
  );
}

/** Shows every live tournament of the `openTournaments` query, or else the earliest one. */
export function NextTournament({ query }) {
  return (
    <QueryState query={query} skeletonHeights={[196]}>
      {renderTournaments}
    </QueryState>
  );
}
