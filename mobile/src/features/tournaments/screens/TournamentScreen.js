import { useMemberships, useQuery } from '@feltnight/state';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  ScreenContent,
  ScreenHeader,
} from '../../../components/index.js';
import { ShareTournamentButton } from '../components/ShareTournamentButton.js';
import { TournamentDetails } from '../components/TournamentDetails.js';
import { TournamentFooter } from '../components/TournamentFooter.js';
import { useTournament } from '../useTournament.js';

const SKELETON_ROWS = [168, { height: 66, columnCount: 3 }, 120, 240];

export function TournamentScreen({ route, navigation }) {
  const { clubId, tournamentId } = route.params;
  const tournamentQuery = useTournament({ clubId, tournamentId });
  const registrationsQuery = useQuery('registrations', { clubId, tournamentId });
  const { activeMemberships } = useMemberships();
  const clubName = activeMemberships.find((membership) => membership.clubId === clubId)?.clubName;
  const tournament = tournamentQuery.data;
  // The rules deny reading a deleted tournament and another club's tournament alike.
  const isUnavailable = tournament === null || tournamentQuery.error?.code === 'permission-denied';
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
      {isUnavailable ? (
        <ScreenContent>
          <EmptyState
            icon="lock"
            title="Not available"
            message="This tournament no longer exists, or it belongs to a club you're not in."
          >
            <Button
              label="Go to Home"
              onPress={() => navigation.popTo('Main', { screen: 'Home' })}
            />
          </EmptyState>
        </ScreenContent>
      ) : (
        <QueryState query={tournamentQuery} skeletonRows={SKELETON_ROWS}>
          {() => (
            <>
              <TournamentDetails tournament={tournament} registrationsQuery={registrationsQuery} />
              <TournamentFooter tournament={tournament} registrationsQuery={registrationsQuery} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
