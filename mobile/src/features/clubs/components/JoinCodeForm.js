import { LOOK_UP_JOIN_CODE } from '@feltnight/api/operations';
import { JOIN_CODE_LENGTH, joinCodeFormSchema } from '@feltnight/domain/clubs';
import { useApi, useIsOnline, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  Button,
  ErrorBanner,
  HeroCard,
  ScreenContent,
  ScreenFooter,
  Text,
} from '../../../components/index.js';
import { JoinCodeField } from './JoinCodeField.js';

/** `onJoin(club, joinCode)` rejects when the join is refused. */
export function JoinCodeForm({ onJoin }) {
  const api = useApi();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    defaultValues: { joinCode: '' },
    resolver: yupResolver(joinCodeFormSchema),
  });
  const request = useRequest(async ({ joinCode }) =>
    onJoin(await api.executeOperation(LOOK_UP_JOIN_CODE, { joinCode }), joinCode),
  );
  const submitForm = handleSubmit((values) => request.execute(values));

  return (
    <>
      <ScreenContent hasBottomBar>
        <HeroCard>
          <Text variant="title" color="onDark">
            Got a code?
          </Text>
          <Text variant="small" color="onDarkSecondary">
            Every club has a {JOIN_CODE_LENGTH}-character code. Any of its members can share it with
            you.
          </Text>
        </HeroCard>
        <JoinCodeField control={control} onChange={request.clearError} onSubmit={submitForm} />
        <ErrorBanner error={request.error} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="Join club"
          isLoading={request.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
