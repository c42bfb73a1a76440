import { buildClockPath } from '../../support/clock.js';
import {
  getButton,
  getStatTile,
  openControlPage,
  recordKnockouts,
} from '../../support/controlPage.js';
import { createClub } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';
import { createRunningTournament } from '../../support/tournaments.js';

test('9 entrants, a rebuy and 4 knockouts leave 5/9 with an average of 20,000', async ({
  apps,
}) => {
  const { club, members, organiser } = await createClub({ memberCount: 9 });
  const tournament = await createRunningTournament(club, {
    organiser,
    players: members,
    startingStack: 10_000,
    rebuyStack: 10_000,
  });
  const [controlPage, phone] = await Promise.all([
    openControlPage(apps, organiser, tournament),
    apps.openPhone(members[1], { path: buildClockPath(tournament) }),
  ]);
  await expect(phone.getByLabel('Players: 9/9').filter({ visible: true })).toBeVisible();

  await getButton(controlPage, 'Rebuy for Tom').click();
  await recordKnockouts(controlPage, ['Ben', 'Sam', 'Noor', 'Dev']);

  await expect(phone.getByLabel('Players: 5/9').filter({ visible: true })).toBeVisible();
  await expect(phone.getByLabel('Average stack: 20,000').filter({ visible: true })).toBeVisible();
  await expect(getStatTile(controlPage, 'Players')).toContainText('5/9');
  await expect(getStatTile(controlPage, 'Average stack')).toContainText('20,000');
});
