import { buildResultsShareText, formatDate } from '@feltnight/domain';
import { useQuery, useServices } from '@feltnight/state';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  ScreenContent,
  ScreenHeader,
  Skeleton,
  useToast,
} from '../../../components/index.js';
import { ResultsBoard } from '../components/ResultsBoard.js';
import { useTournamentResults } from '../hooks/useTournamentResults.js';

const SKELETON_ROWS = [{ height: 220, columnCount: 3 }, { height: 66, columnCount: 3 }, 280];

function ShareButton({ tournament }) {
  const { sharing } = useServices();
  const showToast = useToast();
  const club = useQuery('club', { clubId: tournament.clubId }).data;

  async function shareResults() {
    try {
      await sharing.shareText(buildResultsShareText(tournament, club?.name));
    } catch {
      showToast("Couldn't share the results. Try again.", 'danger');
    }
  }

  return <IconButton icon="share-variant" label="Share results" onPress={shareResults} />;
}

function MissingResults({ tournament, clubId }) {
  const navigation = useNavigation();
  const willHaveResults = tournament && tournament.state !== 'cancelled';
  return (
    <EmptyState
      icon="trophy"
      title={willHaveResults ? 'No results yet' : 'No results'}
      message={
        willHaveResults
          ? 'They appear here as soon as the tournament ends.'
          : 'This tournament was cancelled or removed, so it gave no points.'
      }
    >
      <Button label="Go to the club" onPress={() => navigation.popTo('Club', { clubId })} />
    </EmptyState>
  );
}

export function ResultsScreen({ navigation, route }) {
  const { clubId, tournamentId } = route.params;
  const query = useTournamentResults({ clubId, tournamentId });
  const tournament = query.data;
  const isFinished = tournament?.state === 'finished';
  // Stored data may predate the finish, so only the server's answer leads back to the clock.
  const isInProgress = query.isLive && ['running', 'paused'].includes(tournament?.state);
  const isAwaitingServer = !query.isLive && !query.isStale;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isInProgress && isFocused) navigation.replace('LiveClock', { clubId, tournamentId });
  }, [isInProgress, isFocused, navigation, clubId, tournamentId]);

  return (
    <Screen>
      <ScreenHeader
        title="Results"
        subtitle={tournament && `${tournament.title} · ${formatDate(tournament.startsAt)}`}
        trailing={isFinished && <ShareButton tournament={tournament} />}
      />
      <QueryState query={query} skeletonRows={SKELETON_ROWS}>
        {() =>
          isFinished ? (
            <ResultsBoard tournament={tournament} />
          ) : (
            <ScreenContent>
              {isInProgress || isAwaitingServer ? (
                <Skeleton rows={SKELETON_ROWS} />
              ) : (
                <MissingResults tournament={tournament} clubId={clubId} />
              )}
            </ScreenContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
