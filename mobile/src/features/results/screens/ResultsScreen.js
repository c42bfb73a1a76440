import { CLUB_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { formatDate } from '@feltnight/domain/common';
import { buildResultsShareText } from '@feltnight/domain/standings';
import { useQuery, useServerTime } from '@feltnight/state';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenContent,
  ScreenHeader,
  Skeleton,
  TournamentQueryState,
} from '../../../components/index.js';
import { ResultsBoard } from '../components/ResultsBoard.js';
import { ResultsShareSheet } from '../sharing/ShareSheet.js';
import { useTournamentResults } from '../useTournamentResults.js';

const SKELETON_ROWS = [{ height: 220, columnCount: 3 }, { height: 66, columnCount: 3 }, 280];

function ShareButton({ tournament }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const club = useQuery(CLUB_QUERY, { clubId: tournament.clubId }).data;
  return (
    <>
      <IconButton
        icon="share-variant"
        label="Share results"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <ResultsShareSheet
          tournament={tournament}
          text={buildResultsShareText(tournament, club?.name)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

function MissingResults({ tournament, clubId }) {
  const navigation = useNavigation();
  const willHaveResults = tournament.state !== 'cancelled';
  return (
    <EmptyState
      icon="trophy"
      title={willHaveResults ? 'No results yet' : 'No results'}
      message={
        willHaveResults
          ? 'They appear here as soon as the tournament ends.'
          : 'This tournament was cancelled, so it gave no points.'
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
  const isReopened = query.isLive && Boolean(tournament) && isInProgress(tournament);
  const isAwaitingServer = !query.isLive && !query.isStale;
  const nowMs = useServerTime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isReopened && isFocused) navigation.replace('LiveClock', { clubId, tournamentId });
  }, [isReopened, isFocused, navigation, clubId, tournamentId]);

  return (
    <Screen>
      <ScreenHeader
        title="Results"
        subtitle={
          tournament &&
          `${tournament.title} · ${formatDate(tournament.startsAt, 'dayMonth', nowMs)}`
        }
        subtitleLineCount={4}
        trailing={isFinished && <ShareButton tournament={tournament} />}
      />
      <TournamentQueryState query={query} skeletonRows={SKELETON_ROWS}>
        {() =>
          isFinished ? (
            <ResultsBoard tournament={tournament} />
          ) : (
            <ScreenContent>
              {isReopened || isAwaitingServer ? (
                <Skeleton rows={SKELETON_ROWS} />
              ) : (
                <MissingResults tournament={tournament} clubId={clubId} />
              )}
            </ScreenContent>
          )
        }
      </TournamentQueryState>
    </Screen>
  );
}
