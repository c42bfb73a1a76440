import { createRandomGenerator, createRange, shuffleItems } from '@feltnight/domain/common';
import { buildScoredTournament } from '@feltnight/domain/testing/buildResults.js';
import { listViolations } from '../support/accessibility.js';
import { buildTournamentPath, getButton } from '../support/controlPage.js';
import { addMember, createClub, generateId, storeDocument } from '../support/fixtures.js';
import { readStandings, storeLeague } from '../support/results.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';
import { createFinishedTournament, sendCommand } from '../support/tournaments.js';

const WEEK_MS = 7 * 24 * 3_600_000;
const SEASON_LENGTH = 8;
const LONG_NAMES = ['Maximiliana Featherstonehaughs', 'Bartholomew van der Westhuizen'];
const FORMULA = { type: 'formula', table: [], participationPoints: 1 };

async function createSeason() {
  const { club, members, organiser } = await createClub({ memberCount: 12, pointsSystem: FORMULA });
  const league = await storeLeague(club, { countedResultCount: 4 });
  const endedLeague = await storeLeague(club, {
    name: 'Autumn League',
    startDate: '2019-09-01',
    endDate: '2019-11-30',
  });
  const generateRandomNumber = createRandomGenerator('season');
  let tournament;
  for (const weekIndex of createRange(SEASON_LENGTH)) {
    const others = shuffleItems(members.slice(1), generateRandomNumber);
    tournament = await createFinishedTournament(club, {
      organiser,
      players: others.toSpliced([6, 2, 8, 0, 3, 5, 0, 4][weekIndex], 0, organiser),
      title: weekIndex % 2 ? 'Friday Deepstack' : 'Sunday Turbo',
      leagueId: weekIndex < 2 ? endedLeague.id : league.id,
      startsAt: Date.now() - (SEASON_LENGTH - 1 - weekIndex) * WEEK_MS,
    });
  }
  await expect.poll(async () => (await readStandings(club))?.tournamentCount).toBe(SEASON_LENGTH);
  return { club, organiser, league, endedLeague, tournament };
}

async function capturePhone(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, `phone/${name}`);
}

async function captureConsole(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, `console/${name}`);
  expect.soft(await listViolations(page)).toEqual([]);
}

test('a season on the phone', async ({ apps }) => {
  const { club, organiser, tournament } = await createSeason();
  await addMember((await createClub({ memberCount: 0, name: 'Kitchen Kings' })).club, organiser);
  const path = buildTournamentPath(tournament, 'results');
  const page = await apps.openPhone(organiser, { path, reducedMotion: 'reduce' });
  await capturePhone(page, 'results', /You · .* in Winter League/);

  await page.goto(`/clubs/${club.id}/standings`);
  await capturePhone(page, 'standings', 'best 4 results count');
  await page
    .getByRole('button', { name: /^How Maya's/ })
    .last()
    .click();
  await capturePhone(page, 'standings-player', /^Dropped$/);
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: 'Winter League' }).click();
  await capturePhone(page, 'standings-leagues', 'Choose a league');
  await page.getByRole('radio', { name: /Autumn League/ }).click();
  await capturePhone(page, 'standings-champion', 'Autumn League champion');
  await page.getByRole('tab', { name: 'History' }).click();
  await capturePhone(page, 'history', 'Sunday Turbo');

  await page.goto('/stats');
  await capturePhone(page, 'stats', '9th');
});

test('a season in the console', async ({ apps }) => {
  const { club, organiser, league, tournament } = await createSeason();
  const path = `/clubs/${club.id}/standings?league=${league.id}`;
  const page = await apps.openConsole(organiser, { path, reducedMotion: 'reduce' });
  await captureConsole(page, 'standings', 'best 4 results count');
  await page.getByRole('table').getByRole('button', { name: 'Maya' }).click();
  await captureConsole(page, 'standings-player', 'Sunday Turbo');

  const rankedPlayerIds = tournament.results.map(({ playerId }) => playerId);
  const buyInsByPlayerId = { [rankedPlayerIds[1]]: 2 };
  const correction = { type: 'correctResults', rankedPlayerIds, buyInsByPlayerId };
  await sendCommand(tournament, organiser, correction);
  await page.goto(buildTournamentPath(tournament, 'results'));
  await captureConsole(page, 'results', 'by Maya');
  await getButton(page, 'Correct results').click();
  await getButton(page, 'Move Maya up').click();
  await captureConsole(page, 'results-correction', 'was 5th');

  await page.setViewportSize({ width: 390, height: 844 });
  await captureConsole(page, 'results-correction-390', 'was 5th');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard changes').click();
  await captureConsole(page, 'results-390', 'See the standings');
  await page.getByRole('link', { name: 'See the standings' }).click();
  await captureConsole(page, 'standings-390', 'best 4 results count');
});

test('empty screens, long names and the smallest and largest tournaments', async ({ apps }) => {
  const { club, members, organiser } = await createClub();
  const options = { viewport: { width: 320, height: 640 }, path: '/stats' };
  const page = await apps.openPhone(organiser, options);
  await capturePhone(page, 'stats-empty', 'Play a tournament to see your form.');
  await page.goto(`/clubs/${club.id}/standings`);
  await capturePhone(page, 'standings-empty', 'Everything to play for');
  await page.getByRole('tab', { name: 'History' }).click();
  await capturePhone(page, 'history-empty', 'No history yet');

  const playerNumbers = createRange(200, 1);
  const largest = buildScoredTournament(playerNumbers, { id: generateId(), clubId: club.id });
  largest.results = largest.results.map((result, index) => ({
    ...result,
    playerId: index === 187 ? organiser.id : result.playerId,
    displayName: LONG_NAMES[index % 2],
  }));
  await storeDocument('tournaments', largest);
  await page.goto(buildTournamentPath(largest, 'results'));
  await capturePhone(page, 'results-320', /^You\b/);

  const smallest = await createFinishedTournament(club, {
    organiser,
    players: members,
    buyInAmount: 0,
  });
  await page.goto(buildTournamentPath(smallest, 'results'));
  await capturePhone(page, 'results-winner', 'You ·');
  await page.goto(`/clubs/${club.id}/standings`);
  await capturePhone(page, 'standings-320', '2 tournaments');
  await page.goto('/stats');
  await capturePhone(page, 'stats-320', '5th');
});
