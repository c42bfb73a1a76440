import { REPORT_MESSAGE } from '@feltnight/api/operations';
import { createTimeoutError, RefusalError } from '@feltnight/domain/common';
import { buildMembership, buildProfile, START_MS } from '@feltnight/domain/testing/builders.js';
import { buildMessage, buildMessages } from '@feltnight/domain/testing/messages.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';

const OWN_MESSAGE = buildMessage({ userId: 'player-1', displayName: 'Maya', body: 'Hello' });
const REFUSAL = new RefusalError('permission-denied', 'No access.');

async function renderChat({ messages = [buildMessage()], queries, api, ...options } = {}) {
  const services = await renderApp({
    path: 'clubs/club-1/chat',
    queries: { latestMessages: messages, organiserMemberships: [], ...queries },
    api: {
      sendMessage: jest.fn(async () => {}),
      markChatRead: jest.fn(async () => {}),
      deleteMessage: jest.fn(async () => {}),
      blockUser: jest.fn(async () => {}),
      executeOperation: jest.fn(async () => {}),
      ...api,
    },
    ...options,
  });
  await screen.findByLabelText('Message');
  return services;
}

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => act(async () => fireEvent.press(getButton(name)));
const typeDraft = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function sendText(text) {
  typeDraft(text);
  await pressButton('Send');
}

async function restartApp({ storage }, storedText) {
  await waitFor(() => expect(JSON.stringify(storage.values)).toContain(storedText));
  screen.unmount();
  return renderChat({ storage });
}

describe('reading', () => {
  test('an empty chat invites the first message', async () => {
    await renderChat({ messages: [] });
    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test("an organiser's message has a badge", async () => {
    const organiserMemberships = [buildMembership({ userId: 'player-2', role: 'organiser' })];
    await renderChat({ queries: { organiserMemberships } });
    expect(screen.getByText('Organiser')).toBeOnTheScreen();
  });

  test("a blocked member's messages are hidden", async () => {
    await renderChat({ queries: { profile: buildProfile({ blockedUserIds: ['player-2'] }) } });
    expect(screen.queryByText('Who is in on Friday?')).toBeNull();
  });

  test('opening the chat moves the read marker to the newest message', async () => {
    const { api } = await renderChat({ messages: buildMessages(2) });
    expect(api.markChatRead).toHaveBeenCalledWith('club-1', START_MS + 120_000);
  });

  test('the tab counts unread messages without own and deleted ones', async () => {
    const createdAt = START_MS + 1;
    const unreadMessages = [
      ...buildMessages(3),
      { ...OWN_MESSAGE, createdAt },
      buildMessage({ deleted: true, createdAt }),
    ];
    await renderApp({ path: 'clubs/club-1/history', queries: { unreadMessages } });
    expect(await screen.findByRole('tab', { name: 'Chat, 3 unread' })).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('the text is sent trimmed', async () => {
    const { api } = await renderChat();
    await sendText('  Hello \n');
    expect(api.sendMessage).toHaveBeenCalledWith({
      id: expect.any(String),
      clubId: 'club-1',
      userId: 'player-1',
      displayName: 'Maya',
      body: 'Hello',
    });
  });

  test('a sent message shows once when the listener delivers it', async () => {
    const { api } = await renderChat({ messages: [] });
    await sendText('Hello');
    const { id } = api.sendMessage.mock.calls[0][0];
    await act(async () => api.setQueryData('latestMessages', [{ ...OWN_MESSAGE, id }]));
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('Send is disabled above 1,000 characters', async () => {
    await renderChat();
    typeDraft('a'.repeat(1001));
    expect(screen.getByText('Too long: 1,001 / 1,000')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  test('Send is disabled offline', async () => {
    await renderChat({ isOnline: false });
    typeDraft('Hello');
    expect(getButton('Send')).toBeDisabled();
  });

  test('an unconfirmed message is pending and cannot be discarded', async () => {
    await renderChat({ api: { sendMessage: jest.fn().mockRejectedValue(createTimeoutError(1)) } });
    await sendText('Hello');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('Retry after a refusal sends the same id', async () => {
    const sendMessage = jest.fn().mockRejectedValueOnce(REFUSAL);
    await renderChat({ api: { sendMessage } });
    await sendText('Hello');
    await pressButton('Retry');
    expect(sendMessage.mock.calls[1]).toEqual(sendMessage.mock.calls[0]);
  });

  test('a refused message shows the reason', async () => {
    await renderChat({ api: { sendMessage: jest.fn().mockRejectedValue(REFUSAL) } });
    await sendText('Hello');
    expect(screen.getByText('Not sent. No access.')).toBeOnTheScreen();
  });

  test('Discard removes a refused message', async () => {
    await renderChat({ api: { sendMessage: jest.fn().mockRejectedValue(REFUSAL) } });
    await sendText('Hello');
    await pressButton('Discard');
    expect(screen.queryByText('Hello')).toBeNull();
  });

  test('a send that a restart interrupts is repeated', async () => {
    const services = await renderChat({ api: { sendMessage: () => new Promise(() => {}) } });
    await sendText('Hello');
    const { api } = await restartApp(services, 'sending');
    expect(api.sendMessage).toHaveBeenCalledWith(expect.objectContaining({ body: 'Hello' }));
  });

  test('a draft outlasts a restart', async () => {
    const services = await renderChat();
    typeDraft('Half a thought');
    await restartApp(services, 'Half a thought');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });
});

describe('moderation', () => {
  test('the own message is deleted after a confirmation', async () => {
    const { api } = await renderChat({ messages: [OWN_MESSAGE] });
    await pressButton(/^You, .*Hello/);
    await pressButton('Delete message');
    await pressButton('Delete');
    expect(api.deleteMessage).toHaveBeenCalledWith('message-1');
  });

  test("another member's message can be reported", async () => {
    const { api } = await renderChat();
    await pressButton(/^Priya, /);
    await pressButton('Report message');
    await pressButton('Report');
    expect(api.executeOperation).toHaveBeenCalledWith(REPORT_MESSAGE, {
      clubId: 'club-1',
      messageId: 'message-1',
    });
  });

  test('a failed block shows its reason', async () => {
    await renderChat({ api: { blockUser: jest.fn().mockRejectedValue(createTimeoutError(1)) } });
    await pressButton(/^Priya, /);
    await pressButton('Block Priya');
    await pressButton('Block');
    expect(screen.getByText('This is taking too long. Try again.')).toBeOnTheScreen();
  });

  test('Profile unblocks a member by name', async () => {
    const { api } = await renderApp({
      path: 'profile',
      queries: {
        profile: buildProfile({ blockedUserIds: ['player-2'] }),
        activeMemberships: [buildMembership({ userId: 'player-2', displayName: 'Priya' })],
      },
      api: { unblockUser: jest.fn(async () => {}) },
    });
    await screen.findByText('Blocked members');
    await pressButton('Unblock Priya');
    expect(api.unblockUser).toHaveBeenCalledWith('player-2');
  });
});
