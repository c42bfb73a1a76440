import { createTimeoutError } from '@feltnight/domain/common';
import { buildOpenLeague, buildScoredTournament } from '@feltnight/domain/testing/buildResults.js';
import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const TOURNAMENT = buildScoredTournament([1, 2, 3]);

function renderResults(overrides) {
  return renderConsole({
    path: '/clubs/club-1/tournaments/tournament-1/results',
    queries: {
      tournament: { ...TOURNAMENT, ...overrides },
      leagues: [buildOpenLeague()],
      registrations: [],
      tournamentEvents: [],
    },
    api: { executeTournamentCommand: vi.fn(async () => {}) },
  });
}

async function clickButton(name) {
  await userEvent.click(await screen.findByRole('button', { name }));
}

async function enterBuyIns(displayName, text) {
  const input = screen.getByLabelText(`Buy-ins of ${displayName}`);
  await userEvent.clear(input);
  await userEvent.type(input, text);
}

test("shows each result and the tournament's buy-in figures", async () => {
  await renderResults();
  expect(await screen.findByRole('row', { name: '2 Priya 1 8.0' })).toBeVisible();
  expect(screen.getByRole('group', { name: 'Recorded' })).toHaveTextContent('£60');
});

test('shows no amount for a points-only tournament', async () => {
  await renderResults({ buyInAmount: 0 });
  expect(await screen.findByText('Points only')).toBeVisible();
  expect(screen.queryByText('Recorded')).toBeNull();
});

test('leads to Run night while the tournament is in progress', async () => {
  await renderResults({ state: 'running', results: null });
  expect(await screen.findByRole('link', { name: 'Open Run night' })).toBeVisible();
});

test("does not show another club's tournament", async () => {
  await renderResults({ clubId: 'club-2' });
  expect(await screen.findByText('Tournament not found')).toBeVisible();
});

describe('a correction', () => {
  async function startCorrection() {
    const { api } = await renderResults();
    await clickButton('Correct results');
    await clickButton('Move Tom up');
    return api;
  }

  test('sends the new order, buy-ins and league', async () => {
    const api = await startCorrection();
    await enterBuyIns('Tom', '3');
    await userEvent.selectOptions(screen.getByLabelText('League'), 'Winter League');
    await clickButton('Save correction');
    expect(api.executeTournamentCommand.mock.lastCall[0].command).toMatchObject({
      type: 'correctResults',
      rankedPlayerIds: ['player-1', 'player-3', 'player-2'],
      buyInsByPlayerId: { 'player-1': 1, 'player-2': 1, 'player-3': 3 },
      leagueId: 'league-1',
    });
  });

  test('previews the points of the new position', async () => {
    await startCorrection();
    expect(screen.getByText('8.0 pts · was 3rd')).toBeVisible();
  });

  test('refuses 0 buy-ins with the limit', async () => {
    const api = await startCorrection();
    await enterBuyIns('Tom', '0');
    await clickButton('Save correction');
    expect(await screen.findByText('Buy-ins must be from 1 to 99.')).toBeVisible();
    expect(api.executeTournamentCommand).not.toHaveBeenCalled();
  });

  test('shows as unconfirmed after a timeout', async () => {
    const api = await startCorrection();
    api.executeTournamentCommand.mockRejectedValue(createTimeoutError(10_000));
    await clickButton('Save correction');
    expect(await screen.findByText('Not confirmed yet: Results corrected')).toBeInTheDocument();
  });

  test('warns when another organiser has corrected the results meanwhile', async () => {
    const api = await startCorrection();
    act(() => api.setQueryData('tournament', buildScoredTournament([2, 1, 3])));
    expect(screen.getByText(/changed while you were editing/)).toBeVisible();
  });

  test('asks before it is discarded', async () => {
    await startCorrection();
    await clickButton('Cancel');
    expect(await screen.findByRole('dialog', { name: 'Discard this correction?' })).toBeVisible();
  });
});

describe('reopening', () => {
  test('is sent after a confirmation', async () => {
    const { api } = await renderResults();
    await clickButton('Reopen');
    expect(api.executeTournamentCommand).not.toHaveBeenCalled();
    await clickButton('Reopen tournament');
    expect(api.executeTournamentCommand.mock.lastCall[0].command.type).toBe('reopenTournament');
  });

  test('is not offered for an imported tournament', async () => {
    await renderResults({ importId: 'import-1' });
    await screen.findByRole('button', { name: 'Correct results' });
    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });
});
