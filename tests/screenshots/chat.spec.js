import { buildClubMessage, storeMessages, submitMessage, updateProfile } from '../support/chat.js';
import { addMember, createClub, createUser, storeDocument } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';

const MINUTE_MS = 60_000;
const LAST_MESSAGE = 'Deal me in!';

async function createConversation() {
  const { club, members } = await createClub({ memberCount: 4 });
  const [maya, priya, tom, ines] = members;
  const buildEntry = (author, ageMin, body) =>
    buildClubMessage(club, author, {
      body,
      deleted: !body,
      createdAt: Date.now() - ageMin * MINUTE_MS,
    });
  const messages = [
    buildEntry(tom, 1500, 'Still thinking about that river card.'),
    buildEntry(priya, 1490, 'You called with seven high, Tom'),
    buildEntry(
      maya,
      200,
      'Friday Deepstack is up. Doors at 19:00, cards in the air at 19:30 sharp.',
    ),
    buildEntry(maya, 199, 'Who can bring a second chip set?'),
    buildEntry(priya, 190, "I'll bring mine"),
    buildEntry(priya, 189, 'And the good dealer button'),
    buildEntry(tom, 150, ''),
    buildEntry(ines, 90, LAST_MESSAGE),
  ];
  await storeMessages(messages);
  await updateProfile(priya, { chatReadAt: { [club.id]: new Date(Date.now() - 100 * MINUTE_MS) } });
  return { club, maya, priya, tom, messages };
}

test('phone chat', async ({ apps }) => {
  const { club, priya } = await createConversation();
  const link = await createNetworkLink(['firestore']);
  const page = await apps.openPhone(priya, {
    path: `/clubs/${club.id}/chat`,
    portOverrides: link.portOverrides,
  });
  await expect(page.getByText('Organiser', { exact: true })).toBeVisible();
  await captureScreenshots(page, 'phone/chat');

  await page.getByText(LAST_MESSAGE).click();
  await captureScreenshots(page, 'phone/chat-actions');
  await page.getByRole('button', { name: 'Block Ines' }).click();
  await captureScreenshots(page, 'phone/chat-block');
  await page.getByRole('button', { name: 'Cancel' }).click();

  link.closeConnections();
  await submitMessage(page, 'Save me the seat by the window');
  await expect(page.getByText('Sending…')).toBeInViewport();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await captureScreenshots(page, 'phone/chat-pending-offline');
});

test('phone chat with an unconfirmed write', async ({ apps }) => {
  const { club, priya } = await createConversation();
  const link = await createNetworkLink(['firestore']);
  const { portOverrides } = link;
  const page = await apps.openPhone(priya, { path: `/clubs/${club.id}/chat`, portOverrides });
  await page.getByText(LAST_MESSAGE).click();
  await page.getByRole('button', { name: 'Block Ines' }).click();
  link.closeConnections();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText(/^Not confirmed yet/)).toBeVisible();
  await captureScreenshots(page, 'phone/chat-unconfirmed');
});

test('phone chat at 320 px', async ({ apps }) => {
  const { club, members } = await createClub();
  const author = await createUser({ displayName: 'Maximiliana Featherstonehaugh' });
  await addMember(club, author, { role: 'organiser' });
  const page = await apps.openPhone(members[1], {
    path: `/clubs/${club.id}/chat`,
    viewport: { width: 320, height: 640 },
  });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreenshots(page, 'phone/chat-empty');

  const body = 'Directions: https://maps.example.com/riverside-poker-club/entrance-by-the-bridge';
  await storeMessages([buildClubMessage(club, author, { body })]);
  await expect(page.getByText(body, { exact: true })).toBeVisible();
  await page
    .getByLabel('Message', { exact: true })
    .fill('So there I was with pocket aces. '.repeat(31));
  await captureScreenshots(page, 'phone/chat-narrow');
});

test('phone notifications', async ({ apps }) => {
  const { club, priya, tom } = await createConversation();
  await updateProfile(priya, { blockedUserIds: [tom.id], notifyTournaments: false });
  const page = await apps.openPhone(priya, { path: '/profile' });
  await expect(page.getByRole('button', { name: 'Unblock Tom' })).toBeAttached();
  await page.evaluate(({ id, name }) => {
    globalThis.feltnightPush.emitMessage({
      clubId: id,
      title: name,
      body: 'Maya: Seats are drawn',
    });
    globalThis.feltnightNotificationPermission = 'denied';
    document.dispatchEvent(new Event('visibilitychange'));
  }, club);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreenshots(page, 'phone/notifications', { hasNotification: true });
});

test('console messages', async ({ apps }) => {
  const { club, maya, tom, messages } = await createConversation();
  const page = await apps.openConsole(maya, { path: `/clubs/${club.id}/messages` });
  await expect(page.getByText(LAST_MESSAGE)).toBeVisible();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreenshots(page, 'console/messages');

  const messageId = messages[1].id;
  await storeDocument('messageReports', {
    id: `${messageId}_${tom.id}`,
    clubId: club.id,
    messageId,
    reporterId: tom.id,
    createdAt: Date.now(),
  });
  await expect(page.getByText('1 report')).toBeVisible();
  await captureScreenshots(page, 'console/messages-reported');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreenshots(page, 'console/messages-narrow', { fullPage: true });
});
