import { buildInvitationPath } from '@feltnight/domain/clubs';
import { useInvitation } from '@feltnight/state';
import { mdiKeyRemove } from '@mdi/js';
import { useParams } from 'react-router';
import { MessagePage } from '../../../components/index.js';
import { AppLandingPage } from '../../auth/pages/AppLandingPage.jsx';

/** The web page behind an invitation that needs no approval. It does not wait for the look-up. */
export function InvitePage() {
  const { invitationId } = useParams();
  const { club, isRefused, error } = useInvitation(invitationId);
  if (isRefused) {
    return (
      <MessagePage
        icon={mdiKeyRemove}
        title="This invitation didn't work"
        message={error.userMessage}
      />
    );
  }
  return (
    <AppLandingPage
      title="There's a seat for you"
      message={`You've been invited to ${club?.name ?? 'a home poker club'}.`}
      pathname={buildInvitationPath(invitationId)}
    />
  );
}
