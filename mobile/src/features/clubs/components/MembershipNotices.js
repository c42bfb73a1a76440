import { DISMISS_MEMBERSHIP_NOTICE } from '@feltnight/api/operations';
import {
  describeDeclinedRequest,
  describeRemoval,
  hasMembershipNotice,
} from '@feltnight/domain/clubs';
import { useApi, useMemberships, useRequest } from '@feltnight/state';
import { Button, ErrorBanner, Text } from '../../../components/index.js';
import { ClubSummaryCard } from './ClubSummaryCard.js';

const NOTICES = {
  declined: { label: 'Request declined', describeNotice: describeDeclinedRequest },
  removed: { label: "You're no longer a member", describeNotice: describeRemoval },
};

function MembershipNotice({ membership: { clubId, clubName, status } }) {
  const api = useApi();
  const request = useRequest(() => api.executeOperation(DISMISS_MEMBERSHIP_NOTICE, { clubId }));
  const { label, describeNotice } = NOTICES[status];
  return (
    <ClubSummaryCard
      clubId={clubId}
      name={clubName}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label="Dismiss"
          aria-label={`Dismiss the notice from ${clubName}`}
          isLoading={request.isPending}
          onPress={() => request.execute()}
        />
      }
      footer={
        <>
          <Text variant="small" color="textSecondary">
            {describeNotice(clubName)}
          </Text>
          <ErrorBanner error={request.error} />
        </>
      }
    >
      <Text variant="caption" weight={600} color="danger">
        {label}
      </Text>
    </ClubSummaryCard>
  );
}

/** A card for each declined request and removal, until the user dismisses it. */
export function MembershipNotices() {
  return (useMemberships().data ?? [])
    .filter(hasMembershipNotice)
    .map((membership) => <MembershipNotice key={membership.id} membership={membership} />);
}
