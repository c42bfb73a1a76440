import { countPointsDecimals } from '@feltnight/domain/common';
import { findLastQualifiedIndex, selectPodiumEntries } from '@feltnight/domain/standings';
import { useUser } from '@feltnight/state';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardList, ScreenFooter } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';
import { LeaderboardRow } from './LeaderboardRow.js';
import { Podium } from './Podium.js';
import { QualifierLine } from './QualifierLine.js';

/**
 * A podium, the other ranks, and the user's own row pinned below with `ownDetail`. `entries` are
 * sorted `{ playerId, displayName, rank, points, detail, shortDetail, podiumNote?, rankChange? }`.
 * `notice` goes above the podium, `summary` below it and `footer` at the end. `qualifierLabel` names the
 * line under the last qualified entry. A `chart` replaces the podium. A name opens that player's
 * page, and a points figure calls `onSelectPoints(entry)`.
 */
export function Leaderboard({
  clubId,
  entries,
  chart,
  ownDetail,
  notice,
  summary,
  footer,
  qualifierLabel,
  hasTabBar,
  onSelectPoints,
}) {
  const userId = useUser()?.id;
  const decimalCount = countPointsDecimals(entries);
  const entryProps = { decimalCount, onOpenPlayer: useOpenPlayer(clubId), onSelectPoints };
  const hasChart = Boolean(chart);
  const podiumEntries = useMemo(
    () => (hasChart ? [] : selectPodiumEntries(entries)),
    [entries, hasChart],
  );
  const listedEntries = useMemo(
    () => entries.slice(podiumEntries.length),
    [entries, podiumEntries],
  );
  const ownEntry = entries.find(({ playerId }) => playerId === userId);
  const lastQualifiedEntry = useMemo(() => entries[findLastQualifiedIndex(entries)], [entries]);
  const renderLineAfter = (entry) =>
    Boolean(qualifierLabel && entry) &&
    entry === lastQualifiedEntry && <QualifierLine label={qualifierLabel} />;
  return (
    <>
      <CardList
        items={listedEntries}
        keyExtractor={({ playerId }) => playerId}
        renderRow={(entry) => (
          <>
            <LeaderboardRow entry={entry} isOwn={entry === ownEntry} {...entryProps} />
            {renderLineAfter(entry)}
          </>
        )}
        header={
          <>
            {notice}
            {chart ?? <Podium entries={podiumEntries} ownPlayerId={userId} {...entryProps} />}
            {renderLineAfter(podiumEntries.at(-1))}
            {summary}
          </>
        }
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        hasBottomBar={hasTabBar || Boolean(ownEntry)}
      />
      {ownEntry && (
        <ScreenFooter hasBottomBar={hasTabBar}>
          <Card isHighlighted style={styles.ownCard}>
            <LeaderboardRow
              entry={{
                ...ownEntry,
                detail: ['You', ownDetail ?? ownEntry.detail].filter(Boolean).join(' · '),
              }}
              nameLineCount={1}
              {...entryProps}
            />
          </Card>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
  ownCard: { paddingVertical: 0, paddingHorizontal: spacing.lg, borderRadius: radii.md },
});
