import {
  ACCOUNT_DELETION_EFFECTS,
  buildAccountDeletionConfirmation,
  reauthenticationSchema,
} from '@feltnight/domain/accounts';
import { useAccountDeletion, useUser } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiAccountOff, mdiCrown, mdiExitRun, mdiHistory } from '@mdi/js';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import {
  CenteredPage,
  ErrorBanner,
  Icon,
  PageHeader,
  Panel,
  requestConfirmation,
  showSuccess,
} from '../../../components/index.js';
import { PasswordField } from '../../auth/components/AccountFields.jsx';
import { useSignOutAndClearQueue } from '../../auth/signOutHooks.js';
import { MagicLinkButton } from '../components/MagicLinkButton.jsx';

const EFFECT_ICONS = {
  account: mdiAccountOff,
  clubs: mdiExitRun,
  history: mdiHistory,
  organiser: mdiCrown,
};

function ReauthenticationPanel({ deletion }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(reauthenticationSchema),
  });
  return (
    <Panel
      title="Confirm it's you"
      description="You signed in a while ago. Enter your password, or use a link."
    >
      <Stack
        component="form"
        gap="sm"
        onSubmit={handleSubmit((fields) => deletion.execute(fields))}
      >
        <PasswordField control={control} autoFocus />
        <ErrorBanner error={deletion.error} />
        <Button type="submit" variant="danger" loading={deletion.isPending}>
          Delete for good
        </Button>
        <MagicLinkButton purpose="deleteAccount">Send me a link instead</MagicLinkButton>
      </Stack>
    </Panel>
  );
}

export function DeleteAccountPage() {
  const { email } = useUser();
  const navigate = useNavigate();
  const signOut = useSignOutAndClearQueue();
  const deletion = useAccountDeletion(async () => {
    await signOut();
    navigate('/', { replace: true });
    showSuccess('Your account has been deleted.');
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation(buildAccountDeletionConfirmation(email));
    if (isConfirmed) await deletion.execute();
  }

  return (
    <CenteredPage width={620} isOffline={deletion.error?.code === 'offline'}>
      <div>
        <PageHeader title="Delete account" backPath="/account" />
        <Stack gap="sm">
          <Panel title="What happens">
            <Stack gap="sm">
              {Object.entries(ACCOUNT_DELETION_EFFECTS).map(([name, text]) => (
                <Group key={name} gap="sm" wrap="nowrap">
                  <Icon path={EFFECT_ICONS[name]} size={22} color="accent" />
                  <Text>{text}</Text>
                </Group>
              ))}
            </Stack>
          </Panel>
          {deletion.needsReauthentication ? (
            <ReauthenticationPanel deletion={deletion} />
          ) : (
            <>
              <ErrorBanner error={deletion.error} />
              <Button variant="danger" loading={deletion.isPending} onClick={confirmDeletion}>
                Delete my account
              </Button>
            </>
          )}
        </Stack>
      </div>
    </CenteredPage>
  );
}
