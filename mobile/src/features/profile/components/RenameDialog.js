import { profileNameSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Dialog, ErrorBanner, useToast } from '../../../components/index.js';
import { NameField } from '../../auth/components/AccountFields.js';

export function RenameDialog({ displayName, onClose }) {
  const request = useRequest(useApi().updateDisplayName);
  const showToast = useToast();
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: { displayName },
    resolver: yupResolver(profileNameSchema),
  });

  function reportSuccess() {
    showToast('Name saved.');
    onClose();
  }

  const submitForm = handleSubmit(async (fields) => {
    if ((await request.execute(fields)).isSuccess) reportSuccess();
  });

  // An unconfirmed rename settles when the profile holds the typed name.
  const isUnconfirmed = Boolean(request.error?.isUnconfirmed);
  const settleRename = useEffectEvent(() => {
    if (displayName === getValues('displayName').trim()) reportSuccess();
  });
  useEffect(() => {
    if (isUnconfirmed) settleRename();
  }, [isUnconfirmed, displayName]);

  return (
    <Dialog
      icon="account-edit"
      title="Change your name"
      message="A new name reaches all your clubs, past results too."
      onClose={onClose}
    >
      <NameField control={control} autoFocus enterKeyHint="done" onSubmitEditing={submitForm} />
      <ErrorBanner error={request.error} />
      <Button label="Save" isLoading={request.isPending} onPress={submitForm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
