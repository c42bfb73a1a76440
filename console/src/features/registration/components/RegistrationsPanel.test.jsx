import {
  REGISTER_PLAYER,
  REGISTER_PLAYERS,
  REMIND_SILENT_MEMBERS,
  WITHDRAW_PLAYER,
} from '@feltnight/api/operations';
import { createRange, createTimeoutError } from '@feltnight/domain/common';
import {
  buildMembership,
  buildRegistrations,
  buildTournament,
} from '@feltnight/domain/testing/builders.js';
import { screen, within } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const IDS = { clubId: 'club-1', tournamentId: 'tournament-1' };

async function renderPanel({ executeOperation = vi.fn(), queries, ...overrides } = {}) {
  await renderConsole({
    path: '/clubs/club-1/tournaments/tournament-1',
    queries: {
      tournament: buildTournament(overrides),
      registrations: buildRegistrations(2),
      activeMemberships: [
        buildMembership(),
        buildMembership({ userId: 'player-3', displayName: 'Tom' }),
      ],
      guests: [{ id: 'guest-1', clubId: 'club-1', displayName: 'Gus' }],
      leagues: [],
      ...queries,
    },
    api: { executeOperation },
  });
  return executeOperation;
}

async function clickButton(name) {
  await userEvent.click(await screen.findByRole('button', { name }));
}

async function openPlayerOptions() {
  await userEvent.click(await screen.findByPlaceholderText('Register a member or guest'));
  return screen.findAllByRole('option');
}

test('offers only the members and guests who are not registered', async () => {
  await renderPanel();
  const options = await openPlayerOptions();
  expect(options.map(({ textContent }) => textContent)).toEqual(['Tom', 'Gus']);
});

test('offers the guests of a club with many members', async () => {
  const activeMemberships = createRange(60).map((index) =>
    buildMembership({ userId: `member-${index}` }),
  );
  await renderPanel({ queries: { activeMemberships } });
  expect((await openPlayerOptions()).at(-1)).toHaveTextContent('Gus');
});

test('registers the picked member', async () => {
  const executeOperation = await renderPanel();
  await userEvent.click((await openPlayerOptions())[0]);
  expect(executeOperation).toHaveBeenCalledWith(REGISTER_PLAYER, {
    ...IDS,
    playerId: 'player-3',
  });
});

test('withdraws a player after confirmation', async () => {
  const executeOperation = await renderPanel();
  await clickButton('Withdraw Priya');
  await clickButton('Withdraw');
  expect(executeOperation).toHaveBeenCalledWith(WITHDRAW_PLAYER, {
    ...IDS,
    playerId: 'player-2',
    isWaiting: false,
  });
});

test('shows the waiting list with positions', async () => {
  await renderPanel({ capacity: 2, waitingList: [{ playerId: 'player-3', displayName: 'Tom' }] });
  const waitingList = await screen.findByRole('list', { name: 'Waiting list' });
  expect(within(waitingList).getByRole('listitem')).toHaveTextContent(/Tom.*1st in line/);
});

test("reuses a new guest's id after a timeout", async () => {
  const executeOperation = vi.fn().mockRejectedValueOnce(createTimeoutError(10_000));
  await renderPanel({ executeOperation });
  await clickButton('New guest');
  await userEvent.type(await screen.findByLabelText("Guest's name"), 'Ana');
  await clickButton('Register guest');
  await screen.findByText(/taking too long/);
  await clickButton('Register guest');
  await screen.findByText('Ana is registered.');
  const [firstCall, secondCall] = executeOperation.mock.calls;
  expect(secondCall[1].guestId).toBe(firstCall[1].guestId);
});

test('points out a new guest whose name the club already has', async () => {
  await renderPanel();
  await clickButton('New guest');
  await userEvent.type(await screen.findByLabelText("Guest's name"), 'gus');
  expect(await screen.findByText(/already has a guest called Gus/)).toBeInTheDocument();
});

test('says that the withdrawn player was seen on the waiting list', async () => {
  const waitingList = [{ playerId: 'player-3', displayName: 'Tom' }];
  const executeOperation = await renderPanel({ capacity: 2, waitingList });
  await clickButton('Withdraw Tom');
  await clickButton('Withdraw');
  expect(executeOperation.mock.lastCall[1].isWaiting).toBe(true);
});

const DECLINED_BY_TOM = buildRegistrations(3).map((registration, index) =>
  index === 2 ? { ...registration, status: 'withdrawn' } : registration,
);

describe('the tick list', () => {
  const results = ['player-1', 'player-3', 'guest-1', 'former-1'].map((playerId) => ({ playerId }));
  const finishedTournaments = [buildTournament({ id: 'last', state: 'finished', results })];

  test('registers the ticked players at once', async () => {
    const executeOperation = await renderPanel();
    await clickButton('Tick list');
    await userEvent.click(await screen.findByLabelText('Tom'));
    await userEvent.click(screen.getByLabelText('Gus'));
    await clickButton('Register 2 players');
    expect(executeOperation).toHaveBeenCalledWith(REGISTER_PLAYERS, {
      ...IDS,
      playerIds: ['guest-1', 'player-3'],
    });
  });

  test("ticks last time's players, but not one who can't make it", async () => {
    await renderPanel({ queries: { finishedTournaments, registrations: DECLINED_BY_TOM } });
    await clickButton('Tick list');
    await clickButton('Same as last time (1)');
    expect(screen.getByLabelText('Gus')).toBeChecked();
    expect(screen.getByLabelText('Tom')).not.toBeChecked();
  });

  test('keeps the checked players after Escape', async () => {
    await renderPanel({ queries: { finishedTournaments } });
    await clickButton('Tick list');
    await userEvent.click(await screen.findByLabelText('Tom'));
    await userEvent.keyboard('{Escape}');
    expect(screen.getByLabelText('Tom')).toBeChecked();
  });

  test('does not send more players than there are seats', async () => {
    await renderPanel({ capacity: 3, queries: { finishedTournaments } });
    await clickButton('Tick list');
    await clickButton('Same as last time (2)');
    expect(screen.getByRole('button', { name: 'Register 2 players' })).toBeDisabled();
  });
});

describe('who is coming', () => {
  const startsAt = Date.now() + 86_400_000;

  test('lists the members who are out', async () => {
    await renderPanel({ queries: { registrations: DECLINED_BY_TOM } });
    await userEvent.click(await screen.findByText('Out (1)'));
    expect(screen.getByRole('list', { name: 'Members who are out' })).toHaveTextContent('Tom');
  });

  test('reminds the silent members after confirmation', async () => {
    const executeOperation = await renderPanel({ startsAt });
    await userEvent.click(await screen.findByText('Silent (1)'));
    await clickButton('Remind them');
    await clickButton('Send reminder');
    expect(executeOperation).toHaveBeenCalledWith(REMIND_SILENT_MEMBERS, IDS);
  });

  test('offers no second reminder', async () => {
    await renderPanel({ startsAt, remindedAt: Date.now() });
    await userEvent.click(await screen.findByText('Silent (1)'));
    expect(screen.getByText(/^Reminded on/)).toBeVisible();
    expect(screen.queryByText('Remind them')).toBeNull();
  });
});
