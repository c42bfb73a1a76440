import { describeDeclinedRequest, describeRemoval } from '@feltnight/domain/clubs';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, QueryState, ScreenContent } from '../../../components/index.js';
import { useCancelJoinRequest } from '../useCancelJoinRequest.js';
import { useOwnMembership } from '../useOwnMembership.js';

const NON_MEMBER_TEXTS = {
  title: 'Members only',
  message: "You're not a member of this club. Ask one of its players for the join code.",
};

function PendingState({ membership, onExit }) {
  const { cancelJoinRequest, isCancelling } = useCancelJoinRequest(membership);

  async function handleCancel() {
    if (await cancelJoinRequest()) onExit();
  }

  return (
    <EmptyState
      icon="timer-sand"
      title="Request pending"
      message={`You'll get your seat at ${membership.clubName} as soon as an organiser approves you.`}
    >
      <Button label="Back to Home" onPress={onExit} />
      <Button
        label="Cancel request"
        variant="secondary"
        isLoading={isCancelling}
        onPress={handleCancel}
      />
    </EmptyState>
  );
}

function NoAccessState({ membership }) {
  const navigation = useNavigation();
  const openHome = () => navigation.popTo('Main', { screen: 'Home' });

  if (membership?.status === 'pending') {
    return <PendingState membership={membership} onExit={openHome} />;
  }
  if (membership?.status === 'removed') {
    return (
      <EmptyState
        icon="account-off"
        title="You're no longer a member"
        message={describeRemoval(membership.clubName)}
      >
        <Button label="Back to Home" onPress={openHome} />
      </EmptyState>
    );
  }
  const texts =
    membership?.status === 'declined'
      ? { title: 'Request declined', message: describeDeclinedRequest(membership.clubName) }
      : NON_MEMBER_TEXTS;
  return (
    <EmptyState icon="lock" {...texts}>
      <Button
        label="Enter a code"
        icon="key-variant"
        onPress={() => navigation.replace('JoinClub')}
      />
      <Button label="Back to Home" variant="secondary" onPress={openHome} />
    </EmptyState>
  );
}

/** Renders `children` for an active member of `clubId`, and the reason for anyone else. */
export function MembershipGate({ clubId, children }) {
  return (
    <QueryState query={useOwnMembership(clubId)} skeletonRows={[160, 96, 96]}>
      {(membership) =>
        membership?.status === 'active' ? (
          children
        ) : (
          <ScreenContent>
            <NoAccessState membership={membership} />
          </ScreenContent>
        )
      }
    </QueryState>
  );
}
