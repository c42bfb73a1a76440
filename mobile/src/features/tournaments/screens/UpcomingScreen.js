import { isInProgress, isOrganiser } from '@feltnight/domain';
import { useMemberships, useQuery, useServices } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Linking, StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  ListCardItem,
  QueryState,
  ScreenContent,
  SectionTitle,
  Stack,
} from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { LiveCard } from '../../clock/components/LiveCard.js';
import { NothingScheduledCard } from '../components/NothingScheduledCard.js';
import { TournamentRow } from '../components/TournamentRow.js';

const SKELETON_ROWS = [32, 76, 76, 76];

function NoTournaments({ clubId }) {
  const navigation = useNavigation();
  const { webUrl } = useServices();
  const { activeMemberships } = useMemberships();
  const canPlan = isOrganiser(activeMemberships.find((membership) => membership.clubId === clubId));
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
            onPress={() => Linking.openURL(`${webUrl}/clubs/${clubId}/tournaments/new`)}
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

// The list is virtualized because each row listens to its tournament's registrations.
function TournamentList({ tournaments }) {
  const scheduledTournaments = tournaments.filter(({ state }) => state === 'scheduled');
  return (
    <FlashList
      data={scheduledTournaments}
      keyExtractor={({ id }) => id}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {tournaments.filter(isInProgress).map((tournament) => (
            <LiveCard key={tournament.id} tournament={tournament} />
          ))}
          <SectionTitle icon="calendar-check" title="Coming up" />
        </Stack>
      }
      ListEmptyComponent={NothingScheduledCard}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === scheduledTournaments.length - 1}>
          {/* The key stops a recycled row from keeping another tournament's request state. */}
          <TournamentRow key={item.id} tournament={item} />
        </ListCardItem>
      )}
    />
  );
}

export function UpcomingScreen({ clubId }) {
  const query = useQuery('openTournaments', { clubId });
  return (
    <QueryState query={query} skeletonRows={SKELETON_ROWS}>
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

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xxl },
  header: { marginBottom: spacing.md },
});
