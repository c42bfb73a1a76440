import { applyCommands } from '@feltnight/domain/testing/playTournament.js';
import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  buildPausedTournament,
  clickButton,
  findButton,
  renderControlPage,
} from '../../../../testing/renderControlPage.js';

beforeEach(() => {
  const { matchMedia } = window;
  vi.stubGlobal('matchMedia', (query) => ({
    ...matchMedia(query),
    matches: query.includes('max-width'),
  }));
});

afterEach(() => {
  vi.unstubAllGlobals();
  delete navigator.wakeLock;
});

test('a knockout takes two taps', async () => {
  await renderControlPage();
  await clickButton('Tom');
  await clickButton('Out in 4th');
  expect(await findButton('Undo: Tom out in 4th')).toBeInTheDocument();
});

test.each(['Tables', 'Clock', 'Log'])('the %s tab keeps the clock and its button', async (name) => {
  await renderControlPage();
  await userEvent.click(screen.getByRole('tab', { name }));
  expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  expect(await findButton('Resume')).toBeEnabled();
});

test('a balancing suggestion is reviewed from the footer', async () => {
  const moves = [1, 1, 1, 1, 2, 2].map((tableNo, index) => ({
    playerId: `player-${index + 1}`,
    tableNo,
    seatNo: (index % 4) + 1,
  }));
  const state = buildPausedTournament({ playerCount: 6, seatsPerTable: 4 });
  await renderControlPage(applyCommands(state, [{ type: 'movePlayers', moves }]));
  await screen.findByText('Move one to table 2');
  await clickButton('Review');
  await clickButton('Move 1 player');
  expect(screen.getByRole('list', { name: 'Table 2' }).children).toHaveLength(3);
});

test('a knockout that waits for the connection is marked on its tile', async () => {
  const { networkStatus } = await renderControlPage();
  await act(async () => networkStatus.setIsOnline(false));
  await clickButton('Tom');
  await clickButton('Out in 4th');
  expect(await findButton(/^Tom.*Waiting to be sent$/)).toBeInTheDocument();
});

test('the screen stays awake', async () => {
  navigator.wakeLock = { request: vi.fn(async () => ({ release() {} })) };
  await renderControlPage();
  expect(navigator.wakeLock.request).toHaveBeenCalledWith('screen');
});
