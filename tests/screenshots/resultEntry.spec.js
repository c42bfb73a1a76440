import {
  buildTournamentPath,
  getButton,
  FULL_RULES,
  PHONE_CONSOLE_OPTIONS,
} from '../support/controlPage.js';
import { createCaptures } from '../support/controlScreenshots.js';
import { createClub } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament, sendCommand } from '../support/tournaments.js';

const { captureState, captureDialog } = createCaptures('console/result');

test('Results with credit, add-ons and a tie, and their correction', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 6 });
  const ids = members.map(({ id }) => id);
  const tournament = await createRunningTournament(club, {
    organiser,
    players: members,
    ...FULL_RULES,
  });
  for (const command of [
    {
      type: 'recordKnockoutAndRebuy',
      playerId: ids[1],
      expectedBuyInCount: 1,
      eliminatorIds: [ids[0]],
    },
    { type: 'recordAddOns', playerIds: ids.slice(0, 4) },
    { type: 'recordKnockout', playerId: ids[5], eliminatorIds: [ids[1], ids[2]] },
    { type: 'recordKnockout', playerId: ids[4], eliminatorIds: [ids[0]] },
    { type: 'adjustPoints', playerId: ids[2], points: 25, reason: 'High hand' },
    { type: 'finishTournament', rankedPlayerIds: ids.slice(0, 4), tiedPlayerIds: [ids[1]] },
  ]) {
    await sendCommand(tournament, organiser, command);
  }
  const page = await apps.openConsole(organiser, {
    path: buildTournamentPath(tournament, 'results'),
  });
  await expect(page.getByRole('list', { name: 'Event log' })).toBeVisible();
  await captureState(page, '-credit');
  await captureDialog(page, '-points', getButton(page, '31.0'));
  await page.setViewportSize(PHONE_CONSOLE_OPTIONS.viewport);
  await captureState(page, '-credit-390');
  await getButton(page, 'Correct results').click();
  await getButton(page, 'Move Ines up').click();
  await captureState(page, '-correction-390', { fullPage: true });
  await page.setViewportSize({ width: 1440, height: 900 });
  await captureState(page, '-correction');
});

test('A result entered by hand', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 12 });
  const path = `/clubs/${club.id}/tournaments/enter-result`;
  const page = await apps.openConsole(organiser, { path, ...PHONE_CONSOLE_OPTIONS });
  await expect(page.getByText('Who won?')).toBeVisible();
  await captureState(page, '-entry-empty-390');
  for (const name of ['Tom', 'Priya', 'Ines', 'Maya']) await getButton(page, name).tap();
  await getButton(page, 'Tie Ines with Priya').tap();
  await captureState(page, '-entry-390', { fullPage: true });
  await page.setViewportSize({ width: 1440, height: 900 });
  await captureState(page, '-entry');
  await getButton(page, 'Save with 4 players').tap();
  await expect(page.getByText('Result entered by hand: Tom won')).toBeVisible();
  await captureState(page, '-entered');
});
