import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@feltnight/domain/common';
import { buildTournamentPath, getButton } from '../support/controlPage.js';
import { findDocuments } from '../support/fixtures.js';
import { playScoredLeague } from '../support/scoredLeague.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';

// tests/support/scoredLeague.js lists the points of each night.
const EXPECTED_TOTALS = [
  ['Tom', 231],
  ['Priya', 229],
  ['Maya', 227],
  ['Ines', 163],
];
const EXPECTED_ROWS = EXPECTED_TOTALS.map(
  ([name, points]) => new RegExp(`${name}.*${points}\\.0$`),
);

// The TV shows the seat draw in place of the league while the start is recent.
async function backdateStart({ id: tournamentId, startedAt }) {
  const [{ id }] = await findDocuments('tournamentEvents', {
    tournamentId,
    type: 'startTournament',
  });
  await database.doc(`tournamentEvents/${id}`).update({ createdAt: new Date(startedAt - HOUR_MS) });
}

test('journey: a ten-night league has the same totals on the TV, the console, the export and the phone', async ({
  apps,
}) => {
  const { club, members, organiser, tournaments, finishLeague } = await playScoredLeague();
  await backdateStart(tournaments.at(-1));
  const path = buildTournamentPath(tournaments.at(-1), 'tv');
  const page = await apps.openConsole(organiser, { path });

  await test.step('the TV, after the last knockout', async () => {
    const table = page.getByRole('region', { name: 'The league as it stands' });
    await expect(table.getByRole('listitem')).toHaveText(EXPECTED_ROWS);
  });
  await finishLeague();

  await test.step('the console', async () => {
    await page.goto(`/clubs/${club.id}/standings`);
    await expect(page.getByRole('heading', { name: 'Winter League' })).toBeVisible();
    const table = page.getByRole('table', { name: 'Standings' });
    await expect(table.locator('tbody tr')).toHaveText(EXPECTED_ROWS);
  });

  await test.step('the export', async () => {
    await page.goto(`/clubs/${club.id}/import`);
    await page.getByLabel('Standings to export').selectOption({ label: 'Winter League' });
    const download = page.waitForEvent('download');
    await getButton(page, 'Export standings').click();
    const lines = (await readFile(await (await download).path(), 'utf8')).trim().split(/\r?\n/);
    expect(lines.slice(1).map((line) => line.split(',').slice(1, 3))).toEqual(
      EXPECTED_TOTALS.map(([name, points]) => [name, String(points)]),
    );
  });

  await test.step('the phone', async () => {
    const phone = await apps.openPhone(members[1], { path: `/clubs/${club.id}/standings` });
    for (const [name, points] of EXPECTED_TOTALS) {
      await expect(phone.getByLabel(`, ${name}, ${points}.0 points`).first()).toBeVisible();
    }
  });
});
