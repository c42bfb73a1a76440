import { buildClockPath, buildDisplayPath, getVisibleText } from '../support/clock.js';
import {
  getButton,
  getStatTile,
  openControlPage,
  recordKnockouts,
} from '../support/controlPage.js';
import { addMember, createClub, createTournament } from '../support/fixtures.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';
import { readTournament } from '../support/tournaments.js';

const ABSENT_NAMES = ['Tess', 'Will'];
const FINALIST_NAMES = ['Priya', 'Maya', 'Ines'];

async function openScreens(apps) {
  const { club, members, organiser } = await createClub({ memberCount: 24 });
  await addMember(club, members[3], { role: 'organiser' });
  const tournament = await createTournament(club, { players: members });
  const link = await createNetworkLink();
  const [first, second, tv, phone] = await Promise.all([
    openControlPage(apps, organiser, tournament, { portOverrides: link.portOverrides }),
    openControlPage(apps, members[3], tournament),
    apps.openConsole(organiser, { path: buildDisplayPath(tournament) }),
    apps.openPhone(members[1], { path: buildClockPath(tournament) }),
  ]);
  await expect(getStatTile(tv, 'Registered')).toContainText('24/24');
  await expect(getVisibleText(phone, '24/24')).toBeVisible();
  return { tournament, members, link, first, second, tv, phone };
}

async function expectFigures({ first, second, tv, phone }, players, averageStack) {
  for (const page of [first, second, tv]) {
    await expect(getStatTile(page, 'Players')).toContainText(players);
    await expect(getStatTile(page, 'Average stack')).toContainText(averageStack);
  }
  for (const label of [`Players: ${players}`, `Average stack: ${averageStack}`]) {
    await expect(phone.getByLabel(label).filter({ visible: true })).toBeVisible();
  }
}

function getEliminatedRow(page, displayName) {
  return page
    .getByRole('list', { name: 'Out' })
    .getByRole('listitem')
    .filter({ hasText: displayName });
}

test('journey: a whole night with two organisers, one cut off in the middle', async ({ apps }) => {
  test.slow();
  const screens = await openScreens(apps);
  const { tournament, members, link, first, second, tv, phone } = screens;

  await test.step('start without two absentees', async () => {
    await getButton(first, 'Start').click();
    for (const name of ABSENT_NAMES) await first.getByRole('checkbox', { name }).uncheck();
    await getButton(first, 'Start with 22 players').click();
    await expectFigures(screens, '22/22', '10,000');
    await expect(second.getByRole('group', { name: /^Table \d$/ })).toHaveCount(3);
  });

  await test.step('knock out three players', async () => {
    await recordKnockouts(first, ['Alex', 'Ben', 'Chloe']);
    await expectFigures(screens, '19/22', '11,579');
  });

  await test.step('add a guest after those knockouts', async () => {
    await getButton(second, 'Add').click();
    await second.getByRole('dialog').getByRole('textbox', { name: 'Name' }).fill('Uncle Bob');
    await getButton(second, 'Add Uncle Bob as a guest').click();
    await expectFigures(screens, '20/23', '11,500');
    await expect(getEliminatedRow(first, 'Alex')).toContainText('Out in 23rd');
  });

  await test.step('rebuy after a knockout', async () => {
    await getButton(first, 'Rebuy for Ben').click();
    await expectFigures(screens, '21/23', '11,429');
    await expect(getEliminatedRow(second, 'Chloe')).toContainText('Out in 22nd');
  });

  await test.step("undo the other organiser's wrong knockout", async () => {
    await recordKnockouts(first, ['Dev']);
    await expectFigures(screens, '20/23', '12,000');
    await getButton(second, 'Undo: Dev out in 21st').click();
    await expectFigures(screens, '21/23', '11,429');
  });

  await test.step('add an absentee as a late entry', async () => {
    await getButton(first, 'Add').click();
    await first.getByRole('dialog').getByRole('button', { name: 'Tess' }).click();
    await expectFigures(screens, '22/24', '11,364');
  });

  await test.step('two organisers knock out at once', async () => {
    await Promise.all([recordKnockouts(first, ['Dev']), recordKnockouts(second, ['Elena'])]);
    await expectFigures(screens, '20/24', '12,500');
  });

  await test.step('play on while the first console is cut off', async () => {
    link.dropConnections();
    await recordKnockouts(first, ['Freya', 'Hana']);
    for (const page of [first, second]) {
      await page
        .getByRole('list', { name: 'Still in' })
        .getByRole('button', { name: /^Tom/ })
        .click();
      await getButton(page, 'Out, and rebuys').click();
    }
    await recordKnockouts(second, ['Kofi']);
    await expect(first.getByText('3 actions waiting to be sent')).toBeVisible();
  });

  await test.step('reconnect, with each action once and in time order', async () => {
    link.restoreConnections();
    await expectFigures(screens, '17/24', '15,294');
    await expect(getEliminatedRow(second, 'Freya')).toContainText('Out in 20th');
    await expect(getEliminatedRow(second, 'Hana')).toContainText('Out in 19th');
    await expect(getEliminatedRow(first, 'Kofi')).toContainText('Out in 18th');
  });

  await test.step('break a table', async () => {
    await getButton(second, /^Move \d+ players$/).click();
    await expect(first.getByRole('group', { name: /^Table \d$/ })).toHaveCount(2);
    await expect(tv.getByRole('region', { name: 'Seat moves' })).toBeVisible();
  });

  await test.step('play down to three', async () => {
    const keptNames = [
      ...FINALIST_NAMES,
      'Will',
      'Alex',
      'Chloe',
      'Dev',
      'Elena',
      'Freya',
      'Hana',
      'Kofi',
    ];
    const names = members.map(({ displayName }) => displayName);
    await recordKnockouts(first, [
      'Uncle Bob',
      ...names.filter((name) => !keptNames.includes(name)),
    ]);
    await expectFigures(screens, '3/24', '86,667');
  });

  await test.step('finish with three left', async () => {
    await getButton(first, 'Finish').click();
    for (const name of FINALIST_NAMES.slice(0, 2)) {
      await first.getByRole('dialog').getByRole('button', { name }).first().click();
    }
    await getButton(first, 'Finish tournament').click();
    await expect(second.getByRole('heading', { name: 'Priya wins' })).toBeVisible();
    await expect(tv.getByRole('list', { name: 'Podium' })).toContainText('Priya');
    await expect(getVisibleText(phone, '11.0').first()).toBeVisible();
    const { results } = await readTournament(tournament);
    expect(results.slice(0, 3).map(({ displayName }) => displayName)).toEqual(FINALIST_NAMES);
    expect(results).toHaveLength(24);
  });
});
