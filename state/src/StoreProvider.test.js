import { CLUB_QUERY } from '@feltnight/api/queries';
import { act, renderHook, waitFor } from '@testing-library/react';
import { createElement } from 'react';
import { expect, test } from 'vitest';
import { createFakeServices, createMemoryStorage } from '../testing/createFakeServices.js';
import { renderStateHook } from '../testing/renderStateHook.js';
import { useQuery } from './queries/useQuery.js';
import { StoreProvider } from './StoreProvider.js';

const useClubName = () => useQuery(CLUB_QUERY, { clubId: 'club-1' }).data?.name;

/** Restarts with a stored club that the server has renamed. The launch ends on `finishLaunch`. */
async function renderLaunch() {
  const storage = createMemoryStorage();
  const { unmount } = await renderStateHook(useClubName, {
    storage,
    queries: { club: { name: 'Stored' } },
  });
  await waitFor(() => expect(JSON.stringify(storage.values)).toContain('Stored'));
  unmount();

  const queries = { club: { name: 'Renamed' } };
  const services = createFakeServices({ user: { id: 'player-1' }, storage, queries });
  let finishLaunch;
  services.appLifecycle.waitUntilLaunched = () =>
    new Promise((resolve) => (finishLaunch = resolve));
  const wrapInStore = ({ children }) => createElement(StoreProvider, { services }, children);
  const { result } = await act(async () => renderHook(useClubName, { wrapper: wrapInStore }));
  return { result, finishLaunch };
}

test('shows stored data before the launch has ended', async () => {
  const { result } = await renderLaunch();

  expect(result.current).toBe('Stored');
});

test("shows the server's data once the launch has ended", async () => {
  const { result, finishLaunch } = await renderLaunch();

  await act(async () => finishLaunch());

  expect(result.current).toBe('Renamed');
});
