import { createRange } from '@feltnight/domain/common';
import { convertMillisToZonedTime } from '@feltnight/domain/planning';
import { getButton } from '../support/controlPage.js';
import { createTournament, findDocuments } from '../support/fixtures.js';
import { createPlanningClub } from '../support/planning.js';
import { expect, test } from '../support/test.js';

test('a 12-night season is published from one form', async ({ apps }) => {
  const { club, organiser } = await createPlanningClub();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/tournaments/new` });
  await page.getByLabel('Title').fill('Winter League');
  await page.getByLabel('Date', { exact: true }).fill('2036-02-01');
  await page.getByLabel('Repeat').selectOption({ label: 'Every Friday' });
  await page.getByText('Fri 15 Feb 2036').click();
  await getButton(page, 'Publish 12 nights').click();

  await expect(page.getByRole('region', { name: 'Upcoming' }).getByRole('listitem')).toHaveCount(
    12,
  );
  const tournaments = await findDocuments('tournaments', { clubId: club.id });
  tournaments.sort((first, second) => first.startsAt - second.startsAt);
  const starts = tournaments.map(({ startsAt }) =>
    convertMillisToZonedTime(startsAt, club.timeZone),
  );
  expect(tournaments.map(({ title }) => title)).toEqual(
    createRange(12, 1).map((number) => `Winter League, night ${number}`),
  );
  expect([starts[2], starts[11]]).toEqual([
    { date: '2036-02-22', time: '19:30' },
    { date: '2036-04-25', time: '19:30' },
  ]);
});

test("the organiser sees a member's Can't make it", async ({ apps }) => {
  const { club, members, organiser } = await createPlanningClub();
  const tournament = await createTournament(club);
  const path = `/clubs/${club.id}/tournaments/${tournament.id}`;
  const page = await apps.openConsole(organiser, { path });
  const phone = await apps.openPhone(members[1]);
  await expect(page.getByText('Out (0)')).toBeVisible();
  await phone.getByRole('button', { name: /^Can't make it/ }).click();

  await page.getByText('Out (1)').click();
  await expect(page.getByRole('list', { name: 'Members who are out' })).toContainText('Priya');
});
