import { OWN_FINISHES_QUERY } from '@feltnight/api/queries';
import { formatCount, formatNumber } from '@feltnight/domain/common';
import { calculateHeadToHead } from '@feltnight/domain/season';
import { useQuery, useUser } from '@feltnight/state';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card, ErrorBanner, Fill, Row, Skeleton, Stack, Text } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';

function ScoreBar({ label, ownCount, otherCount, displayName }) {
  const styles = useStyles();
  const [own, other] = [ownCount, otherCount].map(formatNumber);
  return (
    <Stack accessible aria-label={`${label}: you ${own}, ${displayName} ${other}`} gap="xs">
      <Row>
        <Text variant="title" weight={700}>
          {own}
        </Text>
        <Fill>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Fill>
        <Text variant="title" weight={700}>
          {other}
        </Text>
      </Row>
      <Row gap="xs">
        {ownCount > 0 && <View style={[styles.bar, styles.ownBar, { flex: ownCount }]} />}
        {otherCount > 0 && <View style={[styles.bar, styles.otherBar, { flex: otherCount }]} />}
        {ownCount + otherCount === 0 && <View style={[styles.bar, styles.emptyBar]} />}
      </Row>
    </Stack>
  );
}

/** The user against the player of `finishes`. Knockouts appear once either has put the other out. */
export function HeadToHeadCard({ displayName, finishes }) {
  const styles = useStyles();
  const user = useUser();
  const {
    data: ownFinishes,
    error,
    retry,
  } = useQuery(OWN_FINISHES_QUERY, user && { userId: user.id });
  const score = useMemo(
    () => ownFinishes && calculateHeadToHead(ownFinishes, finishes),
    [ownFinishes, finishes],
  );
  if (error) return <ErrorBanner error={error} onRetry={retry} />;
  if (!score) return <Skeleton rows={[110]} />;

  const { tournamentCount, own, other } = score;
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.heading}>
        <Text role="heading" variant="strong" style={styles.title}>{`You and ${displayName}`}</Text>
        <Text variant="caption">
          {tournamentCount > 0
            ? `${formatCount(tournamentCount, 'night')} together`
            : 'No nights together yet'}
        </Text>
      </Row>
      {tournamentCount > 0 && (
        <ScoreBar
          label="Finished higher"
          ownCount={own.higherFinishCount}
          otherCount={other.higherFinishCount}
          displayName={displayName}
        />
      )}
      {own.knockoutCount + other.knockoutCount > 0 && (
        <ScoreBar
          label="Knocked the other out"
          ownCount={own.knockoutCount}
          otherCount={other.knockoutCount}
          displayName={displayName}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { maxWidth: '100%' },
  bar: { height: 8, borderRadius: radii.pill },
  ownBar: { backgroundColor: colors.primary },
  otherBar: { backgroundColor: colors.series1 },
  emptyBar: { flex: 1, backgroundColor: colors.raised },
}));
