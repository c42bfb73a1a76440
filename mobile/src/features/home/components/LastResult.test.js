import { DAY_MS, HOUR_MS } from '@feltnight/domain/common';
import { START_MS } from '@feltnight/domain/testing/builders.js';
import {
  buildFinishedTournament,
  buildRunningTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, USER } from '../../../../testing/renderApp.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

const running = buildRunningTournament().tournament;
const finished = { ...buildFinishedTournament().tournament, finishedAt: START_MS + 4 * HOUR_MS };

function renderHome({ elapsedMs = 4 * HOUR_MS, user, ...queries } = {}) {
  jest.setSystemTime(START_MS + elapsedMs);
  return renderApp({
    user,
    queries: { openTournaments: [], finishedTournaments: [finished], ...queries },
  });
}

test("shows the user's result as the tournament ends", async () => {
  const { api } = await renderHome({ openTournaments: [running], finishedTournaments: [] });
  act(() => {
    api.setQueryData('openTournaments', []);
    api.setQueryData('finishedTournaments', [finished]);
  });
  expect(screen.getByRole('button', { name: /1st/ })).toHaveTextContent(/1st.*of 9.*\+11\.0/);
});

test('names the winner to a member who did not play', async () => {
  await renderHome({ user: { ...USER, id: 'player-99' } });
  expect(screen.getByText('Maya won')).toBeOnTheScreen();
});

test('calls it last night on the next day', async () => {
  await renderHome({ elapsedMs: DAY_MS });
  expect(screen.getByText(`Last night · ${finished.title}`)).toBeOnTheScreen();
});

test('prefers the tournament that ended last to one that started later', async () => {
  const sideGame = {
    ...finished,
    id: 'tournament-2',
    title: 'Side game',
    startsAt: START_MS + HOUR_MS,
    finishedAt: START_MS + 2 * HOUR_MS,
  };
  await renderHome({ finishedTournaments: [sideGame, finished] });
  expect(screen.getByText(new RegExp(finished.title))).toBeOnTheScreen();
});

test('gives way to the next tournament once that starts', async () => {
  const next = { ...running, id: 'tournament-2', startedAt: START_MS + 7 * DAY_MS };
  await renderHome({ elapsedMs: 7 * DAY_MS, openTournaments: [next] });
  expect(screen.queryByText('Results')).toBeNull();
});

test('is gone after a month', async () => {
  await renderHome({ elapsedMs: 32 * DAY_MS });
  expect(screen.queryByText('Results')).toBeNull();
});

test('opens the results', async () => {
  await renderHome();
  fireEvent.press(screen.getByText('Results'));
  expect(navigationRef.getCurrentRoute().name).toBe('Results');
});
