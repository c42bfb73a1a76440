import { TOURNAMENT_EVENTS_QUERY } from '@feltnight/api/queries';
import { createRange } from '@feltnight/domain/common';
import { act } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { createPagedList } from '../../testing/createPagedList.js';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { usePagedQuery } from './usePagedQuery.js';

const EVENTS = createRange(7).map((index) => ({ id: `event-${index}`, createdAt: 100 - index }));

const useEvents = () =>
  usePagedQuery(
    TOURNAMENT_EVENTS_QUERY,
    { clubId: 'club-1' },
    { orderField: 'createdAt', pageSize: 2 },
  );

async function renderPages(pageCount, events = createPagedList(EVENTS)) {
  const view = await renderStateHook(useEvents, { queries: { tournamentEvents: events } });
  for (let count = 1; count < pageCount; count += 1) {
    await act(async () => view.result.current.loadMore());
  }
  return view;
}

test('loads one more page on request', async () => {
  const { result } = await renderPages(2);
  expect(result.current).toMatchObject({ data: EVENTS.slice(0, 4), hasMore: true });
});

test('has no more after a short page', async () => {
  const { result } = await renderPages(4);
  expect(result.current).toMatchObject({ data: EVENTS, hasMore: false });
});

test('keeps the loaded pages while the next one loads', async () => {
  const { result } = await renderPages(2, ({ after }) => (after ? undefined : EVENTS.slice(0, 2)));
  expect(result.current).toMatchObject({ data: EVENTS.slice(0, 2), isLoadingMore: true });
});

test('a new page reads only itself and the page before it', async () => {
  const readPage = vi.fn(createPagedList(EVENTS));
  const { result } = await renderPages(3, readPage);
  readPage.mockClear();
  await act(async () => result.current.loadMore());
  expect(readPage.mock.results.flatMap(({ value }) => value)).toEqual(EVENTS.slice(4));
});

test('a new document pushes no other out of the loaded pages', async () => {
  const { result, services } = await renderPages(2);
  const events = [{ id: 'new-event', createdAt: 101 }, ...EVENTS];
  act(() => services.api.setQueryData('tournamentEvents', createPagedList(events)));
  expect(result.current.data).toEqual(events.slice(0, 5));
});
