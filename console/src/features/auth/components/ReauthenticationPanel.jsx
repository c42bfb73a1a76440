import { useUser } from '@feltnight/state';
import { Panel } from '../../../components/index.js';
import { MagicLinkButton } from './MagicLinkButton.jsx';
import { PasswordForm } from './PasswordForm.jsx';

/** Repeats the `useReauthenticatedRequest` of a deletion with the password, or mails a link. */
export function ReauthenticationPanel({ request, linkPurpose, returnPath }) {
  return (
    <Panel
      title="Confirm it's you"
      description="You signed in a while ago. Enter your password, or use a link."
    >
      <PasswordForm
        email={useUser().email}
        request={request}
        submitLabel="Delete for good"
        submitVariant="danger"
        onSubmit={request.execute}
      >
        <MagicLinkButton purpose={linkPurpose} returnPath={returnPath}>
          Send me a link instead
        </MagicLinkButton>
      </PasswordForm>
    </Panel>
  );
}
