import { formatDistance } from '@feltnight/domain/clubs';
import { useApi, useIsOnline, useProfile, useRequest } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, ErrorBanner, Text, useToast } from '../../../components/index.js';
import { useOwnMembership } from '../useOwnMembership.js';
import { ClubSummaryCard } from './ClubSummaryCard.js';

const STATUS_LABELS = {
  active: { label: 'Member', color: 'success', actionLabel: 'Open' },
  pending: { label: 'Request pending', color: 'warning', actionLabel: 'View' },
  removed: { label: 'Removed', color: 'danger', actionLabel: 'View' },
};

export function NearbyClubCard({ club }) {
  const api = useApi();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const profile = useProfile().data;
  const status = STATUS_LABELS[useOwnMembership(club.id).data?.status];
  const request = useRequest(() => api.joinClub({ club, displayName: profile.displayName }));

  async function joinClub() {
    const { isSuccess } = await request.execute();
    if (isSuccess) showToast(`You joined ${club.name}.`);
  }

  const action = status ? (
    <Button
      isCompact
      variant="secondary"
      label={status.actionLabel}
      aria-label={`${status.actionLabel} ${club.name}`}
      style={styles.action}
      onPress={() => navigation.navigate('Club', { clubId: club.id })}
    />
  ) : (
    <Button
      isCompact
      variant="tinted"
      label="Join"
      aria-label={`Join ${club.name}`}
      isLoading={request.isPending}
      disabled={!isOnline || !profile}
      style={styles.action}
      onPress={joinClub}
    />
  );
  return (
    <ClubSummaryCard
      clubId={club.id}
      name={club.name}
      club={club}
      trailing={action}
      footer={!status && <ErrorBanner error={request.error} />}
    >
      <Text variant="caption" weight={700} color="accent">
        {formatDistance(club.distanceKm)}
        {status && (
          <Text variant="caption" weight={700} color={status.color}>
            {` · ${status.label}`}
          </Text>
        )}
      </Text>
    </ClubSummaryCard>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 64 } });
