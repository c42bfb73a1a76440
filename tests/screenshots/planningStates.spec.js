import { createRange, DAY_MS } from '@feltnight/domain/common';
import { buildPlayedTournament } from '@feltnight/domain/testing/buildPlayedTournament.js';
import { rebuildClubResults } from '../../functions/src/standings/index.js';
import { getButton } from '../support/controlPage.js';
import { createCaptures } from '../support/controlScreenshots.js';
import { createClub, createTournament, generateId, storeDocument } from '../support/fixtures.js';
import { createPlanningClub } from '../support/planning.js';
import { services } from '../support/stack.js';
import { expect, test } from '../support/test.js';

const NARROW_VIEWPORT = { width: 390, height: 844 };
const { captureState, captureDialog } = createCaptures('console/');

async function captureWithText(page, name, text, options) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, name, options);
}

/** Returns the last Sunday of next March, when London skips 01:00 to 02:00, as YYYY-MM-DD. */
function getDaylightSavingDate() {
  const date = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 2, 31));
  date.setUTCDate(31 - date.getUTCDay());
  return date.toISOString().slice(0, 10);
}

test('warnings about a date and about blinds', async ({ apps }) => {
  const { club, organiser, structure } = await createPlanningClub();
  const draft = await createTournament(club, { state: 'draft', startsAt: Date.now() - DAY_MS });
  const path = `/clubs/${club.id}/tournaments`;
  const page = await apps.openConsole(organiser, { path: `${path}/${draft.id}` });
  page.on('dialog', (dialog) => dialog.accept());
  await captureDialog(page, 'tournament-publish-past', getButton(page, 'Publish'));

  await page.goto(`${path}/new`);
  await page.getByLabel('Date', { exact: true }).fill(getDaylightSavingDate());
  await page.getByLabel('Start time').fill('01:30');
  await captureWithText(page, 'tournament-form-daylight-saving', 'The clocks go forward');

  await page.goto(`/clubs/${club.id}/structures/${structure.id}`);
  await page.getByLabel('Level 3 small blind').fill('5');
  await page.getByLabel('Level 3 big blind').fill('10');
  await page.keyboard.press('Tab');
  await captureWithText(page, 'structure-falling-blinds', 'The blinds fall', { fullPage: true });
});

test('an overdue tournament and its result form', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 6 });
  const startsAt = Date.now() - 3 * DAY_MS;
  const tournament = await createTournament(club, { startsAt, players: members });
  const path = `/clubs/${club.id}/tournaments/${tournament.id}`;
  const page = await apps.openConsole(organiser, { path, viewport: NARROW_VIEWPORT });
  await captureWithText(page, 'tournament-overdue-390', 'never started');
  await page.getByRole('link', { name: 'Enter its result' }).click();
  await captureWithText(page, 'tournament-overdue-result-390', 'Who won?', { fullPage: true });
});

test('the overview with add-ons', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  for (const index of createRange(4, 1)) {
    const tournament = buildPlayedTournament({
      id: generateId(),
      clubId: club.id,
      startsAt: Date.now() - 7 * index * DAY_MS,
      buyInCounts: createRange(8 + index).map((seatIndex) => (seatIndex % 4 ? 1 : 2)),
      addOnStack: 5000,
      addOnAmount: 1000,
    });
    const results = tournament.results.map((result) => ({
      ...result,
      addOnCount: result.finishPosition % 2,
    }));
    await storeDocument('tournaments', { ...tournament, results });
  }
  await rebuildClubResults(services, club.id);
  const page = await apps.openConsole(organiser);
  await captureWithText(page, 'overview-add-ons', 'Add-ons', { fullPage: true });
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureWithText(page, 'overview-add-ons-390', 'Add-ons', { fullPage: true });
});
