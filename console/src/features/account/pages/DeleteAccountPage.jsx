import {
  ACCOUNT_DELETION_EFFECTS,
  buildAccountDeletionConfirmation,
} from '@feltnight/domain/accounts';
import { useApi, useReauthenticatedRequest, useUser } from '@feltnight/state';
import { Button, Stack } from '@mantine/core';
import { mdiAccountOff, mdiCrown, mdiExitRun, mdiHistory } from '@mdi/js';
import {
  CenteredPage,
  ErrorBanner,
  PageHeader,
  requestConfirmation,
  showSuccess,
} from '../../../components/index.js';
import { EffectsPanel } from '../../auth/components/EffectsPanel.jsx';
import { ReauthenticationPanel } from '../../auth/components/ReauthenticationPanel.jsx';
import { useSignOutAndClearQueue } from '../../auth/signOutHooks.js';

const EFFECT_ICONS = {
  account: mdiAccountOff,
  clubs: mdiExitRun,
  history: mdiHistory,
  organiser: mdiCrown,
};

const EFFECTS = Object.entries(ACCOUNT_DELETION_EFFECTS).map(([name, text]) => ({
  icon: EFFECT_ICONS[name],
  text,
}));

export function DeleteAccountPage() {
  const { email } = useUser();
  const signOut = useSignOutAndClearQueue();
  const api = useApi();
  const deletion = useReauthenticatedRequest(async () => {
    await api.deleteAccount();
    await signOut();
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
          <EffectsPanel effects={EFFECTS} />
          {deletion.needsReauthentication ? (
            <ReauthenticationPanel request={deletion} linkPurpose="deleteAccount" />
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
