import { createRange } from '@feltnight/domain/common';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '@feltnight/domain/testing/buildResults.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';
import { useIsMotionReduced } from '../../../utils/useIsMotionReduced.js';

jest.mock('../../../utils/useIsMotionReduced.js');

const PATH = 'clubs/club-1/tournaments/tournament-1/results';
const TOURNAMENT = buildScoredTournament([2, 3, 4, 1, 5]);
const WON_TOURNAMENT = buildScoredTournament([1, 2]);

const renderResults = (queries) => renderApp({ path: PATH, queries });
const queryConfetti = () =>
  screen.queryByTestId('winner-confetti', { includeHiddenElements: true });

beforeEach(() => useIsMotionReduced.mockReturnValue(false));

test('lists position, player and points', async () => {
  await renderResults({ tournament: TOURNAMENT });
  expect(await screen.findByLabelText('1st, Priya, 11.0 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('5th, Jonas, 1.0 points')).toBeOnTheScreen();
});

test('shows the recorded amount', async () => {
  await renderResults({ tournament: TOURNAMENT });
  expect(await screen.findByLabelText('Recorded: £100')).toBeOnTheScreen();
});

test('shows counts and no amount for a points-only tournament', async () => {
  await renderResults({ tournament: { ...TOURNAMENT, buyInAmount: 0 } });
  expect(await screen.findByLabelText('Buy-ins: 5')).toBeOnTheScreen();
  expect(screen.queryByText('Recorded')).toBeNull();
});

test("pins the user's row when it is the last of 200", async () => {
  await renderResults({ tournament: buildScoredTournament(createRange(200, 1).reverse()) });
  expect(await screen.findByLabelText(/^200th, Maya, .* You/)).toBeOnTheScreen();
});

test('says what the tournament did to the league standing once the table is rebuilt', async () => {
  const league = buildOpenLeague();
  const earlier = buildScoredTournament([2, 1], { weekIndex: -1 });
  const tournament = buildScoredTournament([1, 3, 2], { leagueId: league.id });
  const standings = buildStandings([earlier], league);
  const { api } = await renderResults({ tournament, leagues: [league], standings });
  expect(await screen.findByText('You')).toBeOnTheScreen();
  act(() => api.setQueryData('standings', buildStandings([earlier, tournament], league)));
  expect(screen.getByText('You · up to 1st in Winter League')).toBeOnTheScreen();
});

test('shows under each name what an earlier night did to their rank', async () => {
  const league = buildOpenLeague();
  const tournaments = [
    [1, 2, 3, 4],
    [4, 2, 3, 1],
    [1, 2],
  ].map((order, weekIndex) => buildScoredTournament(order, { weekIndex, leagueId: league.id }));
  const standings = buildStandings(tournaments, league);
  await renderResults({ tournament: tournaments[1], leagues: [league], standings });
  expect(
    await screen.findByLabelText('2nd, Priya, 8.0 points, up to 1st in league, up 1'),
  ).toBeOnTheScreen();
});

describe('the picture', () => {
  async function sharePicture(options) {
    const queries = { tournament: TOURNAMENT, standings: null, openTournaments: [] };
    const services = await renderApp({ path: PATH, queries, ...options });
    fireEvent.press(await screen.findByRole('button', { name: 'Share results' }));
    await act(async () => fireEvent.press(screen.getByLabelText('Share picture')));
    return services;
  }

  test('is previewed and handed to the share sheet', async () => {
    const { sharing } = await sharePicture();
    expect(screen.getByLabelText(/Winner of 5: Priya/)).toBeOnTheScreen();
    expect(sharing.shareView).toHaveBeenCalledWith(expect.anything(), 'feltnight-friday-deepstack');
  });

  test('stays on screen with a message when sharing fails', async () => {
    await sharePicture({
      services: { sharing: { shareView: () => Promise.reject(new Error('snapshot failed')) } },
    });
    expect(screen.getByText("Couldn't open sharing. Try again.")).toBeOnTheScreen();
  });
});

test('shares the results as text', async () => {
  const { sharing } = await renderResults({ tournament: TOURNAMENT });
  fireEvent.press(await screen.findByRole('button', { name: 'Share results' }));
  fireEvent.press(screen.getByLabelText('Share every result as text'));
  await act(async () => {});
  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('1st Priya – 11.0 pts'));
});

test('shows the winner confetti only on the first visit', async () => {
  await renderApp({
    path: 'clubs/club-1/history',
    queries: { tournament: WON_TOURNAMENT, finishedTournaments: [WON_TOURNAMENT] },
  });
  const openResults = async () =>
    fireEvent.press(await screen.findByRole('button', { name: /won by Maya/ }));
  await openResults();
  expect(queryConfetti()).not.toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await openResults();
  expect(screen.getByText('You')).toBeOnTheScreen();
  expect(queryConfetti()).toBeNull();
});

test('shows no confetti to other players', async () => {
  await renderResults({ tournament: TOURNAMENT });
  await screen.findByText('You');
  expect(queryConfetti()).toBeNull();
});

test('shows no confetti under reduced motion', async () => {
  useIsMotionReduced.mockReturnValue(true);
  await renderResults({ tournament: WON_TOURNAMENT });
  await screen.findByText('You');
  expect(queryConfetti()).toBeNull();
});

test('returns to the clock when the tournament is reopened', async () => {
  const reopened = buildRunningTournament({ state: 'paused', pausedRemainingSec: 300 });
  const { registrations } = reopened;
  const { api } = await renderResults({ tournament: TOURNAMENT, registrations });
  await screen.findByText('You');
  act(() => api.setQueryData('tournament', reopened.tournament));
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

test('opens offline from the stored history', async () => {
  const { networkStatus } = await renderApp({
    path: 'clubs/club-1/history',
    queries: { finishedTournaments: [TOURNAMENT] },
  });
  const row = await screen.findByRole('button', { name: /won by Priya/ });
  act(() => networkStatus.setIsOnline(false));
  fireEvent.press(row);
  expect(await screen.findByLabelText(/^1st, Priya/)).toBeOnTheScreen();
});

test('explains that a cancelled tournament has no results', async () => {
  await renderResults({ tournament: { ...TOURNAMENT, state: 'cancelled', results: null } });
  expect(await screen.findByText(/was cancelled/)).toBeOnTheScreen();
});

test('leads Home when the tournament no longer exists', async () => {
  await renderResults({ tournament: null });
  expect(await screen.findByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
});

function changeResult(index, fields) {
  const results = TOURNAMENT.results.map((result, other) =>
    other === index ? { ...result, ...fields } : result,
  );
  return { ...TOURNAMENT, results };
}

test("shows a player's knockouts, who put them out and their add-on", async () => {
  const fields = { knockoutCount: 2, eliminatorIds: ['player-2', 'player-3'], addOnCount: 1 };
  await renderResults({ tournament: changeResult(4, fields) });
  expect(await screen.findByText('2 knockouts · out to Priya & Tom · add-on')).toBeOnTheScreen();
});

test('shows every winner of a tie', async () => {
  await renderResults({ tournament: changeResult(1, { finishPosition: 1 }) });
  expect(await screen.findAllByLabelText(/^1st, (Priya|Tom),/)).toHaveLength(2);
});

test('shows the parts of a points figure on a tap', async () => {
  const adjustments = [{ points: 25, reason: 'High hand' }];
  await renderResults({ tournament: changeResult(0, { adjustments, points: 36 }) });
  fireEvent.press(await screen.findByLabelText("How Priya's 36.0 points add up"));
  for (const label of ['1st of 5: 10.0', 'For playing: +1.0', 'High hand: +25.0', 'Points: 36.0']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});
