import { MIN_PASSWORD_LENGTH } from '@feltnight/domain/accounts';
import { PasswordInput } from '@mantine/core';
import { mdiAccountOutline, mdiEmailOutline, mdiLockOutline } from '@mdi/js';
import { FormField, Icon } from '../../../components/index.js';

export function NameField(props) {
  return (
    <FormField
      name="displayName"
      label="Name"
      placeholder="Name or nickname"
      autoComplete="name"
      leftSection={<Icon path={mdiAccountOutline} />}
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="E-mail"
      type="email"
      placeholder="you@example.com"
      autoComplete="username"
      leftSection={<Icon path={mdiEmailOutline} />}
      {...props}
    />
  );
}

/** `isNew` lets the password manager suggest a password instead of filling a stored one. */
export function PasswordField({ isNew, ...props }) {
  return (
    <FormField
      component={PasswordInput}
      name="password"
      label="Password"
      placeholder={isNew ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      leftSection={<Icon path={mdiLockOutline} />}
      visibilityToggleButtonProps={{ 'aria-label': 'Show password', tabIndex: 0 }}
      {...props}
    />
  );
}
