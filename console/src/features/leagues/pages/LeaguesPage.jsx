import { LEAGUES_QUERY } from '@feltnight/api/queries';
import { getClubDate } from '@feltnight/domain/leagues';
import {
  buildNewLeagueForm,
  buildNextLeagueForm,
  convertLeagueToForm,
} from '@feltnight/domain/planning';
import { useQuery, useServerTime } from '@feltnight/state';
import { Button, SimpleGrid } from '@mantine/core';
import { mdiPlus, mdiTrophy } from '@mdi/js';
import { useState } from 'react';
import { EmptyState, Icon, PageHeader, QueryState } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { CloseSeasonModal } from '../components/CloseSeasonModal.jsx';
import { LeagueCard } from '../components/LeagueCard.jsx';
import { LeagueFormModal } from '../components/LeagueFormModal.jsx';
import { RecalculationModal } from '../components/RecalculationModal.jsx';

/** `dialog` is `{ kind, league }`, with the league as it was when the dialog opened. */
function LeagueDialog({ dialog: { kind, league }, leagues, today, onChange }) {
  const onClose = () => onChange(null);
  const liveLeague = leagues.find(({ id }) => id === league?.id) ?? league;
  if (kind === 'recalculate') return <RecalculationModal league={liveLeague} onClose={onClose} />;
  if (kind === 'close') {
    const startNextSeason = () => onChange({ kind: 'next', league: liveLeague });
    return <CloseSeasonModal league={liveLeague} onStartNext={startNextSeason} onClose={onClose} />;
  }
  const buildValues = {
    new: () => buildNewLeagueForm(today),
    next: () => buildNextLeagueForm(league, today),
    edit: () => convertLeagueToForm(league),
  }[kind];
  return (
    <LeagueFormModal
      storedId={kind === 'edit' ? league.id : null}
      initialValues={buildValues()}
      leagues={leagues}
      onClose={onClose}
    />
  );
}

export function LeaguesPage() {
  const club = useClub();
  const query = useQuery(LEAGUES_QUERY, { clubId: club.id });
  const today = getClubDate(club, useServerTime());
  const [dialog, setDialog] = useState(null);
  const openNewForm = () => setDialog({ kind: 'new', league: null });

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
          <LeagueCard
            key={league.id}
            league={league}
            today={today}
            onOpenDialog={(kind) => setDialog({ kind, league })}
          />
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
      {dialog && (
        <LeagueDialog
          dialog={dialog}
          leagues={query.data ?? []}
          today={today}
          onChange={setDialog}
        />
      )}
    </>
  );
}
