import { createClub, createUser } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';

test("a private club's code leads to Request pending, without chat or results", async ({
  apps,
}) => {
  const { club } = await createClub();
  const phone = await apps.openPhone(await createUser({ displayName: 'Yara' }));

  await phone.getByRole('button', { name: 'Join with code' }).click();
  await phone.getByLabel('Join code').fill(club.joinCode.toLowerCase());
  await phone.getByRole('button', { name: 'Join club' }).click();
  await expect(phone.getByRole('heading', { name: 'Request pending' })).toBeVisible();

  for (const tabPath of ['chat', 'history']) {
    await phone.goto(`/clubs/${club.id}/${tabPath}`);
    await expect(phone.getByRole('heading', { name: 'Request pending' })).toBeVisible();
    await expect(phone.getByRole('tab', { name: /Chat|History|Standings/ })).toHaveCount(0);
  }
});
