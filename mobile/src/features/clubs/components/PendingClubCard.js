import { Button, Fill, Icon, Row, Text } from '../../../components/index.js';
import { useCancelJoinRequest } from '../useCancelJoinRequest.js';
import { ClubSummaryCard } from './ClubSummaryCard.js';

export function PendingClubCard({ membership }) {
  const { cancelJoinRequest, isCancelling } = useCancelJoinRequest(membership);
  return (
    <ClubSummaryCard
      clubId={membership.clubId}
      name={membership.clubName}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label="Cancel"
          aria-label={`Cancel request to join ${membership.clubName}`}
          isLoading={isCancelling}
          onPress={cancelJoinRequest}
        />
      }
    >
      <Row gap="xs">
        <Icon name="timer-sand" size={14} color="warning" />
        <Fill>
          <Text variant="caption" weight={600} color="warning">
            Request pending
          </Text>
        </Fill>
      </Row>
    </ClubSummaryCard>
  );
}
