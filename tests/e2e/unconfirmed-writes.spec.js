import { createMessage, submitMessage } from '../support/chat.js';
import { getVisibleText } from '../support/clock.js';
import { getButton } from '../support/controlPage.js';
import { createClub, createTournament, findDocuments } from '../support/fixtures.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';

const UNCONFIRMED_TEXT = /^Not confirmed yet/;

async function openPhone(apps, user, path) {
  const link = await createNetworkLink(['firestore', 'functions']);
  return { link, phone: await apps.openPhone(user, { path, portOverrides: link.portOverrides }) };
}

async function openChat(apps, { isOwnMessage }) {
  const { club, members } = await createClub();
  await createMessage(club, members[isOwnMessage ? 1 : 0], { body: 'Buy my chips' });
  const { link, phone } = await openPhone(apps, members[1], `/clubs/${club.id}/chat`);
  const message = phone.getByRole('button', { name: /Buy my chips/ });
  await expect(message).toBeVisible();
  return { club, link, phone, message };
}

async function openProfile(apps) {
  const { organiser } = await createClub({ memberCount: 1 });
  const { link, phone } = await openPhone(apps, organiser, '/profile');
  await expect(getVisibleText(phone, organiser.displayName)).toBeVisible();
  return { link, phone, user: organiser };
}

test('an unconfirmed deletion is not shown as done, also after a restart', async ({ apps }) => {
  const { link, phone, message } = await openChat(apps, { isOwnMessage: true });
  await message.click();
  await getButton(phone, 'Delete message').click();
  link.dropConnections();

  await getButton(phone, 'Delete').click();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeVisible();
  await phone.reload();

  await expect(message).toBeVisible();
});

test('an unconfirmed deletion settles when it arrives', async ({ apps }) => {
  const { link, phone, message } = await openChat(apps, { isOwnMessage: true });
  await message.click();
  await getButton(phone, 'Delete message').click();
  link.stallConnections();
  await getButton(phone, 'Delete').click();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeVisible();

  link.restoreConnections();

  await expect(phone.getByText('Message deleted')).toBeVisible();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeHidden();
});

test('an unconfirmed block hides no message', async ({ apps }) => {
  const { link, phone, message } = await openChat(apps, { isOwnMessage: false });
  await message.click();
  await phone.getByRole('button', { name: /^Block / }).click();
  link.dropConnections();

  await getButton(phone, 'Block').click();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeVisible();
  await getButton(phone, 'Cancel').click();

  await expect(message).toBeVisible();
});

test('an unconfirmed rename keeps the stored name', async ({ apps }) => {
  const { link, phone, user } = await openProfile(apps);
  await getButton(phone, 'Change name').click();
  await phone.getByLabel('Name', { exact: true }).fill('Renamed');
  link.dropConnections();

  await getButton(phone, 'Save').click();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeVisible();
  await getButton(phone, 'Cancel').click();

  await expect(getVisibleText(phone, user.displayName)).toBeVisible();
});

test('an unconfirmed toggle returns to the stored value', async ({ apps }) => {
  const { link, phone } = await openProfile(apps);
  const toggle = phone.getByRole('switch', { name: 'Messages' });
  link.dropConnections();

  await toggle.click();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeVisible();

  await expect(toggle).toBeChecked();
});

for (const [description, interruptionName] of [
  ['closed', 'closeConnections'],
  ['stalled', 'stallConnections'],
]) {
  test(`a message on a ${description} link stays pending and arrives once`, async ({ apps }) => {
    const { club, link, phone } = await openChat(apps, { isOwnMessage: false });
    link[interruptionName]();
    await submitMessage(phone, 'Running late');
    await expect(getVisibleText(phone, 'Offline')).toBeVisible();
    await expect(phone.getByText('Sending…')).toBeVisible();

    link.restoreConnections();

    await expect(phone.getByRole('button', { name: /^You, \d.*Running late/ })).toHaveCount(1);
    expect(await findDocuments('messages', { clubId: club.id, body: 'Running late' })).toHaveLength(
      1,
    );
  });
}

test('a stalled registration is unconfirmed until the data shows it', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const { id } = await createTournament(club, { capacity: 8 });
  const { link, phone } = await openPhone(apps, organiser, `/clubs/${club.id}/tournaments/${id}`);
  await expect(getVisibleText(phone, '0/8')).toBeVisible();
  await phone.route('**/documents:commit*', async (route) => {
    if (route.request().postData().includes('/registrations/')) link.stallConnections();
    await route.continue();
  });

  await getButton(phone, 'Register').click();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeVisible();
  link.restoreConnections();

  await expect(getVisibleText(phone, "You're in")).toBeVisible();
  await expect(phone.getByText(UNCONFIRMED_TEXT)).toBeHidden();
});
