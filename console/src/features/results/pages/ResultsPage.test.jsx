import { createTimeoutError } from '@feltnight/domain/common';
import { buildOpenLeague } from '@feltnight/domain/testing/buildResults.js';
import {
  applyCommands,
  buildFinishedTournament,
  buildRunningTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test } from 'vitest';
import {
  clickButton,
  findButton,
  findDialog,
  getTile,
  renderCommandPage,
} from '../../../../testing/renderControlPage.js';

const [MAYA, PRIYA, TOM] = ['player-1', 'player-2', 'player-3'];
const STATE = buildFinishedTournament({ playerCount: 3, startsAt: Date.UTC(2026, 0, 16, 19, 30) });

function renderResults(overrides, { tournament, registrations } = STATE) {
  return renderCommandPage('/clubs/club-1/tournaments/tournament-1/results', {
    tournament: { ...tournament, ...overrides },
    registrations,
    leagues: [buildOpenLeague()],
  });
}

// Priya rebuys and knocks out Tom, Maya takes the add-on, and the two share the win.
function buildChop() {
  const rules = {
    isKnockoutCreditEnabled: true,
    rebuyAmount: 1500,
    addOnStack: 3000,
    addOnAmount: 1000,
  };
  return applyCommands(buildRunningTournament({ playerCount: 3, ...rules }), [
    { type: 'addRebuy', playerId: PRIYA, expectedBuyInCount: 1 },
    { type: 'recordAddOns', playerIds: [MAYA] },
    { type: 'recordKnockout', playerId: TOM, eliminatorIds: [PRIYA] },
    { type: 'finishTournament', rankedPlayerIds: [MAYA, PRIYA], tiedPlayerIds: [PRIYA] },
  ]);
}

async function replaceText(label, text) {
  const input = screen.getByLabelText(label);
  await userEvent.clear(input);
  await userEvent.type(input, text);
}

const listCells = (name) =>
  [...screen.getByRole('row', { name }).cells].map((cell) => cell.textContent);

test("shows each result and the tournament's buy-in figures", async () => {
  await renderResults();
  expect(await screen.findByRole('row', { name: '2 Priya 1 £20 8.0' })).toBeVisible();
  expect(getTile('Recorded')).toHaveTextContent('£60');
});

test('shows no amount for a points-only tournament', async () => {
  await renderResults({ buyInAmount: 0 });
  expect(await screen.findByText('Points only')).toBeVisible();
  expect(screen.queryByText('Recorded')).toBeNull();
});

test('counts rebuys and add-ons at their own amounts', async () => {
  await renderResults({}, buildChop());
  expect(getTile('Recorded')).toHaveTextContent('£85');
  expect(listCells(/^1 Priya/).slice(2)).toEqual(['2', '–', '1', '£35', '11.0']);
});

test('warns of a player for whom the points formula fails', async () => {
  const pointsSystem = { type: 'custom', expression: '10 / (1 - rebuys)' };
  await renderResults({ pointsSystem }, buildChop());
  expect(screen.getByText(/The points formula has no answer for Priya/)).toBeVisible();
});

test('says who put a player out', async () => {
  await renderResults({}, buildChop());
  expect(screen.getByRole('row', { name: /^3 Tom/ })).toHaveTextContent('out to Priya');
});

test('names every winner', async () => {
  await renderResults({}, buildChop());
  expect(screen.getByText(/Won by Maya and Priya$/)).toBeVisible();
});

test('adjusts points afterwards', async () => {
  const { listCommands } = await renderResults();
  await clickButton('8.0');
  await userEvent.type(screen.getByLabelText('Points'), '1,000');
  await userEvent.type(screen.getByLabelText('Reason'), 'High hand{Enter}');
  expect(listCommands()).toMatchObject([{ playerId: PRIYA, points: 1000, reason: 'High hand' }]);
});

