import {
  describeSentMagicLink,
  MAGIC_LINK_REQUEST_TEXTS,
  sendMagicLinkSchema,
} from '@feltnight/domain/accounts';
import { useMagicLinkRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  EmptyState,
  ErrorBanner,
  FormIllustration,
  Screen,
  ScreenContent,
  ScreenHeader,
  Stack,
  Text,
  useToast,
} from '../../../components/index.js';
import { EmailField } from '../components/AccountFields.js';

export function RequestLinkScreen({ route }) {
  const { purpose, email } = route.params;
  const request = useMagicLinkRequest();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    defaultValues: { email, purpose },
    resolver: yupResolver(sendMagicLinkSchema),
  });
  const submitForm = handleSubmit(async (fields) => {
    const { isSuccess } = await request.execute(fields);
    if (isSuccess && request.sentEmail) showToast('We sent another link.');
  });

  return (
    <Screen isOffline={request.error?.code === 'offline'}>
      <ScreenHeader title={MAGIC_LINK_REQUEST_TEXTS[purpose].title} />
      <ScreenContent>
        {request.sentEmail ? (
          <EmptyState
            icon="email"
            title="Check your inbox"
            message={describeSentMagicLink(request.sentEmail)}
          >
            <ErrorBanner error={request.error} />
            <Button
              label="Send again"
              variant="secondary"
              isLoading={request.isPending}
              onPress={submitForm}
            />
            <Button label="Use another address" variant="plain" onPress={request.clearSentEmail} />
          </EmptyState>
        ) : (
          <>
            <FormIllustration icon="email-fast" />
            <Card>
              <Stack>
                <Text color="textSecondary">{MAGIC_LINK_REQUEST_TEXTS[purpose].message}</Text>
                <EmailField
                  control={control}
                  autoFocus={!email}
                  enterKeyHint="send"
                  onSubmitEditing={submitForm}
                />
                <ErrorBanner error={request.error} />
                <Button label="Send link" isLoading={request.isPending} onPress={submitForm} />
              </Stack>
            </Card>
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
