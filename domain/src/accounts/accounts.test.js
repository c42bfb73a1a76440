import { describe, expect, test } from 'vitest';
import { buildMembership } from '../../testing/builders.js';
import { emailSchema } from './accountSchemas.js';
import {
  buildMagicLinkUrl,
  createAccountSchema,
  listPersonIds,
  parseMagicLinkToken,
  replaceIdentity,
  selectSuccessor,
  sendMagicLinkSchema,
} from './index.js';

const FORMER_PLAYER = { playerId: 'new', userId: null, displayName: 'Former player' };

describe('replaceIdentity', () => {
  test("replaces a registration's ids and name", () => {
    const registration = { playerId: 'old', userId: 'old', displayName: 'Maya' };
    expect(replaceIdentity(registration, 'old', FORMER_PLAYER)).toEqual(FORMER_PLAYER);
  });

  test("gives a guest's registration the member's userId", () => {
    const member = { playerId: 'new', userId: 'new', displayName: 'Maya' };
    const registration = { playerId: 'old', userId: null, displayName: 'M.' };
    expect(replaceIdentity(registration, 'old', member)).toEqual(member);
  });

  test('leaves the results of other players as they are', () => {
    const other = { playerId: 'other', displayName: 'Maya' };
    const tournament = { results: [other, { playerId: 'old', displayName: 'Maya' }] };
    expect(replaceIdentity(tournament, 'old', FORMER_PLAYER).results).toEqual([
      other,
      { playerId: 'new', displayName: 'Former player' },
    ]);
  });

  test("replaces an event's actor, id lists and id keys", () => {
    const buildEvent = (id, actorName) => ({
      actorId: id,
      actorName,
      undoCommand: { rankedPlayerIds: ['other', id], buyInsByPlayerId: { [id]: 2 } },
    });
    expect(replaceIdentity(buildEvent('old', 'Maya'), 'old', FORMER_PLAYER)).toEqual(
      buildEvent('new', 'Former player'),
    );
  });

  test('replaces a player among those who knocked another out', () => {
    const tournament = { results: [{ playerId: 'other', eliminatorIds: ['third', 'old'] }] };
    expect(replaceIdentity(tournament, 'old', FORMER_PLAYER).results[0].eliminatorIds).toEqual([
      'third',
      'new',
    ]);
  });

  test("replaces a command's confirmed winner", () => {
    expect(replaceIdentity({ confirmedWinnerId: 'old' }, 'old', FORMER_PLAYER)).toEqual({
      confirmedWinnerId: 'new',
    });
  });

  test('replaces an id in the values of a map by player', () => {
    const command = { eliminatorIdsByPlayerId: { other: ['old'] } };
    expect(replaceIdentity(command, 'old', FORMER_PLAYER)).toEqual({
      eliminatorIdsByPlayerId: { other: ['new'] },
    });
  });

  test('keeps a field that equals the id but is no reference', () => {
    const tournament = { clubId: 'old', title: 'old', createdAt: new Date(0) };
    expect(replaceIdentity(tournament, 'old', FORMER_PLAYER)).toEqual(tournament);
  });
});

test('listPersonIds lists each id once, from fields, lists and maps', () => {
  const event = {
    clubId: 'club',
    details: { playerId: 'a', moves: [{ playerId: 'b', occupantPlayerId: null }] },
    undoCommand: {
      playerId: 'a',
      buyInsByPlayerId: { c: 2 },
      eliminatorIdsByPlayerId: { a: ['d'] },
    },
  };
  expect(listPersonIds(event)).toEqual(['a', 'b', 'c', 'd']);
});

describe('selectSuccessor', () => {
  test('selects the active member who joined first', () => {
    const memberships = [
      buildMembership({ userId: 'newest', joinedAt: 3 }),
      buildMembership({ userId: 'removed', joinedAt: 1, status: 'removed' }),
      buildMembership({ userId: 'oldest', joinedAt: 2 }),
    ];
    expect(selectSuccessor(memberships).userId).toBe('oldest');
  });

  test('selects nobody while an organiser remains', () => {
    expect(selectSuccessor([buildMembership(), buildMembership({ role: 'organiser' })])).toBeNull();
  });
});

describe('magic link URLs', () => {
  test.each(['https://feltnight.test/', 'feltnight://'])('parses the token after %s', (prefix) => {
    expect(parseMagicLinkToken(buildMagicLinkUrl(prefix, 'a-B_1'))).toBe('a-B_1');
  });

  test.each([null, 'feltnight://join/RVR234', 'feltnight://link'])(
    'finds no token in %s',
    (url) => {
      expect(parseMagicLinkToken(url)).toBeNull();
    },
  );

  test.each(['//example.com', '/\\example.com', 'https://example.com'])(
    'refuses the returnPath %s',
    (returnPath) => {
      expect(sendMagicLinkSchema.isValidSync({ email: 'a@example.com', returnPath })).toBe(false);
    },
  );
});

describe('schemas', () => {
  test('trims and lower-cases an address', () => {
    expect(emailSchema.validateSync(' Maya@Example.com ')).toBe('maya@example.com');
  });

  test.each(['maya', 'maya@example', 'a@example.com, b@example.com'])(
    'refuses the address %s',
    (email) => {
      expect(emailSchema.isValidSync(email)).toBe(false);
    },
  );

  test('refuses a password of 7 characters', () => {
    const fields = { displayName: 'Maya', email: 'maya@example.com', password: '1234567' };
    expect(() => createAccountSchema.validateSync(fields)).toThrow('Use at least 8 characters.');
  });
});
