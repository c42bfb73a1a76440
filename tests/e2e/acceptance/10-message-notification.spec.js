import { buildClubMessage, setPageVisibility } from '../../support/chat.js';
import { createClient } from '../../support/clients.js';
import { createClub, readDocument } from '../../support/fixtures.js';
import { expect, test } from '../../support/test.js';

test('a message notifies a member in the background, and a tap opens the chat', async ({
  apps,
}) => {
  const { club, members } = await createClub();
  const [sender, recipient] = members;
  const phone = await apps.openPhone(recipient);
  await expect
    .poll(async () => (await readDocument(`users/${recipient.id}`)).pushTokens)
    .toHaveLength(1);
  await setPageVisibility(phone, 'hidden');

  const senderApi = await createClient(sender);
  await senderApi.sendMessage(
    buildClubMessage(club, sender, { body: 'Cards in the air at eight' }),
  );
  await phone
    .getByRole('button', {
      name: `Notification: Organiser · ${club.name}. Maya: Cards in the air at eight`,
    })
    .click();
  await setPageVisibility(phone, 'visible');

  await expect(phone.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
  await expect(phone.getByText('Cards in the air at eight', { exact: true })).toBeVisible();
});
