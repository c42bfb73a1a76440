import { RefusalError } from '@feltnight/domain/common';
import {
  applyCommands,
  buildScheduledTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { act, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test } from 'vitest';
import {
  buildPausedTournament,
  clickButton,
  clickMenuItem,
  findButton,
  findDialog,
  getTile,
  renderControlPage,
} from '../../../../testing/renderControlPage.js';

describe('before the start', () => {
  test('starts with the players who stay ticked', async () => {
    const { listCommands } = await renderControlPage(buildScheduledTournament({ playerCount: 3 }));
    await clickButton('Start');
    await userEvent.click(await screen.findByRole('checkbox', { name: 'Priya' }));
    await clickButton('Start with 2 players');
    expect(listCommands()).toMatchObject([{ checkedInPlayerIds: ['player-1', 'player-3'] }]);
  });

  test('warns when the tournament is set for another day', async () => {
    await renderControlPage(buildScheduledTournament({ startsAt: Date.UTC(2099, 0, 17, 12) }));
    await clickButton('Start');
    expect(await screen.findByText(/its results will carry that date/)).toBeInTheDocument();
  });

  test('disables Start with one player', async () => {
    await renderControlPage(buildScheduledTournament({ playerCount: 1 }));
    expect(await findButton('Start')).toBeDisabled();
  });

  test('explains that a draft cannot be run', async () => {
    await renderControlPage(buildScheduledTournament({ state: 'draft' }));
    expect(screen.getByText('Still a draft')).toBeInTheDocument();
  });

  test("does not show another club's tournament", async () => {
    await renderControlPage(buildScheduledTournament({ clubId: 'club-2' }));
    expect(screen.getByText('Tournament not found')).toBeInTheDocument();
  });
});

describe('the clock', () => {
  test.each([
    ['+1 min', '6:00'],
    ['−1 min', '4:00'],
    ['Skip', '20:00'],
  ])('%s changes 5:00 to %s at once', async (name, expectedTime) => {
    await renderControlPage();
    await clickButton(name);
    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  });

  test('resumes with the P key', async () => {
    const { listCommands } = await renderControlPage();
    await userEvent.keyboard('p');
    expect(listCommands()).toMatchObject([{ type: 'resumeClock' }]);
  });

  test('ignores shortcut keys typed into a field', async () => {
    const { listCommands } = await renderControlPage();
    await userEvent.type(screen.getByLabelText('Find a player'), 'pn');
    expect(listCommands()).toEqual([]);
  });

  test('continues the blinds when a level is added after the last one', async () => {
    await renderControlPage(buildPausedTournament({ currentLevel: 4 }));
    await clickButton('Edit later levels');
    await clickButton('Add level');
    expect(screen.getByLabelText(/Level 5.*small blind/i)).toHaveValue('300');
  });

  test("does not save later levels over another organiser's edit", async () => {
    const { tournament, registrations } = buildPausedTournament();
    const { api } = await renderControlPage({ tournament, registrations });
    await clickButton('Edit later levels');
    const levels = tournament.levels.slice(0, -1);
    await act(async () => api.setQueryData('tournament', { ...tournament, levels }));
    expect(screen.getByText(/Another organiser has changed the levels/)).toBeInTheDocument();
    expect(await findButton('Save levels')).toBeDisabled();
  });

  test('shows a pause as pending until the server answers', async () => {
    const { api } = await renderControlPage();
    api.executeTournamentCommand.mockReturnValue(new Promise(() => {}));
    await clickButton('Resume');
    expect(await findButton('Resuming…')).toBeInTheDocument();
  });

  test('saves an edit of the later levels', async () => {
    await renderControlPage(buildPausedTournament({ currentLevel: 3 }));
    await clickButton('Edit later levels');
    const input = await screen.findByLabelText(/Level 4.*big blind/i);
    await userEvent.clear(input);
    await userEvent.type(input, '500');
    await clickButton('Save levels');
    expect(await screen.findByText(/Next 200 \/ 500/)).toBeInTheDocument();
  });
});

describe('players', () => {
  test('undoes a knockout by its name', async () => {
    await renderControlPage();
    await clickButton('Knock out Tom');
    await clickButton('Undo: Tom out in 4th');
    expect(getTile('Players')).toHaveTextContent('4/4');
  });

  test('counts a double click on Rebuy once', async () => {
    await renderControlPage();
    await userEvent.dblClick(await findButton('Rebuy for Tom'));
    expect(getTile('Buy-ins')).toHaveTextContent('5 · £100');
  });

  test('shows only the count of buy-ins in a points-only tournament', async () => {
    await renderControlPage(buildPausedTournament({ buyInAmount: 0 }));
    expect(within(getTile('Buy-ins')).getByText('4')).toBeInTheDocument();
  });

  test('offers no rebuy when the rebuy stack is 0', async () => {
    await renderControlPage(buildPausedTournament({ rebuyStack: 0 }));
    expect(screen.queryByText('Rebuy')).not.toBeInTheDocument();
  });

  test('asks before the last knockout, which can then be undone', async () => {
    await renderControlPage(buildPausedTournament({ playerCount: 2 }));
    await clickButton('Knock out Priya');
    await clickButton('Knock out and finish');
    await screen.findByRole('heading', { name: 'Maya wins' });
    await clickButton('Undo: Priya out in 2nd');
    expect(getTile('Players')).toHaveTextContent('2/2');
  });

  test('finishes in the order in which the players are picked', async () => {
    const { listCommands } = await renderControlPage(buildPausedTournament({ playerCount: 3 }));
    await clickButton('Finish');
    await clickButton('Tom', await findDialog());
    await clickButton('Maya', await findDialog());
    await clickButton('Finish tournament');
    expect(listCommands()).toMatchObject([
      { rankedPlayerIds: ['player-3', 'player-1', 'player-2'] },
    ]);
  });

  test("removes a player who didn't play", async () => {
    await renderControlPage();
    await clickButton(/^Tom/);
    await clickMenuItem('More actions for Tom', "Didn't play");
    await clickButton('Remove Tom');
    expect(getTile('Players')).toHaveTextContent('3/3');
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
    await renderControlPage(buildSeatedTournament([1, 1, 1]));
    (await findButton('Table 1, seat 3: Tom')).focus();
    await userEvent.keyboard('{Enter}{ArrowRight}{Enter}');
    expect(await findButton('Table 1, seat 4: Tom')).toBeInTheDocument();
  });

  test('balances the tables with the chosen player', async () => {
    await renderControlPage(buildSeatedTournament([1, 1, 1, 1, 2, 2]));
    await userEvent.selectOptions(screen.getByLabelText(/^Who moves/), 'Tom (seat 3)');
    await clickButton('Move 1 player');
    expect(await findButton(/^Table 2, seat \d: Tom$/)).toBeInTheDocument();
  });

  test('draws the final table when the players fit on one', async () => {
    await renderControlPage(buildSeatedTournament([1, 1, 2, 2]));
    await clickButton('Draw the final table');
    expect(await within(getTile('Table 1')).findByText('4 players')).toBeInTheDocument();
  });
});

describe('offline', () => {
  async function renderOfflinePage() {
    const services = await renderControlPage();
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
