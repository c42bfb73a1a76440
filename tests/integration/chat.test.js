import { DISMISS_MESSAGE_REPORTS, REMOVE_MESSAGE, REPORT_MESSAGE } from '@feltnight/api/operations';
import { UNREAD_MESSAGES_QUERY } from '@feltnight/api/queries';
import { createRange } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import { buildClubMessage, createMessage, storeMessages } from '../support/chat.js';
import { createClient } from '../support/clients.js';
import { createClub, createUser, findDocuments, readDocument } from '../support/fixtures.js';

async function createChat() {
  const { club, members, organiser } = await createClub();
  const player = members[1];
  const message = await createMessage(club, organiser);
  const input = { clubId: club.id, messageId: message.id };
  return { club, organiser, player, message, input };
}

async function createReportedChat() {
  const chat = await createChat();
  await (await createClient(chat.player)).executeOperation(REPORT_MESSAGE, chat.input);
  return { ...chat, organiserApi: await createClient(chat.organiser) };
}

const listReports = (message) => findDocuments('messageReports', { messageId: message.id });

describe('sendMessage', () => {
  test('a repeated id stores one message', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const api = await createClient(organiser);
    const message = buildClubMessage(club, organiser);
    await api.sendMessage(message);
    await api.sendMessage(message);
    expect(await findDocuments('messages', { clubId: club.id })).toHaveLength(1);
  });

  test('a non-member is refused', async () => {
    const { club } = await createClub({ memberCount: 1 });
    const nonMember = await createUser();
    const api = await createClient(nonMember);
    await expect(api.sendMessage(buildClubMessage(club, nonMember))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('the unread query', () => {
  const fetchUnread = (api, club, params) =>
    api.fetchQuery(UNREAD_MESSAGES_QUERY, { clubId: club.id, readAt: 0, maxCount: 2, ...params });

  test('excludes the marked message', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const api = await createClient(organiser);
    await api.sendMessage(buildClubMessage(club, organiser));
    const [message] = await findDocuments('messages', { clubId: club.id });
    await api.markChatRead(club.id, message.createdAt);
    const readAt = (await readDocument(`users/${organiser.id}`)).chatReadAt[club.id];
    expect(await fetchUnread(api, club, { readAt, excludedUserIds: ['other'] })).toEqual([]);
  });

  test("finds a message behind more of a blocked member's than it reads", async () => {
    const { club, organiser, player, message } = await createChat();
    const createdAt = message.createdAt + 1;
    await storeMessages(createRange(3).map(() => buildClubMessage(club, player, { createdAt })));
    const api = await createClient(organiser);
    expect(await fetchUnread(api, club, { excludedUserIds: [player.id] })).toEqual([message]);
  });
});

describe('moderation', () => {
  test('a repeated report is stored once', async () => {
    const { player, message, input } = await createReportedChat();
    await (await createClient(player)).executeOperation(REPORT_MESSAGE, input);
    expect(await listReports(message)).toMatchObject([{ ...input, reporterId: player.id }]);
  });

  test('the own message cannot be reported', async () => {
    const { organiser, input } = await createChat();
    const api = await createClient(organiser);
    await expect(api.executeOperation(REPORT_MESSAGE, input)).rejects.toMatchObject({
      code: 'own-message',
    });
  });

  test('a deleted message cannot be reported', async () => {
    const { club, organiser, player } = await createChat();
    const { id } = await createMessage(club, organiser, { deleted: true, body: '' });
    const api = await createClient(player);
    await expect(
      api.executeOperation(REPORT_MESSAGE, { clubId: club.id, messageId: id }),
    ).rejects.toMatchObject({ code: 'message-deleted' });
  });

  test('removal erases the body and the reports', async () => {
    const { organiserApi, message, input } = await createReportedChat();
    await organiserApi.executeOperation(REMOVE_MESSAGE, input);
    expect(await readDocument(`messages/${message.id}`)).toMatchObject({ deleted: true, body: '' });
    expect(await listReports(message)).toEqual([]);
  });

  test('dismissal deletes the reports and keeps the message', async () => {
    const { organiserApi, message, input } = await createReportedChat();
    await organiserApi.executeOperation(DISMISS_MESSAGE_REPORTS, input);
    expect(await readDocument(`messages/${message.id}`)).toEqual(message);
    expect(await listReports(message)).toEqual([]);
  });

  test("the author's own deletion closes the reports", async () => {
    const { organiserApi, message } = await createReportedChat();
    await organiserApi.deleteMessage(message.id);
    await expect.poll(() => listReports(message)).toEqual([]);
  });

  describe.each([REPORT_MESSAGE, REMOVE_MESSAGE, DISMISS_MESSAGE_REPORTS])('%s', (operation) => {
    async function executeInOtherClub(messageId) {
      const { club, organiser } = await createClub({ memberCount: 1 });
      return (await createClient(organiser)).executeOperation(operation, {
        clubId: club.id,
        messageId,
      });
    }

    test("refuses another club's message", async () => {
      const { message } = await createChat();
      await expect(executeInOtherClub(message.id)).rejects.toMatchObject({ code: 'not-found' });
    });

    test('refuses a malformed id', async () => {
      await expect(executeInOtherClub('a/b')).rejects.toMatchObject({ code: 'invalid-input' });
    });
  });
});
