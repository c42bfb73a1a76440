import { REGISTER_PLAYER, WITHDRAW_PLAYER } from '@feltnight/api/operations';
import { createRange, createTimeoutError } from '@feltnight/domain/common';
import {
  buildMembership,
  buildRegistrations,
  buildTournament,
} from '@feltnight/domain/testing/builders.js';
import { screen, within } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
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
  expect(secondCall).toEqual(firstCall);
});
