import { createAccountSchema, signInSchema } from '@feltnight/domain/accounts';
import { useApi, useInvitation, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  SegmentedControl,
  Stack,
} from '../../../components/index.js';
import { EmailField, NameField, PasswordField } from '../components/AccountFields.js';
import { AuthFrame } from '../components/AuthFrame.js';
import { LegalLinks } from '../components/LegalLinks.js';
import { usePendingInvitation } from '../pendingInvitation.js';

const MODE_OPTIONS = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'createAccount', label: 'Create account' },
];

/** With `onJoin`, submitting also accepts the invitation that `banner` names. */
function SignInForm({ navigation, initialMode = 'signIn', banner, onJoin }) {
  const api = useApi();
  const [mode, setMode] = useState(initialMode);
  const isNewAccount = mode === 'createAccount';
  const request = useRequest(isNewAccount ? api.createAccount : api.signIn);
  const { control, getValues, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { displayName: '', email: '', password: '' },
    resolver: yupResolver(isNewAccount ? createAccountSchema : signInSchema),
  });
  const submitForm = handleSubmit((fields) => {
    onJoin?.();
    return request.execute(fields);
  });
  const submitLabel = isNewAccount ? 'Create account' : 'Sign in';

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
          {banner}
          <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={changeMode} />
          {isNewAccount && <NameField control={control} {...buildNextKeyProps('email')} />}
          <EmailField control={control} {...buildNextKeyProps('password')} />
          <PasswordField control={control} isNew={isNewAccount} onSubmitEditing={submitForm} />
          <ErrorBanner error={request.error} />
          <Button
            label={onJoin ? `${submitLabel} and join` : submitLabel}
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

function InvitedSignInForm({ navigation }) {
  const { invitationId, setAcceptedId } = usePendingInvitation();
  const { club, isRefused, error } = useInvitation(invitationId);
  const message = `You're invited to ${club?.name ?? 'a home poker club'}.`;
  return (
    <SignInForm
      navigation={navigation}
      initialMode="createAccount"
      banner={
        isRefused ? (
          <ErrorBanner error={error} />
        ) : (
          <Banner tone="success" icon="email-open-heart-outline" message={message} />
        )
      }
      onJoin={club && (() => setAcceptedId(invitationId))}
    />
  );
}

export function SignInScreen({ navigation }) {
  const { invitationId } = usePendingInvitation();
  if (invitationId) return <InvitedSignInForm key={invitationId} navigation={navigation} />;
  return <SignInForm navigation={navigation} />;
}
