import { describeTimeUntilStart, formatDate, isInProgress } from '@feltnight/domain';
import { useQuery, useServerTime } from '@feltnight/state';
import { View } from 'react-native';
import {
  Badge,
  Fill,
  Icon,
  LiveBadge,
  Logo,
  Row,
  TableSurface,
  Text,
} from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';

const STATE_LABELS = { draft: 'Draft', finished: 'Finished', cancelled: 'Cancelled' };

function StateBadge({ tournament }) {
  const nowMs = useServerTime();
  if (isInProgress(tournament)) return <LiveBadge isPaused={tournament.state === 'paused'} />;
  const label = STATE_LABELS[tournament.state] ?? describeTimeUntilStart(tournament, nowMs);
  return <Badge tone="overlay" label={label.toUpperCase()} />;
}

function DetailLine({ icon, text }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Row gap="sm" style={styles.detail}>
      <Icon name={icon} size={18} color="onDarkSecondary" />
      <Fill>
        <Text selectable variant="small" weight={500} color="onDark">
          {text}
        </Text>
      </Fill>
    </Row>
  );
}

export function TournamentHero({ tournament }) {
  const styles = useStyles();
  const { clubId, leagueId, title, startsAt, venueNote, state } = tournament;
  const leagues = useQuery('leagues', leagueId ? { clubId } : null).data;
  return (
    <View style={styles.hero}>
      {state !== 'cancelled' && <TableSurface centerX="0%" centerY="0%" radius="120%" />}
      <Logo size={168} color="onDark" style={styles.watermark} />
      <Row>
        <StateBadge tournament={tournament} />
      </Row>
      <Text role="heading" variant="display" size={title.length > 24 ? 24 : 32} color="onDark">
        {title}
      </Text>
      <DetailLine icon="calendar" text={formatDate(startsAt, 'dateTime')} />
      <DetailLine icon="map-marker" text={venueNote} />
      <DetailLine icon="trophy" text={leagues?.find(({ id }) => id === leagueId)?.name} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    gap: spacing.sm,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.darkHeader,
  },
  watermark: { position: 'absolute', top: 4, right: -28, opacity: 0.1 },
  detail: { alignItems: 'flex-start' },
}));
