import { profileNameSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Button, Dialog, ErrorBanner, useToast } from '../../../components/index.js';
import { NameField } from '../../auth/components/AccountFields.js';

export function RenameDialog({ displayName, onClose }) {
  const request = useRequest(useApi().updateDisplayName);
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName },
    resolver: yupResolver(profileNameSchema),
  });
  const submitForm = handleSubmit(async (fields) => {
    if (!(await request.execute(fields)).isSuccess) return;
    showToast('Name saved.');
    onClose();
  });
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
