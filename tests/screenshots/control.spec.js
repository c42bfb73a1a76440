import { indexLevels } from '@feltnight/domain/clock';
import { createRange } from '@feltnight/domain/common';
import { buildLevel } from '@feltnight/domain/testing/builders.js';
import {
  buildTournamentPath,
  getButton,
  openControlPage,
  recordKnockouts,
} from '../support/controlPage.js';
import { createCaptures } from '../support/controlScreenshots.js';
import { createClub, createTournament, generateId } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament, sendCommand } from '../support/tournaments.js';

const { captureState, captureDialog } = createCaptures('console/run-night');

test('Run night before the start', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 14 });
  const tournament = await createTournament(club, { players: members.slice(0, 12) });
  const page = await openControlPage(apps, organiser, tournament);
  await captureState(page, '-scheduled');
  await getButton(page, 'Auto-seat').click();
  await captureDialog(page, '-check-in', getButton(page, 'Start'));
});

test('Run night in progress', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 21 });
  const players = members.slice(0, 18);
  const tournament = await createRunningTournament(club, {
    organiser,
    players,
    elapsedMs: 1_644_000,
  });
  await sendCommand(tournament, organiser, {
    type: 'addRebuy',
    playerId: members[5].id,
    expectedBuyInCount: 1,
  });
  await sendCommand(tournament, organiser, { type: 'recordKnockout', playerId: members[14].id });
  const page = await openControlPage(apps, organiser, tournament);
  await expect(getButton(page, 'Undo: Alex out in 18th')).toBeVisible();
  await captureState(page, '');
  await captureDialog(page, '-late-entry', getButton(page, 'Add'));
  await captureDialog(page, '-levels', getButton(page, 'Edit later levels'));
  await captureDialog(page, '-shortcuts', getButton(page, 'Keyboard shortcuts'));

  const seatLabels = await page
    .getByRole('button', { name: /^Table 1, seat \d+: (?!empty)/ })
    .evaluateAll((seats) => seats.map((seat) => seat.title));
  await getButton(page, 'Pause').click();
  await recordKnockouts(page, seatLabels.slice(0, 3));
  await expect(page.getByText('is out in 15th recorded by Maya')).toBeVisible();
  await captureState(page, '-balance', { fullPage: true });

  await page.context().setOffline(true);
  await recordKnockouts(page, seatLabels.slice(3, 5));
  await captureState(page, '-offline');
  const { id: playerId } = members.find(({ displayName }) => displayName === seatLabels[3]);
  await sendCommand(tournament, organiser, { type: 'removeEntrant', playerId });
  await page.context().setOffline(false);
  await expect(page.getByText(/^Not recorded/)).toBeVisible();
  await captureState(page, '-refused');
});

test('Run night at the finish', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 5 });
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const page = await apps.openConsole(organiser, { path: buildTournamentPath(tournament, 'run') });
  await recordKnockouts(page, ['Jonas', 'Ines']);
  await getButton(page, 'Finish').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Priya/ })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: /^Tom/ }).click();
  await getButton(page, 'Tie Tom with Priya').click();
  await captureState(page, '-finish');
  await getButton(page, 'Finish tournament').click();
  await expect(page.getByText('shared the win recorded by Maya')).toBeVisible();
  await captureState(page, '-winner');
});

test('Run night with 200 long names and large blinds', async ({ apps }) => {
  const { club, organiser } = await createClub();
  const players = createRange(200, 100).map((number) => ({
    id: generateId(),
    displayName: `Maximiliana Featherstonhau ${number}`,
  }));
  const level = buildLevel({
    durationMin: 90,
    smallBlind: 100_000,
    bigBlind: 200_000,
    ante: 200_000,
  });
  const tournament = await createRunningTournament(club, {
    organiser,
    players,
    capacity: 200,
    seatsPerTable: 10,
    startingStack: 5_000_000,
    levels: indexLevels([level, level]),
  });
  const page = await openControlPage(apps, organiser, tournament);
  await page.getByLabel(`Knock out ${players[0].displayName}`).click();
  await expect(page.getByText('199/200')).toBeVisible();
  await captureScreenshots(page, 'console/run-night-200-players');
  await page.setViewportSize({ width: 320, height: 720 });
  await captureScreenshots(page, 'console/run-night-320');
});
