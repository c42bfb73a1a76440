import { LEAGUES_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { formatDate } from '@feltnight/domain/common';
import { describePointsMultiplier } from '@feltnight/domain/planning';
import { describeTimeUntilStart } from '@feltnight/domain/registration';
import { useQuery, useServerTime } from '@feltnight/state';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Fill,
  HeroCard,
  HeroTitle,
  Icon,
  LiveBadge,
  Row,
  Text,
} from '../../../components/index.js';

const STATE_LABELS = { draft: 'Draft', finished: 'Finished', cancelled: 'Cancelled' };

function StateBadge({ tournament, nowMs }) {
  if (isInProgress(tournament)) return <LiveBadge isPaused={tournament.state === 'paused'} />;
  const label = STATE_LABELS[tournament.state] ?? describeTimeUntilStart(tournament, nowMs);
  return <Badge tone="overlay" label={label.toUpperCase()} />;
}

function DetailLine({ icon, text }) {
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
  const { clubId, leagueId, title, startsAt, venueNote, state } = tournament;
  const nowMs = useServerTime();
  const multiplierText = describePointsMultiplier(tournament);
  const leagues = useQuery(LEAGUES_QUERY, leagueId ? { clubId } : null).data;
  return (
    <HeroCard isMuted={state === 'cancelled'}>
      <Row gap="sm" style={styles.badges}>
        <StateBadge tournament={tournament} nowMs={nowMs} />
        {multiplierText && <Badge tone="primary" label={multiplierText} />}
      </Row>
      <HeroTitle title={title} />
      <DetailLine icon="calendar" text={formatDate(startsAt, 'dateTime', nowMs)} />
      <DetailLine icon="map-marker" text={venueNote} />
      <DetailLine icon="trophy" text={leagues?.find(({ id }) => id === leagueId)?.name} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap' },
  detail: { alignItems: 'flex-start' },
});
