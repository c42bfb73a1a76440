import {
  buildTournamentPath,
  getButton,
  openControlPage,
  recordKnockouts,
} from '../../support/controlPage.js';
import { createClub } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';
import { createRunningTournament } from '../../support/tournaments.js';

test("finishing turns the phone's clock into results with points by table", async ({ apps }) => {
  const pointsSystem = { type: 'table', table: [10, 7, 5], participationPoints: 1 };
  const { club, members, organiser } = await createClub({ memberCount: 4, pointsSystem });
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const consolePage = await openControlPage(apps, organiser, tournament);
  const phone = await apps.openPhone(members[1], {
    path: buildTournamentPath(tournament, 'clock'),
  });
  await expect(phone.getByText('25 / 50').filter({ visible: true })).toBeVisible();

  await recordKnockouts(consolePage, ['Ines', 'Tom', 'Priya']);
  await getButton(consolePage, 'Knock out and finish').click();

  await expect(phone.getByRole('heading', { name: 'Results' })).toBeVisible();
  await expect(phone.getByLabel(/^1st, Maya, 11\.0 points/)).toBeVisible();
  await expect(phone.getByLabel(/^4th, Ines, 1\.0 points/)).toBeVisible();
  await expect(phone.getByLabel(/^2nd, Priya, 8\.0 points, You/)).toBeVisible();
});
