import { setPasswordSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Button, Dialog, ErrorBanner, useToast } from '../../../components/index.js';
import { PasswordField } from './AccountFields.js';

export function NewPasswordDialog({ message, onClose }) {
  const request = useRequest(useApi().setPassword);
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(setPasswordSchema),
  });
  const submitForm = handleSubmit(async (fields) => {
    if (!(await request.execute(fields)).isSuccess) return;
    showToast('Password saved.');
    onClose();
  });
  return (
    <Dialog icon="lock-reset" title="Choose a new password" message={message} onClose={onClose}>
      <PasswordField control={control} label="New password" isNew onSubmitEditing={submitForm} />
      <ErrorBanner error={request.error} />
      <Button label="Save password" isLoading={request.isPending} onPress={submitForm} />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
