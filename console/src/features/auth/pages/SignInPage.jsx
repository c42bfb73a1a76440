import { createAccountSchema, signInSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Anchor, Button, Stack, Tabs, Text } from '@mantine/core';
import { mdiCellphone, mdiEmailFastOutline } from '@mdi/js';
import { lazy, Suspense, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Link, useLocation } from 'react-router';
import { Banner, ErrorBanner, Icon } from '../../../components/index.js';
import { isAppPath } from '../../../navigation/appLinks.js';
import { useIsPhone } from '../../../navigation/useIsPhone.js';
import { EmailField, NameField, PasswordField } from '../components/AccountFields.jsx';
import { AuthFrame } from '../components/AuthFrame.jsx';
import { RequestLinkPage } from './RequestLinkPage.jsx';

// Loaded on demand, to keep the QR code library out of the console's first download.
const SharedLinkPage = lazy(async () => ({
  default: (await import('./SharedLinkPage.jsx')).SharedLinkPage,
}));

/** Tells a player who followed a shared link on a computer where it leads. */
function PlayerNotice() {
  if (!isAppPath(useLocation().pathname)) return null;
  return (
    <Banner icon={mdiCellphone}>
      Here to play? Open this link on your phone, in the Feltnight app.
    </Banner>
  );
}

// The links open a new tab, so that the form keeps what was typed.
function ConsentNotice() {
  const linkProps = { component: Link, target: '_blank', inherit: true, underline: 'always' };
  return (
    <Text size="xs" c="dimmed" ta="center">
      By continuing you accept the{' '}
      <Anchor to="/terms" {...linkProps}>
        terms
      </Anchor>{' '}
      and the{' '}
      <Anchor to="/privacy" {...linkProps}>
        privacy policy
      </Anchor>
      .
    </Text>
  );
}

function SignInForm() {
  const api = useApi();
  const [mode, setMode] = useState('signIn');
  const [linkPurpose, setLinkPurpose] = useState(null);
  const isNewAccount = mode === 'createAccount';
  const request = useRequest(isNewAccount ? api.createAccount : api.signIn);
  const { control, getValues, handleSubmit, reset } = useForm({
    defaultValues: { displayName: '', email: '', password: '' },
    resolver: yupResolver(isNewAccount ? createAccountSchema : signInSchema),
  });

  function changeMode(nextMode) {
    setMode(nextMode);
    reset(getValues());
    request.clearError();
  }

  if (linkPurpose) {
    return (
      <RequestLinkPage
        purpose={linkPurpose}
        email={getValues('email')}
        onBack={() => setLinkPurpose(null)}
      />
    );
  }
  return (
    <AuthFrame
      title="Organiser console"
      message="Plan your tournaments, run the clock and keep the standings."
      error={request.error}
    >
      <PlayerNotice />
      <Tabs variant="pills" value={mode} onChange={changeMode}>
        <Tabs.List>
          <Tabs.Tab value="signIn">Sign in</Tabs.Tab>
          <Tabs.Tab value="createAccount">Create account</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value={mode} pt="md">
          <Stack
            component="form"
            gap="sm"
            noValidate
            onSubmit={handleSubmit((fields) => request.execute(fields))}
          >
            {isNewAccount && <NameField control={control} />}
            <EmailField control={control} />
            <PasswordField control={control} isNew={isNewAccount} />
            <ErrorBanner error={request.error} />
            <Button type="submit" mt={4} loading={request.isPending}>
              {isNewAccount ? 'Create account' : 'Sign in'}
            </Button>
            <Button
              variant="default"
              leftSection={<Icon path={mdiEmailFastOutline} />}
              onClick={() => setLinkPurpose('signIn')}
            >
              Send me a link instead
            </Button>
            {isNewAccount ? (
              <ConsentNotice />
            ) : (
              <Button variant="subtle" onClick={() => setLinkPurpose('resetPassword')}>
                Forgot your password?
              </Button>
            )}
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </AuthFrame>
  );
}

/** On a phone, a link that the app can open leads with the app, and offers sign-in second. */
export function SignInPage() {
  const { pathname } = useLocation();
  const isPhone = useIsPhone();
  const [isOrganiser, setIsOrganiser] = useState(false);
  if (isOrganiser || !isPhone || !isAppPath(pathname)) return <SignInForm />;
  return (
    <Suspense>
      <SharedLinkPage pathname={pathname} onSignIn={() => setIsOrganiser(true)} />
    </Suspense>
  );
}
