import { isInProgress } from '@feltnight/domain';
import { SimpleGrid, Text } from '@mantine/core';
import { Panel, QueryState } from '../../../components/index.js';
import { NewTournamentButton } from '../../planning/components/NewTournamentButton.jsx';
import { TournamentSpotlight } from '../../planning/components/TournamentSpotlight.jsx';

function renderTournaments(tournaments) {
  if (tournaments.length === 0) {
    return (
      <Panel title="Nothing planned" display="flex" style={{ flexDirection: 'column' }}>
        <Text c="dimmed" mb="md">
          Publish a tournament and your members can register from their phones with one tap.
        </Text>
        <NewTournamentButton mt="auto" w="fit-content">
          Plan a tournament
        </NewTournamentButton>
      </Panel>
    );
  }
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
