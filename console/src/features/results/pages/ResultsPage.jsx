import { LEAGUES_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { combineQueries, useQuery } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiTrophy } from '@mdi/js';
import { Link, useParams } from 'react-router';
import { EmptyState, NotFoundState, PageHeader, QueryState } from '../../../components/index.js';
import { useClubTournament } from '../../../hooks/useClubTournament.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { ResultsView } from '../components/ResultsView.jsx';

function describeMissingResults(tournament) {
  const tournamentPath = buildClubPath(tournament.clubId, 'tournaments', tournament.id);
  if (isInProgress(tournament)) {
    return {
      title: 'Still being played',
      message: 'The results appear here as soon as it ends.',
      actionLabel: 'Open Run night',
      actionPath: `${tournamentPath}/run`,
    };
  }
  return {
    title: 'No results',
    message:
      tournament.state === 'cancelled'
        ? 'This tournament was cancelled, so it gave no points.'
        : "This tournament hasn't been played yet.",
    actionLabel: 'Open the tournament',
    actionPath: tournamentPath,
  };
}

function MissingResults({ tournament }) {
  const listPath = buildClubPath(useClub().id, 'tournaments');
  const { title, message, actionLabel, actionPath } = describeMissingResults(tournament);
  return (
    <>
      <PageHeader title={tournament.title} backPath={listPath} />
      <EmptyState icon={mdiTrophy} title={title} message={message}>
        <Button component={Link} to={actionPath}>
          {actionLabel}
        </Button>
      </EmptyState>
    </>
  );
}

export function ResultsPage() {
  const clubId = useClub().id;
  const { tournamentId } = useParams();
  const listPath = buildClubPath(clubId, 'tournaments');
  const query = combineQueries(
    useClubTournament(tournamentId),
    useQuery(LEAGUES_QUERY, { clubId }),
  );
  return (
    <QueryState query={query} skeletonHeights={[44, [84, 84, 84, 84], [420, 260]]}>
      {([tournament, leagues]) => {
        if (!tournament) return <NotFoundState subject="Tournament" listPath={listPath} />;
        if (tournament.state !== 'finished') return <MissingResults tournament={tournament} />;
        return <ResultsView key={tournament.id} tournament={tournament} leagues={leagues} />;
      }}
    </QueryState>
  );
}
