import { OPEN_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { isOrganiser } from '@feltnight/domain/common';
import { splitScheduledTournaments } from '@feltnight/domain/registration';
import { useActiveMembership, useQuery, useServerTime, useStoredDocuments } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  CardList,
  EmptyState,
  QueryState,
  ScreenContent,
  SectionTitle,
} from '../../../components/index.js';
import { useOpenWebPage } from '../../../utils/useOpenWebPage.js';
import { LiveCard } from '../../clock/components/LiveCard.js';
import { NothingScheduledCard } from '../components/NothingScheduledCard.js';
import { TournamentRow } from '../components/TournamentRow.js';

const SKELETON_ROWS = [32, 76, 76, 76];

function NoTournaments({ clubId }) {
  const navigation = useNavigation();
  const openWebPage = useOpenWebPage();
  const canPlan = isOrganiser(useActiveMembership(clubId));
  return (
    <ScreenContent hasBottomBar>
      <EmptyState
        icon="calendar-blank"
        title="Nothing scheduled"
        message="The club's next tournament shows up here as soon as it's posted."
      >
        {canPlan ? (
          <Button
            label="Plan one in the console"
            icon="open-in-new"
            onPress={() => openWebPage(`/clubs/${clubId}/tournaments/new`)}
          />
        ) : (
          <Button
            label="Suggest a night in Chat"
            icon="forum"
            onPress={() => navigation.navigate('Chat')}
          />
        )}
      </EmptyState>
    </ScreenContent>
  );
}

// The list is virtualized because each row has listeners of its own.
function TournamentList({ tournaments }) {
  const { upcoming, overdue } = splitScheduledTournaments(tournaments, useServerTime());
  return (
    <CardList
      items={[...upcoming, ...overdue]}
      hasBottomBar
      header={
        <>
          {tournaments.filter(isInProgress).map((tournament) => (
            <LiveCard key={tournament.id} tournament={tournament} />
          ))}
          <SectionTitle icon="calendar-check" title="Coming up" />
        </>
      }
      // The key stops a recycled row from keeping another tournament's request state.
      renderRow={(tournament) => (
        <TournamentRow
          key={tournament.id}
          tournament={tournament}
          isNext={tournament === upcoming[0]}
        />
      )}
      ListEmptyComponent={NothingScheduledCard}
    />
  );
}

export function UpcomingScreen({ clubId }) {
  const query = useQuery(OPEN_TOURNAMENTS_QUERY, { clubId });
  // Until the whole list has loaded once, the few that Home has stored are shown.
  const storedTournaments = useStoredDocuments(
    [OPEN_TOURNAMENTS_QUERY],
    query.data ? [] : [clubId],
  );
  const storedQuery = { ...query, data: storedTournaments, error: null, isLoading: false };
  return (
    <QueryState
      query={storedTournaments.length > 0 ? storedQuery : query}
      skeletonRows={SKELETON_ROWS}
    >
      {(tournaments) =>
        tournaments.length === 0 ? (
          <NoTournaments clubId={clubId} />
        ) : (
          <TournamentList tournaments={tournaments} />
        )
      }
    </QueryState>
  );
}
