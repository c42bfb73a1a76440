import { CLUB_QUERY, REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { combineQueries, useQuery } from '@feltnight/state';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  Button,
  EmptyState,
  LiveBadge,
  Row,
  Screen,
  ScreenContent,
  ScreenHeader,
  Skeleton,
  TournamentQueryState,
} from '../../../components/index.js';
import { useTournament } from '../../../utils/useTournament.js';
import { ChimeToggle } from '../components/ChimeToggle.js';
import { ClockContent } from '../components/ClockContent.js';
import { useClockLayout } from '../useClockLayout.js';

const SKELETON_ROWS = [{ diameter: 256 }, 96, { height: 68, columnCount: 3 }, 180];

function hasClock(tournament) {
  return Boolean(tournament) && (tournament.state === 'scheduled' || isInProgress(tournament));
}

function ClosedTournament({ tournament, onOpenClub }) {
  if (tournament?.state === 'finished') return <Skeleton rows={SKELETON_ROWS} />;
  const appearance =
    tournament?.state === 'cancelled'
      ? {
          title: 'Tournament cancelled',
          message: 'The organiser called it off. It gives no points.',
        }
      : { title: 'Tournament not found', message: 'The organiser may have removed it.' };
  return (
    <EmptyState icon="calendar-remove" {...appearance}>
      <Button label="See upcoming tournaments" onPress={onOpenClub} />
    </EmptyState>
  );
}

export function LiveClockScreen({ navigation, route }) {
  const { clubId, tournamentId } = route.params;
  const { isLandscape } = useClockLayout();
  const club = useQuery(CLUB_QUERY, { clubId });
  const tournamentQuery = useTournament({ clubId, tournamentId });
  const query = combineQueries(
    tournamentQuery,
    useQuery(REGISTRATIONS_QUERY, { clubId, tournamentId }),
  );
  const isConnected = !query.isStale;
  const tournament = tournamentQuery.data;

  // A stored copy may predate a reopening, so it is ignored while the listener connects.
  const isFinished =
    tournament?.state === 'finished' && (tournamentQuery.isLive || tournamentQuery.isStale);
  useFocusEffect(
    useCallback(() => {
      if (isFinished) navigation.replace('Results', { clubId, tournamentId });
    }, [isFinished, navigation, clubId, tournamentId]),
  );

  const trailing = hasClock(tournament) && (
    <Row>
      {tournament.state === 'running' && isConnected && <LiveBadge />}
      {isLandscape && <ChimeToggle />}
    </Row>
  );
  return (
    <Screen>
      <ScreenHeader
        title={tournament?.title ?? 'Live clock'}
        subtitle={club.data?.name}
        trailing={trailing}
      />
      <TournamentQueryState query={query} skeletonRows={SKELETON_ROWS}>
        {([, registrations]) =>
          hasClock(tournament) ? (
            <ClockContent
              key={tournamentId}
              tournament={tournament}
              registrations={registrations}
              chipSet={club.data?.chipSet}
              isConnected={isConnected}
            />
          ) : (
            <ScreenContent>
              <ClosedTournament
                tournament={tournament}
                onOpenClub={() => navigation.popTo('Club', { clubId })}
              />
            </ScreenContent>
          )
        }
      </TournamentQueryState>
    </Screen>
  );
}
