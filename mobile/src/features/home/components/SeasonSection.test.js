import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '@feltnight/domain/testing/buildResults.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, USER } from '../../../../testing/renderApp.js';

const LEAGUE = buildOpenLeague({ qualifierCount: 2 });
const TOURNAMENTS = [
  [2, 3, 1],
  [1, 3],
].map((order, weekIndex) => buildScoredTournament(order, { weekIndex, leagueId: LEAGUE.id }));
const STANDINGS = buildStandings(TOURNAMENTS, LEAGUE);

function renderHome({ user, leagues = [LEAGUE], standings = STANDINGS } = {}) {
  jest.setSystemTime(TOURNAMENTS[1].startsAt);
  return renderApp({
    user,
    queries: {
      leagues,
      standings,
      leagueTournamentCount: { count: 12 },
      openTournaments: [],
      finishedTournaments: TOURNAMENTS,
    },
  });
}

test("shows the user's finishes, the season's length and the gap to the line", async () => {
  await renderHome();
  expect(
    screen.getByLabelText('Night 1: 3rd, 6.0 points. Night 2: 1st, 11.0 points'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Night 2 of 12')).toBeOnTheScreen();
  expect(screen.getByText('1st · 6.0 points clear of the line for the final')).toBeOnTheScreen();
});

test('the last result shows its movement', async () => {
  await renderHome();
  expect(screen.getByText('Up to 1st, 1.0 ahead')).toBeOnTheScreen();
});

test('shows the rank of a table stored without rounds', async () => {
  await renderHome({ standings: { ...STANDINGS, rounds: undefined } });
  expect(screen.getByText(/^1st · /)).toBeOnTheScreen();
});

test('shows the latest nights of a club without a league', async () => {
  await renderHome({ leagues: [], standings: buildStandings(TOURNAMENTS) });
  expect(screen.getByText('Your form')).toBeOnTheScreen();
  expect(screen.getByText('1st · 1.0 ahead')).toBeOnTheScreen();
});

test('is absent for a member without a result', async () => {
  await renderHome({ user: { ...USER, id: 'player-99' } });
  expect(screen.queryByText('Your season')).toBeNull();
});

test("opens that league's standings", async () => {
  await renderHome();
  fireEvent.press(screen.getByText('Night 2 of 12'));
  expect(await screen.findByRole('tab', { name: 'Winter League' })).toBeSelected();
});
