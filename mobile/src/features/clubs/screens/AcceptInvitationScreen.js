import { ACCEPT_INVITATION } from '@feltnight/api/operations';
import { useApi, useInvitation, useRequest } from '@feltnight/state';
import { useEffect, useEffectEvent, useState } from 'react';
import { Screen, ScreenHeader } from '../../../components/index.js';
import { usePendingInvitation } from '../../auth/pendingInvitation.js';
import { ClubInvitation, ClubLookupState } from '../components/InvitationPreview.js';
import { useOwnMembership } from '../useOwnMembership.js';

function InvitationAcceptance({ invitationId, club, navigation }) {
  const api = useApi();
  const { acceptedId, setAcceptedId } = usePendingInvitation();
  const isMember = useOwnMembership(club.id).data?.status === 'active';
  const [isRequested, setIsRequested] = useState(false);
  const request = useRequest(() => {
    setIsRequested(true);
    return api.executeOperation(ACCEPT_INVITATION, { invitationId });
  });

  const acceptAfterSignIn = useEffectEvent(() => {
    if (acceptedId !== invitationId) return;
    setAcceptedId(null);
    request.execute();
  });
  useEffect(() => {
    acceptAfterSignIn();
  }, []);

  // The membership decides, not the response, which can come first or get lost.
  useEffect(() => {
    if (isRequested && isMember) navigation.replace('Club', { clubId: club.id });
  }, [isRequested, isMember, navigation, club.id]);

  return (
    <ClubInvitation
      club={club}
      policy="With this link you join straight away."
      buttonLabel={isMember && !isRequested ? 'Open club' : 'Join club'}
      request={{ ...request, isPending: request.isPending || (isRequested && !request.error) }}
    />
  );
}

function InvitationLookup({ invitationId, navigation }) {
  return (
    <ClubLookupState
      lookup={useInvitation(invitationId)}
      onEnterCode={() => navigation.replace('JoinClub')}
    >
      {(club) => (
        <InvitationAcceptance invitationId={invitationId} club={club} navigation={navigation} />
      )}
    </ClubLookupState>
  );
}

/** The screen of a link that needs no approval. It joins only after a tap, here or at sign-in. */
export function AcceptInvitationScreen({ navigation, route }) {
  const { invitationId } = route.params;
  return (
    <Screen>
      <ScreenHeader title="Invitation" />
      <InvitationLookup key={invitationId} invitationId={invitationId} navigation={navigation} />
    </Screen>
  );
}
