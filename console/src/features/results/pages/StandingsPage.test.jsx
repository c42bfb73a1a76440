import { createRange } from '@feltnight/domain/common';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '@feltnight/domain/testing/buildResults.js';
import { screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const LEAGUE = buildOpenLeague({ countedResultCount: 1, endDate: '2020-03-01' });
const TOURNAMENTS = [
  buildScoredTournament([2, 3, 1]),
  buildScoredTournament([1, 2, 3], { weekIndex: 1, title: 'Sunday Turbo' }),
];

function renderStandings(search, queries) {
  const readStandings = ({ leagueId }) =>
    buildStandings(TOURNAMENTS, leagueId ? LEAGUE : undefined);
  return renderConsole({
    path: `/clubs/club-1/standings${search}`,
    queries: {
      leagues: [LEAGUE],
      standings: readStandings,
      leagueResults: TOURNAMENTS,
      ...queries,
    },
  });
}

test('shows the all-time table with points and movement', async () => {
  await renderStandings('');
  expect(await screen.findByRole('row', { name: /^2 up 1 Maya.* 17\.0$/ })).toBeVisible();
});

test('gives every total two decimals when one has them', async () => {
  const standings = buildStandings(TOURNAMENTS);
  standings.rows[0].points = 25.36;
  await renderStandings('', { leagues: [], standings });
  expect(await screen.findByRole('row', { name: /Maya.* 17\.00$/ })).toBeVisible();
});

test('opens on the league in season', async () => {
  await renderStandings('', { leagues: [buildOpenLeague()] });
  expect(await screen.findByRole('heading', { name: 'Winter League' })).toBeVisible();
});

test('draws the line for the final under the last qualifier', async () => {
  const league = buildOpenLeague({ qualifierCount: 2 });
  await renderStandings('', { leagues: [league], standings: buildStandings(TOURNAMENTS, league) });
  const line = (await screen.findByText('Top 2 reach the final')).closest('tr');
  expect(line.nextElementSibling).toHaveTextContent('Tom');
});

test("shows the parts of a result's points", async () => {
  await renderStandings('?league=league-1');
  await userEvent.click(
    within(await screen.findByLabelText('Standings', { selector: 'table' })).getByText('Maya'),
  );
  await userEvent.click(await screen.findByRole('button', { name: '11.0' }));
  expect(await screen.findByLabelText('How these points add up')).toHaveTextContent(
    '1st of 310.0For playing+1.0Total11.0',
  );
});

test('puts the chosen league in the address', async () => {
  const { router } = await renderStandings('');
  await userEvent.selectOptions(await screen.findByLabelText('League'), 'Winter League');
  expect(router.state.location.search).toBe('?league=league-1');
});

test('falls back to all-time for a deleted league', async () => {
  await renderStandings('?league=deleted');
  expect(await screen.findByRole('heading', { name: 'All-time' })).toBeVisible();
});

test('names the tied champions of an ended league', async () => {
  await renderStandings('?league=league-1');
  expect(await screen.findByText('Maya and Priya share the Winter League title')).toBeVisible();
});

test("shows which of a player's results were dropped", async () => {
  await renderStandings('?league=league-1');
  const table = await screen.findByRole('table', { name: 'Standings' });
  await userEvent.click(within(table).getByRole('button', { name: /Maya/ }));
  expect(await screen.findByRole('row', { name: /Friday Deepstack/ })).toHaveTextContent('Dropped');
  expect(screen.getByRole('row', { name: /Sunday Turbo/ })).not.toHaveTextContent('Dropped');
});

test('shows a long table a page at a time', async () => {
  const standings = buildStandings([buildScoredTournament(createRange(101, 1))]);
  await renderStandings('', { standings });
  const lastName = standings.rows.at(-1).displayName;
  const moreButton = await screen.findByText('Show more players');
  expect(screen.queryByText(lastName)).toBeNull();
  await userEvent.click(moreButton);
  expect(screen.getByText(lastName)).toBeVisible();
});

test('offers to plan a tournament before the first result', async () => {
  await renderStandings('', { standings: null });
  expect(await screen.findByRole('link', { name: 'Plan a tournament' })).toBeVisible();
});

test("draws each player's ranks in the race", async () => {
  await renderStandings('');
  await userEvent.click(await screen.findByRole('radio', { name: 'Race' }));
  expect(screen.getByRole('img', { name: 'Maya: 3rd, 2nd' })).toBeVisible();
});

test('strikes a dropped result through in the grid of nights', async () => {
  await renderStandings('?league=league-1&view=nights');
  const row = await screen.findByRole('row', { name: /^Maya.* 3rd 6\.0 1st 11\.0$/ });
  expect(within(row).getByRole('deletion')).toHaveTextContent('6.0');
});

test('explains the race of a table stored without rounds', async () => {
  const standings = { ...buildStandings(TOURNAMENTS), rounds: undefined };
  await renderStandings('?view=race', { standings });
  expect(await screen.findByText(/appears here with the club's next result/)).toBeVisible();
});
