import { buildRegistrations, buildTournament } from '@feltnight/domain/testing/builders.js';
import { createMemoryStorage } from '@feltnight/state/testing/createFakeServices.js';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { renderApp } from '../../../testing/renderApp.js';

const [REGISTRATION] = buildRegistrations(1, buildTournament());

function buildOwnSeats(tableNo) {
  return [{ ...REGISTRATION, status: 'playing', tableNo, seatNo: 4 }];
}

async function renderChat({ tableNo = 1, storage } = {}) {
  const services = await renderApp({
    path: 'clubs/club-1/chat',
    queries: { ownSeats: buildOwnSeats(tableNo) },
    storage,
  });
  const moveToTable = (nextTableNo) =>
    act(() => services.api.setQueryData('ownSeats', buildOwnSeats(nextTableNo)));
  return { ...services, moveToTable };
}

const queryDialog = () => screen.queryByText("You've been moved");

test('does not announce the first seat', async () => {
  await renderChat();
  expect(queryDialog()).toBeNull();
});

test('vibrates and names the new seat on Chat', async () => {
  const { alerts, moveToTable } = await renderChat();
  moveToTable(2);
  expect(screen.getByText('Table 2, seat 4')).toBeOnTheScreen();
  expect(alerts.vibrateDevice).toHaveBeenCalledTimes(1);
});

test('is drawn in the window on iOS, where a modal could not cover an open sheet', async () => {
  const { moveToTable } = await renderChat();
  moveToTable(2);
  const overlay = screen.UNSAFE_getByType(FullWindowOverlay);
  expect(within(overlay).getByText("You've been moved")).toBeOnTheScreen();
});

test('is dismissed by Got it', async () => {
  const { moveToTable } = await renderChat();
  moveToTable(2);
  fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
  expect(queryDialog()).toBeNull();
});

test('announces a return to the earlier seat before the first move is confirmed', async () => {
  const { alerts, moveToTable } = await renderChat();
  moveToTable(2);
  moveToTable(1);
  expect(screen.getByText('Table 1, seat 4')).toBeOnTheScreen();
  expect(alerts.vibrateDevice).toHaveBeenCalledTimes(2);
});

test('drops the notice when the player is knocked out', async () => {
  const { api, moveToTable } = await renderChat();
  moveToTable(2);
  act(() => api.setQueryData('ownSeats', []));
  expect(queryDialog()).toBeNull();
});

test('announces a move made while the app was closed', async () => {
  const { storage } = await renderChat();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();
  await renderChat({ tableNo: 2, storage });
  expect(queryDialog()).toBeOnTheScreen();
});

test('announces a move from a seat that version 1.0 stored', async () => {
  const storedSlice = {
    acknowledgedSeats: JSON.stringify({ [REGISTRATION.id]: { tableNo: 3, seatNo: 1 } }),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  const storage = createMemoryStorage({ 'persist:feltnight-seats': JSON.stringify(storedSlice) });
  await renderChat({ storage });
  expect(screen.getByText('Take your chips from table 3, seat 1 to')).toBeOnTheScreen();
});
