import { createAccountSchema, signInSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Anchor, Button, Divider, Stack, Tabs, Text } from '@mantine/core';
import { mdiEmailFastOutline } from '@mdi/js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Link, useLocation } from 'react-router';
import { ErrorBanner, Icon } from '../../../components/index.js';
import { isAppPath } from '../../../navigation/appLinks.js';
import { OpenInAppButton } from '../../../navigation/OpenInAppButton.jsx';
import { EmailField, NameField, PasswordField } from '../components/AccountFields.jsx';
import { AuthFrame } from '../components/AuthFrame.jsx';
import classes from '../components/AuthFrame.module.css';
import { RequestLinkPage } from './RequestLinkPage.jsx';

/** Offers the app to a player who followed a shared link. Renders nothing on other paths. */
function PlayerNotice() {
  const { pathname } = useLocation();
  if (!isAppPath(pathname)) return null;
  return (
    <Stack gap="xs">
      <Text ta="center">Here to play? Register and follow the clock in the app.</Text>
      <OpenInAppButton pathname={pathname} />
      <Divider mt="xs" label="Organisers sign in here" />
    </Stack>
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

export function SignInPage() {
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
      <Tabs
        variant="pills"
        value={mode}
        onChange={changeMode}
        classNames={{ list: classes.tabs, tab: classes.tab }}
      >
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
