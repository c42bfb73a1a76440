import { CREATE_GUEST, REGISTER_PLAYER } from '@feltnight/api/operations';
import { guestFormSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Modal, Stack } from '@mantine/core';
import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  FormField,
  showSuccess,
} from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { useFormRequest } from '../../../hooks/useFormRequest.jsx';
import { useNamesakeWarning } from '../../../hooks/useNamesakeWarning.js';

/** Creates a guest and registers them. A retry reuses `guestId`, so it adds no second guest. */
export function NewGuestModal({ tournament: { id: tournamentId, clubId }, onClose }) {
  const api = useApi();
  const guestId = useDocumentId();
  const form = useForm({
    resolver: yupResolver(guestFormSchema),
    defaultValues: { displayName: '' },
  });
  const { control, handleSubmit } = form;
  const displayName = useWatch({ control, name: 'displayName' });
  const warning = useNamesakeWarning({ clubId, playerId: guestId, displayName });
  const registration = useRequest(async (input) => {
    await api.executeOperation(CREATE_GUEST, { clubId, guestId, ...input });
    await api.executeOperation(REGISTER_PLAYER, { clubId, tournamentId, playerId: guestId });
  });
  const request = useFormRequest(registration, {
    form,
    schema: guestFormSchema,
    storedValues: null,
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
        {warning && (
          <Banner tone="warning">{warning} Pick them from the list, or add an initial.</Banner>
        )}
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
