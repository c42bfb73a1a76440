import { buildProfile } from '@feltnight/domain/testing/builders.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp, USER } from '../../testing/renderApp.js';

const HISTORY_PATH = 'clubs/club-1/history';

async function renderSignedOut(options) {
  const subscribeToUser = jest.fn(() => () => {});
  const { api } = await renderApp({ ...options, api: { subscribeToUser } });
  await screen.findByLabelText('Password');
  const [onChange] = subscribeToUser.mock.lastCall;
  return { api, setUser: (user) => act(async () => onChange(user)) };
}

function findSelectedTab(name) {
  return screen.findByRole('tab', { name, selected: true });
}

function openLink(path) {
  const event = { url: `feltnight://${path}` };
  return act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, handleUrl]) => handleUrl(event)),
  );
}

beforeEach(() => Linking.addEventListener.mockClear());

test('opens on sign-in when signed out', async () => {
  await renderApp({ user: null });
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('opens on the main tabs when signed in', async () => {
  await renderApp();
  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

test('opens a club tab from a deep link', async () => {
  await renderApp({ path: HISTORY_PATH });
  expect(await findSelectedTab('History')).toBeOnTheScreen();
});

test('keeps a deep link through sign-in and the choice of a name', async () => {
  const { api, setUser } = await renderSignedOut({
    path: HISTORY_PATH,
    queries: { profile: null },
  });
  await setUser(USER);
  await screen.findByText('What should we call you?');
  await act(async () => api.setQueryData('profile', buildProfile()));
  expect(await findSelectedTab('History')).toBeOnTheScreen();
});

test('keeps a deep link that arrives on the sign-in screen', async () => {
  const { setUser } = await renderSignedOut();
  await openLink(HISTORY_PATH);
  await setUser(USER);
  expect(await findSelectedTab('History')).toBeOnTheScreen();
});

test('closes an open sheet when a deep link arrives', async () => {
  await renderApp({ path: 'clubs/club-1' });
  fireEvent.press(await screen.findByRole('button', { name: 'Club menu' }));
  await openLink(HISTORY_PATH);
  expect(screen.queryByText('Leave club')).toBeNull();
});

test('does not open a deep link again after the next sign-in', async () => {
  const { setUser } = await renderSignedOut({ path: HISTORY_PATH });
  await setUser(USER);
  await findSelectedTab('History');
  await setUser(null);
  await setUser(USER);
  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

test('signs out when the account is deleted on another device', async () => {
  const { api } = await renderApp({ api: { signOut: jest.fn() } });
  await findSelectedTab('Home');
  await act(async () => api.setQueryData('profile', null));
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('restarts on Home when the launch link causes a rendering error', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const malformedTournament = { id: 'tournament-1', startsAt: 0, results: null };
  await renderApp({ path: HISTORY_PATH, queries: { finishedTournaments: [malformedTournament] } });
  fireEvent.press(await screen.findByRole('button', { name: 'Start again' }));
  expect(await findSelectedTab('Home')).toBeOnTheScreen();
  logError.mockRestore();
});
