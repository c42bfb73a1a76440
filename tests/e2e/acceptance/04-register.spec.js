import { createClub, createTournament } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';

test('the last seat shows 8/8, and a second user gets "Tournament full"', async ({ apps }) => {
  const { club, members } = await createClub({ memberCount: 9 });
  const tournament = await createTournament(club, { capacity: 8, players: members.slice(0, 7) });
  const path = `/clubs/${club.id}/tournaments/${tournament.id}`;
  const firstPhone = await apps.openPhone(members[7], { path });
  const secondPhone = await apps.openPhone(members[8], { path });
  await expect(firstPhone.getByText('7/8', { exact: true })).toBeVisible();

  await firstPhone.getByRole('button', { name: 'Register', exact: true }).click();
  await expect(firstPhone.getByText('8/8', { exact: true })).toBeVisible();
  await expect(firstPhone.getByRole('button', { name: 'Unregister' })).toBeVisible();

  await secondPhone.getByRole('button', { name: 'Register', exact: true }).click();
  await expect(secondPhone.getByText('Tournament full')).toBeVisible();
});
