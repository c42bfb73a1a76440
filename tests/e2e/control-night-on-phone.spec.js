import { sumBy } from '@feltnight/domain/common';
import { buildClockPath, getVisibleText } from '../support/clock.js';
import {
  getButton,
  getStatTile,
  listTableNames,
  FULL_RULES,
  openControlPage,
  PHONE_CONSOLE_OPTIONS,
  tapKnockout,
} from '../support/controlPage.js';
import { openUnpairedTv } from '../support/displays.js';
import { createClub, createTournament } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';
import { readTournament } from '../support/tournaments.js';

async function openScreens(apps) {
  const { club, members, organiser } = await createClub({ memberCount: 19 });
  const tournament = await createTournament(club, {
    players: members,
    startsAt: Date.now(),
    ...FULL_RULES,
  });
  const [control, phone, { tv, code }] = await Promise.all([
    openControlPage(apps, organiser, tournament, PHONE_CONSOLE_OPTIONS),
    apps.openPhone(members[1], { path: buildClockPath(tournament) }),
    openUnpairedTv(apps),
  ]);
  await expect(getVisibleText(phone, '19/24')).toBeVisible();
  return { tournament, control, phone, tv, code };
}

async function expectFigures({ control, tv, phone }, players, averageStack) {
  await expect(control.getByRole('region', { name: 'Clock' })).toContainText(players);
  await expect(getStatTile(tv, 'Players')).toContainText(players);
  await expect(getStatTile(tv, 'Average stack')).toContainText(averageStack);
  await expect(
    phone.getByLabel(`Average stack: ${averageStack}`).filter({ visible: true }),
  ).toBeVisible();
}

async function skipLevel(control, expectedLabel) {
  await control.getByRole('tab', { name: 'Clock' }).tap();
  await getButton(control, 'Skip').tap();
  await expect(control.getByRole('region', { name: 'Clock' })).toContainText(expectedLabel);
  await control.getByRole('tab', { name: 'Players' }).tap();
}

// Table 1 breaks last, so it always has two players. Returns the name of the one who went out.
async function knockOutAtFirstTable(control, action) {
  const [eliminatorName, displayName] = await listTableNames(control, 1);
  await tapKnockout(control, displayName, { eliminatorName, action });
  return displayName;
}

async function acceptSuggestion(control) {
  if (!(await getButton(control, 'Review').isVisible())) return;
  await getButton(control, 'Review').tap();
  await getButton(control, /^Move \d+ players?$/).tap();
}

test('journey: a whole night from a phone: 19 players, rebuys, add-ons, credit and a shared win', async ({
  apps,
}) => {
  test.slow();
  const screens = await openScreens(apps);
  const { tournament, control, phone, tv, code } = screens;

  await test.step('pair the TV', async () => {
    await getButton(control, 'Pair a TV').tap();
    await control.getByRole('dialog').getByRole('textbox').fill(code);
    await getButton(control, 'Pair TV').tap();
    await expect(getStatTile(tv, 'Registered')).toContainText('19/24');
  });

  await test.step('start', async () => {
    await getButton(control, 'Start').tap();
    await getButton(control, 'Start with 19 players').tap();
    await expectFigures(screens, '19/19', '10,000');
    for (const page of [control, tv, phone]) {
      await expect(getVisibleText(page, /^Rebuys.* close in \d+:\d\d/).first()).toBeVisible();
    }
  });

  await test.step('a player is out and rebuys', async () => {
    await knockOutAtFirstTable(control, 'Out, and rebuys');
    await expectFigures(screens, '19/19', '10,526');
  });

  await test.step('all but one take the add-on at the break', async () => {
    await skipLevel(control, 'Level 2');
    await skipLevel(control, 'Break');
    await getButton(control, 'Record add-ons').tap();
    await getButton(control, 'Tick all').tap();
    await control.getByRole('checkbox', { name: 'Tom' }).uncheck();
    await getButton(control, 'Save 18 add-ons').tap();
    await expectFigures(screens, '19/19', '15,263');
  });

  await test.step('allow one rebuy after the cut-off', async () => {
    await skipLevel(control, 'Level 3');
    await knockOutAtFirstTable(control, 'Out, and rebuys');
    await getButton(control, 'Go ahead anyway').tap();
    await expectFigures(screens, '19/19', '15,789');
  });

  await test.step('play down to three, following each seating suggestion', async () => {
    for (let remainingCount = 18; remainingCount >= 3; remainingCount -= 1) {
      const displayName = await knockOutAtFirstTable(control);
      await expect(getButton(control, new RegExp(`^Undo: ${displayName} out`))).toBeVisible();
      await acceptSuggestion(control);
    }
    await expectFigures(screens, '3/19', '100,000');
  });

  await test.step('finish with three winners', async () => {
    const winnerNames = await listTableNames(control, 1);
    await control.getByRole('tab', { name: 'Clock' }).tap();
    await getButton(control, 'Finish').tap();
    await getButton(control, 'All share 1st').tap();
    await getButton(control, 'Finish tournament').tap();
    for (const name of winnerNames) {
      await expect(control.getByRole('heading', { name: /share the win$/ })).toContainText(name);
      await expect(tv.getByRole('region', { name: 'Joint winners' })).toContainText(name);
      await expect(phone.getByLabel(new RegExp(`^1st, ${name},`)).first()).toBeVisible();
    }
  });

  await test.step('the stored results add up', async () => {
    await expect(getStatTile(control, 'Buy-ins')).toContainText('21 · £590');
    const { results } = await readTournament(tournament);
    expect(results.slice(0, 4).map(({ finishPosition }) => finishPosition)).toEqual([1, 1, 1, 4]);
    expect(sumBy(results, ({ knockoutCount }) => knockoutCount)).toBe(18);
  });
});
