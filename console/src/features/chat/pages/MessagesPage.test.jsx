import { DISMISS_MESSAGE_REPORTS, REMOVE_MESSAGE } from '@feltnight/api/operations';
import { createTimeoutError } from '@feltnight/domain/common';
import { buildProfile } from '@feltnight/domain/testing/builders.js';
import { buildMessage, buildMessages } from '@feltnight/domain/testing/messages.js';
import { createPagedList } from '@feltnight/state/testing/createPagedList.js';
import { act, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const MESSAGE_INPUT = { clubId: 'club-1', messageId: 'message-1' };
const REPORT_QUERIES = {
  messageReports: [{ ...MESSAGE_INPUT, createdAt: 1 }],
  message: buildMessage(),
};

async function renderMessages(queries) {
  const services = await renderConsole({
    path: '/clubs/club-1/messages',
    queries: { latestMessages: [buildMessage()], messageReports: [], ...queries },
    api: {
      sendMessage: vi.fn(async () => {}),
      markChatRead: async () => {},
      executeOperation: vi.fn(async () => {}),
    },
  });
  await screen.findByLabelText('Message');
  return services;
}

function buildPagingQueries(messages, readAt = messages[0].createdAt) {
  return {
    latestMessages: createPagedList(messages),
    profile: buildProfile({ chatReadAt: { 'club-1': readAt } }),
  };
}

const loadEarlierMessages = () => userEvent.click(screen.getByText('Load earlier messages'));
const countMessages = () => screen.getAllByText(/^Message \d+$/).length;

test('Enter sends, and Shift + Enter starts a new line', async () => {
  const { api } = await renderMessages();
  await userEvent.type(screen.getByLabelText('Message'), 'A{Shift>}{Enter}{/Shift}B{Enter}');
  expect(api.sendMessage).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ body: 'A\nB' }),
  );
});

test('a draft outlasts a visit to another page', async () => {
  const { router } = await renderMessages();
  await userEvent.type(screen.getByLabelText('Message'), 'Hi');
  await act(() => router.navigate('/missing'));
  await act(() => router.navigate('/clubs/club-1/messages'));
  expect(await screen.findByLabelText('Message')).toHaveValue('Hi');
});

test('an older page adds each earlier message once', async () => {
  await renderMessages(buildPagingQueries(buildMessages(45)));
  await loadEarlierMessages();
  expect(countMessages()).toBe(45);
});

test('a new message leaves no gap before an older page', async () => {
  const { api } = await renderMessages(buildPagingQueries(buildMessages(45)));
  await loadEarlierMessages();
  act(() => api.setQueryData('latestMessages', createPagedList(buildMessages(50))));
  expect(countMessages()).toBe(50);
});

test('pages load back to the first unread message', async () => {
  const messages = buildMessages(150);
  await renderMessages(buildPagingQueries(messages, messages[90].createdAt));
  expect(countMessages()).toBe(120);
});

test('an older page that fails offers Retry', async () => {
  const messages = buildMessages(40);
  const latestMessages = ({ after }) => (after ? createTimeoutError(1) : messages);
  await renderMessages({ ...buildPagingQueries(messages), latestMessages });
  await loadEarlierMessages();
  expect(screen.getByText("Earlier messages didn't load. Retry")).toBeInTheDocument();
});

test("an organiser removes a member's message after a confirmation", async () => {
  const { api } = await renderMessages();
  await userEvent.click(screen.getByLabelText('Remove message from Priya'));
  await userEvent.click(within(await screen.findByRole('dialog')).getByText('Remove'));
  expect(api.executeOperation).toHaveBeenCalledWith(REMOVE_MESSAGE, MESSAGE_INPUT);
});

test('a report shows the reported text', async () => {
  await renderMessages(REPORT_QUERIES);
  expect(screen.getByLabelText('Reported message from Priya')).toHaveTextContent(
    'Who is in on Friday?',
  );
});

test('a report can be dismissed', async () => {
  const { api } = await renderMessages(REPORT_QUERIES);
  await userEvent.click(screen.getByText('Dismiss'));
  expect(api.executeOperation).toHaveBeenCalledWith(DISMISS_MESSAGE_REPORTS, MESSAGE_INPUT);
});
