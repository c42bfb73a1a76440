import { profileNameSchema } from '@feltnight/domain/accounts';
import { useApi, useProfile, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { ErrorBanner, PendingQueryPage } from '../../../components/index.js';
import { NameField } from '../components/AccountFields.jsx';
import { AuthFrame } from '../components/AuthFrame.jsx';
import { useConfirmedSignOut } from '../signOutHooks.js';

function SignOutButton() {
  return (
    <Button variant="subtle" onClick={useConfirmedSignOut()}>
      Sign out
    </Button>
  );
}

/** Asks a signed-in user who has no profile for a display name. */
export function ChooseNamePage() {
  const request = useRequest(useApi().createProfile);
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: '' },
    resolver: yupResolver(profileNameSchema),
  });
  return (
    <AuthFrame
      title="What should we call you?"
      message="Your clubs see this name in seating, results and chat."
      error={request.error}
    >
      <Stack component="form" gap="sm" onSubmit={handleSubmit((fields) => request.execute(fields))}>
        <NameField control={control} autoFocus />
        <ErrorBanner error={request.error} />
        <Button type="submit" mt={4} loading={request.isPending}>
          Continue
        </Button>
        <SignOutButton />
      </Stack>
    </AuthFrame>
  );
}

export function ProfileLoadingPage() {
  return (
    <PendingQueryPage query={useProfile()}>
      <SignOutButton />
    </PendingQueryPage>
  );
}
