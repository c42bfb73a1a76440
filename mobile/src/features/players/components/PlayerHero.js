import { STANDINGS_QUERY } from '@feltnight/api/queries';
import { formatOrdinal } from '@feltnight/domain/common';
import { describeTableScope } from '@feltnight/domain/standings';
import { useQuery } from '@feltnight/state';
import { View } from 'react-native';
import { Avatar, Fill, HeroCard, Icon, Row, Text } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';
import { useFeaturedStandings } from '../../results/useFeaturedStandings.js';

// The longest word decides, so that none has to break on a small phone.
function getNameSize(displayName) {
  const wordLength = Math.max(...displayName.split(' ').map((word) => word.length));
  if (wordLength > 12) return 16;
  return wordLength > 8 || displayName.length > 16 ? 24 : 32;
}

function describeRank(standings, league, playerId) {
  const row = standings?.rows.find((candidate) => candidate.playerId === playerId);
  return row && `${formatOrdinal(row.rank)} ${describeTableScope(league)}`;
}

// Unlike a Badge, it wraps, because a league's name can be long.
function TitleLabel({ leagueName }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.title}>
      <Icon name="trophy" size={14} color="onPrimary" />
      <Text variant="caption" weight={700} color="onPrimary" style={styles.titleText}>
        {`${leagueName} champion`}
      </Text>
    </Row>
  );
}

/** A player's name, their rank in the season or else overall, and their titles, newest first. */
export function PlayerHero({ clubId, playerId, displayName }) {
  const styles = useStyles();
  const { league, standings } = useFeaturedStandings(clubId);
  const allTime = useQuery(STANDINGS_QUERY, { clubId, leagueId: null }).data;
  const rank = describeRank(standings, league, playerId) ?? describeRank(allTime, null, playerId);
  const titles = (allTime?.titles ?? [])
    .filter((title) => title.playerId === playerId)
    .sort((first, second) => second.endDate.localeCompare(first.endDate));
  return (
    <HeroCard style={styles.card}>
      <Row>
        <View style={styles.ring}>
          <Avatar displayName={displayName} size={64} />
        </View>
        <Fill>
          <Text role="heading" variant="display" size={getNameSize(displayName)} color="onDark">
            {displayName}
          </Text>
          {rank && (
            <Text variant="small" color="onDark">
              {rank}
            </Text>
          )}
        </Fill>
      </Row>
      {titles.length > 0 && (
        <Row gap="xs" style={styles.titles}>
          {titles.map(({ leagueId, leagueName }) => (
            <TitleLabel key={leagueId} leagueName={leagueName} />
          ))}
        </Row>
      )}
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.gold },
  titles: { flexWrap: 'wrap' },
  title: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
  titleText: { flexShrink: 1 },
}));
