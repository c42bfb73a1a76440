import {
  getButton,
  getPlayerTile,
  listTableNames,
  FULL_RULES,
  openControlPage,
  PHONE_CONSOLE_OPTIONS,
  tapKnockout,
} from '../support/controlPage.js';
import { createCaptures } from '../support/controlScreenshots.js';
import { createClub } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament } from '../support/tournaments.js';

const { captureState, captureDialog } = createCaptures('console/run-night-390');

async function openRunningTournament(apps, { playerCount, ...overrides }) {
  const { club, members, organiser } = await createClub({ memberCount: playerCount + 2 });
  const players = members.slice(0, playerCount);
  const tournament = await createRunningTournament(club, { organiser, players, ...overrides });
  return openControlPage(apps, organiser, tournament, PHONE_CONSOLE_OPTIONS);
}

test('Run night at phone width, with every rule', async ({ apps }) => {
  const page = await openRunningTournament(apps, {
    playerCount: 18,
    elapsedMs: 1_644_000,
    ...FULL_RULES,
  });
  await captureState(page, '');
  const names = await listTableNames(page, 2);
  await tapKnockout(page, names[0]);
  await getPlayerTile(page, names[1]).tap();
  await page.getByRole('dialog').getByRole('button', { name: names[3], exact: true }).tap();
  await captureState(page, '-player');
  await getButton(page, /^More actions/).tap();
  await captureScreenshots(page, 'console/run-night-390-player-menu');
  await captureDialog(page, '-adjustment', page.getByRole('menuitem', { name: 'Adjust points' }));
  await tapKnockout(page, names[1]);
  await captureState(page, '-suggestion');
  await captureDialog(page, '-moves', getButton(page, 'Review'));
  await captureDialog(page, '-out', getPlayerTile(page, names[1]));
  await captureDialog(page, '-late-entry', getButton(page, 'Add a late entry'));
  for (const name of ['Tables', 'Log', 'Clock']) {
    await page.getByRole('tab', { name }).tap();
    await captureState(page, `-${name.toLowerCase()}`);
  }
  await getButton(page, 'Skip').tap();
  await page.getByRole('tab', { name: 'Players' }).tap();
  await captureDialog(page, '-add-ons', getButton(page, 'Record add-ons'));
  await page.setViewportSize({ width: 844, height: 390 });
  await captureState(page, '-landscape');
  await page.setViewportSize({ width: 1440, height: 900 });
  await captureState(page, '-wide');
  await captureDialog(page, '-wide-knockout', getButton(page, `Knock out ${names[2]}`));
});

test('Run night at phone width, offline and past a limit', async ({ apps }) => {
  const page = await openRunningTournament(apps, {
    playerCount: 5,
    elapsedMs: 1_644_000,
    rebuyUntilLevel: 1,
  });
  await getPlayerTile(page, 'Tom').tap();
  await captureState(page, '-plain-player');
  await captureDialog(page, '-limit', getButton(page, 'Out, and rebuys'));
  await captureState(page, '-plain');
  await page.context().setOffline(true);
  await tapKnockout(page, 'Tom');
  await expect(page.getByText('1 action waiting to be sent')).toBeVisible();
  await captureState(page, '-offline');
  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'Clock' }).tap();
  await getButton(page, 'Finish').tap();
  await getButton(page, 'All share 1st').tap();
  await captureState(page, '-finish');
  await getButton(page, 'Finish tournament').tap();
  await expect(page.getByRole('heading', { name: /share the win$/ })).toBeVisible();
  await captureState(page, '-winners');
});
