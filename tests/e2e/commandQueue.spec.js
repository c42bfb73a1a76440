import { getButton, openControlPage } from '../support/controlPage.js';
import { addMember, createUser } from '../support/fixtures.js';
import { createRunningFixture, readTournament } from '../support/tournaments.js';
import { expect, test } from '../support/test.js';

const COMMAND_URL = '**/executeTournamentCommand';

async function openRunningTournament(apps) {
  const fixture = await createRunningFixture();
  const page = await openControlPage(apps, fixture.organiser, fixture.tournament);
  return { ...fixture, page };
}

/** Holds the page's commands. Returns a function that lets them and all later ones through. */
async function holdCommands(page) {
  let releaseCommands;
  const release = new Promise((resolve) => {
    releaseCommands = resolve;
  });
  await page.route(COMMAND_URL, async (route) => {
    await release;
    await route.continue();
  });
  return releaseCommands;
}

// Leaves a few characters free, which Firebase Auth needs to read the stored session.
function fillStorage() {
  localStorage.removeItem('feltnight-last-club-id');
  let filler = '';
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(length));
      filler += 'x'.repeat(length);
    } catch {
      // The quota is exceeded, so the next length is tried.
    }
  }
}

test('a late entry made while requests hang is sent after a reload', async ({ apps }) => {
  const { page, club, readRegistration } = await openRunningTournament(apps);
  const will = await createUser({ displayName: 'Will' });
  await addMember(club, will);
  // The handler never answers, so these requests do not reach the server.
  let isHanging = true;
  await page.route(COMMAND_URL, (route) => isHanging || route.continue());
  await getButton(page, 'Add').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Will' }).click();
  await expect(page.getByText('Waiting', { exact: true }).first()).toBeVisible();

  isHanging = false;
  await page.reload();

  await expect.poll(() => readRegistration(will)).toMatchObject({ status: 'playing' });
});

test('a pause shows as done only once the server has it', async ({ apps }) => {
  const { page, tournament } = await openRunningTournament(apps);
  const releaseCommands = await holdCommands(page);

  await getButton(page, 'Pause').click();
  await expect(page.getByText('Pausing…')).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeHidden();
  releaseCommands();

  await expect(getButton(page, 'Resume')).toBeEnabled();
  expect((await readTournament(tournament)).state).toBe('paused');
});

test('a skip whose response is lost shows as done', async ({ apps }) => {
  const { page, tournament } = await openRunningTournament(apps);
  await page.route(COMMAND_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await page.getByRole('button', { name: /^Skip/ }).click();

  await expect(page.getByText('Skipped to level 2', { exact: true })).toBeVisible();
  await expect(page.getByText(/Not recorded|Not confirmed/)).toBeHidden();
  await expect(getButton(page, 'Pause')).toBeEnabled();
  expect((await readTournament(tournament)).currentLevel).toBe(1);
});

test('Run night opens and warns when the storage is full', async ({ apps }) => {
  const { page } = await openRunningTournament(apps);
  await page.evaluate(fillStorage);
  await page.reload();
  await expect(getButton(page, 'Knock out Tom')).toBeVisible();
  await page.evaluate(fillStorage);

  await getButton(page, 'Knock out Tom').click();

  await expect(page.getByText("This browser's storage is full")).toBeVisible();
});
