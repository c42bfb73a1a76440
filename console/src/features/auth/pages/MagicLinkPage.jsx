import {
  buildMagicLinkUrl,
  describeLinkOutcome,
  describeLinkPasswordStep,
  MAGIC_LINK_FAILURE_MESSAGE,
  MAGIC_LINK_LIFETIME_MIN,
  needsNewPassword,
  parseMagicLinkToken,
} from '@feltnight/domain/accounts';
import { isConnectionError } from '@feltnight/domain/common';
import { useMagicLinkExchange } from '@feltnight/state';
import { Button, Stack } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { mdiCellphone, mdiMonitor } from '@mdi/js';
import { Link, useLocation, useNavigate } from 'react-router';
import { Banner, ErrorBanner, Icon, showSuccess } from '../../../components/index.js';
import { APP_SCHEME } from '../../../navigation/appLinks.js';
import { AuthFrame } from '../components/AuthFrame.jsx';
import { PasswordForm } from '../components/PasswordForm.jsx';

function RefusedLink({ message }) {
  return (
    <AuthFrame
      title="That link didn't work"
      message={`A link works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes.`}
    >
      <Banner tone="danger">{message}</Banner>
      <Button component={Link} to="/" replace>
        Go to Feltnight
      </Button>
    </AuthFrame>
  );
}

function PasswordStep({ exchange }) {
  const { passwordStep } = exchange;
  const { title, message, submitLabel, switchLabel } = describeLinkPasswordStep(passwordStep);
  return (
    <AuthFrame title={title} message={message} error={exchange.error}>
      <PasswordForm
        key={title}
        email={passwordStep.email}
        isNew={passwordStep.isNew}
        request={exchange}
        submitLabel={submitLabel}
        onSubmit={passwordStep.submitPassword}
      >
        <Button variant="subtle" onClick={passwordStep.switchChoice}>
          {switchLabel}
        </Button>
      </PasswordForm>
    </AuthFrame>
  );
}

function selectNextPath(outcome) {
  if (outcome.purpose === 'deleteAccount') return '/account/delete';
  if (!needsNewPassword(outcome)) return outcome.returnPath;
  return `/account/password?${new URLSearchParams({ next: outcome.returnPath })}`;
}

// Only a click consumes the token, so a mail scanner that opens the page leaves the link valid.
function LinkExchange({ token }) {
  const navigate = useNavigate();
  const request = useMagicLinkExchange(token, (outcome) => {
    const confirmation = describeLinkOutcome(outcome);
    if (confirmation) showSuccess(confirmation);
    navigate(selectNextPath(outcome), { replace: true });
  });
  // A device with a mouse is unlikely to have the phone app, so the console is its main action.
  const hasMouse = useMediaQuery('(pointer: fine)', false, { getInitialValueInEffect: false });

  if (request.passwordStep) return <PasswordStep exchange={request} />;
  if (request.error?.userMessage && !isConnectionError(request.error)) {
    return <RefusedLink message={request.error.userMessage} />;
  }
  return (
    <AuthFrame
      title="Where to?"
      message="Players use the app on their phone. Organisers run the club from the console."
      error={request.error}
    >
      <Stack gap="sm">
        <Button
          component="a"
          variant={hasMouse ? 'default' : 'filled'}
          href={buildMagicLinkUrl(APP_SCHEME, token)}
          leftSection={<Icon path={mdiCellphone} />}
        >
          Continue in the app
        </Button>
        <Button
          variant={hasMouse ? 'filled' : 'default'}
          leftSection={<Icon path={mdiMonitor} />}
          loading={request.isPending}
          onClick={request.execute}
        >
          Continue in the console
        </Button>
        <ErrorBanner error={request.error} />
      </Stack>
    </AuthFrame>
  );
}

export function MagicLinkPage() {
  const { pathname, hash } = useLocation();
  const token = parseMagicLinkToken(pathname + hash);
  if (!token) return <RefusedLink message={MAGIC_LINK_FAILURE_MESSAGE} />;
  return <LinkExchange key={token} token={token} />;
}
