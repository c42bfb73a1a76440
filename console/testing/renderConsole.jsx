import { buildClub, buildMembership, buildProfile } from '@feltnight/domain/testing/builders.js';
import { createFakeServices } from '@feltnight/state/testing/createFakeServices.js';
import { notifications } from '@mantine/notifications';
import { act, render } from '@testing-library/react';
import { createMemoryRouter } from 'react-router';
import { App } from '../src/App.jsx';
import { routes } from '../src/navigation/routes.js';

export const USER = { id: 'player-1', email: 'maya@example.com', isEmailVerified: true };

/**
 * Renders the whole console at `path`, signed in as Maya (`player-1`), organiser of `club-1`.
 * The other options go to `createFakeServices`. Returns the services and the `router`.
 */
export async function renderConsole({ path = '/', user = USER, queries, ...options } = {}) {
  const defaultQueries = {
    profile: buildProfile(),
    ownMemberships: [buildMembership({ role: 'organiser' })],
    club: buildClub(),
  };
  const services = {
    webUrl: 'https://feltnight.test',
    operator: { name: 'Feltnight Test', email: 'hello@feltnight.test' },
    storeUrls: { ios: 'https://app-store.feltnight.test', android: '' },
    ...createFakeServices({ user, queries: { ...defaultQueries, ...queries }, ...options }),
  };
  const router = createMemoryRouter(routes, { initialEntries: [path] });
  notifications.clean();
  await act(async () => render(<App services={services} router={router} env="test" />));
  return { ...services, router };
}
