import { buildMessage } from '@feltnight/domain/testing/messages.js';
import { convertToStoredFields } from '../../functions/src/common/index.js';
import { generateId } from './fixtures.js';
import { database } from './stack.js';

export function buildClubMessage(club, author, overrides) {
  const { id: userId, displayName } = author;
  const fields = { id: generateId(), clubId: club.id, userId, displayName, createdAt: Date.now() };
  return buildMessage({ ...fields, ...overrides });
}

export async function storeMessages(messages) {
  const batch = database.batch();
  messages.forEach((message) =>
    batch.set(database.doc(`messages/${message.id}`), convertToStoredFields(message)),
  );
  await batch.commit();
}

export async function createMessage(club, author, overrides) {
  const message = buildClubMessage(club, author, overrides);
  await storeMessages([message]);
  return message;
}

export function updateProfile(user, fields) {
  return database.doc(`users/${user.id}`).update(fields);
}

export async function submitMessage(page, text) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Hides or shows the page, which the preview reports to the app as background or foreground. */
export function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
