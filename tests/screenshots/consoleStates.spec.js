import { createClub, createTournament, createUser } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';

const NARROW_VIEWPORT = { width: 390, height: 844 };

async function captureWithHeading(page, heading, name, options) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await captureScreenshots(page, `console/${name}`, options);
}

async function openOverview(apps, options) {
  const { organiser } = await createClub();
  const page = await apps.openConsole(organiser, options);
  await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
  return page;
}

test('public pages', async ({ apps }) => {
  const page = await apps.openConsole(null, { path: '/privacy' });
  await captureWithHeading(page, 'Privacy', 'privacy', { fullPage: true });
  await page.goto('/unknown');
  await captureWithHeading(page, 'Page not found', 'not-found');
  await page.setViewportSize(NARROW_VIEWPORT);
  await page.goto('/terms');
  await captureWithHeading(page, 'Terms of use', 'terms-390', { fullPage: true });
});

test('an account without a club', async ({ apps }) => {
  const page = await apps.openConsole(await createUser());
  await captureWithHeading(page, 'Start your club', 'start');
});

test('a shared link opened by a player', async ({ apps }) => {
  const { club, members } = await createClub();
  const tournament = await createTournament(club);
  const options = {
    path: `/clubs/${club.id}/tournaments/${tournament.id}`,
    viewport: NARROW_VIEWPORT,
  };
  const signedOutPage = await apps.openConsole(null, options);
  await captureWithHeading(signedOutPage, 'Poker night', 'shared-link-390');
  const playerPage = await apps.openConsole(members[1], options);
  await captureWithHeading(playerPage, 'Organisers only', 'no-access-390');
});

test('a deleted tournament', async ({ apps }) => {
  const { club, organiser } = await createClub();
  const page = await apps.openConsole(organiser, {
    path: `/clubs/${club.id}/tournaments/deleted/run`,
  });
  await captureWithHeading(page, 'Tournament not found', 'tournament-not-found');
});

test('a server that does not answer', async ({ apps }) => {
  const link = await createNetworkLink(['firestore']);
  const page = await openOverview(apps, { portOverrides: link.portOverrides });
  link.dropConnections();
  await page.getByRole('link', { name: 'Standings', exact: true }).click();
  await captureWithHeading(page, 'Standings', 'loading');
  await captureWithHeading(page, 'No answer yet', 'timeout');
});

test('no network', async ({ apps }) => {
  const page = await openOverview(apps, { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await captureScreenshots(page, 'console/offline');
  await page.getByRole('link', { name: 'Standings', exact: true }).click();
  await captureWithHeading(page, 'No connection', 'offline-not-stored');
});

test('a page whose code fails to load', async ({ apps }) => {
  const page = await openOverview(apps);
  await page.route('**/MembersPage-*.js', (route) => route.abort());
  await page.getByRole('link', { name: 'Members', exact: true }).click();
  await captureWithHeading(page, 'Something went wrong', 'recovery');
});
