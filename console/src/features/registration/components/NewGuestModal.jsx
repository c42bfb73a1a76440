import { CREATE_GUEST, REGISTER_PLAYER } from '@feltnight/api/operations';
import { displayNameSchema } from '@feltnight/domain/common';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Modal, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { DialogActions, ErrorBanner, FormField, showSuccess } from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';

const guestFormSchema = object({ displayName: displayNameSchema });

/** Creates a guest and registers them. A retry reuses `guestId`, so it adds no second guest. */
export function NewGuestModal({ tournament: { id: tournamentId, clubId }, onClose }) {
  const api = useApi();
  const guestId = useDocumentId();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(guestFormSchema),
    defaultValues: { displayName: '' },
  });
  const request = useRequest(async ({ displayName }) => {
    await api.executeOperation(CREATE_GUEST, { clubId, guestId, displayName });
    await api.executeOperation(REGISTER_PLAYER, { clubId, tournamentId, playerId: guestId });
  });

  async function submitGuest(values) {
    const { isSuccess } = await request.execute(values);
    if (!isSuccess) return;
    showSuccess(`${values.displayName} is registered.`);
    onClose();
  }

  return (
    <Modal opened title="Register a new guest" onClose={onClose}>
      <Stack component="form" noValidate onSubmit={handleSubmit(submitGuest)}>
        <FormField
          control={control}
          name="displayName"
          label="Guest's name"
          description="A guest needs no account, and counts in results and standings."
          autoComplete="off"
          data-autofocus
        />
        <ErrorBanner error={request.error} />
        <DialogActions onCancel={onClose}>
          <Button type="submit" loading={request.isPending}>
            Register guest
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}
