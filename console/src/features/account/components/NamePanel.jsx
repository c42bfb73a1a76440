import { profileNameSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import {
  ErrorBanner,
  Panel,
  showSuccess,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { NameField } from '../../auth/components/AccountFields.jsx';

export function NamePanel({ displayName }) {
  const request = useRequest(useApi().updateDisplayName);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { displayName },
    resolver: yupResolver(profileNameSchema),
  });
  useUnsavedChangesGuard(formState.isDirty);

  async function saveName(fields) {
    if (!(await request.execute(fields)).isSuccess) return;
    reset(fields);
    showSuccess('Name saved.');
  }

  return (
    <Panel title="Display name" description="A new name reaches all your clubs, past results too.">
      <Stack component="form" gap="sm" onSubmit={handleSubmit(saveName)}>
        <NameField control={control} />
        <ErrorBanner error={request.error} />
        <Button type="submit" ml="auto" disabled={!formState.isDirty} loading={request.isPending}>
          Save name
        </Button>
      </Stack>
    </Panel>
  );
}
