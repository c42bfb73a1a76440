import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { formatBlinds, formatCountdown, formatOrdinal } from '@feltnight/domain/common';
import { isSeated } from '@feltnight/domain/seating';
import { summarizeEntries } from '@feltnight/domain/tournament';
import {
  formatAnte,
  formatLevelTitle,
  isFinalMinute,
  useClock,
  useClockLevel,
  useQuery,
} from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Divider, Fill, Icon, LiveBadge, Row, Text } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';
import { useOwnRegistration } from '../useOwnRegistration.js';

function CardCountdown({ tournament }) {
  const styles = useStyles();
  const clock = useClock(tournament);
  const isUrgent = tournament.state === 'running' && isFinalMinute(clock);
  return (
    <Text
      role="timer"
      size={48}
      weight={700}
      color={isUrgent ? 'danger' : 'text'}
      isTabular
      allowFontScaling={false}
      style={styles.digits}
    >
      {formatCountdown(clock.remainingSec)}
    </Text>
  );
}

function describeEntrants(tournament, registrations, ownRegistration) {
  const { remainingCount, entrantCount } = summarizeEntries(tournament, registrations);
  const counts = `${remainingCount}/${entrantCount} left`;
  if (ownRegistration?.status === 'eliminated') {
    return `${counts} · You finished ${formatOrdinal(ownRegistration.finishPosition)}`;
  }
  if (ownRegistration && isSeated(ownRegistration)) {
    return `${counts} · Table ${ownRegistration.tableNo}, seat ${ownRegistration.seatNo}`;
  }
  return counts;
}

/** A summary of a running or paused `tournament`. A tap opens its clock. */
export function LiveCard({ tournament }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const params = { clubId: tournament.clubId, tournamentId: tournament.id };
  const { data: registrations, isStale } = useQuery(REGISTRATIONS_QUERY, params);
  const ownRegistration = useOwnRegistration(registrations);
  const clockLevel = useClockLevel(tournament);
  const { blindLevel } = clockLevel;
  const isNarrow = useIsNarrow();

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('LiveClock', params)}>
      <Row style={styles.header}>
        <Fill>
          <Text variant="small" weight={700} color="onDark" numberOfLines={1}>
            {tournament.title}
          </Text>
        </Fill>
        <LiveBadge isPaused={tournament.state === 'paused'} />
      </Row>
      <View style={styles.body}>
        <CardCountdown tournament={tournament} />
        <View style={[styles.level, isNarrow && styles.narrowLevel]}>
          <Text variant="label">{formatLevelTitle(clockLevel)}</Text>
          <Text variant="heading" size={22}>
            {formatBlinds(blindLevel)}
          </Text>
          {blindLevel.ante > 0 && (
            <Text variant="caption" weight={600} color="accent">
              {formatAnte(blindLevel)}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <Row gap="sm" style={styles.footer}>
        <Fill>
          {registrations && (
            <Text variant="small" color="textSecondary">
              {describeEntrants(tournament, registrations, ownRegistration)}
            </Text>
          )}
          {isStale && (
            <Text variant="caption" color="warning">
              May be out of date
            </Text>
          )}
        </Fill>
        <Row gap="xs" style={styles.action}>
          <Text variant="caption" weight={700} color="onPrimary">
            Open clock
          </Text>
          <Icon name="arrow-right" size={14} color="onPrimary" />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden', borderColor: colors.accentBorder },
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
    backgroundColor: colors.darkHeader,
  },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  digits: { letterSpacing: 1 },
  level: { flexShrink: 1, alignItems: 'flex-end' },
  narrowLevel: { alignItems: 'flex-start' },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  action: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
