import { createClub } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';
import { createFinishedTournament } from '../../support/tournaments.js';

test('finishes of 1, 3 and 5 give the personal stats', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 5 });
  const [player, ...opponents] = members.toReversed();
  for (const finishPosition of [1, 3, 5]) {
    const players = opponents.toSpliced(finishPosition - 1, 0, player);
    await createFinishedTournament(club, { organiser, players });
  }
  const phone = await apps.openPhone(player);

  await phone.getByRole('tab', { name: 'My stats' }).click();

  await expect(phone.getByLabel('Average finish: 3.0')).toBeVisible();
  await expect(phone.getByLabel('Win rate: 33.3%')).toBeVisible();
  await expect(phone.getByLabel('Best finish: 1st')).toBeVisible();
  await expect(phone.getByLabel('Tournaments played: 3')).toBeVisible();
  await expect(phone.getByLabel('Finishes, oldest first: 1st, 3rd, 5th')).toBeVisible();
});
