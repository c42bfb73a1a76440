import { BLIND_STRUCTURES_QUERY, LEAGUES_QUERY } from '@feltnight/api/queries';
import {
  buildDuplicateTournamentForm,
  buildNewTournamentForm,
  convertTournamentToForm,
  isTournamentEditable,
} from '@feltnight/domain/planning';
import { combineQueries, useQuery, useServerTime } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiLock } from '@mdi/js';
import { useState } from 'react';
import { Link, useLocation, useParams, useSearchParams } from 'react-router';
import { EmptyState, NotFoundState, PageHeader, QueryState } from '../../../components/index.js';
import { useClubTournament } from '../../../hooks/useClubTournament.js';
import { useConfirmedQuery } from '../../../hooks/useConfirmedQuery.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { sortStructures } from '../../structures/sortStructures.js';
import { TournamentForm } from '../components/TournamentForm.jsx';

function NewTournament({ original, ...choices }) {
  const context = { ...choices, club: useClub(), nowMs: useServerTime() };
  const values = original
    ? buildDuplicateTournamentForm(original, context)
    : buildNewTournamentForm(context);
  return <TournamentForm tournament={null} values={values} {...choices} />;
}

function ExistingTournament({ tournament, ...choices }) {
  const club = useClub();
  // If the tournament starts meanwhile, the form keeps what was typed and the server refuses it.
  const [wasEditable] = useState(isTournamentEditable(tournament));
  if (wasEditable) {
    const values = convertTournamentToForm(tournament, club.timeZone);
    return <TournamentForm tournament={tournament} values={values} {...choices} />;
  }
  const detailPath = buildClubPath(club.id, 'tournaments', tournament.id);
  return (
    <>
      <PageHeader title={tournament.title} backPath={detailPath} />
      <EmptyState
        icon={mdiLock}
        title="Too late to edit"
        message="A tournament's details are fixed once it has started or been cancelled."
      >
        <Button component={Link} to={detailPath}>
          Open the tournament
        </Button>
      </EmptyState>
    </>
  );
}

/** Serves `tournaments/:tournamentId/edit` and `tournaments/new[?copy=tournamentId]`. */
export function TournamentFormPage() {
  const clubId = useClub().id;
  const { tournamentId } = useParams();
  const { pathname } = useLocation();
  const [searchParams] = useSearchParams();
  const query = useConfirmedQuery(
    combineQueries(
      useClubTournament(tournamentId ?? searchParams.get('copy')),
      useQuery(LEAGUES_QUERY, { clubId }),
      useQuery(BLIND_STRUCTURES_QUERY, { clubId }),
    ),
  );

  function renderForm([tournament, leagues, structures]) {
    const choices = { leagues, structures: sortStructures(structures) };
    if (!tournamentId) return <NewTournament original={tournament} {...choices} />;
    if (tournament)
      return <ExistingTournament key={pathname} tournament={tournament} {...choices} />;
    return <NotFoundState subject="Tournament" listPath={buildClubPath(clubId, 'tournaments')} />;
  }

  return (
    <QueryState query={query} skeletonHeights={[44, 340, 300]}>
      {renderForm}
    </QueryState>
  );
}
