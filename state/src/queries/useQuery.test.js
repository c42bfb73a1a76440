import { LEAGUES_QUERY } from '@feltnight/api/queries';
import { RefusalError } from '@feltnight/domain/common';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { act } from '@testing-library/react';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../testing/createFakeServices.js';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { useServices } from '../services.js';
import { useMemberships } from '../session/index.js';
import { MAX_STORED_CHARACTER_COUNT } from './queryCacheTransform.js';
import { useQuery } from './useQuery.js';

const LEAGUES = [{ id: 'league-1', name: 'Winter League' }];
const QUERIES_KEY = 'persist:feltnight-queries';

function useLeagues() {
  useMemberships();
  return { ...useQuery(LEAGUES_QUERY, { clubId: 'club-1' }), persistor: useServices().persistor };
}

async function createStorageWith(leagues) {
  const { result, services, unmount } = await renderStateHook(useLeagues, { queries: { leagues } });
  await act(() => result.current.persistor.flush());
  unmount();
  return services.storage;
}

afterEach(() => vi.useRealTimers());

test('shares one listener between two uses', async () => {
  const { services } = await renderStateHook(() => [useLeagues(), useLeagues()]);
  expect(services.api.countListeners('leagues')).toBe(1);
});

test('closes the listener after its last use', async () => {
  const { services, unmount } = await renderStateHook(useLeagues);
  await act(async () => unmount());
  expect(services.api.countListeners('leagues')).toBe(0);
});

test('times out after 10 s', async () => {
  vi.useFakeTimers();
  const { result } = await renderStateHook(useLeagues);
  act(() => vi.advanceTimersByTime(10_000));
  expect(result.current.error.code).toBe('timeout');
});

test('retry opens the listener again after an error', async () => {
  let response = new Error('Test failure');
  const { result } = await renderStateHook(useLeagues, { queries: { leagues: () => response } });
  response = LEAGUES;
  act(() => result.current.retry());
  expect(result.current).toMatchObject({ data: LEAGUES, error: null });
});

test('drops its data when access is denied', async () => {
  const { result, services } = await renderStateHook(useLeagues, { queries: { leagues: LEAGUES } });
  act(() =>
    services.api.setQueryData('leagues', new RefusalError('permission-denied', 'No access')),
  );
  expect(result.current.data).toBeUndefined();
});

test('a denial reads the memberships again', async () => {
  let status = 'active';
  const queries = { leagues: LEAGUES, ownMemberships: () => [buildMembership({ status })] };
  const { result, services } = await renderStateHook(() => [useMemberships(), useLeagues()], {
    queries,
  });
  status = 'removed';
  await act(async () =>
    services.api.setQueryData('leagues', new RefusalError('permission-denied', 'No access')),
  );
  expect(result.current[0].activeMemberships).toEqual([]);
});

test("an empty snapshot from Firestore's cache keeps the data and marks it stale", async () => {
  const { result, services } = await renderStateHook(useLeagues, { queries: { leagues: LEAGUES } });
  act(() => services.api.emitCachedData('leagues', []));
  expect(result.current).toMatchObject({ data: LEAGUES, isStale: true });
});

test('an equal snapshot keeps the identity of the data', async () => {
  const { result, services } = await renderStateHook(useLeagues, { queries: { leagues: LEAGUES } });
  act(() => services.api.setQueryData('leagues', [{ ...LEAGUES[0] }]));
  expect(result.current.data).toBe(LEAGUES);
});

test('a document keeps its identity when another is inserted before it', async () => {
  const { result, services } = await renderStateHook(useLeagues, { queries: { leagues: LEAGUES } });
  act(() => services.api.setQueryData('leagues', [{ id: 'league-2' }, { ...LEAGUES[0] }]));
  expect(result.current.data[1]).toBe(LEAGUES[0]);
});

describe('stored data', () => {
  test('shows after a restart with no network', async () => {
    const storage = await createStorageWith(LEAGUES);
    const { result } = await renderStateHook(useLeagues, { storage, isOnline: false });
    expect(result.current).toMatchObject({ data: LEAGUES, error: null, isStale: true });
  });

  test('is purged for a club that the user has left', async () => {
    const storage = await createStorageWith(LEAGUES);
    const queries = { ownMemberships: [buildMembership({ status: 'removed' })] };
    const { result } = await renderStateHook(useLeagues, { storage, queries });
    await act(() => result.current.persistor.flush());
    expect(storage.values[QUERIES_KEY]).not.toContain('Winter League');
  });

  test('is not shown to another user', async () => {
    const storage = await createStorageWith(LEAGUES);
    const { result } = await renderStateHook(useLeagues, { storage, user: { id: 'player-2' } });
    expect(result.current.data).toBeUndefined();
  });

  test('stays within its size limit', async () => {
    const storage = await createStorageWith([{ name: 'x'.repeat(MAX_STORED_CHARACTER_COUNT) }]);
    expect(storage.values[QUERIES_KEY].length).toBeLessThan(MAX_STORED_CHARACTER_COUNT);
  });

  test.each(['{"entries":"{\\"trunc', 'null', '{"entries":"7"}', '{"entries":"{\\"key\\":null}"}'])(
    'is replaced from the server when it is corrupt: %s',
    async (corruptValue) => {
      const storage = createMemoryStorage({ [QUERIES_KEY]: corruptValue });
      const { result } = await renderStateHook(useLeagues, {
        storage,
        queries: { leagues: LEAGUES },
      });
      expect(result.current.data).toEqual(LEAGUES);
    },
  );
});
