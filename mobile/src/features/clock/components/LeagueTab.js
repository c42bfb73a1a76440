import {
  countPointsDecimals,
  formatOrdinal,
  formatPoints,
  formatPointsGain,
} from '@feltnight/domain/common';
import {
  calculatePlayerOutlook,
  calculateRankChange,
  describeQualifiers,
  findLastQualifiedIndex,
} from '@feltnight/domain/standings';
import { useServerTime, useUser } from '@feltnight/state';
import { Fragment, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  ErrorBanner,
  Fill,
  Row,
  Skeleton,
  Text,
  Touchable,
} from '../../../components/index.js';
import { createStyles, spacing } from '../../../theme/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';
import { describePointsButton } from '../../results/components/describeEntry.js';
import { QualifierLine } from '../../results/components/QualifierLine.js';
import { RankChange } from '../../results/components/RankChange.js';
import { ExpandableList } from './ExpandableList.js';
import { LivePointsSheet } from './LivePointsSheet.js';

const SKELETON_ROWS = [96, 280];

function describeTournamentResult({ isStillIn, tournamentPoints, tournamentPosition }, isMinimum) {
  if (tournamentPoints === null) return 'Not playing';
  const points = formatPointsGain(tournamentPoints);
  return isStillIn
    ? `Still in · ${isMinimum ? `at least ${points}` : `${points} if out next`}`
    : `Out ${formatOrdinal(tournamentPosition)} · ${points}`;
}

function LeagueRow({ row, decimalCount, isOwn, isMinimum, onOpenPlayer, onSelectPoints }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { rank, displayName, points, isStillIn } = row;
  return (
    <Row gap="xs">
      <Touchable style={styles.row} onPress={onOpenPlayer}>
        <Text variant="strong" color="textSecondary" align="center" isTabular style={styles.rank}>
          {rank}
        </Text>
        {!isNarrow && <Avatar displayName={displayName} />}
        <Fill>
          <Text variant="strong" color={isOwn ? 'accent' : 'text'} numberOfLines={2}>
            {isOwn ? `${displayName} (you)` : displayName}
          </Text>
          <Row gap="xs">
            {isStillIn && <View style={styles.dot} />}
            <Text variant="caption" style={styles.detail}>
              {describeTournamentResult(row, isMinimum)}
            </Text>
            <RankChange rankChange={calculateRankChange(row)} />
          </Row>
        </Fill>
      </Touchable>
      <Touchable
        aria-label={describePointsButton(row)}
        disabled={row.tournamentPoints === null}
        style={styles.score}
        onPress={onSelectPoints}
      >
        <Text variant="heading" isTabular>
          {formatPoints(points, { decimalCount })}
        </Text>
      </Touchable>
    </Row>
  );
}

function SummaryCard({ label, position, points, children }) {
  const styles = useStyles();
  return (
    <Card accessible isHighlighted style={styles.summary}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text variant="display" size={28}>
        {`${formatOrdinal(position)} · ${formatPoints(points)} pts`}
      </Text>
      {children}
    </Card>
  );
}

function OwnOutlook({ inputs, playerId }) {
  const nowMs = useServerTime();
  const { outNow, rival } = useMemo(
    () => calculatePlayerOutlook({ ...inputs, nowMs }, playerId),
    [inputs, nowMs, playerId],
  );
  return (
    <SummaryCard
      label="If you went out now"
      position={outNow.finishPosition}
      points={outNow.tournamentPoints}
    >
      {rival && (
        <Text variant="small">
          {rival.finishPosition === 1
            ? `Win to pass ${rival.displayName}.`
            : `Finish ${formatOrdinal(rival.finishPosition)} or better to pass ${rival.displayName}.`}
        </Text>
      )}
    </SummaryCard>
  );
}

function LiveTable({ rows, inputs, nextPosition, nextOutPoints, isMinimum }) {
  const styles = useStyles();
  const userId = useUser()?.id;
  const [selectedPlayerId, setSelectedPlayerId] = useState(null);
  const openPlayer = useOpenPlayer(inputs.tournament.clubId);
  const isOwn = ({ playerId }) => playerId === userId;
  const decimalCount = countPointsDecimals(rows);
  const lastQualifier = rows[findLastQualifiedIndex(rows)];
  return (
    <>
      {rows.find(isOwn)?.isStillIn ? (
        <OwnOutlook inputs={inputs} playerId={userId} />
      ) : (
        nextOutPoints !== null && (
          <SummaryCard label="Next out gets" position={nextPosition} points={nextOutPoints} />
        )
      )}
      <Row style={styles.heading}>
        <Text role="heading" variant="heading">
          As it stands
        </Text>
        <Text variant="caption">{isMinimum ? 'Points already certain' : 'Points so far'}</Text>
      </Row>
      <ExpandableList
        items={rows}
        isPinned={isOwn}
        renderItem={(row) => (
          <Fragment key={row.playerId}>
            <LeagueRow
              row={row}
              decimalCount={decimalCount}
              isOwn={isOwn(row)}
              isMinimum={isMinimum}
              onOpenPlayer={() => openPlayer(row)}
              onSelectPoints={() => setSelectedPlayerId(row.playerId)}
            />
            {row === lastQualifier && <QualifierLine label={describeQualifiers(inputs.league)} />}
          </Fragment>
        )}
      />
      {selectedPlayerId && (
        <LivePointsSheet
          inputs={inputs}
          playerId={selectedPlayerId}
          onClose={() => setSelectedPlayerId(null)}
        />
      )}
    </>
  );
}

/** `query` is the result of `useLiveStandings`. */
export function LeagueTab({ query }) {
  if (query.data) return <LiveTable {...query.data} />;
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.retry} />;
  return <Skeleton rows={SKELETON_ROWS} />;
}

const useStyles = createStyles((colors) => ({
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.success },
  summary: { gap: 2 },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  score: { minWidth: 48, alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center' },
  rank: { minWidth: 20 },
  detail: { flexShrink: 1 },
}));
