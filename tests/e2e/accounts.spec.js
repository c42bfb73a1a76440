import { generateEmail, markUnverified, readMagicLinkPath } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import { createClub, createUser, readDocument } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).last().fill(text);

async function requestLink(page, email, buttonName) {
  await fillField(page, 'E-mail', email);
  await clickButton(page, buttonName);
  await clickButton(page, 'Send link');
  await expect(page.getByText(`We sent a link to ${email}`)).toBeVisible();
  return readMagicLinkPath(email);
}

test('a new account on the phone opens Home without a second request for the name', async ({
  apps,
}) => {
  const page = await apps.openPhone(null);
  await page.getByRole('tab', { name: 'Create account' }).click();
  await fillField(page, 'Name', 'Yara');
  await fillField(page, 'E-mail', generateEmail());
  await fillField(page, 'Password', 'a-long-password');
  await page.evaluate(() => {
    new MutationObserver(() => {
      window.hasAskedForName ||= document.body.textContent.includes('What should we call you?');
    }).observe(document.body, { childList: true, subtree: true });
  });
  await clickButton(page, 'Create account');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await page.evaluate(() => window.hasAskedForName)).toBe(false);
});

test('a link for a new address asks for a name on the phone', async ({ apps }) => {
  const page = await apps.openPhone(null);
  await page.goto(await requestLink(page, generateEmail(), 'Send me a link instead'));
  await fillField(page, 'Name', 'Yara');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a link confirms the address of the signed-in phone', async ({ apps }) => {
  const user = await createUser();
  await markUnverified(user);
  const page = await apps.openPhone(user, { path: '/profile' });
  await clickButton(page, 'Confirm your address');
  await expect(page.getByText('We sent a link')).toBeVisible();
  await page.goto(await readMagicLinkPath(user.email));
  await expect(page.getByText('Your address is confirmed.')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm your address' })).toBeHidden();
});

test('the phone deletes the account', async ({ apps }) => {
  const user = await createUser();
  const page = await apps.openPhone(user, { path: '/profile' });
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await readDocument(`users/${user.id}`)).toBeNull();
});

test('the console creates an account', async ({ apps }) => {
  const page = await apps.openConsole(null);
  await page.getByRole('tab', { name: 'Create account' }).click();
  await fillField(page, 'Name', 'Yara');
  await fillField(page, 'E-mail', generateEmail());
  await fillField(page, 'Password', 'a-long-password');
  await clickButton(page, 'Create account');
  await expect(page.getByText('Start your club')).toBeVisible();
});

test('a password reset in the console survives a reload and returns to the requested page', async ({
  apps,
}) => {
  const user = await createUser();
  const page = await apps.openConsole(null, { path: '/account' });
  await page.goto(await requestLink(page, user.email, 'Forgot your password?'));
  await clickButton(page, 'Continue in the console');
  await expect(page.getByLabel('New password', { exact: true })).toBeVisible();
  await page.reload();
  await fillField(page, 'New password', 'another-password');
  await clickButton(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
});

test('a password change in the console signs the phone out', async ({ apps }) => {
  const user = await createUser();
  const phone = await apps.openPhone(user);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
  // A token's sign-in time has a resolution of one second.
  const signInTimeSec = Math.floor(Date.now() / 1000);
  await expect.poll(() => Math.floor(Date.now() / 1000)).toBeGreaterThan(signInTimeSec);
  const page = await apps.openConsole(user, { path: '/account/password' });
  await fillField(page, 'New password', 'another-password');
  await clickButton(page, 'Save password');
  await expect(phone.getByLabel('Password', { exact: true })).toBeVisible();
  await expect(page.getByText('Start your club')).toBeVisible();
});

test('a deletion in the console signs the phone out too', async ({ apps }) => {
  const { organiser } = await createClub();
  const [phone, page] = await Promise.all([
    apps.openPhone(organiser),
    apps.openConsole(organiser, { path: '/account/delete' }),
  ]);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(phone.getByLabel('Password', { exact: true })).toBeVisible();
  await expect(createClient(organiser)).rejects.toThrow();
});
