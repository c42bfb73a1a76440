import { createRange, DAY_MS } from '@feltnight/domain/common';
import { listViolations } from '../support/accessibility.js';
import { buildTournamentPath, getButton } from '../support/controlPage.js';
import { createClub, createTournament } from '../support/fixtures.js';
import { readStandings, storeLeague } from '../support/results.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { storeShuffledTournament } from '../support/storedSeason.js';
import { expect, test } from '../support/test.js';

const LONG_NAMES = ['Maximiliana Featherstonehaughs', 'Bartholomew van der Westhuizen'];
const LONG_TITLE = 'The Riverside Midwinter Deepstack Invitational, second night';
const FORMULA = { type: 'formula', table: [], participationPoints: 1 };

const SCENARIOS = [
  { name: 'usual', memberCount: 12, guestCount: 0, roundCount: 6, width: 390, height: 844 },
  {
    name: 'largest',
    memberCount: 1,
    guestCount: 199,
    roundCount: 20,
    title: LONG_TITLE,
    width: 320,
    height: 640,
  },
  { name: 'smallest', memberCount: 1, guestCount: 1, roundCount: 1, width: 320, height: 640 },
];

async function createSeason({ memberCount, guestCount, roundCount, title }) {
  const { club, members, organiser } = await createClub({ memberCount, pointsSystem: FORMULA });
  const guests = createRange(guestCount).map((index) => ({
    id: `${club.id}-${index}`,
    displayName: LONG_NAMES[index % 2],
  }));
  const players = [...members, ...guests];
  const league = await storeLeague(club, { qualifierCount: 6, countedResultCount: 5 });
  const endedLeague = await storeLeague(club, {
    name: 'Autumn League',
    startDate: '2019-09-01',
    endDate: '2019-11-30',
  });
  const sharedFields = { players, recordedCount: 12 };
  for (const dayCount of [200, 207, 214]) {
    await storeShuffledTournament(club, { ...sharedFields, dayCount, leagueId: endedLeague.id });
  }
  let tournament;
  for (const roundNumber of createRange(roundCount, 1)) {
    tournament = await storeShuffledTournament(club, {
      ...sharedFields,
      players: roundNumber % 3 === 2 ? players.slice(0, -2) : players,
      dayCount: (roundCount - roundNumber) * 7 + 1,
      leagueId: league.id,
      title: title ?? `Winter League, night ${roundNumber}`,
    });
  }
  for (const weekCount of createRange(6, 1)) {
    const startsAt = Date.now() + weekCount * 7 * DAY_MS;
    await createTournament(club, {
      leagueId: league.id,
      startsAt,
      title: `Winter League, night ${roundCount + weekCount}`,
    });
  }
  await database.doc(`clubs/${club.id}`).update({ resultsRevision: 1 });
  await expect.poll(async () => (await readStandings(club))?.titles?.length).toBeGreaterThan(0);
  const [{ playerId: championId }] = (await readStandings(club)).titles;
  return { club, organiser, league, endedLeague, tournament, players, championId };
}

function createCapture(page, appName, scenarioName) {
  return async function captureState(name, locator) {
    await expect(locator.filter({ visible: true }).first()).toBeVisible();
    await captureScreenshots(page, `${appName}/${name}-${scenarioName}`);
    if (appName === 'console') expect.soft(await listViolations(page)).toEqual([]);
  };
}

for (const { name, width, height, ...scenario } of SCENARIOS) {
  test(`the ${name} season on the phone`, async ({ apps }) => {
    const { club, organiser, endedLeague, tournament, players, championId } =
      await createSeason(scenario);
    const page = await apps.openPhone(organiser, {
      viewport: { width, height },
      reducedMotion: 'reduce',
    });
    const captureState = createCapture(page, 'phone', name);
    await captureState('home-result', page.getByText(/^(Up to|Down to|Still|Now) /));
    await page.getByText(/^Night \d+ of/).scrollIntoViewIfNeeded();
    await captureState('home-season', page.getByText('Your season'));

    await page.getByText(/^Night \d+ of/).click();
    await captureState('season-table', page.getByText(/^You ·/));
    await page.getByRole('tab', { name: 'Race' }).click();
    await captureState('season-race', page.getByText('You', { exact: true }));
    await page.getByRole('tab', { name: 'Nights' }).click();
    await captureState('season-nights', page.getByRole('button', { name: /^Night / }));
    await getButton(page, 'Share standings').click();
    await captureState('picture-standings', page.getByRole('img', { name: /eader/ }));

    await page.goto(`/clubs/${club.id}/standings?leagueId=${endedLeague.id}`);
    await getButton(page, 'Share standings').click();
    await captureState('picture-champion', page.getByRole('img', { name: /Final standings/ }));

    await page.goto(buildTournamentPath(tournament, 'results'));
    await captureState('results-movement', page.getByText(/in league/));
    await getButton(page, 'Share results').click();
    await captureState('picture-results', page.getByRole('img', { name: /Winner of/ }));

    const rival = players.slice(1, 12).find(({ id }) => id === championId) ?? players[1];
    await page.goto(`/clubs/${club.id}/players/${rival.id}`);
    await captureState('player', page.getByText('Finished higher'));
    await page.goto(`/clubs/${club.id}/players/newcomer?displayName=Robin`);
    await captureState('player-empty', page.getByText('No results yet'));
    await page.goto('/stats');
    await captureState('stats-knockouts', page.getByText('Average finish'));
  });

  test(`the ${name} season in the console`, async ({ apps }) => {
    const { club, organiser, endedLeague, tournament } = await createSeason(scenario);
    const path = `/clubs/${club.id}/standings?view=race`;
    const page = await apps.openConsole(organiser, { path, reducedMotion: 'reduce' });
    const captureState = createCapture(page, 'console', name);

    async function downloadPicture(pictureName) {
      await getButton(page, 'Share a picture').click();
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        getButton(page, 'Download').click(),
      ]);
      await download.saveAs(`screenshots/pictures/${pictureName}-${name}.png`);
    }

    await page.getByLabel('Follow a player').selectOption(organiser.id);
    await captureState('season-race', page.getByRole('img', { name: /^Maya:/ }));
    await page.getByText('Nights', { exact: true }).click();
    await captureState('season-nights', page.getByRole('table', { name: 'Results by night' }));
    await downloadPicture('standings');
    await page.goto(buildTournamentPath(tournament, 'results'));
    await downloadPicture('results');
    await captureState('picture-results', page.getByRole('img', { name: /Winner of/ }));
    await page.goto(`/clubs/${club.id}/standings?league=${endedLeague.id}&view=race`);
    await downloadPicture('champion');
    await page.keyboard.press('Escape');
    await page.setViewportSize({ width, height: 1200 });
    await captureState('season-race-narrow', page.getByLabel('Follow a player'));
    await page.getByText('Nights', { exact: true }).click();
    await captureState('season-nights-narrow', page.getByRole('table'));
  });
}
