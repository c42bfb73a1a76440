import {
  CLOSE_LEAGUE,
  RECALCULATE_LEAGUE,
  SAVE_LEAGUE,
  UNDO_RECALCULATION,
} from '@feltnight/api/operations';
import { RefusalError } from '@feltnight/domain/common';
import { buildTournament } from '@feltnight/domain/testing/builders.js';
import { buildScoredTournament, buildStandings } from '@feltnight/domain/testing/buildResults.js';
import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../testing/renderConsole.jsx';

const LEAGUE = {
  id: 'league-1',
  clubId: 'club-1',
  name: 'Autumn League',
  startDate: '2020-09-01',
  endDate: '2020-11-30',
  countedResultCount: null,
};

async function renderLeagues({ queries, executeOperation = vi.fn(async () => null) } = {}) {
  const { api } = await renderConsole({
    path: '/clubs/club-1/leagues',
    queries: { leagues: [LEAGUE], standings: null, ...queries },
    api: { executeOperation },
  });
  return api;
}

async function selectAction(name) {
  await userEvent.click(await screen.findByLabelText('More actions for Autumn League'));
  await userEvent.click(screen.getByText(name));
}

test('links a league to its standings', async () => {
  await renderLeagues();
  const card = await screen.findByRole('article');
  expect(card.querySelector('a')).toHaveAttribute(
    'href',
    '/clubs/club-1/standings?league=league-1',
  );
});

test('names the champion of an ended league', async () => {
  const standings = {
    tournamentCount: 4,
    rows: [{ playerId: 'priya', rank: 1, displayName: 'Priya', points: 30 }],
  };
  await renderLeagues({ queries: { standings } });
  expect(await screen.findByRole('article')).toHaveTextContent(
    'Priya is the Autumn League champion',
  );
});

test('saves how many results count', async () => {
  const { executeOperation } = await renderLeagues();
  await selectAction('Edit');
  await userEvent.type(screen.getByLabelText('Results counted'), '8{Enter}');
  const { id: leagueId, ...fields } = LEAGUE;
  expect(executeOperation).toHaveBeenCalledWith(
    SAVE_LEAGUE,
    expect.objectContaining({
      ...fields,
      leagueId,
      countedResultCount: 8,
    }),
  );
});

test('keeps a changed form open on Escape', async () => {
  await renderLeagues({ queries: { leagues: [] } });
  await userEvent.click(await screen.findByText('Start a league'));
  await userEvent.type(screen.getByLabelText('Name'), 'Cup{Escape}');
  expect(screen.getByLabelText('Name')).toHaveValue('Cup');
});

test('shows why a league cannot be deleted', async () => {
  const error = new RefusalError('league-in-use', 'This league still has 2 tournaments.');
  await renderLeagues({ executeOperation: () => Promise.reject(error) });
  await selectAction('Delete');
  await userEvent.click(await screen.findByText('Delete league'));
  expect(await screen.findByText(error.userMessage)).toBeInTheDocument();
});

describe("a league's own points system", () => {
  const OWN_SYSTEM_LABEL = /^This league has its own points system/;

  async function saveAfterClicks(league, ...getTargets) {
    const { executeOperation } = await renderLeagues({ queries: { leagues: [league] } });
    await selectAction('Edit');
    for (const getTarget of getTargets) await userEvent.click(getTarget());
    await userEvent.click(screen.getByText('Save league'));
    await screen.findByText('Autumn League saved.');
    return executeOperation.mock.calls[0][1].pointsSystem;
  }

  test("starts as a copy of the club's", async () => {
    const pointsSystem = await saveAfterClicks(
      LEAGUE,
      () => screen.getByText('More season rules and points'),
      () => screen.getByLabelText(OWN_SYSTEM_LABEL),
    );
    expect(pointsSystem).toMatchObject({ type: 'table', table: [10, 7, 5] });
  });

  test('can be given up', async () => {
    const league = {
      ...LEAGUE,
      pointsSystem: { type: 'table', table: [3], participationPoints: 0 },
    };
    expect(await saveAfterClicks(league, () => screen.getByLabelText(OWN_SYSTEM_LABEL))).toBeNull();
  });
});

test('an edit tells the server that the league existed, after it was deleted', async () => {
  const api = await renderLeagues();
  await selectAction('Edit');
  act(() => api.setQueryData('leagues', []));
  await userEvent.click(screen.getByText('Save league'));
  expect(api.executeOperation.mock.calls[0][1].formHistory.openedValues.name).toBe('Autumn League');
});

describe('Close season', () => {
  const league = { ...LEAGUE, endDate: '2099-01-01', qualifierCount: 6 };
  const standings = buildStandings([buildScoredTournament([2, 1])], league);

  async function openDialog(openTournaments) {
    const api = await renderLeagues({ queries: { leagues: [league], standings, openTournaments } });
    await userEvent.click(await screen.findByText('Close season'));
    return api;
  }

  test('names the champion and warns of a scheduled tournament', async () => {
    await openDialog([buildTournament({ leagueId: league.id, title: 'The Final' })]);
    expect(screen.getByRole('dialog')).toHaveTextContent(
      /Priya will be champion.*Still scheduled: The Final/,
    );
  });

  test('sends what the organiser saw', async () => {
    const api = await openDialog([]);
    await userEvent.click(screen.getAllByText('Close season').at(-1));
    expect(api.executeOperation).toHaveBeenCalledWith(
      CLOSE_LEAGUE,
      expect.objectContaining({ expectedFinishedCount: 1, expectedScheduledCount: 0 }),
    );
  });

  test('offers the next season with the same rules', async () => {
    const api = await openDialog([]);
    act(() => api.setQueryData('leagues', [{ ...league, closedAt: 1 }]));
    await userEvent.click(screen.getByText('Start the next season'));
    expect(screen.getByLabelText('Places in the final')).toHaveValue('6');
  });
});

describe('recalculation', () => {
  const pointsSystem = { type: 'custom', expression: '100 / position', participationPoints: 0 };
  const queries = {
    leagues: [{ ...LEAGUE, pointsSystem, recalculation: { id: 'earlier', isComplete: true } }],
    leagueResults: [buildScoredTournament([2, 1])],
  };

  test('shows the table before and after, and changes nothing yet', async () => {
    const api = await renderLeagues({ queries });
    await selectAction('Recalculate points');
    expect(screen.getByLabelText('Before and after')).toHaveTextContent(
      'Priya1st · 11.01st · 100.0',
    );
    expect(api.executeOperation).not.toHaveBeenCalled();
  });

  test('is confirmed with the previewed system', async () => {
    const api = await renderLeagues({ queries });
    await selectAction('Recalculate points');
    await userEvent.click(screen.getByText('Recalculate'));
    expect(api.executeOperation).toHaveBeenCalledWith(
      RECALCULATE_LEAGUE,
      expect.objectContaining({ pointsSystem }),
    );
  });

  test('can be undone', async () => {
    const api = await renderLeagues({ queries });
    await selectAction('Undo the recalculation');
    await userEvent.click(await screen.findByText('Undo recalculation'));
    expect(api.executeOperation).toHaveBeenCalledWith(
      UNDO_RECALCULATION,
      expect.objectContaining({ recalculationId: 'earlier' }),
    );
  });
});
