import {
  buildMagicLinkUrl,
  describePasswordOffer,
  MAGIC_LINK_FAILURE_MESSAGE,
  MAGIC_LINK_LIFETIME_MIN,
  parseMagicLinkToken,
} from '@feltnight/domain/accounts';
import { isConnectionError } from '@feltnight/domain/common';
import { useApi, useRequest } from '@feltnight/state';
import { Button, Stack } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { mdiCellphone, mdiMonitor } from '@mdi/js';
import { useState } from 'react';
import { Link, useLocation, useNavigate } from 'react-router';
import { Banner, ErrorBanner, Icon, showSuccess } from '../../../components/index.js';
import { APP_SCHEME } from '../../../navigation/appLinks.js';
import { AuthFrame } from '../components/AuthFrame.jsx';
import { NewPasswordPage } from './NewPasswordPage.jsx';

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

// Only a click consumes the token, so a mail scanner that opens the page leaves the link valid.
function LinkExchange({ token }) {
  const navigate = useNavigate();
  const request = useRequest(useApi().redeemMagicLink);
  const [outcome, setOutcome] = useState(null);
  // A device with a mouse is unlikely to have the phone app, so the console is its main action.
  const hasMouse = useMediaQuery('(pointer: fine)', false, { getInitialValueInEffect: false });

  function leavePage({ purpose, returnPath }) {
    navigate(purpose === 'deleteAccount' ? '/account/delete' : returnPath, { replace: true });
  }

  async function redeemLink() {
    const { isSuccess, value } = await request.execute(token);
    if (!isSuccess) return;
    if (value.purpose === 'verifyAddress') showSuccess('Your address is confirmed.');
    if (value.purpose !== 'deleteAccount' && describePasswordOffer(value)) setOutcome(value);
    else leavePage(value);
  }

  if (outcome) {
    return (
      <NewPasswordPage message={describePasswordOffer(outcome)} onDone={() => leavePage(outcome)} />
    );
  }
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
          onClick={redeemLink}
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
