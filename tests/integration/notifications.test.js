import { createRange } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import { handleMessageChange } from '../../functions/src/notifications/index.js';
import { createMessage, updateProfile } from '../support/chat.js';
import { createClient } from '../support/clients.js';
import { createApplicant, executeOperationAs } from '../support/clubs.js';
import {
  addMember,
  createClub,
  createUser,
  findDocuments,
  generateId,
  readDocument,
} from '../support/fixtures.js';
import { createClubWithTokens, listPushedNames } from '../support/news.js';
import { database, services } from '../support/stack.js';

const listPushMessages = (club) => findDocuments('pushMessages', { 'data.clubId': club.id });

async function listMessageRecipients(club) {
  const pushMessages = await listPushMessages(club);
  return pushMessages
    .filter(({ data }) => data.channelId === 'messages')
    .map(({ token }) => token)
    .sort();
}

// Calling the handler as well as the emulator's trigger tells the test when the fan-out is over.
async function postMessage(club, author) {
  const message = await createMessage(club, author);
  await handleMessageChange(services, { before: null, after: message });
  return message;
}

describe('a message', () => {
  test('reaches every member but its sender', async () => {
    const { club, maya } = await createClubWithTokens();
    await createMessage(club, maya);
    await expect.poll(() => listPushedNames(club)).toEqual(['Priya', 'Tom']);
  });

  test.each([
    ['switched messages off', ({ tom }) => updateProfile(tom, { notifyMessages: false })],
    ['blocked the sender', ({ tom, maya }) => updateProfile(tom, { blockedUserIds: [maya.id] })],
    ['was removed', ({ club, tom }) => addMember(club, tom, { status: 'removed' })],
  ])('skips a member who %s', async (_, prepareClub) => {
    const fixture = await createClubWithTokens();
    await prepareClub(fixture);
    await postMessage(fixture.club, fixture.maya);
    expect(await listMessageRecipients(fixture.club)).toEqual(['Priya']);
  });

  test.each([
    ['marks an organiser', 'maya', 'Organiser · Riverside Poker Club'],
    ['does not mark a player', 'tom', 'Riverside Poker Club'],
  ])('%s in its title', async (_, senderName, expectedTitle) => {
    const fixture = await createClubWithTokens();
    await postMessage(fixture.club, fixture[senderName]);
    expect((await listPushMessages(fixture.club))[0].title).toBe(expectedTitle);
  });

  test('follows a change of members that leaves their count the same', async () => {
    const { club, maya, tom } = await createClubWithTokens();
    await postMessage(club, maya);
    await addMember(club, tom, { status: 'removed' });
    await addMember(club, await createUser({ pushTokens: ['Yara'] }));
    await postMessage(club, maya);
    expect(await listMessageRecipients(club)).toEqual(['Priya', 'Priya', 'Tom', 'Yara']);
  });

  test('reaches the others when a member stores a reference as a push token', async () => {
    const { club, maya, tom } = await createClubWithTokens();
    await updateProfile(tom, { pushTokens: [database.doc(`users/${tom.id}`)] });
    await postMessage(club, maya);
    expect(await listPushedNames(club)).toEqual(['Priya']);
  });

  test('is not sent again after the phone has deleted its document', async () => {
    const { club, maya, priya } = await createClubWithTokens();
    const message = await postMessage(club, maya);
    const [delivered] = await findDocuments('pushMessages', { userId: priya.id });
    await (await createClient(priya)).deletePushMessage(delivered.id);
    await handleMessageChange(services, { before: null, after: message });
    expect(await listPushedNames(club)).toEqual(['Tom']);
  });

  test('is not sent by a creation event that arrives after its deletion', async () => {
    const { club, maya } = await createClubWithTokens();
    const message = await createMessage(club, maya, { deleted: true, body: '' });
    const after = { ...message, deleted: false, body: 'Hello' };
    await handleMessageChange(services, { before: null, after });
    expect(await listPushedNames(club)).toEqual([]);
  });

  test('leaves no text in pushMessages once deleted', async () => {
    const { club, maya } = await createClubWithTokens();
    const message = await postMessage(club, maya);
    await (await createClient(maya)).deleteMessage(message.id);
    await expect.poll(() => listPushedNames(club)).toEqual([]);
  });
});

describe('the Firestore gateway', () => {
  function buildRequest(recipientCount) {
    const club = { id: generateId() };
    const recipients = createRange(recipientCount).map((index) => ({
      userId: `user-${index}`,
      token: 'phone',
    }));
    const notification = { title: 'Title', body: 'Body', data: { clubId: club.id } };
    return { club, request: { notificationId: generateId(), recipients, notification } };
  }

  test('sends to 1,000 recipients', async () => {
    const { club, request } = buildRequest(1000);
    await services.pushGateway.sendPushMessages(request);
    expect(await listPushMessages(club)).toHaveLength(1000);
  });

  test('resumes an interrupted send after the last sent message', async () => {
    const { club, request } = buildRequest(20);
    await database
      .doc(`pushReceipts/${request.notificationId}`)
      .set({ lastSentId: '8', isClosed: false });
    await services.pushGateway.sendPushMessages(request);
    expect((await listPushMessages(club)).map(({ id }) => id).sort()[0]).toMatch(/^[89a-f]/);
  });

  test('sends nothing after a retraction', async () => {
    const { club, request } = buildRequest(1);
    await services.pushGateway.retractPushMessages(request.notificationId);
    await services.pushGateway.sendPushMessages(request);
    expect(await listPushMessages(club)).toEqual([]);
  });
});

test('a 21st push token replaces the oldest', async () => {
  const { organiser } = await createClub({ memberCount: 1 });
  const pushTokens = createRange(20).map(String);
  await updateProfile(organiser, { pushTokens });
  await (await createClient(organiser)).savePushToken('new');
  expect((await readDocument(`users/${organiser.id}`)).pushTokens).toEqual([
    ...pushTokens.slice(1),
    'new',
  ]);
});

test('a removed member is told, and nobody else', async () => {
  const { club, maya, tom } = await createClubWithTokens();
  await executeOperationAs(maya, 'removeMember', { clubId: club.id, memberId: tom.id });
  await expect.poll(() => listPushedNames(club, "You're no longer a member")).toEqual(['Tom']);
});

test('a declined applicant is told', async () => {
  const { club, maya } = await createClubWithTokens();
  const applicant = await createApplicant(club);
  await updateProfile(applicant, { pushTokens: ['Yara'] });
  await executeOperationAs(maya, 'declineJoinRequest', { clubId: club.id, memberId: applicant.id });
  await expect.poll(() => listPushedNames(club, 'Request declined')).toEqual(['Yara']);
});
