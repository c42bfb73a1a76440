import { DISPLAY_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { isPaired } from '@feltnight/domain/displays';
import { useQuery, useServerTime, useUser } from '@feltnight/state';
import { useState } from 'react';
import { DisplayFrame, DisplaySkeleton } from '../components/DisplayFrame.jsx';
import { PairingCodeView } from '../components/PairingCodeView.jsx';
import { TournamentDisplay } from '../components/TournamentDisplay.jsx';

function PairedTournament({ display: { clubId, clubName, chipSet, tournamentId } }) {
  const tournamentQuery = useQuery(TOURNAMENT_QUERY, { tournamentId });
  return (
    <TournamentDisplay
      clubId={clubId}
      clubName={clubName}
      chipSet={chipSet}
      tournamentId={tournamentId}
      tournamentQuery={tournamentQuery}
    />
  );
}

/** Shows a code until an organiser pairs this screen, and again when the pairing ends. */
export function PairedDisplayPage() {
  const displayId = useUser()?.id;
  const [storedDisplayId] = useState(displayId);
  const { data: display, isLoading } = useQuery(DISPLAY_QUERY, displayId ? { displayId } : null);
  const nowMs = useServerTime();
  if (isPaired(display, nowMs)) return <PairedTournament display={display} />;

  // Requesting a code replaces the sign-in, so an earlier pairing must be ruled out first.
  const mayBePaired = isLoading && displayId === storedDisplayId;
  return (
    <DisplayFrame title="Pair this TV" subtitle="No password needed">
      {mayBePaired ? <DisplaySkeleton /> : <PairingCodeView />}
    </DisplayFrame>
  );
}
