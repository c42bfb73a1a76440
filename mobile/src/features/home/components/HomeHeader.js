import { formatDate } from '@feltnight/domain/common';
import { useProfile, useServerTime } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, Fill, Row, Text, Touchable } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';

function getGreeting(nowMs) {
  const hour = new Date(nowMs).getHours();
  if (hour >= 5 && hour < 12) return 'Morning';
  return hour >= 12 && hour < 17 ? 'Afternoon' : 'Evening';
}

export function HomeHeader({ isNewUser }) {
  const navigation = useNavigation();
  const nowMs = useServerTime();
  const displayName = useProfile().data?.displayName;
  const greeting = isNewUser ? 'Welcome' : getGreeting(nowMs);
  return (
    <Row style={styles.header}>
      <Fill>
        <Text variant="caption">{formatDate(nowMs, 'weekdayDate')}</Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {displayName ? `${greeting}, ${displayName.split(' ')[0]}` : greeting}
        </Text>
      </Fill>
      {displayName && (
        <Touchable aria-label="Your profile" onPress={() => navigation.navigate('Profile')}>
          <Avatar displayName={displayName} size={sizes.touchTarget} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
});
