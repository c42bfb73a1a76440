import { createRange, RefusalError } from '@feltnight/domain/common';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import {
  applyCommands,
  buildRunningTournament,
  buildScheduledTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { act, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const buildPausedTournament = (options) =>
  buildRunningTournament({ playerCount: 4, state: 'paused', pausedRemainingSec: 300, ...options });

async function renderPage(queries = buildPausedTournament()) {
  const api = {
    executeTournamentCommand: vi.fn(async () => {}),
    executeOperation: vi.fn(async () => {}),
  };
  const services = await renderConsole({
    path: '/clubs/club-1/tournaments/tournament-1/run',
    queries: {
      tournamentEvents: [],
      guests: [],
      activeMemberships: [buildMembership({ userId: 'player-9', displayName: 'Ben' })],
      ...queries,
    },
    api,
  });
  await screen.findByRole('heading', { level: 1 });
  const listCommands = () =>
    api.executeTournamentCommand.mock.calls.map(([{ command }]) => command);
  return { ...services, listCommands };
}

const findButton = (name, container = screen) => container.findByRole('button', { name });
const clickButton = async (name, container) => userEvent.click(await findButton(name, container));
const findDialog = async () => within(await screen.findByRole('dialog'));
const getTile = (name) => screen.getByRole('group', { name });

describe('before the start', () => {
  test('starts with the players who stay ticked', async () => {
    const { listCommands } = await renderPage(buildScheduledTournament({ playerCount: 3 }));
    await clickButton('Start');
    await userEvent.click(await screen.findByRole('checkbox', { name: 'Priya' }));
    await clickButton('Start with 2 players');
    expect(listCommands()).toMatchObject([{ checkedInPlayerIds: ['player-1', 'player-3'] }]);
  });

  test('warns when the tournament is set for another day', async () => {
    await renderPage(buildScheduledTournament({ startsAt: Date.UTC(2099, 0, 17, 12) }));
    await clickButton('Start');
    expect(await screen.findByText(/its results will carry that date/)).toBeInTheDocument();
  });

  test('disables Start with one player', async () => {
    await renderPage(buildScheduledTournament({ playerCount: 1 }));
    expect(await findButton('Start')).toBeDisabled();
  });

  test('explains that a draft cannot be run', async () => {
    await renderPage(buildScheduledTournament({ state: 'draft' }));
    expect(screen.getByText('Still a draft')).toBeInTheDocument();
  });

  test("does not show another club's tournament", async () => {
    await renderPage(buildScheduledTournament({ clubId: 'club-2' }));
    expect(screen.getByText('Tournament not found')).toBeInTheDocument();
  });
});

describe('the clock', () => {
  test.each([
    ['+1 min', '6:00'],
    ['−1 min', '4:00'],
    ['Skip', '20:00'],
  ])('%s changes 5:00 to %s at once', async (name, expectedTime) => {
    await renderPage();
    await clickButton(name);
    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  });

  test('resumes with the P key', async () => {
    const { listCommands } = await renderPage();
    await userEvent.keyboard('p');
    expect(listCommands()).toMatchObject([{ type: 'resumeClock' }]);
  });

  test('ignores shortcut keys typed into a field', async () => {
    const { listCommands } = await renderPage();
    await userEvent.type(screen.getByLabelText('Find a player'), 'pn');
    expect(listCommands()).toEqual([]);
  });

  test('saves an edit of the later levels', async () => {
    await renderPage(buildPausedTournament({ currentLevel: 3 }));
    await clickButton('Edit later levels');
    const input = await screen.findByLabelText(/Level 4.*big blind/i);
    await userEvent.clear(input);
    await userEvent.type(input, '500');
    await clickButton('Save levels');
    expect(await screen.findByText(/Next 200 \/ 500/)).toBeInTheDocument();
  });
});

test('continues the blinds when a level is added after the last one', async () => {
  await renderPage(buildPausedTournament({ currentLevel: 4 }));
  await clickButton('Edit later levels');
  await clickButton('Add level');
  expect(screen.getByLabelText(/Level 5.*small blind/i)).toHaveValue('300');
});

describe('players', () => {
  test('undoes a knockout by its name', async () => {
    await renderPage();
    await clickButton('Knock out Tom');
    await clickButton('Undo: Tom out in 4th');
    expect(getTile('Players')).toHaveTextContent('4/4');
  });

  test('counts a double click on Rebuy once', async () => {
    await renderPage();
    await userEvent.dblClick(await findButton('Rebuy for Tom'));
    expect(getTile('Buy-ins')).toHaveTextContent('5 · £100');
  });

  test('shows only the count of buy-ins in a points-only tournament', async () => {
    await renderPage(buildPausedTournament({ buyInAmount: 0 }));
    expect(within(getTile('Buy-ins')).getByText('4')).toBeInTheDocument();
  });

  test('offers no rebuy when the rebuy stack is 0', async () => {
    await renderPage(buildPausedTournament({ rebuyStack: 0 }));
    expect(screen.queryByText('Rebuy')).not.toBeInTheDocument();
  });

  test('asks before the last knockout, which can then be undone', async () => {
    await renderPage(buildPausedTournament({ playerCount: 2 }));
    await clickButton('Knock out Priya');
    await clickButton('Knock out and finish');
    await screen.findByRole('heading', { name: 'Maya wins' });
    await clickButton('Undo: Priya out in 2nd');
    expect(getTile('Players')).toHaveTextContent('2/2');
  });

  test('finishes in the order in which the players are picked', async () => {
    const { listCommands } = await renderPage(buildPausedTournament({ playerCount: 3 }));
    await clickButton('Finish');
    await clickButton('Tom', await findDialog());
    await clickButton('Maya', await findDialog());
    await clickButton('Finish tournament');
    expect(listCommands()).toMatchObject([
      { rankedPlayerIds: ['player-3', 'player-1', 'player-2'] },
    ]);
  });

  test("removes a player who didn't play", async () => {
    await renderPage();
    await clickButton(/^Tom/);
    await clickButton("Didn't play");
    await clickButton('Remove Tom');
    expect(getTile('Players')).toHaveTextContent('3/3');
  });

  test('adds a member as a late entry', async () => {
    await renderPage();
    await clickButton('Add');
    await clickButton(/^Ben/, await findDialog());
    expect(await screen.findByText(/^Ben sits at table 1, seat \d\.$/)).toBeInTheDocument();
  });

  test('lists the first 30 late-entry candidates of a large club', async () => {
    const state = buildPausedTournament();
    const activeMemberships = createRange(31, 10).map((number) =>
      buildMembership({ userId: `member-${number}`, displayName: `Member ${number}` }),
    );
    await renderPage({ ...state, activeMemberships });
    await clickButton('Add');
    expect(await screen.findByText('Type a name to search all 31.')).toBeInTheDocument();
    expect(screen.queryByText('Member 40')).not.toBeInTheDocument();
  });

  test("refuses a guest's name that is too short", async () => {
    await renderPage();
    await clickButton('Add');
    await userEvent.type(await screen.findByLabelText('Name'), 'X{Enter}');
    expect(await screen.findByText('Name must be 2 to 30 characters.')).toBeInTheDocument();
  });
});

describe('seating', () => {
  function buildSeatedTournament(tableNumbers) {
    const state = buildPausedTournament({ playerCount: tableNumbers.length, seatsPerTable: 4 });
    const moves = tableNumbers.map((tableNo, index) => ({
      playerId: `player-${index + 1}`,
      tableNo,
      seatNo: (index % 4) + 1,
    }));
    return applyCommands(state, [{ type: 'movePlayers', moves }]);
  }

  test('moves a player with the keyboard', async () => {
    await renderPage(buildSeatedTournament([1, 1, 1]));
    (await findButton('Table 1, seat 3: Tom')).focus();
    await userEvent.keyboard('{Enter}{ArrowRight}{Enter}');
    expect(await findButton('Table 1, seat 4: Tom')).toBeInTheDocument();
  });

  test('balances the tables with the chosen player', async () => {
    await renderPage(buildSeatedTournament([1, 1, 1, 1, 2, 2]));
    await userEvent.selectOptions(screen.getByLabelText(/^Who moves/), 'Tom (seat 3)');
    await clickButton('Move 1 player');
    expect(await findButton(/^Table 2, seat \d: Tom$/)).toBeInTheDocument();
  });

  test('draws the final table when the players fit on one', async () => {
    await renderPage(buildSeatedTournament([1, 1, 2, 2]));
    await clickButton('Draw the final table');
    expect(getTile('Table 1')).toHaveTextContent('4 players');
  });
});

describe('offline', () => {
  async function renderOfflinePage() {
    const services = await renderPage();
    await act(async () => services.networkStatus.setIsOnline(false));
    return services;
  }

  test('disables the clock controls', async () => {
    await renderOfflinePage();
    expect(await findButton('Resume')).toBeDisabled();
  });

  test("replaces the shell's offline bar with its own notice", async () => {
    await renderOfflinePage();
    expect(screen.getByText('Reconnecting…')).toBeInTheDocument();
    expect(screen.queryByText('Offline')).not.toBeInTheDocument();
  });

  test('lists a queued knockout', async () => {
    await renderOfflinePage();
    await clickButton('Knock out Tom');
    expect(screen.getByRole('list', { name: 'Waiting to be sent' })).toHaveTextContent(
      'Tom is out in 4th',
    );
  });

  test('says why a queued knockout was refused', async () => {
    const { api, networkStatus } = await renderOfflinePage();
    api.executeTournamentCommand.mockRejectedValue(
      new RefusalError('already-out', 'Tom is already out.'),
    );
    await clickButton('Knock out Tom');
    await act(async () => networkStatus.setIsOnline(true));
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Not recorded: Tom is out in 4thTom is already out.',
    );
  });
});