test('removes an adjustment', async () => {
  const adjustment = { playerId: PRIYA, points: -3, reason: 'Late' };
  const { listCommands } = await renderResults(
    {},
    applyCommands(STATE, [{ type: 'adjustPoints', ...adjustment }]),
  );
  await clickButton('5.0');
  await clickButton('Remove “Late”');
  expect(listCommands()).toMatchObject([{ type: 'removeAdjustment', ...adjustment }]);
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
  async function startCorrection(overrides, state = STATE) {
    const services = await renderResults(overrides, state);
    await clickButton('Correct results');
    async function saveCorrection() {
      await clickButton('Save correction');
      const tournament = { ...state.tournament, ...overrides };
      return applyCommands({ ...state, tournament }, services.listCommands()).tournament;
    }
    return { ...services, saveCorrection };
  }

  const listPositions = ({ results }) =>
    results.map(({ displayName, finishPosition }) => `${finishPosition} ${displayName}`);

  test('changes the order', async () => {
    const { saveCorrection } = await startCorrection();
    await clickButton('Move Tom up');
    expect(listPositions(await saveCorrection())).toEqual(['1 Maya', '2 Tom', '3 Priya']);
  });

  test('previews the points of the new position', async () => {
    await startCorrection();
    await clickButton('Move Tom up');
    expect(screen.getByText('8.0 pts · was 3rd')).toBeVisible();
  });

  test('ties two players', async () => {
    const { saveCorrection } = await startCorrection();
    await clickButton('Tie Tom with Priya');
    expect(listPositions(await saveCorrection())).toEqual(['1 Maya', '2 Priya', '2 Tom']);
  });

  test('breaks a tie', async () => {
    const { saveCorrection } = await startCorrection({}, buildChop());
    await clickButton('Tie Priya with Maya');
    expect(listPositions(await saveCorrection())).toEqual(['1 Maya', '2 Priya', '3 Tom']);
  });

  test('adds one entrant and removes another', async () => {
    const { saveCorrection } = await startCorrection();
    await clickButton('Remove Priya');
    await clickButton('Add an entrant');
    await clickButton(/^Ben/, await findDialog());
    expect(listPositions(await saveCorrection())).toEqual(['1 Maya', '2 Tom', '3 Ben']);
  });

  test('changes the title, date, league and amount', async () => {
    const { saveCorrection } = await startCorrection();
    await replaceText('Title', 'Summer special');
    fireEvent.change(screen.getByLabelText('Date'), { target: { value: '2025-07-04' } });
    await userEvent.selectOptions(screen.getByLabelText('League'), 'Winter League');
    await replaceText('Buy-in (GBP)', '12,50');
    expect(await saveCorrection()).toMatchObject({
      title: 'Summer special',
      startsAt: Date.UTC(2025, 6, 4, 18, 30),
      leagueId: 'league-1',
      buyInAmount: 1250,
    });
  });

  test('moves the credit for a knockout', async () => {
    const { saveCorrection } = await startCorrection({}, buildChop());
    await clickButton('Tom was knocked out by: Priya');
    for (const name of ['Priya', 'Maya', 'Done']) await clickButton(name, await findDialog());
    const { results } = await saveCorrection();
    expect(results.map(({ knockoutCount }) => knockoutCount)).toEqual([1, 0, 0]);
  });

  test('changes only the imported points that are typed', async () => {
    const { saveCorrection } = await startCorrection({ pointsSystem: null });
    await replaceText('Points of Tom', '42');
    const { results } = await saveCorrection();
    expect(results.map(({ points }) => points)).toEqual([11, 8, 42]);
  });

  test('refuses 0 buy-ins with the limit', async () => {
    const { listCommands } = await startCorrection();
    await replaceText('Buy-ins of Tom', '0');
    await clickButton('Save correction');
    expect(await screen.findByText('Buy-ins must be from 1 to 99.')).toBeVisible();
    expect(listCommands()).toEqual([]);
  });

  test('shows as unconfirmed after a timeout', async () => {
    const { api } = await startCorrection();
    api.executeTournamentCommand.mockRejectedValue(createTimeoutError(10_000));
    await clickButton('Move Tom up');
    await clickButton('Save correction');
    expect(await screen.findByText('Not confirmed yet: Results corrected')).toBeInTheDocument();
  });

  test("cannot be saved over another organiser's", async () => {
    const { api } = await startCorrection();
    await clickButton('Move Tom up');
    await act(async () => api.setQueryData('tournament', { ...STATE.tournament, title: 'Theirs' }));
    expect(await findButton('Save correction')).toBeDisabled();
    await clickButton('Start from theirs');
    expect(screen.getByLabelText('Title')).toHaveValue('Theirs');
  });

  test('asks before it is discarded', async () => {
    await startCorrection();
    await clickButton('Move Tom up');
    await clickButton('Cancel');
    expect(await screen.findByRole('dialog', { name: 'Discard this correction?' })).toBeVisible();
  });
});

describe('reopening', () => {
  test('is sent after a confirmation', async () => {
    const { listCommands } = await renderResults();
    await clickButton('Reopen');
    expect(listCommands()).toEqual([]);
    await clickButton('Reopen tournament');
    expect(listCommands()).toMatchObject([{ type: 'reopenTournament' }]);
  });

  test('is not offered for a night that was not run on the clock', async () => {
    await renderResults({ survivorCount: undefined });
    await findButton('Correct results');
    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });
});
