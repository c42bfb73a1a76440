import { rebuildClubResults } from '../../functions/src/standings/index.js';
import { listViolations, measureHorizontalOverflow } from '../support/accessibility.js';
import { createMessage } from '../support/chat.js';
import { createApplicant } from '../support/clubs.js';
import { getButton, getStatTile } from '../support/controlPage.js';
import { createClub, createTournament, findDocuments, storeDocument } from '../support/fixtures.js';
import { joinRows, pasteCells, RESULT_ROWS, uploadFile } from '../support/importPage.js';
import { createSeasonLeague, createStructure } from '../support/planning.js';
import { services } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { createFinishedTournament, createRunningTournament } from '../support/tournaments.js';

const WIDE_VIEWPORT = { width: 1440, height: 900 };
const NARROW_VIEWPORT = { width: 390, height: 844 };
const MAX_TAB_COUNT = 60;

// Without transitions, axe never measures a colour that is still changing.
const PAGE_OPTIONS = { reducedMotion: 'reduce' };

async function createReportedMessage(club, author, reporter) {
  const { id: messageId, createdAt } = await createMessage(club, author);
  const report = { clubId: club.id, messageId, reporterId: reporter.id, createdAt };
  await storeDocument('messageReports', { id: `${messageId}_${reporter.id}`, ...report });
}

/** Creates a club with content on every page. Returns its organiser and the page paths. */
async function createActiveClub() {
  const { club, organiser, members: players } = await createClub({ memberCount: 3 });
  const league = await createSeasonLeague(club);
  const structure = await createStructure(club);
  const scheduled = await createTournament(club, { players: players.slice(1) });
  const running = await createRunningTournament(club, { organiser, players });
  const finished = await createFinishedTournament(club, {
    organiser,
    players,
    leagueId: league.id,
  });
  await createApplicant(club);
  await createReportedMessage(club, players[1], players[2]);
  await rebuildClubResults(services, club.id);

  const clubPaths = [
    '',
    '/tournaments',
    '/tournaments/new',
    `/tournaments/${scheduled.id}`,
    `/tournaments/${scheduled.id}/run`,
    `/tournaments/${running.id}/run`,
    `/tournaments/${running.id}/tv`,
    `/tournaments/${finished.id}`,
    `/tournaments/${finished.id}/run`,
    `/tournaments/${finished.id}/results`,
    '/standings',
    '/leagues',
    '/structures',
    `/structures/${structure.id}`,
    '/members',
    '/messages',
    '/import',
    '/settings',
  ].map((path) => `/clubs/${club.id}${path}`);
  return {
    organiser,
    paths: [...clubPaths, '/clubs/new', '/clubs/other', '/account', '/account/delete'],
  };
}

/** Changes the route without a reload, which would cost a second for each page. */
async function openPath(page, path) {
  const previousHeading = await page.getByRole('heading', { level: 1 }).elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousHeading.waitForElementState('hidden');
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Checks every rule in the light scheme, contrast in the dark one, and the narrow layout. */
async function checkState(page, stateName) {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(WIDE_VIEWPORT);
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'light');
  expect.soft(await listViolations(page), `${stateName} in light`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'dark');
  const darkViolations = await listViolations(page, { rules: ['color-contrast'] });
  expect.soft(darkViolations, `${stateName} in dark`).toEqual([]);

  await page.setViewportSize(NARROW_VIEWPORT);
  await expect.poll(() => measureHorizontalOverflow(page), `${stateName} at 390 px`).toBe(0);
}

async function checkPage(page, path) {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openPath(page, path);
  await checkState(page, path);
}

async function openImportPage(apps) {
  const { club, organiser } = await createClub();
  return apps.openConsole(organiser, { path: `/clubs/${club.id}/import`, ...PAGE_OPTIONS });
}

/** Presses Tab until `locator` has the focus. */
async function focusByTab(page, locator) {
  await expect(locator).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} presses of Tab.`);
}

async function activateByKeyboard(page, locator) {
  await focusByTab(page, locator);
  await page.keyboard.press('Enter');
}

test('public pages pass axe in both schemes and fit a phone', async ({ apps }) => {
  const page = await apps.openConsole(null, { path: '/terms', ...PAGE_OPTIONS });
  const paths = [
    '/',
    '/privacy',
    '/clubs/a/tournaments/b',
    '/terms',
    '/join/ABC234',
    '/link',
    '/unknown',
  ];
  for (const path of paths) await checkPage(page, path);
});

test("an organiser's pages pass axe in both schemes and fit a phone", async ({ apps }) => {
  test.slow();
  const { organiser, paths } = await createActiveClub();
  const page = await apps.openConsole(organiser, { path: '/account', ...PAGE_OPTIONS });
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  for (const path of paths) await checkPage(page, path);
});

test("an import's problems pass axe in both schemes and fit a phone", async ({ apps }) => {
  const page = await openImportPage(apps);
  await pasteCells(page, 'date,player,position\n05/06/2026,Maya,1\n05/06/2026,Bo,2');
  await expect(page.getByRole('region', { name: 'Review of the import' })).toBeFocused();
  await checkState(page, 'date question');

  await getButton(page, 'Cancel').click();
  await uploadFile(page, 'results.csv', joinRows([...RESULT_ROWS, ['soon', '', 'Bo', 1, 1]]));
  await expect(page.getByRole('region', { name: '1 thing to fix' })).toBeVisible();
  await checkState(page, 'row errors');
});

test("an import's preview and history pass axe in both schemes and fit a phone", async ({
  apps,
}) => {
  const page = await openImportPage(apps);
  await uploadFile(page, 'results.csv', joinRows(RESULT_ROWS));
  await expect(page.getByText('Who is who')).toBeVisible();
  await checkState(page, 'planned tournaments');

  await page.getByRole('radiogroup', { name: 'View' }).getByText('Standings').click();
  await checkState(page, 'planned standings');

  await getButton(page, 'Import 2 tournaments').click();
  await expect(getButton(page, 'Undo results.csv')).toBeVisible();
  await checkState(page, 'import history');
});

test('journey: an organiser runs a tournament with the keyboard alone', async ({ apps }) => {
  const { club, organiser, members: players } = await createClub({ memberCount: 3 });
  await createTournament(club, { players });
  const page = await apps.openConsole(organiser, PAGE_OPTIONS);
  const getLink = (name) => page.getByRole('link', { name, exact: true });

  for (const name of ['Skip to content', 'Open tournament', 'Run night']) {
    await activateByKeyboard(page, getLink(name));
  }
  await activateByKeyboard(page, getButton(page, 'Start'));
  await activateByKeyboard(page, getButton(page, 'Start with 3 players'));
  await activateByKeyboard(page, getButton(page, 'Knock out Tom'));
  await expect(getStatTile(page, 'Players')).toContainText('2/3');
  await activateByKeyboard(page, getButton(page, 'Knock out Maya'));
  await activateByKeyboard(page, getButton(page, 'Knock out and finish'));

  await expect(page.getByRole('heading', { name: 'Priya wins' })).toBeVisible();
  await expect
    .poll(() => findDocuments('tournaments', { clubId: club.id }))
    .toMatchObject([{ state: 'finished' }]);
});
