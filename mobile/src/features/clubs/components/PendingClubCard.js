import { Button, Card, ClubEmblem, Fill, Icon, Row, Text } from '../../../components/index.js';
import { useCancelJoinRequest } from '../useCancelJoinRequest.js';

export function PendingClubCard({ membership }) {
  const { cancelJoinRequest, isCancelling } = useCancelJoinRequest(membership);
  return (
    <Card>
      <Row>
        <ClubEmblem clubId={membership.clubId} />
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {membership.clubName}
          </Text>
          <Row gap="xs">
            <Icon name="timer-sand" size={14} color="warning" />
            <Fill>
              <Text variant="caption" weight={600} color="warning">
                Request pending
              </Text>
            </Fill>
          </Row>
        </Fill>
        <Button
          isCompact
          variant="secondary"
          label="Cancel"
          aria-label={`Cancel request to join ${membership.clubName}`}
          isLoading={isCancelling}
          onPress={cancelJoinRequest}
        />
      </Row>
    </Card>
  );
}
