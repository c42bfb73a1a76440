import { setPasswordSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest, useUser } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { ErrorBanner, showSuccess } from '../../../components/index.js';
import { PasswordField } from '../components/AccountFields.jsx';
import { AuthFrame } from '../components/AuthFrame.jsx';

export function NewPasswordPage({ message, onDone }) {
  const email = useUser()?.email ?? '';
  const request = useRequest(useApi().setPassword);
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(setPasswordSchema),
  });

  async function savePassword(fields) {
    if (!(await request.execute(fields)).isSuccess) return;
    showSuccess('Password saved.');
    onDone();
  }

  return (
    <AuthFrame title="Choose a new password" message={message} error={request.error}>
      <Stack component="form" gap="sm" onSubmit={handleSubmit(savePassword)}>
        {/* Tells a password manager which account the password belongs to. */}
        <input hidden readOnly autoComplete="username" value={email} />
        <PasswordField control={control} label="New password" isNew autoFocus />
        <ErrorBanner error={request.error} />
        <Button type="submit" mt={4} loading={request.isPending}>
          Save password
        </Button>
        <Button variant="subtle" onClick={onDone}>
          Not now
        </Button>
      </Stack>
    </AuthFrame>
  );
}
