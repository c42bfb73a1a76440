import { combineQueries, useApi, useIsOnline, useQuery } from '@feltnight/state';
import { useEffect } from 'react';
import { useParams } from 'react-router';
import { NotFoundState, QueryState } from '../../../components/index.js';
import { useClubTournament } from '../../../hooks/useClubTournament.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import classes from '../components/ControlLayout.module.css';
import { EVENT_PAGE_SIZE } from '../components/EventLog.jsx';
import { FinishedView } from '../components/FinishedView.jsx';
import { InProgressView } from '../components/InProgressView.jsx';
import { ScheduledView } from '../components/ScheduledView.jsx';
import { UnavailableView } from '../components/UnavailableView.jsx';
import { ControlContext } from '../hooks/controlContext.js';
import { useTournamentControl } from '../hooks/useTournamentControl.js';

const VIEWS_BY_STATE = {
  scheduled: ScheduledView,
  running: InProgressView,
  paused: InProgressView,
  finished: FinishedView,
};

function TournamentControl({ query, eventsQuery }) {
  const control = useTournamentControl(query, eventsQuery);
  const View = VIEWS_BY_STATE[control.tournament.state];
  if (!View) return <UnavailableView tournament={control.tournament} />;
  return (
    <ControlContext.Provider value={control}>
      <div className={classes.page}>
        <View />
      </div>
    </ControlContext.Provider>
  );
}

function useCommandWarmUp() {
  const api = useApi();
  const isOnline = useIsOnline();
  useEffect(() => {
    // A failed warm-up only makes the first command slower.
    if (isOnline) api.warmTournamentCommands().catch(() => {});
  }, [api, isOnline]);
}

export function TournamentControlPage() {
  const { tournamentId } = useParams();
  const params = { clubId: useClub().id, tournamentId };
  const query = combineQueries(useClubTournament(tournamentId), useQuery('registrations', params));
  const eventsQuery = useQuery('tournamentEvents', { ...params, maxCount: EVENT_PAGE_SIZE });
  useCommandWarmUp();
  return (
    <QueryState query={query} skeletonHeights={[44, 150, 84, 420]}>
      {([tournament]) =>
        tournament ? (
          <TournamentControl key={tournament.id} query={query} eventsQuery={eventsQuery} />
        ) : (
          <NotFoundState
            subject="Tournament"
            listPath={buildClubPath(params.clubId, 'tournaments')}
          />
        )
      }
    </QueryState>
  );
}
