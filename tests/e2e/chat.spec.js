import { createRange } from '@feltnight/domain/common';
import { buildClubMessage, createMessage, storeMessages } from '../support/chat.js';
import { createClub } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';

const DAY_MS = 24 * 3_600_000;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('a message that is reported on the phone is removed in the console', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  await createMessage(club, members[2], { body: 'Buy my chips' });
  const phone = await apps.openPhone(members[1], { path: `/clubs/${club.id}/chat` });
  await phone.getByRole('button', { name: /Buy my chips/ }).click();
  await getButton(phone, 'Report message').click();
  await getButton(phone, 'Report').click();

  const consolePage = await apps.openConsole(organiser, { path: `/clubs/${club.id}/messages` });
  await getButton(consolePage.getByRole('region', { name: 'Reports' }), 'Remove').click();
  await getButton(consolePage.getByRole('dialog'), 'Remove').click();

  await expect(phone.getByText('Message deleted')).toBeVisible();
});

test('the phone opens on the newest message and keeps its position when an older page loads', async ({
  apps,
}) => {
  const { club, members } = await createClub();
  await storeMessages(
    createRange(55, 1).map((number) =>
      buildClubMessage(club, members[0], {
        body: `Message ${number}`,
        createdAt: Date.now() - DAY_MS + number * 1000,
      }),
    ),
  );
  const phone = await apps.openPhone(members[1], { path: `/clubs/${club.id}/chat` });
  await expect(phone.getByText('Message 55', { exact: true })).toBeInViewport();

  await phone.mouse.move(200, 400);
  await phone.mouse.wheel(0, -5000);
  await expect(phone.getByText('This is the start of the chat')).toBeAttached();
  await expect(phone.getByText('Message 16', { exact: true })).toBeInViewport();
});
