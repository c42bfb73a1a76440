import { buildDisplayPath } from '../support/clock.js';
import { getButton, openControlPage, PHONE_CONSOLE_OPTIONS } from '../support/controlPage.js';
import { createCaptures } from '../support/controlScreenshots.js';
import { createClub } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament, sendCommand } from '../support/tournaments.js';

const TV_VIEWPORT = { width: 1600, height: 900 };
const { captureDialog } = createCaptures('console/');

async function createTwoTableTournament() {
  const { club, members, organiser } = await createClub({ memberCount: 10 });
  const tournament = await createRunningTournament(club, { organiser, players: members });
  return { tournament, members, organiser };
}

test('pairing a TV at phone width', async ({ apps }) => {
  const { tournament, organiser } = await createTwoTableTournament();
  const page = await openControlPage(apps, organiser, tournament, PHONE_CONSOLE_OPTIONS);
  await page.getByRole('tab', { name: 'Clock' }).tap();
  await captureDialog(page, 'pair-dialog-390', getButton(page, 'Pair a TV'));
});

test("the TV's final-table announcement", async ({ apps }) => {
  const { tournament, members, organiser } = await createTwoTableTournament();
  const path = buildDisplayPath(tournament);
  const tv = await apps.openConsole(organiser, { path, viewport: TV_VIEWPORT });
  await expect(tv.getByRole('timer')).toBeVisible();
  await sendCommand(tournament, organiser, { type: 'recordKnockout', playerId: members[9].id });
  await expect(tv.getByText('is out in 10th')).toBeVisible();
  await sendCommand(tournament, organiser, { type: 'drawSeats' });
  await expect(tv.getByText('Final table', { exact: true }).first()).toBeVisible();
  await captureScreenshots(tv, 'tv/final-table');
});
