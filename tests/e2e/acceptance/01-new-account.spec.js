import { generateId } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';

test('a new account opens on the empty Home with both ways to join a club', async ({ apps }) => {
  const phone = await apps.openPhone(null);
  await phone.getByRole('tab', { name: 'Create account' }).click();
  await phone.getByLabel('Name', { exact: true }).fill('Yara');
  await phone.getByLabel('E-mail', { exact: true }).fill(`${generateId()}@feltnight.test`);
  await phone.getByLabel('Password', { exact: true }).fill('test-password');
  await phone.getByRole('button', { name: 'Create account' }).click();

  await expect(phone.getByRole('heading', { name: 'Welcome, Yara' })).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Pull up a chair' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Find a club' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Join with code' })).toBeVisible();
});
