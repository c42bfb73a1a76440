import { createRange } from '@feltnight/domain/common';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '@feltnight/domain/testing/buildResults.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

const LEAGUE = buildOpenLeague();

function buildSeason(orders) {
  const tournaments = orders.map((order, weekIndex) => buildScoredTournament(order, { weekIndex }));
  return buildStandings(tournaments, LEAGUE);
}

const STANDINGS = buildSeason([
  [2, 3, 1],
  [1, 3],
]);

async function openView(name, { standings = STANDINGS, league = LEAGUE } = {}) {
  const queries = { leagues: [league], standings, openTournaments: [] };
  await renderApp({ path: 'clubs/club-1/standings', queries });
  fireEvent.press(await screen.findByRole('tab', { name }));
}

test('the race has a line of ranks for each leader', async () => {
  await openView('Race');
  fireEvent(screen.getByTestId('race-plot'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getByLabelText('Maya: 3rd, 1st')).toHaveTextContent('You');
  expect(screen.getByLabelText('Priya: 1st, 3rd')).toBeOnTheScreen();
});

test('the grid shows played and missed nights', async () => {
  await openView('Nights');
  expect(
    screen.getByLabelText('Priya. 3rd · 11.0. Night 1: 1st, 11.0 points. Night 2: did not play'),
  ).toBeOnTheScreen();
});

test('the grid opens on the latest nights and pages back to the first', async () => {
  await openView('Nights', { standings: buildSeason(createRange(20).map(() => [1, 2])) });
  expect(screen.getByLabelText(/^Night 20:/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Night 1:/)).toBeNull();
  fireEvent.press(screen.getByLabelText('Earlier nights'));
  expect(screen.getByLabelText(/^Night 1:/)).toBeOnTheScreen();
});

test('a night of the grid opens its results', async () => {
  await openView('Nights');
  fireEvent.press(screen.getByLabelText(/^Night 2:/));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Results',
    params: { tournamentId: 'tournament-2' },
  });
});

test.each(['Race', 'Nights'])(
  '%s explains itself for a table stored without rounds',
  async (name) => {
    await openView(name, { standings: { ...STANDINGS, rounds: undefined } });
    expect(screen.getByText(/appears here with the club's next result/)).toBeOnTheScreen();
  },
);

test('the picture of a season in progress names its leader', async () => {
  await openView('Table');
  fireEvent.press(screen.getByLabelText('Share standings'));
  expect(screen.getByLabelText(/After 2 nights.*Leader: Maya/)).toBeOnTheScreen();
});

test("the champion's celebration shares the picture of the season's end", async () => {
  const queries = {
    leagues: [{ ...LEAGUE, closedAt: Date.now() }],
    standings: STANDINGS,
    openTournaments: [],
  };
  await renderApp({ path: 'clubs/club-1/standings', queries });
  fireEvent.press(await screen.findByLabelText('Tell everyone'));
  expect(screen.getByLabelText(/Final standings.*Champion: Maya/)).toBeOnTheScreen();
});
