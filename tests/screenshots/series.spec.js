import { createRange, DAY_MS } from '@feltnight/domain/common';
import { listViolations } from '../support/accessibility.js';
import { updateProfile } from '../support/chat.js';
import { getButton } from '../support/controlPage.js';
import { addMember, createTournament, createUser } from '../support/fixtures.js';
import { createPlanningClub, createSeasonLeague } from '../support/planning.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { createFinishedTournament } from '../support/tournaments.js';

const NARROW_VIEWPORT = { width: 390, height: 844 };
const RULES = {
  rebuyUntilLevel: 4,
  maxRebuyCount: 2,
  rebuyAmount: 1000,
  lateEntryUntilLevel: 3,
  addOnStack: 5000,
  addOnAmount: 500,
  addOnLevel: 4,
  finalTableSeatCount: 10,
  isKnockoutCreditEnabled: true,
  pointsMultiplier: 2,
};

function getEveningMs(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).setUTCHours(19, 30, 0, 0);
}

async function captureState(page, name, readyText, options = { fullPage: true }) {
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, name, options);
}

async function captureConsole(page, name, readyText, options) {
  await captureState(page, `console/${name}`, readyText, options);
  expect.soft(await listViolations(page), name).toEqual([]);
}

async function captureDialog(page, name, readyText) {
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await captureConsole(page, name, readyText, {});
}

/** A series of four whose first night has every rule, after an overdue and a finished night. */
async function createSeason() {
  const { club, members, organiser, structure, runOperation } = await createPlanningClub({
    memberCount: 14,
  });
  await Promise.all(members.map((member) => updateProfile(member, { notifyTournaments: false })));
  await addMember(club, await createUser({ displayName: 'Maximiliana Featherstonehaughs' }));
  const league = await createSeasonLeague(club);
  const fields = { leagueId: league.id, structureId: structure.id, levels: structure.levels };
  await createFinishedTournament(club, { organiser, players: members.slice(0, 11) });
  const overdue = await createTournament(club, {
    ...fields,
    title: 'New Year Turbo',
    startsAt: getEveningMs(-9),
  });
  const tournaments = await Promise.all(
    createRange(4, 1).map((seriesNumber) =>
      createTournament(club, {
        ...fields,
        ...(seriesNumber === 1 && { ...RULES, players: members.slice(0, 5) }),
        ...(seriesNumber === 3 && { players: members.slice(4, 9) }),
        title: `Winter League, night ${seriesNumber}`,
        startsAt: getEveningMs(seriesNumber * 7 - 3),
        seriesId: overdue.id,
        seriesNumber,
      }),
    ),
  );
  await runOperation('declineTournament', { tournamentId: tournaments[0].id }, members[6]);
  await runOperation('declineTournament', { tournamentId: tournaments[1].id }, members[5]);
  return { members, organiser, overdue, tournaments, path: `/clubs/${club.id}/tournaments` };
}

test('planning a series with rules', async ({ apps }) => {
  const { organiser, tournaments, path } = await createSeason();
  const page = await apps.openConsole(organiser, { path: `${path}/new` });
  await captureConsole(page, 'tournament-form-new', 'Add rules');
  await page.getByLabel('Title').fill('Winter League');
  await page.getByLabel('Repeat').selectOption('weekly');
  await page
    .getByRole('list', { name: 'Nights of the series' })
    .getByRole('listitem')
    .nth(3)
    .click();
  await getButton(page, 'Add rules').click();
  await captureConsole(page, 'tournament-form-series', 'Skipped');
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await expect(page.getByRole('link', { name: 'Cancel' })).toBeHidden();
  await expect
    .poll(async () => (await page.getByLabel('Title', { exact: true }).boundingBox()).x)
    .toBeLessThan(60);
  await captureConsole(page, 'tournament-form-series-narrow', 'Skipped');
  await page.setViewportSize(viewport);

  const editPage = await apps.openConsole(organiser, { path: `${path}/${tournaments[0].id}/edit` });
  await editPage.getByLabel('Capacity').fill('20');
  await database.doc(`tournaments/${tournaments[0].id}`).update({ capacity: 16 });
  await getButton(editPage, 'Save changes').click();
  await captureConsole(editPage, 'tournament-form-conflict', 'Restore mine');
});

test('who is coming, and an overdue tournament', async ({ apps }) => {
  const { organiser, overdue, tournaments, path } = await createSeason();
  const page = await apps.openConsole(organiser, { path });
  await captureConsole(page, 'tournaments-series', '5/24 registered');
  await page.goto(`${path}/${overdue.id}`);
  await captureConsole(page, 'tournament-overdue', 'never started', {});
  await page.goto(`${path}/${tournaments[0].id}`);
  await captureConsole(page, 'tournament-rules', 'Out (1)', {});
  await getButton(page, 'Tick list').click();
  await getButton(page, /^Same as last time/).click();
  await captureDialog(page, 'registrations-tick-list', 'Register 5 players');
  await getButton(page, 'Cancel').click();
  await page.getByText(/^Silent/).click();
  await captureConsole(page, 'registrations-silent', 'Remind them', {});
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Cancel tournament' }).click();
  await captureDialog(page, 'tournament-cancel-series', 'This and 3 later nights');
});

test('a series on the phone', async ({ apps }) => {
  const { members, tournaments, path } = await createSeason();
  const phone = await apps.openPhone(members[5]);
  await captureState(phone, 'phone/home-series', 'Not coming', {});
  await phone.goto(`/clubs/${tournaments[0].clubId}`);
  await captureState(phone, 'phone/upcoming-series', 'Overdue', {});
  await phone.goto(`${path}/${tournaments[0].id}`);
  await phone.getByText('Knockouts').scrollIntoViewIfNeeded();
  await captureState(phone, 'phone/tournament-rules', 'Final table', {});
  await phone.setViewportSize({ width: 320, height: 640 });
  await phone.goto(`${path}/${tournaments[1].id}`);
  await captureState(phone, 'phone/tournament-declined-narrow', 'Nobody has registered', {});
  await phone.goto(`/clubs/${tournaments[0].clubId}`);
  await captureState(phone, 'phone/upcoming-series-narrow', /5\/24/, {});
});
