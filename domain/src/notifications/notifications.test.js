import { describe, expect, test } from 'vitest';
import { buildClub, buildProfile, buildTournament } from '../../testing/builders.js';
import { buildMessage } from '../../testing/messages.js';
import { createRange } from '../common/index.js';
import {
  appendPushToken,
  buildMessageNotification,
  buildNewsNotification,
  listPushRecipients,
  selectSubscribers,
} from './index.js';

describe('the recipients of a push', () => {
  function selectTokens(profileFields, toggleName) {
    const profile = buildProfile({ pushTokens: ['phone'], ...profileFields });
    return listPushRecipients(selectSubscribers([profile], { senderId: 'sender', toggleName })).map(
      ({ token }) => token,
    );
  }

  test('lists each distinct token of a profile', () => {
    expect(selectTokens({ pushTokens: ['phone', 'tablet', 'phone'] })).toEqual(['phone', 'tablet']);
  });

  test('ignores values that are not tokens', () => {
    expect(selectTokens({ pushTokens: [null, {}, 'a'.repeat(513)] })).toEqual([]);
  });

  test('excludes the sender', () => {
    expect(selectTokens({ id: 'sender' })).toEqual([]);
  });

  test('excludes a profile whose toggle is off', () => {
    expect(selectTokens({ notifyTournaments: false }, 'notifyTournaments')).toEqual([]);
  });

  test('ignores toggles without a toggleName', () => {
    expect(selectTokens({ notifyTournaments: false, notifyMessages: false })).toEqual(['phone']);
  });

  test('excludes a profile that blocks the sender of a message', () => {
    expect(selectTokens({ blockedUserIds: ['sender'] }, 'notifyMessages')).toEqual([]);
  });

  test("announces a blocked organiser's tournament", () => {
    expect(selectTokens({ blockedUserIds: ['sender'] }, 'notifyTournaments')).toEqual(['phone']);
  });
});

test('appendPushToken drops the oldest of 20 tokens', () => {
  const tokens = createRange(20).map(String);
  expect(appendPushToken(tokens, 'new')).toEqual([...tokens.slice(1), 'new']);
});

test('a long message is truncated between code points', () => {
  const { body } = buildMessageNotification(buildClub(), buildMessage({ body: '🃏'.repeat(400) }));
  expect(body).toBe(`Priya: ${'🃏'.repeat(179)}…`);
});

test("a tournament's start is given in the club's time zone", () => {
  const club = buildClub({ timeZone: 'Asia/Tokyo' });
  const subject = { club, tournaments: [buildTournament()] };
  expect(buildNewsNotification({ type: 'publication' }, subject).body).toBe(
    'Sat 16 January, 04:30 Tokyo time · Riverside Poker Club',
  );
});
