import { buildScoredTournament } from '@feltnight/domain/testing/buildResults.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp.js';

const TOURNAMENT = buildScoredTournament([2, 1]);

async function storeFromHome() {
  const { storage } = await renderApp({ queries: { finishedTournaments: [TOURNAMENT] } });
  await waitFor(() => expect(JSON.stringify(storage.values)).toContain('finishedTournaments'));
  screen.unmount();
  return storage;
}

test('History opens offline although only Home was opened before', async () => {
  await renderApp({
    path: 'clubs/club-1/history',
    storage: await storeFromHome(),
    isOnline: false,
  });
  expect(await screen.findByRole('button', { name: /won by Priya/ })).toBeOnTheScreen();
});

test("Home does not read History's first page", async () => {
  const finishedTournaments = jest.fn(() => [TOURNAMENT]);
  await renderApp({ queries: { finishedTournaments } });
  await act(async () => {});
  expect(finishedTournaments).not.toHaveBeenCalledWith({ clubId: 'club-1', maxCount: 20 });
});

test("opening a club stores History's first page", async () => {
  const finishedTournaments = jest.fn(() => [TOURNAMENT]);
  await renderApp({ path: 'clubs/club-1', queries: { finishedTournaments } });
  await screen.findByRole('tab', { name: 'Upcoming', selected: true });
  expect(finishedTournaments).toHaveBeenCalledWith({ clubId: 'club-1', maxCount: 20 });
});
