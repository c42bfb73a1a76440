import { SAVE_LEAGUE } from '@feltnight/api/operations';
import { RefusalError } from '@feltnight/domain/common';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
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
  await renderConsole({
    path: '/clubs/club-1/leagues',
    queries: { leagues: [LEAGUE], standings: null, ...queries },
    api: { executeOperation },
  });
  return executeOperation;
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
  const executeOperation = await renderLeagues();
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
