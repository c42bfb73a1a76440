import { randomInt } from 'node:crypto';
import { markUnverified, readMagicLinkPath } from '../support/accounts.js';
import { createClient, listMails } from '../support/clients.js';
import { createClub, createUser } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { services } from '../support/stack.js';
import { expect, test } from '../support/test.js';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function captureWithText(page, text, name, options) {
  await page.getByText(text).first().waitFor();
  await captureScreenshots(page, name, options);
}

// The fixtures' addresses are 20 random characters, which no screenshot should show.
function generateReadableEmail() {
  return `maya.${randomInt(1000, 10_000)}@feltnight.test`;
}

async function assignReadableEmail(user) {
  const email = generateReadableEmail();
  await services.auth.updateUser(user.id, { email, emailVerified: true });
  return { ...user, email };
}

async function sendLink(email, purpose) {
  await (await createClient()).sendMagicLink({ email, purpose });
  return readMagicLinkPath(email);
}

// The server would refuse only a sign-in that is more than 5 minutes old.
function refuseAsOldSignIn(page) {
  const details = { code: 'reauthentication-required', userMessage: 'Confirm it is you.' };
  return page.route('**/executeAccountOperation', (route) =>
    route.fulfill({ status: 400, json: { error: { status: 'FAILED_PRECONDITION', details } } }),
  );
}

test('phone sign-in', async ({ apps }) => {
  const page = await apps.openPhone(null);
  await captureWithText(page, 'Forgot your password?', 'phone/sign-in');
  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.getByRole('tab', { name: 'Create account' }).click();
  await clickButton(page, 'Create account');
  await captureWithText(page, 'Enter your e-mail address.', 'phone/create-account-errors-320');
  await page.setViewportSize({ width: 390, height: 844 });
  const email = generateReadableEmail();
  await page.getByLabel('E-mail').fill(email);
  await clickButton(page, 'Send me a link instead');
  await captureWithText(page, 'No password needed', 'phone/request-link');
  await clickButton(page, 'Send link');
  await captureWithText(page, 'Check your inbox', 'phone/link-sent');
  await page.goto(await readMagicLinkPath(email));
  await captureWithText(page, 'What should we call you?', 'phone/choose-name');
  await page.reload();
  await captureWithText(page, "That link didn't work", 'phone/link-refused');
});

test('phone profile', async ({ apps }) => {
  const { members } = await createClub({ memberCount: 1 });
  const organiser = await assignReadableEmail(members[0]);
  await markUnverified(organiser);
  const page = await apps.openPhone(null, { path: await sendLink(organiser.email) });
  await captureWithText(page, 'Enter your password', 'phone/link-password');
  await clickButton(page, 'Choose a new password instead');
  await captureWithText(page, 'It replaces the password', 'phone/new-password');
  await page.getByLabel('New password', { exact: true }).fill('another-password');
  await clickButton(page, 'Save password');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Password saved.')).toBeHidden({ timeout: 10_000 });
  await captureWithText(page, 'Level chime', 'phone/profile');
  await page.getByText('Terms of use').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'phone/profile-account');
  await clickButton(page, 'Delete account');
  await captureWithText(page, 'What happens', 'phone/delete-account');
  await refuseAsOldSignIn(page);
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await captureWithText(page, "Confirm it's you", 'phone/delete-account-password');
});

test('phone profile with a long name', async ({ apps }) => {
  const user = await createUser({ displayName: 'Maximiliana Featherstonehaugh' });
  await markUnverified(user);
  const page = await apps.openPhone(user, { path: '/profile', ...SMALL_PHONE });
  await captureWithText(page, 'Level chime', 'phone/profile-320');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'phone/profile-account-320');
  await clickButton(page, 'Change name');
  await captureWithText(page, 'Change your name', 'phone/rename-320');
});

test('console', async ({ apps }) => {
  const user = await assignReadableEmail(await createUser());
  const page = await apps.openConsole(null, { path: '/account' });
  await captureWithText(page, 'Organiser console', 'console/sign-in');
  await page.getByLabel('E-mail').fill(user.email);
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send link');
  await captureWithText(page, 'We sent a link', 'console/link-sent');
  await page.goto(await readMagicLinkPath(user.email));
  await captureWithText(page, 'Where to?', 'console/link');
  await clickButton(page, 'Continue in the console');
  await captureWithText(page, 'Choose a new password', 'console/new-password');
  await clickButton(page, 'Not now');
  await captureWithText(page, 'Display name', 'console/account');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreenshots(page, 'console/account-390');
  await page.getByRole('link', { name: 'Delete account' }).click();
  await refuseAsOldSignIn(page);
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await captureWithText(page, "Confirm it's you", 'console/delete-account-390');

  await page.setContent((await listMails(user.email))[0].html);
  await captureScreenshots(page, 'mail/magic-link');
});

test('console link of an unconfirmed account', async ({ apps }) => {
  const user = await assignReadableEmail(await createUser());
  await markUnverified(user);
  const page = await apps.openConsole(null, { path: await sendLink(user.email) });
  await clickButton(page, 'Continue in the console');
  await captureWithText(page, 'Enter your password', 'console/link-password');
});
