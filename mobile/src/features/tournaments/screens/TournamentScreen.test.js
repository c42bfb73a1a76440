import { LEAVE_WAITING_LIST } from '@feltnight/api/operations';
import { createTimeoutError, RefusalError } from '@feltnight/domain/common';
import { createTournamentFullError } from '@feltnight/domain/registration';
import { buildRegistrations, buildTournament } from '@feltnight/domain/testing/builders.js';
import {
  buildFinishedTournament,
  buildRunningTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

const PATH = 'clubs/club-1/tournaments/tournament-1';
const WITH_USER = buildRegistrations(8);
const WITHOUT_USER = WITH_USER.slice(1);

function renderTournament({ registrations = WITHOUT_USER, api, ...overrides } = {}) {
  const startsAt = Date.now() + 86_400_000;
  const tournament = buildTournament({ capacity: 8, startsAt, ...overrides });
  return renderApp({ path: PATH, queries: { tournament, registrations }, api });
}

describe('details', () => {
  test('shows the venue, buy-in, stack, structure and count', async () => {
    await renderTournament();
    for (const text of ["Tom's place, ring the top bell", '£20', '10,000', '25 / 50', '7/8']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('lists who is coming', async () => {
    await renderTournament();
    await pressButton(/Who's coming/);
    expect(screen.getByText('Priya')).toBeOnTheScreen();
  });

  test("shows the user's seat once seats are drawn", async () => {
    await renderTournament({ registrations: [{ ...WITH_USER[0], tableNo: 2, seatNo: 5 }] });
    expect(await screen.findByText("You're at table 2, seat 5.")).toBeOnTheScreen();
  });

  test('shares a link without the venue note', async () => {
    const { sharing } = await renderTournament();
    await pressButton('Share');
    const [text] = sharing.shareText.mock.calls[0];
    expect(text).toContain(`https://feltnight.test/${PATH}`);
    expect(text).not.toContain("Tom's place");
  });

  test('names the time zone in the shared text', async () => {
    const { sharing } = await renderTournament();
    await pressButton('Share');
    expect(sharing.shareText.mock.calls[0][0]).toMatch(/\d\d:\d\d (UTC|.+ time) ·/);
  });

  test('lists the rules', async () => {
    await renderTournament({ addOnStack: 3000, addOnAmount: 500, addOnLevel: 2 });
    expect(await screen.findByText('3,000 chips for £5, at the end of level 2')).toBeOnTheScreen();
  });

  test('offers the clock while running', async () => {
    await renderApp({ path: PATH, queries: buildRunningTournament({ playerCount: 3 }) });
    expect(await screen.findByRole('button', { name: 'Open clock' })).toBeOnTheScreen();
  });

  test('offers the results once finished', async () => {
    await renderApp({ path: PATH, queries: buildFinishedTournament({ playerCount: 3 }) });
    expect(await screen.findByRole('button', { name: 'See results' })).toBeOnTheScreen();
  });

  test('names both winners of a tie', async () => {
    const { tournament } = buildFinishedTournament({ playerCount: 3 });
    const results = ['Priya', 'Tom'].map((displayName) => ({
      playerId: displayName,
      displayName,
      finishPosition: 1,
    }));
    await renderApp({ path: PATH, queries: { tournament: { ...tournament, results } } });
    expect(await screen.findByText('Priya & Tom won.')).toBeOnTheScreen();
  });

  test('describes each level to a screen reader', async () => {
    await renderTournament();
    const label = 'Level 2, blinds 50 / 100, ante 100, 20 minutes';
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test('says that it was cancelled', async () => {
    await renderTournament({ state: 'cancelled' });
    expect(await screen.findByText(/This tournament was cancelled/)).toBeOnTheScreen();
  });

  test('explains a denied read', async () => {
    const tournament = new RefusalError('permission-denied', "You don't have access to this.");
    await renderApp({ path: PATH, queries: { tournament } });
    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

describe('registering', () => {
  test('is busy and unconfirmed until the server answers', async () => {
    await renderTournament({ api: { registerForTournament: () => new Promise(() => {}) } });
    await pressButton('Register');
    expect(screen.getByRole('button', { name: 'Register' })).toBeBusy();
  });

  test('counts a double tap once', async () => {
    const registerForTournament = jest.fn(async () => {});
    await renderTournament({ api: { registerForTournament } });
    const button = await screen.findByRole('button', { name: 'Register' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(registerForTournament).toHaveBeenCalledTimes(1);
  });

  test('follows a later withdrawal by the organiser', async () => {
    const { api } = await renderTournament({ api: { registerForTournament: async () => {} } });
    await pressButton('Register');
    act(() => api.setQueryData('registrations', WITH_USER));
    act(() => api.setQueryData('registrations', WITHOUT_USER));
    expect(screen.getByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });

  test("does not show an unconfirmed Can't make it as done", async () => {
    const executeOperation = () => Promise.reject(createTimeoutError(10_000));
    await renderTournament({ api: { executeOperation } });
    await pressButton("Can't make it");
    expect(screen.queryByText('Not coming')).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('gives the reason of a refusal', async () => {
    const error = new RefusalError('not-a-member', "You're not a member of this club.");
    await renderTournament({ api: { registerForTournament: () => Promise.reject(error) } });
    await pressButton('Register');
    expect(screen.getByText(error.userMessage)).toBeOnTheScreen();
  });

  test('succeeds on Retry after a timeout', async () => {
    const registerForTournament = jest.fn().mockRejectedValueOnce(createTimeoutError(10_000));
    await renderTournament({ api: { registerForTournament } });
    await pressButton('Register');
    await pressButton('Retry');
    expect(screen.getByText("You're in")).toBeOnTheScreen();
  });

  test('drops the timeout message when the registration arrives after all', async () => {
    const registerForTournament = () => Promise.reject(createTimeoutError(10_000));
    const { api } = await renderTournament({ api: { registerForTournament } });
    await pressButton('Register');
    act(() => api.setQueryData('registrations', WITH_USER));
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('offers the waiting list after "Tournament full"', async () => {
    await renderTournament({
      capacity: 7,
      api: {
        registerForTournament: () => Promise.reject(createTournamentFullError(buildTournament())),
        executeOperation: async () => ({ waitingPosition: 2 }),
      },
    });
    await pressButton('Register');
    expect(screen.getByText('Tournament full')).toBeOnTheScreen();
    await pressButton('Join waiting list');
    expect(screen.getByText('2nd in line')).toBeOnTheScreen();
  });
});

describe('withdrawing', () => {
  test('keeps the seat when the user declines', async () => {
    const withdrawFromTournament = jest.fn();
    await renderTournament({ registrations: WITH_USER, api: { withdrawFromTournament } });
    await pressButton('Unregister');
    await pressButton('Keep my seat');
    expect(withdrawFromTournament).not.toHaveBeenCalled();
  });

  test('works after the start time', async () => {
    const withdrawFromTournament = jest.fn();
    const api = { withdrawFromTournament };
    await renderTournament({ registrations: WITH_USER, startsAt: 1000, api });
    await pressButton('Unregister');
    await pressButton('Give up my seat');
    expect(withdrawFromTournament).toHaveBeenCalledTimes(1);
  });

  test('says so when a seat came before the user could leave the waiting list', async () => {
    const api = { executeOperation: async () => ({ isRegistered: true }) };
    const waitingList = [{ playerId: 'player-1', displayName: 'Maya' }];
    await renderTournament({ capacity: 7, waitingList, api });
    await pressButton('Leave waiting list');
    await pressButton('Give up my place');
    expect(screen.getByText("You're in")).toBeOnTheScreen();
  });

  test('leaves the waiting list', async () => {
    const executeOperation = jest.fn(async () => ({ isRegistered: false }));
    const waitingList = [{ playerId: 'player-1', displayName: 'Maya' }];
    await renderTournament({ capacity: 7, waitingList, api: { executeOperation } });
    await pressButton('Leave waiting list');
    await pressButton('Give up my place');
    expect(executeOperation).toHaveBeenCalledWith(LEAVE_WAITING_LIST, {
      clubId: 'club-1',
      tournamentId: 'tournament-1',
    });
  });
});
