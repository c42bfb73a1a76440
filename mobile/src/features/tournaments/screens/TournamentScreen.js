import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { useActiveMembership, useQuery } from '@feltnight/state';
import { Screen, ScreenHeader, TournamentQueryState } from '../../../components/index.js';
import { useTournament } from '../../../utils/useTournament.js';
import { ShareTournamentButton } from '../components/ShareTournamentButton.js';
import { TournamentDetails } from '../components/TournamentDetails.js';
import { TournamentFooter } from '../components/TournamentFooter.js';

const SKELETON_ROWS = [168, { height: 66, columnCount: 3 }, 120, 240];

export function TournamentScreen({ route }) {
  const { clubId, tournamentId } = route.params;
  const tournamentQuery = useTournament({ clubId, tournamentId });
  const registrationsQuery = useQuery(REGISTRATIONS_QUERY, { clubId, tournamentId });
  const clubName = useActiveMembership(clubId)?.clubName;
  const tournament = tournamentQuery.data;
  const isShareable = Boolean(tournament && clubName) && tournament.state === 'scheduled';
  return (
    <Screen>
      <ScreenHeader
        title="Tournament"
        subtitle={clubName}
        trailing={
          isShareable && <ShareTournamentButton tournament={tournament} clubName={clubName} />
        }
      />
      <TournamentQueryState query={tournamentQuery} skeletonRows={SKELETON_ROWS}>
        {() => (
          <>
            <TournamentDetails tournament={tournament} registrationsQuery={registrationsQuery} />
            <TournamentFooter tournament={tournament} registrationsQuery={registrationsQuery} />
          </>
        )}
      </TournamentQueryState>
    </Screen>
  );
}
