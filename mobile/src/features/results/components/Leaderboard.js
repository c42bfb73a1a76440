import { selectPodiumEntries } from '@feltnight/domain/standings';
import { useUser } from '@feltnight/state';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardList, ScreenFooter } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';
import { LeaderboardRow } from './LeaderboardRow.js';
import { Podium } from './Podium.js';

/**
 * A podium, the other ranks, and the user's own row pinned below with `ownDetail`. `entries` are
 * sorted `{ playerId, displayName, rank, points, detail, shortDetail?, rankChange? }`. `notice`
 * goes above the podium and `summary` below it. `onSelect(playerId)` makes each entry a button.
 */
export function Leaderboard({ entries, ownDetail, notice, summary, hasTabBar, onSelect }) {
  const userId = useUser()?.id;
  const podiumEntries = useMemo(() => selectPodiumEntries(entries), [entries]);
  const listedEntries = useMemo(
    () => entries.slice(podiumEntries.length),
    [entries, podiumEntries],
  );
  const ownEntry = entries.find(({ playerId }) => playerId === userId);
  return (
    <>
      <CardList
        items={listedEntries}
        keyExtractor={({ playerId }) => playerId}
        renderRow={(entry) => (
          <LeaderboardRow entry={entry} isOwn={entry === ownEntry} onSelect={onSelect} />
        )}
        header={
          <>
            {notice}
            <Podium entries={podiumEntries} ownPlayerId={userId} onSelect={onSelect} />
            {summary}
          </>
        }
        hasBottomBar={hasTabBar || Boolean(ownEntry)}
      />
      {ownEntry && (
        <ScreenFooter hasBottomBar={hasTabBar}>
          <Card isHighlighted style={styles.ownCard}>
            <LeaderboardRow
              entry={{ ...ownEntry, detail: `You · ${ownDetail ?? ownEntry.detail}` }}
              onSelect={onSelect}
            />
          </Card>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ownCard: { paddingVertical: 0, paddingHorizontal: spacing.lg, borderRadius: radii.md },
});
