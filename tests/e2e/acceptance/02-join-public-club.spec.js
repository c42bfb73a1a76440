import { buildLocationOptions, readMembership } from '../../support/clubs.js';
import { createClub, createUser, generateId } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';

test('a public club 10 km away appears on Home after Join', async ({ apps }) => {
  const name = `Harbour ${generateId()}`;
  const { club } = await createClub({ name, visibility: 'public', lat: 64.24, lng: -21.9 });
  const user = await createUser({ displayName: 'Yara' });
  const phone = await apps.openPhone(user, buildLocationOptions({ lat: 64.15, lng: -21.9 }));

  await phone.getByRole('tab', { name: 'Find clubs' }).click();
  await expect(phone.getByText(/^10 km/).first()).toBeVisible();
  await phone.getByRole('button', { name: `Join ${name}` }).click();
  await expect(phone.getByRole('button', { name: `Open ${name}` })).toBeVisible();
  await phone.getByRole('tab', { name: 'Home' }).click();

  await expect(phone.getByRole('heading', { name: 'Your clubs' })).toBeVisible();
  await expect(phone.getByRole('button', { name })).toBeVisible();
  expect((await readMembership(club, user)).status).toBe('active');
});
