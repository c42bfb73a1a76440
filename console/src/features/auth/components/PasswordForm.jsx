import { reauthenticationSchema, setPasswordSchema } from '@feltnight/domain/accounts';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { ErrorBanner } from '../../../components/index.js';
import { PasswordField } from './AccountFields.jsx';

/** Asks for the current password of `email`, or for a new one. `children` are further actions. */
export function PasswordForm({
  email,
  isNew,
  request,
  submitLabel,
  submitVariant,
  onSubmit,
  children,
}) {
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(isNew ? setPasswordSchema : reauthenticationSchema),
  });
  return (
    <Stack component="form" gap="sm" onSubmit={handleSubmit((fields) => onSubmit(fields))}>
      {/* Tells a password manager which account the password belongs to. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <PasswordField
        control={control}
        label={isNew ? 'New password' : 'Password'}
        isNew={isNew}
        autoFocus
      />
      <ErrorBanner error={request.error} />
      <Button type="submit" mt={4} variant={submitVariant} loading={request.isPending}>
        {submitLabel}
      </Button>
      {children}
    </Stack>
  );
}
