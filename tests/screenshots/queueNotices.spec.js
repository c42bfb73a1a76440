import { listViolations } from '../support/accessibility.js';
import { getButton, openControlPage, recordKnockouts } from '../support/controlPage.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { createRunningFixture } from '../support/tournaments.js';

const COMMAND_URL = '**/executeTournamentCommand';

async function captureWidths(page, name) {
  const viewport = page.viewportSize();
  await captureScreenshots(page, `console/queue-${name}`);
  expect.soft(await listViolations(page)).toEqual([]);
  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreenshots(page, `console/queue-${name}-390`);
  await page.setViewportSize(viewport);
}

test("The command queue's notices", async ({ apps }) => {
  const { tournament, organiser, members, executeCommand } = await createRunningFixture();
  const page = await openControlPage(apps, organiser, tournament);
  await page.route(COMMAND_URL, (route) => route.abort());
  await getButton(page, 'Pause').click();
  await recordKnockouts(page, ['Tom']);
  await getButton(page, 'Rebuy for Priya').click();
  await expect(page.getByText('Not confirmed yet: Clock paused')).toBeVisible();
  await captureWidths(page, 'unconfirmed');

  const occurredAt = tournament.startedAt;
  await executeCommand({ type: 'recordKnockout', playerId: members[2].id, occurredAt });
  await database.doc(`tournaments/${tournament.id}`).update({ maxRebuyCount: 0 });
  await page.unroute(COMMAND_URL);
  await expect(getButton(page, 'Record it anyway')).toBeVisible();
  await captureWidths(page, 'refused');
});

test('The notice of a full storage', async ({ apps }) => {
  const { tournament, organiser } = await createRunningFixture();
  const page = await openControlPage(apps, organiser, tournament);
  await page.route(COMMAND_URL, (route) => route.abort());
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await recordKnockouts(page, ['Tom']);
  await expect(page.getByText("This browser's storage is full")).toBeVisible();
  await captureWidths(page, 'storage-full');
});
