import { CLUB_QUERY } from '@feltnight/api/queries';
import { useQuery, useUnreadLabel } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Row } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { ClubSummaryCard } from '../../clubs/components/ClubSummaryCard.js';
import { ChampionCelebration } from '../../results/components/ChampionCelebration.js';
import { ClubRankBadge } from '../../results/components/ClubRankBadge.js';
import { useLatestLeagues } from '../../results/useLatestLeagues.js';

export function ClubCard({ membership: { clubId, clubName } }) {
  const navigation = useNavigation();
  const club = useQuery(CLUB_QUERY, { clubId }).data;
  const unreadLabel = useUnreadLabel(clubId);
  const leagues = useLatestLeagues(clubId);
  return (
    <>
      <ClubSummaryCard
        clubId={clubId}
        name={club?.name ?? clubName}
        club={club}
        trailing={
          <Row gap="xs">
            <ClubRankBadge clubId={clubId} />
            <Icon name="chevron-right" color="textSecondary" />
          </Row>
        }
        onPress={() => navigation.navigate('Club', { clubId })}
      >
        {unreadLabel && (
          <Row style={styles.unread}>
            <Badge tone="primary" icon="forum" label={`${unreadLabel} unread`} />
          </Row>
        )}
      </ClubSummaryCard>
      <ChampionCelebration leagues={leagues} />
    </>
  );
}

const styles = StyleSheet.create({ unread: { marginTop: spacing.xs } });
