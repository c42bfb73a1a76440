import { createAccountSchema, signInSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Card, ErrorBanner, SegmentedControl, Stack } from '../../../components/index.js';
import { EmailField, NameField, PasswordField } from '../components/AccountFields.js';
import { AuthFrame } from '../components/AuthFrame.js';
import { LegalLinks } from '../components/LegalLinks.js';

const MODE_OPTIONS = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'createAccount', label: 'Create account' },
];

export function SignInScreen({ navigation }) {
  const api = useApi();
  const [mode, setMode] = useState('signIn');
  const isNewAccount = mode === 'createAccount';
  const request = useRequest(isNewAccount ? api.createAccount : api.signIn);
  const { control, getValues, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { displayName: '', email: '', password: '' },
    resolver: yupResolver(isNewAccount ? createAccountSchema : signInSchema),
  });
  const submitForm = handleSubmit((fields) => request.execute(fields));

  function changeMode(nextMode) {
    setMode(nextMode);
    reset(getValues());
    request.clearError();
  }

  function buildNextKeyProps(nextField) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  function openLinkRequest(purpose) {
    navigation.navigate('RequestLink', { purpose, email: getValues('email') });
  }

  return (
    <AuthFrame error={request.error}>
      <Card>
        <Stack>
          <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={changeMode} />
          {isNewAccount && <NameField control={control} {...buildNextKeyProps('email')} />}
          <EmailField control={control} {...buildNextKeyProps('password')} />
          <PasswordField control={control} isNew={isNewAccount} onSubmitEditing={submitForm} />
          <ErrorBanner error={request.error} />
          <Button
            label={isNewAccount ? 'Create account' : 'Sign in'}
            isLoading={request.isPending}
            onPress={submitForm}
          />
          <Button
            label="Send me a link instead"
            icon="email-fast-outline"
            variant="secondary"
            onPress={() => openLinkRequest('signIn')}
          />
          {!isNewAccount && (
            <Button
              label="Forgot your password?"
              variant="plain"
              isCompact
              onPress={() => openLinkRequest('resetPassword')}
            />
          )}
        </Stack>
      </Card>
      <LegalLinks />
    </AuthFrame>
  );
}
