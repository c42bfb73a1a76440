import { LEAGUE_QUERY, REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { describeError } from '@feltnight/domain/common';
import { combineQueries, useClockAlerts, useQuery } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiAlertCircle, mdiCalendarRemove, mdiPencil } from '@mdi/js';
import { useSound } from '../useSound.js';
import { ClockView } from './ClockView.jsx';
import { BlockedSoundHint, DisplayControls } from './DisplayControls.jsx';
import { DisplayFrame, DisplayMessage, DisplaySkeleton } from './DisplayFrame.jsx';
import { ResultsView } from './ResultsView.jsx';
import { SeatDrawView } from './SeatDrawView.jsx';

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

function LiveView({ onAlert, ...props }) {
  useClockAlerts(props.tournament, onAlert);
  const View = props.tournament.state === 'scheduled' ? SeatDrawView : ClockView;
  return <View {...props} />;
}

function DisplayBody({ query, ...props }) {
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
  const [tournament, registrations] = query.data;
  const message = MESSAGES[tournament?.state ?? 'missing'];
  if (message) return <DisplayMessage {...message} />;
  if (tournament.state === 'finished') return <ResultsView results={tournament.results} />;
  return (
    <LiveView
      tournament={tournament}
      registrations={registrations}
      isLive={query.isLive}
      {...props}
    />
  );
}

/**
 * Shows the tournament of `tournamentQuery` in any state. It reads only what a paired TV may.
 * `exitPath` is absent on a paired TV.
 */
export function TournamentDisplay({
  clubId,
  clubName,
  chipSet = [],
  tournamentId,
  tournamentQuery,
  exitPath,
}) {
  const query = combineQueries(
    tournamentQuery,
    useQuery(REGISTRATIONS_QUERY, { clubId, tournamentId }),
  );
  const tournament = query.data?.[0];
  const leagueId = tournament?.leagueId;
  const league = useQuery(LEAGUE_QUERY, leagueId ? { leagueId } : null).data;
  const sound = useSound();
  return (
    <DisplayFrame
      title={tournament?.title ?? 'TV display'}
      subtitle={league ? `${clubName} · ${league.name}` : clubName}
      isStale={Boolean(tournament) && query.isStale}
      controls={<DisplayControls sound={sound} exitPath={exitPath} />}
    >
      <DisplayBody query={query} chipSet={chipSet} onAlert={sound.playAlert} />
      {sound.isBlocked && <BlockedSoundHint />}
    </DisplayFrame>
  );
}
