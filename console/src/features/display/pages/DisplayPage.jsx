import { LEAGUES_QUERY, REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { describeError } from '@feltnight/domain/common';
import { combineQueries, useClockAlerts, useConnectionMonitor, useQuery } from '@feltnight/state';
import { Button } from '@mantine/core';
import { useIdle } from '@mantine/hooks';
import { mdiAlertCircle, mdiCalendarRemove, mdiPencil } from '@mdi/js';
import { useParams } from 'react-router';
import { useClubTournament } from '../../../hooks/useClubTournament.js';
import { useWakeLock } from '../../../hooks/useWakeLock.js';
import { usePageTitle } from '../../../hooks/usePageTitle.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { ClockView } from '../components/ClockView.jsx';
import { BlockedSoundHint, DisplayControls } from '../components/DisplayControls.jsx';
import { DisplayFrame, DisplayMessage, DisplaySkeleton } from '../components/DisplayFrame.jsx';
import { ResultsView } from '../components/ResultsView.jsx';
import { SeatDrawView } from '../components/SeatDrawView.jsx';
import { useSound } from '../useSound.js';

const IDLE_TIMEOUT_MS = 4000;

const MESSAGES = {
  missing: {
    icon: mdiCalendarRemove,
    title: 'Tournament not found',
    message: 'Open the TV display again from Run night.',
  },
  draft: {
    icon: mdiPencil,
    title: 'Not published yet',
    message: 'Publish this tournament to show it here.',
  },
  cancelled: {
    icon: mdiCalendarRemove,
    title: 'Tournament cancelled',
    message: 'It gives no points.',
  },
};

function LiveView({ tournament, registrations, onAlert }) {
  useClockAlerts(tournament, onAlert);
  const View = tournament.state === 'scheduled' ? SeatDrawView : ClockView;
  return <View tournament={tournament} registrations={registrations} />;
}

function DisplayBody({ query, tournament, onAlert }) {
  if (query.error) {
    return (
      <DisplayMessage
        icon={mdiAlertCircle}
        title="That didn't load"
        message={describeError(query.error)}
      >
        <Button onClick={query.retry}>Retry</Button>
      </DisplayMessage>
    );
  }
  if (!query.data) return <DisplaySkeleton />;
  const [, registrations] = query.data;
  const message = MESSAGES[tournament?.state ?? 'missing'];
  if (message) return <DisplayMessage {...message} />;
  if (tournament.state === 'finished') return <ResultsView results={tournament.results} />;
  return <LiveView tournament={tournament} registrations={registrations} onAlert={onAlert} />;
}

export function DisplayPage() {
  const { tournamentId } = useParams();
  const { id: clubId, name: clubName } = useClub();
  const query = combineQueries(
    useClubTournament(tournamentId),
    useQuery(REGISTRATIONS_QUERY, { clubId, tournamentId }),
  );
  const tournament = query.data?.[0];
  const leagues = useQuery(LEAGUES_QUERY, tournament?.leagueId ? { clubId } : null);
  const league = leagues.data?.find(({ id }) => id === tournament.leagueId);
  const isConnected = useConnectionMonitor(query);
  const isIdle = useIdle(IDLE_TIMEOUT_MS, { initialState: false });
  const sound = useSound();
  const title = tournament?.title ?? 'TV display';
  useWakeLock();
  usePageTitle(title);

  const exitPath = buildClubPath(clubId, 'tournaments', tournamentId, 'run');
  return (
    <DisplayFrame
      title={title}
      subtitle={league ? `${clubName} · ${league.name}` : clubName}
      isConnected={isConnected || !tournament}
      isIdle={isIdle}
      controls={<DisplayControls sound={sound} exitPath={exitPath} />}
    >
      <DisplayBody query={query} tournament={tournament} onAlert={sound.playAlert} />
      {sound.isBlocked && <BlockedSoundHint />}
    </DisplayFrame>
  );
}
