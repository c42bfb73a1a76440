import { useApi, useRequest, useUser } from '@feltnight/state';
import { Button, PasswordInput, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { Outlet } from 'react-router';
import { CenteredPage, ErrorBanner, FormField, Panel } from '../../../components/index.js';

export function SignInGate() {
  const user = useUser();
  const signIn = useRequest(useApi().signIn);
  const { control, handleSubmit } = useForm({ defaultValues: { email: '', password: '' } });
  if (user) return <Outlet />;
  return (
    <CenteredPage>
      <Panel>
        <Stack component="form" onSubmit={handleSubmit(signIn.execute)}>
          <FormField control={control} name="email" label="E-mail" />
          <FormField control={control} name="password" label="Password" component={PasswordInput} />
          <ErrorBanner error={signIn.error} />
          <Button type="submit" loading={signIn.isPending}>
            Sign in
          </Button>
        </Stack>
      </Panel>
    </CenteredPage>
  );
}
