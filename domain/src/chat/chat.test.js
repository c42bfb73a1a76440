import { describe, expect, test } from 'vitest';
import { buildMembership, buildProfile } from '../../testing/builders.js';
import { buildMessage } from '../../testing/messages.js';
import {
  buildChatRows,
  formatUnreadLabel,
  getChatReadAt,
  groupReportsByMessage,
  inspectDraft,
} from './index.js';

const NOW_MS = new Date(2027, 0, 15, 12).getTime();
const MINUTE_MS = 60_000;

function buildRows(messageFields, context) {
  const messages = messageFields.map((fields) => buildMessage({ createdAt: NOW_MS, ...fields }));
  const defaults = {
    userId: 'player-1',
    organiserIds: [],
    readAt: Infinity,
    openedAt: NOW_MS,
    nowMs: NOW_MS,
  };
  return buildChatRows(messages, { ...defaults, ...context });
}

describe('inspectDraft', () => {
  test.each([
    ['only white space', ' \n ', false],
    ['1,000 characters inside white space', ` ${'a'.repeat(1000)} `, true],
    ['1,001 characters', 'a'.repeat(1001), false],
  ])('validates %s', (_, draft, isValid) => {
    expect(inspectDraft(draft).isValid).toBe(isValid);
  });

  test.each([
    [899, null],
    [900, '900 / 1,000'],
    [1001, 'Too long: 1,001 / 1,000'],
  ])('labels %i characters as %s', (length, counterLabel) => {
    expect(inspectDraft('a'.repeat(length)).counterLabel).toBe(counterLabel);
  });
});

describe('buildChatRows', () => {
  test('labels the first message of each day', () => {
    const rows = buildRows([{ createdAt: new Date(2027, 0, 14, 23, 59).getTime() }, {}, {}]);
    expect(rows.map(({ dayLabel }) => dayLabel)).toEqual(['Yesterday', 'Today', null]);
  });

  test('omits the first day label while older messages exist', () => {
    expect(buildRows([{}], { hasOlderMessages: true })[0].dayLabel).toBeNull();
  });

  test('starts a group at a new author or after more than five minutes', () => {
    const rows = buildRows([
      {},
      { createdAt: NOW_MS + 5 * MINUTE_MS },
      { createdAt: NOW_MS + 11 * MINUTE_MS },
      { createdAt: NOW_MS + 11 * MINUTE_MS, userId: 'player-3' },
    ]);
    expect(rows.map(({ isFirstOfGroup }) => isFirstOfGroup)).toEqual([true, false, true, true]);
  });

  test('takes the organiser flag from organiserIds, not from the message', () => {
    const rows = buildRows([{ role: 'organiser' }, { userId: 'player-3' }], {
      organiserIds: ['player-3'],
    });
    expect(rows.map(({ isFromOrganiser }) => isFromOrganiser)).toEqual([false, true]);
  });

  test('does not mark a message that arrives while the chat is open', () => {
    const [row] = buildRows([{ createdAt: NOW_MS + 1 }], { readAt: 0 });
    expect(row.isFirstUnread).toBe(false);
  });

  test('marks the first unread message that is neither own nor deleted', () => {
    const rows = buildRows([{ userId: 'player-1' }, { deleted: true }, {}, {}], { readAt: 0 });
    expect(rows.map(({ isFirstUnread }) => isFirstUnread)).toEqual([false, false, true, false]);
  });
});

test.each([
  [new Date(2027, 0, 8), 'Friday 8 January'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('buildChatRows labels the day %s as %s', (date, expected) => {
  expect(buildRows([{ createdAt: date.getTime() }])[0].dayLabel).toBe(expected);
});

test.each([
  [0, null],
  [9, '9'],
  [10, '9+'],
])('formatUnreadLabel formats %i as %s', (unreadCount, expected) => {
  expect(formatUnreadLabel(unreadCount)).toBe(expected);
});

test('getChatReadAt falls back to the time of joining', () => {
  expect(getChatReadAt(buildProfile(), buildMembership({ joinedAt: 5 }))).toBe(5);
});

test('groupReportsByMessage counts reports and puts the latest first', () => {
  const reports = [
    { messageId: 'a', createdAt: 1 },
    { messageId: 'b', createdAt: 3 },
    { messageId: 'a', createdAt: 2 },
  ];
  expect(groupReportsByMessage(reports)).toEqual([
    { messageId: 'b', reportCount: 1 },
    { messageId: 'a', reportCount: 2 },
  ]);
});
