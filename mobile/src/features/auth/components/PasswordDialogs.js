import {
  describeLinkPasswordStep,
  NEW_PASSWORD_TEXTS,
  reauthenticationSchema,
  setPasswordSchema,
} from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Button, Dialog, ErrorBanner, useToast } from '../../../components/index.js';
import { PasswordField } from './AccountFields.js';

function PasswordForm({ isNew, request, submitLabel, onSubmit }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(isNew ? setPasswordSchema : reauthenticationSchema),
  });
  const submitForm = handleSubmit((fields) => onSubmit(fields));
  return (
    <>
      <PasswordField
        control={control}
        label={isNew ? 'New password' : 'Password'}
        isNew={isNew}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={request.error} />
      <Button label={submitLabel} isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}

export function NewPasswordDialog({ onClose }) {
  const request = useRequest(useApi().setPassword);
  const showToast = useToast();
  const { title, message, confirmation } = NEW_PASSWORD_TEXTS;

  async function savePassword(fields) {
    if (!(await request.execute(fields)).isSuccess) return;
    showToast(confirmation);
    onClose();
  }

  return (
    <Dialog icon="lock-reset" title={title} message={message} onClose={onClose}>
      <PasswordForm isNew request={request} submitLabel="Save password" onSubmit={savePassword} />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

/** The `passwordStep` of a `useMagicLinkExchange`. */
export function LinkPasswordDialog({ exchange, onClose }) {
  const { passwordStep } = exchange;
  const { title, message, submitLabel, switchLabel } = describeLinkPasswordStep(passwordStep);
  return (
    <Dialog icon="shield-lock" title={title} message={message} onClose={onClose}>
      <PasswordForm
        key={title}
        isNew={passwordStep.isNew}
        request={exchange}
        submitLabel={submitLabel}
        onSubmit={passwordStep.submitPassword}
      />
      <Button label={switchLabel} variant="secondary" onPress={passwordStep.switchChoice} />
      <Button label="Not now" variant="plain" isCompact onPress={onClose} />
    </Dialog>
  );
}
