import { createRange } from '@feltnight/domain/common';
import { expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { createClub, generateId } from '../support/fixtures.js';
import { database } from '../support/stack.js';

/** Returns a function that sends a message, for a user who sent `sentCount` of them `ageMs` ago. */
async function createSender({ sentCount, ageMs }) {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const { id: userId, displayName } = organiser;
  const sentTimes = Object.fromEntries(
    createRange(sentCount).map((slotIndex) => [slotIndex, new Date(Date.now() - ageMs)]),
  );
  await database.doc(`messageQuotas/${userId}`).set({ sentTimes });
  const api = await createClient(organiser);
  return (id = generateId()) =>
    api.sendMessage({ id, clubId: club.id, userId, displayName, body: 'Hello' });
}

test('the 31st message in a minute is refused with the limit', async () => {
  const sendMessage = await createSender({ sentCount: 29, ageMs: 0 });
  await sendMessage();
  await expect(sendMessage()).rejects.toMatchObject({
    userMessage: 'You can send 30 messages a minute.',
  });
});

test('a repeat of the 30th message succeeds', async () => {
  const sendMessage = await createSender({ sentCount: 29, ageMs: 0 });
  const id = generateId();
  await sendMessage(id);
  await expect(sendMessage(id)).resolves.toBeUndefined();
});

test('a message is accepted again after a minute', async () => {
  const sendMessage = await createSender({ sentCount: 30, ageMs: 61_000 });
  await expect(sendMessage()).resolves.toBeUndefined();
});
