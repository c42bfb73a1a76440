import { createRange, createTimeoutError } from '@feltnight/domain/common';
import { buildMembership, START_MS } from '@feltnight/domain/testing/builders.js';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '@feltnight/domain/testing/buildResults.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

const LEAGUE = buildOpenLeague();
const TOURNAMENTS = [
  [2, 1],
  [2, 1, 3],
  [1, 2],
].map((order, weekIndex) =>
  buildScoredTournament(order, { weekIndex, title: `Night ${weekIndex + 1}` }),
);
const TITLE = {
  playerId: 'player-2',
  leagueId: 'autumn',
  leagueName: 'Autumn League',
  endDate: '2020-01-01',
};

function listFinishes(playerId, { tournaments = TOURNAMENTS, ...fields } = {}) {
  return tournaments.map(({ id, clubId, title, startsAt, results }) => ({
    id: `${id}_${playerId}`,
    clubId,
    tournamentId: id,
    tournamentTitle: title,
    startsAt,
    entrantCount: results.length,
    status: 'eliminated',
    ...results.find((result) => result.playerId === playerId),
    ...fields,
  }));
}

function renderPlayer({ path = 'clubs/club-1/players/player-2', ...queries } = {}) {
  return renderApp({
    path,
    queries: {
      leagues: [LEAGUE],
      standings: ({ leagueId }) =>
        leagueId
          ? buildStandings(TOURNAMENTS, LEAGUE)
          : { ...buildStandings(TOURNAMENTS), titles: [TITLE] },
      playerFinishes: ({ playerId }) => listFinishes(playerId, { knockoutCount: 1.5 }),
      ownFinishes: listFinishes('player-1', { eliminatorIds: ['player-2'] }),
      openTournaments: [],
      ...queries,
    },
  });
}

test('shows the record', async () => {
  await renderPlayer();
  for (const label of ['Played: 3', 'Wins: 2', 'Average: 1.3', 'KOs: 4.5']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the rank in the season and each title', async () => {
  await renderPlayer();
  expect(screen.getByText('1st in Winter League')).toBeOnTheScreen();
  expect(screen.getByText('Autumn League champion')).toBeOnTheScreen();
});

test('compares the player with the user', async () => {
  await renderPlayer();
  expect(screen.getByLabelText('Finished higher: you 1, Priya 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Knocked the other out: you 0, Priya 3')).toBeOnTheScreen();
});

test("has no comparison on the user's own page", async () => {
  await renderPlayer({ path: 'clubs/club-1/players/player-1' });
  expect(screen.getByLabelText('Played: 3')).toBeOnTheScreen();
  expect(screen.queryByText(/^You and/)).toBeNull();
});

test('covers more than the last 20 nights', async () => {
  const tournaments = createRange(35).map((weekIndex) =>
    buildScoredTournament([2, 1], { weekIndex }),
  );
  await renderPlayer({ playerFinishes: listFinishes('player-2', { tournaments }) });
  expect(screen.getByLabelText('Wins: 35')).toBeOnTheScreen();
});

test('lists the newest result first, and opens it', async () => {
  await renderPlayer();
  fireEvent.press(screen.getAllByRole('button', { name: /, Night \d/ })[0]);
  expect(navigationRef.getCurrentRoute().params.tournamentId).toBe('tournament-3');
});

test('offers Retry when the results do not load', async () => {
  await renderPlayer({ playerFinishes: createTimeoutError(10_000) });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('a name opens the page', () => {
  const running = buildRunningTournament();
  const tournamentPath = 'clubs/club-1/tournaments/tournament-1';
  const priya = { userId: 'player-2', displayName: 'Priya' };
  const messages = [
    { id: 'message-1', clubId: 'club-1', body: 'Hello', createdAt: START_MS, ...priya },
  ];

  async function expectPlayerPage() {
    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Priya' })).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().params).toMatchObject({
      clubId: 'club-1',
      playerId: 'player-2',
    });
  }

  test.each([
    ['Standings', { path: 'clubs/club-1/standings' }],
    ['Results', { path: `${tournamentPath}/results`, tournament: TOURNAMENTS[0] }],
    ['Members', { path: 'clubs/club-1/members', activeMemberships: [buildMembership(priya)] }],
    ['Chat', { path: 'clubs/club-1/chat', latestMessages: messages, organiserMemberships: [] }],
    ['the live clock', { path: `${tournamentPath}/clock`, ...running }],
  ])('in %s', async (_, options) => {
    await renderPlayer({ playerFinishes: [], ...options });
    fireEvent.press((await screen.findAllByText('Priya'))[0]);
    await expectPlayerPage();
  });

  test("in the list of who's playing", async () => {
    await renderPlayer({ playerFinishes: [], path: tournamentPath, ...running });
    fireEvent.press(await screen.findByLabelText(/^Who's playing/));
    fireEvent.press(screen.getByText('Priya'));
    await expectPlayerPage();
  });
});
