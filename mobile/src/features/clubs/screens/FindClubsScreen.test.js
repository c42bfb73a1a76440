import { RefusalError } from '@feltnight/domain/common';
import { buildClub, buildMembership } from '@feltnight/domain/testing/builders.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { PreviewClubMap } from '../../../../dev/fakes/PreviewClubMap.js';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

// Jest cannot evaluate the dynamic imports of the town list.
jest.mock('../../../../../domain/data/towns/index.js', () => ({
  TOWN_LOADERS: { b: async () => require('../../../../../domain/data/towns/b.js') },
}));

const BRISTOL_CLUB = buildClub({ visibility: 'public' });
const BATH_CLUB = buildClub({ id: 'club-2', name: 'Bath Aces', lat: 51.38, lng: -2.36 });

function renderFindClubs({ queries, ...options } = {}) {
  return renderApp({
    path: 'find',
    queries: { ownMemberships: [], publicClubs: [BATH_CLUB, BRISTOL_CLUB], ...queries },
    api: { joinClub: jest.fn(async () => {}) },
    ...options,
  });
}

test('lists the nearest club first', async () => {
  await renderFindClubs();
  const [first, second] = await screen.findAllByText(/^(Under )?\d+ km$/);
  expect(first).toHaveTextContent('Under 1 km');
  expect(second).toHaveTextContent('18 km');
});

test("joins a club under the user's display name", async () => {
  const { api } = await renderFindClubs();
  await pressButton('Join Bath Aces');
  expect(api.joinClub).toHaveBeenCalledWith({
    club: expect.objectContaining({ id: 'club-2' }),
    displayName: 'Maya',
  });
});

test('shows why a join was refused', async () => {
  const { api } = await renderFindClubs();
  api.joinClub.mockRejectedValue(new RefusalError('club-changed', 'This club has just changed.'));
  await pressButton('Join Bath Aces');
  expect(await screen.findByText('This club has just changed.')).toBeOnTheScreen();
});

test("offers Open instead of Join for the user's own club", async () => {
  await renderFindClubs({ queries: { ownMemberships: [buildMembership()] } });
  expect(await screen.findByRole('button', { name: 'Open Riverside Poker Club' })).toBeEnabled();
});

test('suggests a code when no club is near', async () => {
  await renderFindClubs({ queries: { publicClubs: [] } });
  expect(await screen.findByRole('button', { name: 'I have a code' })).toBeOnTheScreen();
});

test('searches by town when location is denied', async () => {
  const requestPosition = jest.fn().mockRejectedValue(new RefusalError('location-denied', 'Off.'));
  await renderFindClubs({ services: { location: { requestPosition } } });
  fireEvent.changeText(await screen.findByLabelText('Town'), 'Brsitol');
  await pressButton('Bristol, England');
  expect(await screen.findByText('Bath Aces')).toBeOnTheScreen();
});

test("opens the phone's settings when location is denied", async () => {
  const requestPosition = jest.fn().mockRejectedValue(new RefusalError('location-denied', 'Off.'));
  await renderFindClubs({ services: { location: { requestPosition } } });
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("Android's Back closes the town search", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderFindClubs();
  await pressButton('Near you. Change town');
  const [, handleBack] = addEventListener.mock.lastCall;
  await act(async () => handleBack());
  expect(screen.getByText('Bath Aces')).toBeOnTheScreen();
});

test('has no map view without a map service', async () => {
  await renderFindClubs();
  await screen.findByText('Bath Aces');
  expect(screen.queryByText('Map')).not.toBeOnTheScreen();
});

test("shows the club of the map's selected marker", async () => {
  await renderFindClubs({ services: { ClubMap: PreviewClubMap } });
  fireEvent.press(await screen.findByText('Map'));
  await pressButton('Bath Aces');
  expect(screen.getByRole('button', { name: 'Join Bath Aces' })).toBeOnTheScreen();
});
