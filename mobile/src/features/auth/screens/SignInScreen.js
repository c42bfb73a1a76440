import { describeError } from '@feltnight/domain';
import { useApi, useRequest } from '@feltnight/state';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  FormTextField,
  Logo,
  Screen,
  ScreenContent,
  Stack,
  Wordmark,
} from '../../../components/index.js';

export function SignInScreen() {
  const signIn = useRequest(useApi().signIn);
  const { control, handleSubmit } = useForm({ defaultValues: { email: '', password: '' } });
  return (
    <Screen isOffline={signIn.error?.code === 'offline'}>
      <ScreenContent>
        <Logo />
        <Wordmark />
        <Card>
          <Stack>
            <FormTextField control={control} name="email" label="E-mail" icon="email-outline" />
            <FormTextField control={control} name="password" label="Password" secureTextEntry />
            {signIn.error && <Banner message={describeError(signIn.error)} />}
            <Button
              label="Sign in"
              isLoading={signIn.isPending}
              onPress={handleSubmit(signIn.execute)}
            />
          </Stack>
        </Card>
      </ScreenContent>
    </Screen>
  );
}
