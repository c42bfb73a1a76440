import { formatCount } from '@feltnight/domain';
import { useQuery, useUnreadLabel } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, Card, ClubEmblem, Fill, Icon, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { ClubRankBadge } from '../../results/components/ClubRankBadge.js';

export function ClubCard({ membership: { clubId, clubName } }) {
  const navigation = useNavigation();
  const club = useQuery('club', { clubId }).data;
  const unreadLabel = useUnreadLabel(clubId);
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Club', { clubId })}>
      <ClubEmblem clubId={clubId} />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {club?.name ?? clubName}
        </Text>
        {club && (
          <Text variant="caption" numberOfLines={2}>
            {club.town} · {formatCount(club.memberCount, 'member')}
          </Text>
        )}
        {unreadLabel && (
          <Row style={styles.unread}>
            <Badge tone="primary" icon="forum" label={`${unreadLabel} unread`} />
          </Row>
        )}
      </Fill>
      <Row gap="xs">
        <ClubRankBadge clubId={clubId} />
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  unread: { marginTop: spacing.xs },
});
