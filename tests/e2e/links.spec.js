import { generateEmail } from '../support/accounts.js';
import { createInvitation } from '../support/clubs.js';
import { createClub, createTournament, findDocuments } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';

const PHONE_BROWSER = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
const MAX_STEP_COUNT = 6;

/** Counts each tap on a button or link, and each field that is typed into, on the given page. */
function createStepCounter() {
  const steps = [];
  async function preparePage(page) {
    await page.exposeFunction('recordStep', (name) => steps.push(name));
    await page.addInitScript(() => {
      document.addEventListener(
        'click',
        ({ target }) => window.recordStep(target.textContent),
        true,
      );
      document.addEventListener('input', ({ target }) => window.recordStep(target.type), true);
    });
  }
  return { steps, preparePage };
}

test('a newcomer goes from an invitation link to registered in at most 6 steps', async ({
  apps,
}) => {
  const { club, organiser } = await createClub({ visibility: 'private' });
  const tournament = await createTournament(club);
  const { steps, preparePage } = createStepCounter();
  const path = await createInvitation(club, organiser);

  // The longest way: the link opens in the browser. Chromium cannot follow the app's scheme.
  const landingPage = await apps.openConsole(null, { path, ...PHONE_BROWSER });
  const appUrl = await landingPage
    .getByRole('link', { name: 'Open in the app' })
    .getAttribute('href');
  steps.push('Open in the app');
  const phone = await apps.openPhone(null, {
    path: appUrl.replace('feltnight://', '/'),
    preparePage,
  });

  const submitButton = phone.getByRole('button', { name: 'Create account and join' });
  await expect(submitButton).toBeVisible();
  await phone.getByLabel('Name', { exact: true }).fill('Yara');
  await phone.getByLabel('E-mail', { exact: true }).fill(generateEmail());
  await phone.getByLabel('Password', { exact: true }).fill('a-long-password');
  await submitButton.click();
  await phone.getByRole('button', { name: `Register for ${tournament.title}` }).click();

  await expect
    .poll(() => findDocuments('registrations', { tournamentId: tournament.id }))
    .toMatchObject([{ displayName: 'Yara', status: 'registered' }]);
  expect(steps).toHaveLength(MAX_STEP_COUNT);
});

test('a tournament link shows a signed-out phone the app and nothing private', async ({ apps }) => {
  const { club } = await createClub({ memberCount: 1 });
  const tournament = await createTournament(club, { venueNote: '12 Acacia Avenue' });
  const path = `/clubs/${club.id}/tournaments/${tournament.id}`;
  const page = await apps.openConsole(null, { path, ...PHONE_BROWSER });
  await expect(page.getByRole('link', { name: 'Open in the app' })).toBeVisible();
  for (const text of [club.name, tournament.title, tournament.venueNote]) {
    await expect(page.locator('body')).not.toContainText(text);
  }
});
