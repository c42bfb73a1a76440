import { LEAGUES_QUERY } from '@feltnight/api/queries';
import { convertMillisToZonedTime } from '@feltnight/domain/planning';
import { useQuery, useServerTime } from '@feltnight/state';
import { Button, SimpleGrid } from '@mantine/core';
import { mdiPlus, mdiTrophy } from '@mdi/js';
import { useState } from 'react';
import { EmptyState, Icon, PageHeader, QueryState } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { LeagueCard } from '../components/LeagueCard.jsx';
import { LeagueFormModal } from '../components/LeagueFormModal.jsx';

export function LeaguesPage() {
  const club = useClub();
  const query = useQuery(LEAGUES_QUERY, { clubId: club.id });
  const today = convertMillisToZonedTime(useServerTime(), club.timeZone).date;
  const [openForm, setOpenForm] = useState(null);
  const openNewForm = () => setOpenForm({ league: null });

  function renderLeagues(leagues) {
    if (leagues.length === 0) {
      return (
        <EmptyState
          icon={mdiTrophy}
          title="No leagues yet"
          message="A league adds up the points of several nights and crowns a champion."
        >
          <Button variant="light" onClick={openNewForm}>
            Start a league
          </Button>
        </EmptyState>
      );
    }
    return (
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
        {leagues.map((league) => (
          <LeagueCard key={league.id} league={league} onEdit={() => setOpenForm({ league })} />
        ))}
      </SimpleGrid>
    );
  }

  return (
    <>
      <PageHeader title="Leagues">
        <Button leftSection={<Icon path={mdiPlus} />} onClick={openNewForm}>
          New league
        </Button>
      </PageHeader>
      <QueryState query={query} skeletonHeights={[420]}>
        {renderLeagues}
      </QueryState>
      {openForm && (
        <LeagueFormModal league={openForm.league} today={today} onClose={() => setOpenForm(null)} />
      )}
    </>
  );
}
