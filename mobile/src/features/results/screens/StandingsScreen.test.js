import { createTimeoutError } from '@feltnight/domain/common';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '@feltnight/domain/testing/buildResults.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';

const LEAGUE = buildOpenLeague({ countedResultCount: 1 });
const ENDED_LEAGUE = buildOpenLeague({ id: 'ended', name: 'Autumn League', endDate: '2020-03-01' });
const TOURNAMENTS = [
  buildScoredTournament([2, 3, 1, 4]),
  buildScoredTournament([2, 1, 3, 4], { weekIndex: 1, title: 'Sunday Turbo' }),
];

function renderStandings({ leagues = [LEAGUE, ENDED_LEAGUE], path, ...queries } = {}) {
  const readStandings = ({ leagueId }) =>
    buildStandings(
      TOURNAMENTS,
      leagues.find(({ id }) => id === leagueId),
    );
  return renderApp({
    path: path ?? 'clubs/club-1/standings',
    queries: { leagues, standings: readStandings, openTournaments: [], ...queries },
  });
}

test('opens on the league in season, with the gap to the lead', async () => {
  await renderStandings();
  expect(await screen.findByRole('tab', { name: 'Winter League' })).toBeSelected();
  expect(screen.getByText('You · 3.0 behind the lead')).toBeOnTheScreen();
});

test('gives every total two decimals when one has them', async () => {
  const standings = buildStandings(TOURNAMENTS);
  standings.rows[0].points = 25.36;
  await renderStandings({ leagues: [], standings });
  expect(await screen.findByText('2.00')).toBeOnTheScreen();
});

test('switches to the all-time table', async () => {
  await renderStandings();
  fireEvent.press(await screen.findByRole('tab', { name: 'All-time' }));
  expect(screen.getByLabelText(/^1st, Priya, 22.0 points/)).toBeOnTheScreen();
});

test('keeps the chosen table through a visit to another tab', async () => {
  await renderStandings();
  fireEvent.press(await screen.findByRole('tab', { name: 'All-time' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Chat' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Standings' }));
  expect(await screen.findByRole('tab', { name: 'All-time' })).toBeSelected();
});

test('shows the movement since the last tournament', async () => {
  await renderStandings({ leagues: [] });
  expect(await screen.findByLabelText(/^2nd, Maya, .*best 2nd, up 1$/)).toBeOnTheScreen();
});

test('listens to one standings document and no tournament history', async () => {
  // The club's frame prefetches the latest results, and closes that listener once they arrive.
  const { api } = await renderStandings({ leagues: [], finishedTournaments: TOURNAMENTS });
  await screen.findByText('2 tournaments');
  const queryNames = ['standings', 'finishedTournaments', 'leagueResults'];
  expect(queryNames.map(api.countListeners)).toEqual([1, 0, 0]);
});

test('names the champion of an ended league', async () => {
  await renderStandings();
  fireEvent.press(await screen.findByRole('tab', { name: 'Winter League' }));
  fireEvent.press(screen.getByRole('radio', { name: /Autumn League/ }));
  expect(screen.getByText('Priya is the Autumn League champion')).toBeOnTheScreen();
});

test("shows which of a player's results were dropped", async () => {
  await renderStandings({ leagueResults: TOURNAMENTS });
  fireEvent.press((await screen.findAllByLabelText(/^How Maya's/))[0]);
  expect(screen.getByLabelText(/^3rd, Friday Deepstack.*dropped$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^2nd, Sunday Turbo.*points$/)).toBeOnTheScreen();
});

test('says when the table starts while it has no results', async () => {
  await renderStandings({ standings: null });
  expect(await screen.findByText(/first Winter League tournament ends/)).toBeOnTheScreen();
});

test('offers Retry when the table does not load', async () => {
  await renderStandings({ standings: createTimeoutError(10_000) });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("shows the user's rank on Home", async () => {
  await renderStandings({ path: '' });
  expect(await screen.findByLabelText('2nd in Winter League')).toBeOnTheScreen();
});

test('opens the league that a link names', async () => {
  await renderStandings({ path: 'clubs/club-1/standings?leagueId=ended' });
  expect(await screen.findByRole('tab', { name: 'Autumn League' })).toBeSelected();
});

test('draws the line for the final', async () => {
  await renderStandings({ leagues: [buildOpenLeague({ qualifierCount: 3 })] });
  expect(await screen.findByText('Top 3 reach the final')).toBeOnTheScreen();
});

test('marks a player who has not played the minimum', async () => {
  await renderStandings({ leagues: [buildOpenLeague({ minTournamentCount: 3 })] });
  expect(await screen.findByText('2 played · needs 1 more night')).toBeOnTheScreen();
});

test("shows the parts of one of a player's results", async () => {
  await renderStandings({ leagueResults: TOURNAMENTS });
  fireEvent.press((await screen.findAllByLabelText(/^How Maya's/))[0]);
  fireEvent.press(screen.getByLabelText('How 8.0 points add up'));
  expect(screen.getByLabelText('2nd of 4: 7.0')).toBeOnTheScreen();
});

describe('a league that has just been closed', () => {
  const leagues = [buildOpenLeague({ closedAt: Date.now() })];
  const standings = buildStandings([buildScoredTournament([1, 2])], leagues[0]);

  test('celebrates its champion until they are done', async () => {
    await renderStandings({ leagues, standings });
    expect(await screen.findByText("You're the champion")).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Done'));
    expect(screen.queryByText("You're the champion")).toBeNull();
  });

  test('celebrates its champion on Home too', async () => {
    await renderStandings({ leagues, standings, path: '' });
    expect(await screen.findByText("You're the champion")).toBeOnTheScreen();
  });

  test('celebrates nobody else', async () => {
    await renderStandings({ leagues });
    await screen.findByText('Priya is the Winter League champion');
    expect(screen.queryByText("You're the champion")).toBeNull();
  });
});

describe('How points are earned', () => {
  async function openRules(league) {
    await renderStandings({ leagues: [league], finishedTournaments: TOURNAMENTS });
    fireEvent.press(await screen.findByLabelText('How points are earned'));
  }

  test("gives the club's rule in words", async () => {
    await openRules(LEAGUE);
    expect(await screen.findByText('Everyone gets 1 point for playing.')).toBeOnTheScreen();
  });

  test("scores the usual field by the league's own system", async () => {
    await openRules({
      ...LEAGUE,
      pointsSystem: { type: 'custom', expression: '10 * entrants / position' },
    });
    expect(await screen.findByLabelText('2nd: 20.0 points')).toBeOnTheScreen();
  });
});
