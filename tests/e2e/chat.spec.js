import { createRange, DAY_MS } from '@feltnight/domain/common';
import { buildClubMessage, createMessage, storeMessages, updateProfile } from '../support/chat.js';
import { getButton } from '../support/controlPage.js';
import { createClub, findDocuments } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';

test('a message that is reported on the phone is removed in the console', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  await createMessage(club, members[2], { body: 'Buy my chips' });
  const phone = await apps.openPhone(members[1], { path: `/clubs/${club.id}/chat` });
  await phone.getByRole('button', { name: /Buy my chips/ }).click();
  await getButton(phone, 'Report message').click();
  await getButton(phone, 'Report').click();
  await expect.poll(() => findDocuments('messageReports', { clubId: club.id })).toHaveLength(1);

  const consolePage = await apps.openConsole(organiser, { path: `/clubs/${club.id}/messages` });
  await getButton(consolePage.getByRole('region', { name: 'Reports' }), 'Remove').click();
  await getButton(consolePage.getByRole('dialog'), 'Remove').click();

  await expect(phone.getByText('Message deleted')).toBeVisible();
});

/** Stores "Message 1" to "Message `messageCount`", of which the reader has read `readCount`. */
async function createLongChat({ messageCount, readCount }) {
  const { club, members, organiser } = await createClub();
  const startMs = Date.now() - DAY_MS;
  await storeMessages(
    createRange(messageCount, 1).map((number) =>
      buildClubMessage(club, members[1], {
        body: `Message ${number}`,
        createdAt: startMs + number * 1000,
      }),
    ),
  );
  await updateProfile(organiser, {
    chatReadAt: { [club.id]: new Date(startMs + readCount * 1000) },
  });
  return { club, reader: organiser };
}

for (const [appName, openerName, segment] of [
  ['phone', 'openPhone', 'chat'],
  ['console', 'openConsole', 'messages'],
]) {
  test(`the ${appName} opens at the first unread message, beyond the first page`, async ({
    apps,
  }) => {
    const { club, reader } = await createLongChat({ messageCount: 100, readCount: 45 });
    const page = await apps[openerName](reader, { path: `/clubs/${club.id}/${segment}` });
    await expect(page.getByText('Message 46', { exact: true })).toBeInViewport();
    await expect(page.getByText('New messages', { exact: true })).toBeInViewport();
  });
}

test('the phone keeps its scroll position when an older page loads', async ({ apps }) => {
  const { club, reader } = await createLongChat({ messageCount: 55, readCount: 55 });
  const phone = await apps.openPhone(reader, { path: `/clubs/${club.id}/chat` });
  await expect(phone.getByText('Message 55', { exact: true })).toBeInViewport();

  // FlashList restores its initial position until a timer of 100 ms fires. This one fires later.
  await phone.evaluate(() => new Promise((resolve) => setTimeout(resolve, 100)));
  await phone.mouse.move(200, 400);
  await phone.mouse.wheel(0, -5000);
  await expect(phone.getByText('This is the start of the chat')).toBeAttached();
  await expect(phone.getByText('Message 16', { exact: true })).toBeInViewport();
});
