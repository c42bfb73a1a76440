import { STANDINGS_QUERY } from '@feltnight/api/queries';
import {
  formatCount,
  formatOrdinal,
  formatPoints,
  formatPointsGain,
} from '@feltnight/domain/common';
import { formatRelativeDay } from '@feltnight/domain/recap';
import { describeOwnMovement } from '@feltnight/domain/season';
import { formatKnockoutCount } from '@feltnight/domain/standings';
import { countEntrants } from '@feltnight/domain/tournament';
import { useQuery, useUser } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Divider,
  Fill,
  HeroCard,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../components/index.js';
import { spacing, useTheme } from '../../../theme/index.js';
import { formatWinnerNames } from '../../results/formatWinnerNames.js';

function OwnResult({ result: { finishPosition, points, knockoutCount }, entrantCount }) {
  const knockouts = knockoutCount > 0 ? ` · ${formatKnockoutCount(knockoutCount)}` : '';
  return (
    <Row gap="sm" style={styles.figures}>
      <Text variant="display" size={40} color="onDark">
        {formatOrdinal(finishPosition)}
      </Text>
      <Fill>
        <Text color="onDark">{`of ${entrantCount}${knockouts}`}</Text>
      </Fill>
      <Text variant="title" color="gold" aria-label={`${formatPoints(points)} points`}>
        {formatPointsGain(points)}
      </Text>
    </Row>
  );
}

/** The user's finish in a finished `tournament`, or its winners when they did not play. */
export function LastResultCard({ tournament, nowMs }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const user = useUser();
  const { id: tournamentId, clubId, leagueId = null, title, startsAt, results } = tournament;
  const entrantCount = countEntrants(results, tournament);
  const ownResult = results.find(({ playerId }) => playerId === user?.id);
  const winnerNames = formatWinnerNames(results);
  const headline = winnerNames ? `${winnerNames} won` : 'Results are in';
  const standings = useQuery(STANDINGS_QUERY, ownResult && { clubId, leagueId }).data;
  const movement = describeOwnMovement(standings, { tournamentId, playerId: user?.id });
  return (
    <Touchable onPress={() => navigation.navigate('Results', { clubId, tournamentId })}>
      <HeroCard style={styles.card}>
        <Row>
          <Badge
            tone="overlay"
            label={`${formatRelativeDay(startsAt, nowMs)} · ${title}`}
            style={styles.badge}
          />
        </Row>
        {ownResult ? (
          <OwnResult result={ownResult} entrantCount={entrantCount} />
        ) : (
          <Text variant="title" color="onDark" numberOfLines={2}>
            {headline}
          </Text>
        )}
        <Divider style={[styles.divider, { backgroundColor: colors.onDark }]} />
        <Row gap="xs">
          <Fill style={styles.summary}>
            <Text variant="small" color="onDark" numberOfLines={2}>
              {ownResult ? (movement ?? headline) : formatCount(entrantCount, 'player')}
            </Text>
          </Fill>
          <Text variant="small" weight={700} color="onDark">
            Results
          </Text>
          <Icon name="chevron-right" size={18} color="onDark" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  badge: { flexShrink: 1 },
  figures: { alignItems: 'baseline' },
  summary: { paddingRight: spacing.sm },
  divider: { opacity: 0.2 },
});
