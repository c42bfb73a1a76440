import {
  ACCOUNT_DELETION_EFFECTS,
  buildAccountDeletionConfirmation,
  reauthenticationSchema,
} from '@feltnight/domain/accounts';
import { useApi, useReauthenticatedRequest, useUser } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  ErrorBanner,
  Fill,
  FormIllustration,
  IconTile,
  Row,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  Stack,
  Text,
  useConfirmation,
  useToast,
} from '../../../components/index.js';
import { useOwnMagicLink } from '../../../utils/useOwnMagicLink.js';
import { PasswordField } from '../../auth/components/AccountFields.js';
import { useDeviceSignOut } from '../../auth/useDeviceSignOut.js';

const EFFECT_ICONS = {
  account: 'account-off',
  clubs: 'exit-run',
  history: 'history',
  organiser: 'crown',
};

function ConfirmationStep({ deletion, email }) {
  const requestConfirmation = useConfirmation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'delete',
      ...buildAccountDeletionConfirmation(email),
    });
    if (isConfirmed) await deletion.execute();
  }

  return (
    <>
      <ScreenContent hasBottomBar>
        <FormIllustration icon="account-remove" />
        <Card>
          <Stack gap="lg">
            <Text role="heading" variant="heading">
              What happens
            </Text>
            {Object.entries(ACCOUNT_DELETION_EFFECTS).map(([name, text]) => (
              <Row key={name}>
                <IconTile icon={EFFECT_ICONS[name]} size={40} />
                <Fill>
                  <Text>{text}</Text>
                </Fill>
              </Row>
            ))}
          </Stack>
        </Card>
      </ScreenContent>
      <ScreenFooter>
        <ErrorBanner error={deletion.error} />
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      </ScreenFooter>
    </>
  );
}

function ReauthenticationStep({ deletion }) {
  const link = useOwnMagicLink('deleteAccount');
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(reauthenticationSchema),
  });
  const submitForm = handleSubmit((fields) => deletion.execute(fields));
  return (
    <ScreenContent>
      <FormIllustration icon="shield-lock" />
      <Card>
        <Stack>
          <Text role="heading" variant="heading">
            Confirm it&apos;s you
          </Text>
          <Text color="textSecondary">
            You signed in a while ago. Enter your password, or use a link.
          </Text>
          <PasswordField control={control} onSubmitEditing={submitForm} />
          <ErrorBanner error={deletion.error} />
          <Button
            label="Delete for good"
            variant="danger"
            isLoading={deletion.isPending}
            onPress={submitForm}
          />
          <Button
            label="Send me a link instead"
            icon="email-fast-outline"
            variant="secondary"
            isLoading={link.isPending}
            onPress={link.sendLink}
          />
        </Stack>
      </Card>
    </ScreenContent>
  );
}

function DeletionSteps() {
  const email = useUser()?.email;
  const showToast = useToast();
  const signOutDevice = useDeviceSignOut();
  const api = useApi();
  const deletion = useReauthenticatedRequest(async () => {
    await api.deleteAccount();
    await signOutDevice();
    showToast('Your account has been deleted.');
  });
  return (
    <Screen isOffline={deletion.error?.code === 'offline'}>
      <ScreenHeader title="Delete account" subtitle={email} />
      {deletion.needsReauthentication ? (
        <ReauthenticationStep deletion={deletion} />
      ) : (
        <ConfirmationStep deletion={deletion} email={email} />
      )}
    </Screen>
  );
}

/** A magic link that renews the sign-in sets `confirmedAt`, which returns to the first step. */
export function DeleteAccountScreen({ route }) {
  return <DeletionSteps key={route.params?.confirmedAt} />;
}
