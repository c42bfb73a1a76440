import { buildTournament } from '@feltnight/domain/testing/builders.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';

function renderUpcoming(overrides) {
  const tournament = buildTournament({ startsAt: Date.now() + 86_400_000, ...overrides });
  return renderApp({
    path: 'clubs/club-1',
    queries: {
      openTournaments: [tournament],
      ownRegistration: null,
      registeredCount: { count: 2 },
    },
  });
}

test('shows the registered count against the capacity', async () => {
  await renderUpcoming();
  expect(await screen.findByText(/2\/24\sregistered/)).toBeOnTheScreen();
});

test('keeps a tournament listed after its start time, without Register', async () => {
  await renderUpcoming({ startsAt: Date.now() - 3_600_000 });
  expect(await screen.findByText(/Starting soon/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Register for/ })).toBeNull();
});

test('shows a points multiplier', async () => {
  await renderUpcoming({ pointsMultiplier: 2 });
  expect(await screen.findByText('2× points')).toBeOnTheScreen();
});

test('shows the year of a date outside the current one', async () => {
  await renderUpcoming({ startsAt: Date.UTC(2098, 5, 15, 12) });
  expect(await screen.findByText(/Jun 2098/)).toBeOnTheScreen();
});

test('disables Register while offline', async () => {
  const { networkStatus } = await renderUpcoming();
  await act(async () => networkStatus.setIsOnline(false));
  expect(await screen.findByRole('button', { name: /^Register for/ })).toBeDisabled();
});

test('opens a listed tournament before its own listener answers', async () => {
  await renderUpcoming();
  fireEvent.press(await screen.findByText('Friday Deepstack'));
  expect(await screen.findByText("Tom's place, ring the top bell")).toBeOnTheScreen();
});

test('suggests the chat when nothing is scheduled', async () => {
  await renderApp({ path: 'clubs/club-1', queries: { openTournaments: [] } });
  fireEvent.press(await screen.findByRole('button', { name: 'Suggest a night in Chat' }));
  expect(await screen.findByRole('tab', { name: 'Chat', selected: true })).toBeOnTheScreen();
});
