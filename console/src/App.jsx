import { StoreProvider } from '@feltnight/state';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { RouterProvider } from 'react-router';
import { resolveCssVariables, theme } from './theme/theme.js';

/** `env` is Mantine's: `test` disables transitions and portals. */
export function App({ services, router, env }) {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
      env={env}
    >
      <StoreProvider services={services}>
        <ModalsProvider>
          <Notifications position="bottom-center" limit={3} />
          <RouterProvider router={router} />
        </ModalsProvider>
      </StoreProvider>
    </MantineProvider>
  );
}
