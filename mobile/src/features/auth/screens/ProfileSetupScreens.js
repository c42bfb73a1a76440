import { profileNameSchema } from '@feltnight/domain/accounts';
import { useApi, useProfile, useRequest, useSignOut } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ErrorBanner,
  ErrorState,
  Screen,
  ScreenContent,
  Skeleton,
  Stack,
  Text,
} from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { NameField } from '../components/AccountFields.js';
import { AuthFrame } from '../components/AuthFrame.js';
import { LegalLinks } from '../components/LegalLinks.js';

function SignOutButton() {
  return <Button label="Sign out" variant="plain" isCompact onPress={useSignOut()} />;
}

/** Asks a signed-in user who has no profile for a display name. */
export function ChooseNameScreen() {
  const request = useRequest(useApi().createProfile);
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: '' },
    resolver: yupResolver(profileNameSchema),
  });
  const submitForm = handleSubmit((fields) => request.execute(fields));
  return (
    <AuthFrame error={request.error}>
      <Card>
        <Stack>
          <Text role="heading" variant="heading" size={20}>
            What should we call you?
          </Text>
          <Text color="textSecondary">Your clubs see this name in seating, results and chat.</Text>
          <NameField control={control} enterKeyHint="done" onSubmitEditing={submitForm} />
          <ErrorBanner error={request.error} />
          <Button label="Continue" isLoading={request.isPending} onPress={submitForm} />
          <SignOutButton />
        </Stack>
      </Card>
      <LegalLinks />
    </AuthFrame>
  );
}

export function ProfileLoadingScreen() {
  const { error, retry } = useProfile();
  return (
    <Screen>
      <ScreenContent contentStyle={styles.content}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Skeleton rows={[48, 220, 72, 72]} />
        )}
        {error && <SignOutButton />}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.md } });
