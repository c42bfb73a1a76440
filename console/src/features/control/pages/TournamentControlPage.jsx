import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { combineQueries, useApi, useIsOnline, useQuery } from '@feltnight/state';
import { memo, useEffect } from 'react';
import { useParams } from 'react-router';
import { NotFoundState, QueryState } from '../../../components/index.js';
import { useClubTournament } from '../../../hooks/useClubTournament.js';
import { useWakeLock } from '../../../hooks/useWakeLock.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import classes from '../components/ControlLayout.module.css';
import { FinishedView } from '../components/FinishedView.jsx';
import { InProgressView } from '../components/InProgressView.jsx';
import { ScheduledView } from '../components/ScheduledView.jsx';
import { UnavailableView } from '../components/UnavailableView.jsx';
import { ControlContext, useControl } from '../hooks/controlContext.js';
import { useLatestEvents } from '../../commands/events/useLatestEvents.js';
import { useTournamentControl } from '../hooks/useTournamentControl.js';

const VIEWS_BY_STATE = {
  scheduled: ScheduledView,
  running: InProgressView,
  paused: InProgressView,
  finished: FinishedView,
};

// Memoized, so that it renders when the context changes and not for each listener's snapshot.
const ControlView = memo(function ControlView() {
  const { tournament } = useControl();
  const View = VIEWS_BY_STATE[tournament.state];
  if (!View) return <UnavailableView tournament={tournament} />;
  return (
    <div className={classes.page}>
      <View />
    </div>
  );
});

function TournamentControl({ query, events }) {
  return (
    <ControlContext.Provider value={useTournamentControl(query, events)}>
      <ControlView />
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
  const query = combineQueries(
    useClubTournament(tournamentId),
    useQuery(REGISTRATIONS_QUERY, params),
  );
  const events = useLatestEvents(params.clubId, tournamentId).data;
  useCommandWarmUp();
  useWakeLock();
  return (
    <QueryState query={query} skeletonHeights={[44, 150, [84, 84, 84, 84], [420, 420]]}>
      {([tournament]) =>
        tournament ? (
          <TournamentControl key={tournament.id} query={query} events={events} />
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
