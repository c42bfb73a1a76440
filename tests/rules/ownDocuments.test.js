import { ACCEPTED_NAMES, REFUSED_NAMES } from '@feltnight/domain/testing/displayNames.js';
import { doc, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import {
  getDatabase,
  isAllowed,
  seedDocuments,
  setUpRulesEnvironment,
} from './rulesEnvironment.js';
import { ACTIVE_ACTORS, ACTORS, buildMessageFields, buildProfileFields } from './seedDocuments.js';

setUpRulesEnvironment();

const canSet = (actor, documentPath, fields) =>
  isAllowed(setDoc(doc(getDatabase(actor), documentPath), fields));
const canUpdate = (actor, documentPath, fields) =>
  isAllowed(updateDoc(doc(getDatabase(actor), documentPath), fields));

describe('users', () => {
  function canCreateProfile(actor, overrides) {
    return canSet(actor, 'users/newcomer', {
      ...buildProfileFields('newcomer'),
      createdAt: serverTimestamp(),
      ...overrides,
    });
  }

  test('a user creates their profile', async () => {
    expect(await canCreateProfile('newcomer')).toBe(true);
  });

  test.each(ACTORS)("%s cannot create another user's profile", async (actor) => {
    expect(await canCreateProfile(actor)).toBe(false);
  });

  test.each([
    { role: 'organiser' },
    { isPaid: true },
    { email: 'other@feltnight.test' },
    { createdAt: new Date(0) },
  ])('a profile cannot be created with %j', async (overrides) =>
    expect(await canCreateProfile('newcomer', overrides)).toBe(false),
  );

  test.each(ACCEPTED_NAMES)('a new profile can have a name with %s', async (_, displayName) => {
    expect(await canCreateProfile('newcomer', { displayName })).toBe(true);
  });

  test.each(REFUSED_NAMES)('a new profile cannot have a name with %s', async (_, displayName) => {
    expect(await canCreateProfile('newcomer', { displayName })).toBe(false);
  });

  test.each(ACTORS)('a change by %s is allowed only for the owner', async (actor) => {
    expect(await canUpdate(actor, 'users/owner', { pushTokens: ['token'] })).toBe(
      actor === 'owner',
    );
  });

  test('a session from before a password change cannot add a push token', async () => {
    await seedDocuments({ 'users/owner': { minSignInTimeSec: Date.now() / 1000 + 60 } });
    expect(await canUpdate('owner', 'users/owner', { pushTokens: ['token'] })).toBe(false);
  });

  test.each([
    ['a new name, whose rate the server limits', { displayName: 'New name' }],
    ['a 900 kB push token', { pushTokens: ['x'.repeat(900_000)] }],
    ['a push token that is a map', { pushTokens: [{ text: 'x'.repeat(900_000) }] }],
    ['a 900 kB blocked id', { blockedUserIds: ['x'.repeat(900_000)] }],
    ['another address', { email: 'other@feltnight.test' }],
    ['a toggle that is text', { notifyMessages: 'yes' }],
    ['a mail switch that is text', { notifyByMail: 'no' }],
    ['an unsubscribe token', { unsubscribeToken: 'chosen' }],
    ['21 push tokens', { pushTokens: Array(21).fill('token') }],
  ])('the owner cannot store %s', async (_, changes) => {
    expect(await canUpdate('owner', 'users/owner', changes)).toBe(false);
  });
});

describe('memberships', () => {
  const PUBLIC_JOIN = { clubId: 'public', clubName: 'Public club', status: 'active' };
  const PRIVATE_JOIN = {
    clubId: 'club',
    clubName: 'Private club',
    status: 'pending',
    joinCode: 'ABC234',
  };

  function canJoin(actor, fields, userId = actor) {
    const membership = { userId, displayName: userId, joinedAt: serverTimestamp(), ...fields };
    return canSet(actor, `memberships/${fields.clubId}_${userId}`, membership);
  }

  test('a non-member joins a public club at once', async () => {
    expect(await canJoin('nonMember', PUBLIC_JOIN)).toBe(true);
  });

  test("a non-member asks to join a private club with the club's code", async () => {
    expect(await canJoin('nonMember', PRIVATE_JOIN)).toBe(true);
  });

  test.each([
    ['with a role', { ...PUBLIC_JOIN, role: 'organiser' }],
    ["under another user's name", { ...PUBLIC_JOIN, displayName: 'owner' }],
    ['with a false club name', { ...PUBLIC_JOIN, clubName: 'Other' }],
    ['with an earlier date', { ...PUBLIC_JOIN, joinedAt: new Date(0) }],
    ['a private club as active', { ...PRIVATE_JOIN, status: 'active' }],
    [
      'a private club with no code',
      { clubId: 'club', clubName: 'Private club', status: 'pending' },
    ],
    ["a private club with another club's code", { ...PRIVATE_JOIN, joinCode: 'XYZ789' }],
  ])('a non-member cannot join %s', async (_, fields) => {
    expect(await canJoin('nonMember', fields)).toBe(false);
  });

  test('nobody joins an archived club', async () => {
    await seedDocuments({ 'clubs/public': { isArchived: true } });
    expect(await canJoin('nonMember', PUBLIC_JOIN)).toBe(false);
  });

  test.each(ACTORS.filter((actor) => actor !== 'nonMember'))(
    '%s cannot join for another user',
    async (actor) => {
      expect(await canJoin(actor, PUBLIC_JOIN, 'nonMember')).toBe(false);
    },
  );

  test.each([
    ['ask again', PRIVATE_JOIN, true],
    ['approve themselves', { ...PRIVATE_JOIN, status: 'active' }, false],
  ])('a declined applicant who tries to %s', async (_, fields, isExpected) => {
    await seedDocuments({ 'memberships/club_pending': { status: 'declined' } });
    expect(await canJoin('pending', fields)).toBe(isExpected);
  });

  test('a removed member cannot ask again', async () => {
    expect(await canJoin('removed', PRIVATE_JOIN)).toBe(false);
  });

  test.each(ACTORS)('%s cannot approve a request from a client', async (actor) => {
    expect(await canUpdate(actor, 'memberships/club_pending', { status: 'active' })).toBe(false);
  });

  test.each(ACTORS)('%s cannot promote a member from a client', async (actor) => {
    expect(await canUpdate(actor, 'memberships/club_owner', { role: 'organiser' })).toBe(false);
  });
});

describe('messages', () => {
  const buildFields = (actor) => ({ ...buildMessageFields(actor), createdAt: serverTimestamp() });

  function canPost(actor, overrides, { messageId = 'new', slotId = '0', ...quota } = {}) {
    const database = getDatabase(actor);
    const batch = writeBatch(database);
    batch.set(doc(database, `messages/${messageId}`), { ...buildFields(actor), ...overrides });
    batch.set(
      doc(database, `messageQuotas/${actor}`),
      { messageId, slotId, sentTimes: { [slotId]: serverTimestamp() }, ...quota },
      { merge: true },
    );
    return isAllowed(batch.commit());
  }

  test('a message must take a slot of the quota', async () => {
    expect(await canSet('owner', 'messages/new', buildFields('owner'))).toBe(false);
  });

  test.each([
    [50, false],
    [70, true],
  ])('a slot that was taken %i s ago can be taken: %s', async (ageSec, isExpected) => {
    const sentTimes = { 0: new Date(Date.now() - ageSec * 1000) };
    await seedDocuments({ 'messageQuotas/owner': { sentTimes } });
    expect(await canPost('owner')).toBe(isExpected);
  });

  test.each([
    ['take a 31st slot', { slotId: '30' }],
    ['backdate its slot', { sentTimes: { 0: new Date(0) } }],
    ['free another slot', { slotId: '1', sentTimes: { 0: new Date(1), 1: serverTimestamp() } }],
  ])('a message cannot %s', async (_, quota) => {
    expect(await canPost('owner', {}, quota)).toBe(false);
  });

  test.each(ACTORS)('a post by %s is allowed only for an active member', async (actor) => {
    expect(await canPost(actor)).toBe(ACTIVE_ACTORS.includes(actor));
  });

  test('a message can have 1,000 characters', async () => {
    expect(await canPost('member', { body: 'é'.repeat(1000) })).toBe(true);
  });

  test.each([
    ['1,001 characters', { body: 'x'.repeat(1001) }],
    ['a blank body', { body: '  ' }],
    ["another user's id", { userId: 'owner' }],
    ["another user's name", { displayName: 'organiser' }],
    ['a role', { role: 'organiser' }],
    ['a false date', { createdAt: new Date(0) }],
  ])('a message cannot have %s', async (_, overrides) => {
    expect(await canPost('member', overrides)).toBe(false);
  });

  test.each([
    ['an underscore', 'a_b'],
    ['129 characters', 'a'.repeat(129)],
  ])('a message id cannot have %s', async (_, messageId) => {
    expect(await canPost('member', {}, { messageId })).toBe(false);
  });

  test.each(ACTORS)('a deletion by %s is allowed only for the owner', async (actor) => {
    expect(await canUpdate(actor, 'messages/message', { deleted: true, body: '' })).toBe(
      actor === 'owner',
    );
  });

  test.each([{ body: 'Edited' }, { deleted: true }])(
    'the owner cannot change a message by %j',
    async (changes) => {
      expect(await canUpdate('owner', 'messages/message', changes)).toBe(false);
    },
  );
});

describe('clockProbes', () => {
  test.each(ACTORS)('a probe by %s is allowed only for the owner', async (actor) => {
    expect(
      await canSet(actor, 'clockProbes/owner', { probeId: '2', writtenAt: serverTimestamp() }),
    ).toBe(actor === 'owner');
  });

  test.each([
    ['display-paired', true],
    ['display-waiting', true],
    ['display-expired', false],
  ])('the own probe of %s is allowed: %s', async (actor, isExpected) => {
    const probe = { probeId: '2', writtenAt: serverTimestamp() };
    expect(await canSet(actor, `clockProbes/${actor}`, probe)).toBe(isExpected);
  });

  test("a probe cannot hold the device's time", async () => {
    expect(
      await canSet('owner', 'clockProbes/owner', { probeId: '2', writtenAt: new Date(0) }),
    ).toBe(false);
  });
});
