import { useProfile, useUser } from '@feltnight/state';
import { Button, Group, SegmentedControl, Stack, Text, useMantineColorScheme } from '@mantine/core';
import { mdiCheckDecagram, mdiLogout } from '@mdi/js';
import { Link } from 'react-router';
import { Avatar, Badge, CenteredPage, Icon, PageHeader, Panel } from '../../../components/index.js';
import { MagicLinkButton } from '../../auth/components/MagicLinkButton.jsx';
import { useConfirmedSignOut } from '../../auth/signOutHooks.js';
import { NamePanel } from '../components/NamePanel.jsx';

const THEME_OPTIONS = [
  { value: 'auto', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function IdentityPanel({ displayName }) {
  const { email, isEmailVerified } = useUser();
  return (
    <Panel>
      <Group wrap="nowrap">
        <Avatar displayName={displayName} size={64} />
        <Stack gap={2} miw={0} align="flex-start" style={{ overflowWrap: 'anywhere' }}>
          <Text fz={20} fw={800} lh={1.25}>
            {displayName}
          </Text>
          <Text size="sm" c="dimmed">
            {email}
          </Text>
          {isEmailVerified ? (
            <Badge tone="success" leftSection={<Icon path={mdiCheckDecagram} size={14} />}>
              Address confirmed
            </Badge>
          ) : (
            <Badge tone="warning">Address not confirmed</Badge>
          )}
        </Stack>
      </Group>
      <Group gap="xs" mt="md">
        {!isEmailVerified && (
          <MagicLinkButton purpose="verifyAddress">Confirm address</MagicLinkButton>
        )}
        <MagicLinkButton purpose="resetPassword">Change password</MagicLinkButton>
      </Group>
    </Panel>
  );
}

function ThemePanel() {
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return (
    <Panel title="Theme" description="Applies to this browser.">
      <SegmentedControl
        fullWidth
        size="md"
        aria-label="Theme"
        data={THEME_OPTIONS}
        value={colorScheme}
        onChange={setColorScheme}
      />
    </Panel>
  );
}

export function AccountPage() {
  const { displayName } = useProfile().data;
  const signOut = useConfirmedSignOut();
  return (
    <CenteredPage width={620}>
      <div>
        <PageHeader title="Account" backPath="/">
          <Button variant="default" leftSection={<Icon path={mdiLogout} />} onClick={signOut}>
            Sign out
          </Button>
        </PageHeader>
        <Stack gap="sm">
          <IdentityPanel displayName={displayName} />
          <NamePanel displayName={displayName} />
          <ThemePanel />
          <Panel>
            <Group justify="space-between" gap="sm">
              <Text size="sm" c="dimmed">
                Erase your name, e-mail address and sign-in for good.
              </Text>
              <Button component={Link} to="/account/delete" variant="danger">
                Delete account
              </Button>
            </Group>
          </Panel>
        </Stack>
      </div>
    </CenteredPage>
  );
}
