import { useUser } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorBanner,
  ListCardItem,
  QueryState,
  ScreenContent,
  Skeleton,
  Text,
} from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';
import { HistoryRow } from '../components/HistoryRow.js';
import { useHistory } from '../useHistory.js';

function getYear(tournament) {
  return tournament && new Date(tournament.startsAt).getFullYear();
}

function NextPageStatus({ history }) {
  if (history.isLoadingMore) return <Skeleton rows={[72]} />;
  return <ErrorBanner error={history.loadMoreError} onRetry={history.retry} />;
}

function HistoryList({ history }) {
  const navigation = useNavigation();
  const userId = useUser()?.id;
  const isNarrow = useIsNarrow();
  const tournaments = history.data;
  const openResults = useCallback(
    ({ id, clubId }) => navigation.navigate('Results', { clubId, tournamentId: id }),
    [navigation],
  );

  function renderTournament({ item: tournament, index }) {
    const year = getYear(tournament);
    const isFirstOfYear = year !== getYear(tournaments[index - 1]);
    return (
      <>
        {isFirstOfYear && (
          <Text role="heading" variant="label" style={[styles.year, index > 0 && styles.separated]}>
            {year}
          </Text>
        )}
        <ListCardItem isFirst={isFirstOfYear} isLast={year !== getYear(tournaments[index + 1])}>
          <HistoryRow
            tournament={tournament}
            userId={userId}
            isNarrow={isNarrow}
            onSelect={openResults}
          />
        </ListCardItem>
      </>
    );
  }

  return (
    <FlashList
      data={tournaments}
      keyExtractor={({ id }) => id}
      renderItem={renderTournament}
      onEndReached={history.loadMore}
      ListFooterComponent={
        <View style={styles.separated}>
          <NextPageStatus history={history} />
        </View>
      }
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

export function HistoryScreen({ clubId }) {
  const navigation = useNavigation();
  const history = useHistory(clubId);
  return (
    <QueryState query={history} skeletonRows={[72, 72, 72, 72, 72]}>
      {(tournaments) =>
        tournaments.length > 0 ? (
          <HistoryList history={history} />
        ) : (
          <ScreenContent hasBottomBar>
            <EmptyState
              icon="history"
              title="No history yet"
              message="Each tournament appears here with its results as soon as it ends."
            >
              <Button
                label="See what's coming up"
                onPress={() => navigation.navigate('Upcoming')}
              />
            </EmptyState>
          </ScreenContent>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  year: { marginBottom: spacing.sm, marginLeft: spacing.xs },
  separated: { marginTop: spacing.lg },
});
