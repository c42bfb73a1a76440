import { CHIP_SET_PRESETS } from '@feltnight/domain/chips';
import { buildClub, START_MS } from '@feltnight/domain/testing/builders.js';
import { buildLeagueTournament } from '@feltnight/domain/testing/leagueTournament.js';
import { applyCommands, buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { act, screen, within } from '@testing-library/react';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';
// Loaded ahead so that the lazy route resolves without real timers.
import './DisplayPage.jsx';

const BREAK_START_SEC = 2400;
const KNOCKOUT = { type: 'recordKnockout', playerId: 'player-3', expectedBuyInCount: 1 };

async function renderDisplay(queries, elapsedSec = 0) {
  vi.setSystemTime(START_MS + elapsedSec * 1000);
  const { api } = await renderConsole({
    path: '/clubs/club-1/tournaments/tournament-1/tv',
    queries: { tournamentEvents: [], ...queries },
  });
  await act(() => vi.dynamicImportSettled());
  return api;
}

const advanceTime = (seconds) => act(() => vi.advanceTimersByTimeAsync(seconds * 1000));
const getGroup = (name) => screen.getByRole('group', { name });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('a knockout', () => {
  const running = buildRunningTournament();
  const { registrations } = applyCommands(running, [KNOCKOUT]);

  async function renderKnockout() {
    const api = await renderDisplay(running);
    act(() => api.setQueryData('registrations', registrations));
    return api;
  }

  it('is announced beside the clock', async () => {
    await renderKnockout();
    expect(screen.getByLabelText('Announcement')).toHaveTextContent('Tom is out in 9th');
    expect(screen.getByRole('timer')).toBeVisible();
  });

  it('remains as the last out after its announcement', async () => {
    await renderKnockout();
    await advanceTime(15);
    expect(screen.queryByLabelText('Announcement')).toBeNull();
    expect(getGroup('Last out')).toHaveTextContent('Tom 9th');
  });

  it('loses its announcement when it is undone', async () => {
    const api = await renderKnockout();
    act(() => api.setQueryData('registrations', running.registrations));
    expect(screen.queryByLabelText('Announcement')).toBeNull();
  });

  it('is not announced by a screen that opens later', async () => {
    await renderDisplay({ ...running, registrations });
    expect(screen.queryByLabelText('Announcement')).toBeNull();
  });
});

it('counts down to the end of rebuys, with the break after their last level', async () => {
  await renderDisplay(buildRunningTournament({ rebuyUntilLevel: 2 }), 2243);
  await advanceTime(1);
  expect(screen.getByText('Rebuys close in 12:36')).toBeVisible();
});

it('counts add-ons in the average stack', async () => {
  const running = buildRunningTournament({ playerCount: 7, startingStack: 6000, addOnStack: 3000 });
  const addOns = { type: 'recordAddOns', playerIds: ['player-1', 'player-2'] };
  await renderDisplay(applyCommands(running, [addOns, KNOCKOUT]));
  expect(getGroup('Average stack')).toHaveTextContent('8,000');
  expect(screen.getByText('2 add-ons')).toBeVisible();
});

it('shows the chips that leave at a break', async () => {
  const club = buildClub({ chipSet: CHIP_SET_PRESETS[0].chipSet });
  const running = buildRunningTournament();
  const levels = running.tournament.levels.slice(0, 4);
  await renderDisplay(
    { ...running, club, tournament: { ...running.tournament, levels } },
    BREAK_START_SEC,
  );
  expect(within(getGroup('Chips leaving')).getByRole('img')).toHaveAccessibleName('Green 25');
  expect(within(getGroup('Chips in play')).getAllByRole('img')).toHaveLength(4);
});

it('names every winner of a four-way tie', async () => {
  const running = buildRunningTournament({ playerCount: 5 });
  const rankedPlayerIds = running.registrations.map(({ playerId }) => playerId);
  const tiedPlayerIds = rankedPlayerIds.slice(1, 4);
  await renderDisplay(
    applyCommands(running, [{ type: 'finishTournament', rankedPlayerIds, tiedPlayerIds }]),
  );
  expect(screen.getByLabelText('Joint winners')).toHaveTextContent(/Maya.*Priya.*Tom.*Ines/);
});

describe('the league as it stands', () => {
  it("adds tonight's certain points to the table", async () => {
    await renderDisplay(buildLeagueTournament());
    const rows = within(screen.getByLabelText('The league as it stands')).getAllByRole('listitem');
    expect(rows.map(({ textContent }) => textContent)).toEqual([
      '1PPriya+6.026.0',
      '2TTom+6.018.0',
      '3MMaya+6.017.0',
      '4IInes+4.06.0',
    ]);
  });

  it('says what the next player out gets at a break', async () => {
    await renderDisplay(buildLeagueTournament(), BREAK_START_SEC);
    expect(getGroup('Next out gets')).toHaveTextContent('6.0 pts');
  });

  it('is absent outside a league', async () => {
    await renderDisplay(buildRunningTournament());
    expect(screen.queryByLabelText('The league as it stands')).toBeNull();
  });
});
