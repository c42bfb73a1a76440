import { CHIP_SET_PRESETS } from '@feltnight/domain/chips';
import { createTimeoutError } from '@feltnight/domain/common';
import { buildClub, START_MS } from '@feltnight/domain/testing/builders.js';
import { buildLeagueTournament } from '@feltnight/domain/testing/leagueTournament.js';
import { applyCommands, buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';

const BREAK_START_SEC = 2400;
const OWN_KNOCKOUT = { type: 'recordKnockout', playerId: 'player-1', expectedBuyInCount: 1 };

async function renderClock(queries, elapsedSec = 0) {
  jest.setSystemTime(START_MS + elapsedSec * 1000);
  const path = 'clubs/club-1/tournaments/tournament-1/clock';
  const { api } = await renderApp({ path, queries });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return api;
}

async function renderLeagueTab(queries = buildLeagueTournament()) {
  await renderClock(queries);
  fireEvent.press(screen.getByRole('tab', { name: 'League' }));
}

it('counts down to the end of rebuys', async () => {
  await renderClock(buildRunningTournament({ rebuyUntilLevel: 1 }), 444);
  expect(screen.getByText('Rebuys close in 12:36')).toBeOnTheScreen();
});

it('counts add-ons in the chips', async () => {
  const running = buildRunningTournament({ playerCount: 7, startingStack: 6000, addOnStack: 3000 });
  const addOns = { type: 'recordAddOns', playerIds: ['player-1', 'player-2'] };
  await renderClock(applyCommands(running, [addOns]));
  expect(screen.getByText('48,000 · 2 add-ons')).toBeOnTheScreen();
});

it('shows the chips that leave at a break', async () => {
  const club = buildClub({ chipSet: CHIP_SET_PRESETS[0].chipSet });
  const { tournament, registrations } = buildRunningTournament();
  const levels = tournament.levels.slice(0, 4);
  await renderClock(
    { club, registrations, tournament: { ...tournament, levels } },
    BREAK_START_SEC,
  );
  expect(screen.getByLabelText('Green 25, leaving')).toBeOnTheScreen();
  expect(screen.getByLabelText('Black 100')).toBeOnTheScreen();
});

describe('the League tab', () => {
  it('says what going out now would give', async () => {
    await renderLeagueTab();
    expect(screen.getByText('3rd · 6.0 pts')).toBeOnTheScreen();
  });

  it('names the finish that is certain to pass the next rival', async () => {
    await renderLeagueTab();
    expect(screen.getByText('Win to pass Tom.')).toBeOnTheScreen();
  });

  it("shows each player's night so far", async () => {
    await renderLeagueTab();
    expect(screen.getAllByText('Still in · at least +6.0')).toHaveLength(3);
    expect(screen.getByText('Out 4th · +4.0')).toBeOnTheScreen();
  });

  it("shows the parts of a player's points on a tap", async () => {
    await renderLeagueTab();
    fireEvent.press(screen.getByLabelText(/^How Ines's/));
    expect(screen.getByLabelText('4th of 4: 3.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('For playing: +1.0')).toBeOnTheScreen();
  });

  it('draws the line for the final', async () => {
    await renderLeagueTab();
    expect(screen.getByText('Top 2 reach the final')).toBeOnTheScreen();
  });

  it('offers Retry when the table does not load', async () => {
    await renderLeagueTab({ ...buildLeagueTournament(), standings: createTimeoutError(10_000) });
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('is absent outside a league', async () => {
    await renderClock(buildRunningTournament());
    expect(screen.queryByRole('tab', { name: 'League' })).toBeNull();
  });
});

describe('a user who goes out', () => {
  it('sees their points and league rank at once', async () => {
    const scenario = buildLeagueTournament();
    const api = await renderClock(scenario);
    act(() =>
      api.setQueryData('registrations', applyCommands(scenario, [OWN_KNOCKOUT]).registrations),
    );
    expect(screen.getByText('+6.0 pts · 3rd in the league')).toBeOnTheScreen();
  });

  it('sees their points outside a league', async () => {
    await renderClock(applyCommands(buildRunningTournament({ playerCount: 3 }), [OWN_KNOCKOUT]));
    expect(screen.getByText('+6.0 pts')).toBeOnTheScreen();
  });
});
