import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import {
  getDatabase,
  isAllowed,
  seedDocuments,
  setUpRulesEnvironment,
} from './rulesEnvironment.js';
import { ACTORS, buildRegistrationFields } from './seedDocuments.js';

setUpRulesEnvironment();

const TOURNAMENT_PATH = 'tournaments/scheduled';

/** Commits `writes`, an object of fields by path, as one batch. Null fields delete. */
function canWrite(actor, writes) {
  const database = getDatabase(actor);
  const batch = writeBatch(database);
  Object.entries(writes).forEach(([documentPath, fields]) =>
    fields
      ? batch.set(doc(database, documentPath), fields, { merge: true })
      : batch.delete(doc(database, documentPath)),
  );
  return isAllowed(batch.commit());
}

function buildSlotWrite(userId, slotIndex) {
  return { [`${TOURNAMENT_PATH}/slots/${slotIndex}`]: { clubId: 'club', playerId: userId } };
}

function buildRegistrationWrite(userId, slotIndex, overrides) {
  const fields = {
    ...buildRegistrationFields(userId, slotIndex),
    createdAt: serverTimestamp(),
    ...overrides,
  };
  return { [`registrations/scheduled_${userId}`]: fields };
}

function buildRegisterWrites(userId, slotIndex = 1, overrides = {}) {
  return {
    ...buildRegistrationWrite(userId, slotIndex, overrides),
    ...buildSlotWrite(userId, slotIndex),
  };
}

const WITHDRAW_WRITE = {
  'registrations/scheduled_owner': { status: 'withdrawn', slotIndex: null },
};
const RELEASE_WRITE = { [`${TOURNAMENT_PATH}/slots/0`]: null };

describe('registering', () => {
  test.each(ACTORS.filter((actor) => actor !== 'owner'))(
    'by %s is allowed only for an active member',
    async (actor) => {
      expect(await canWrite(actor, buildRegisterWrites(actor))).toBe(
        ['member', 'organiser'].includes(actor),
      );
    },
  );

  test.each([
    ['another member', buildRegisterWrites('organiser')],
    ['without a slot', buildRegistrationWrite('member', 1)],
    ['a slot alone', buildSlotWrite('member', 1)],
    ['two slots', { ...buildRegisterWrites('member'), ...buildSlotWrite('member', 2) }],
    ['a taken slot', buildRegisterWrites('member', 0)],
    ['a slot at the capacity', buildRegisterWrites('member', 4)],
    ['a negative slot', buildRegisterWrites('member', -1)],
    ['as playing', buildRegisterWrites('member', 1, { status: 'playing' })],
    ['with points', buildRegisterWrites('member', 1, { points: 100 })],
    ['with a seat', buildRegisterWrites('member', 1, { tableNo: 1, seatNo: 1 })],
    ['with two buy-ins', buildRegisterWrites('member', 1, { buyIns: 2 })],
    ['with a finish date', buildRegisterWrites('member', 1, { finishedAt: new Date() })],
    ["under another user's name", buildRegisterWrites('member', 1, { displayName: 'owner' })],
    ['in another club', buildRegisterWrites('member', 1, { clubId: 'other' })],
  ])('is denied for %s', async (_, writes) => {
    expect(await canWrite('member', writes)).toBe(false);
  });

  test.each([
    ...['draft', 'running', 'paused', 'finished', 'cancelled'].map((state) => ({ state })),
    { startsAt: new Date(0) },
    { waitingList: [{ playerId: 'organiser' }] },
  ])('is denied when the tournament has %j', async (changes) => {
    await seedDocuments({ [TOURNAMENT_PATH]: changes });
    expect(await canWrite('member', buildRegisterWrites('member'))).toBe(false);
  });

  test('is denied with a revoked token', async () => {
    await seedDocuments({ 'tokenRevocations/member': {} });
    expect(await canWrite('member', buildRegisterWrites('member'))).toBe(false);
  });

  test('is denied a second time', async () => {
    expect(await canWrite('owner', buildRegisterWrites('owner'))).toBe(false);
  });

  test('is allowed again after withdrawing', async () => {
    await seedDocuments({ ...WITHDRAW_WRITE, ...RELEASE_WRITE });
    expect(await canWrite('owner', buildRegisterWrites('owner'))).toBe(true);
  });
});

describe('withdrawing', () => {
  test.each(ACTORS)('by %s is allowed only for the owner', async (actor) => {
    expect(await canWrite(actor, { ...WITHDRAW_WRITE, ...RELEASE_WRITE })).toBe(actor === 'owner');
  });

  test('is allowed after startsAt until the start', async () => {
    await seedDocuments({ [TOURNAMENT_PATH]: { startsAt: new Date(0) } });
    expect(await canWrite('owner', { ...WITHDRAW_WRITE, ...RELEASE_WRITE })).toBe(true);
  });

  test('is denied once the tournament runs', async () => {
    await seedDocuments({ [TOURNAMENT_PATH]: { state: 'running' } });
    expect(await canWrite('owner', { ...WITHDRAW_WRITE, ...RELEASE_WRITE })).toBe(false);
  });

  test.each([
    ['a past', new Date(0), true],
    ['a future', new Date('2100-01-01'), false],
    ['a mistyped', 'now', false],
  ])('with %s answeredAt', async (_, answeredAt, expected) => {
    const [[path, fields]] = Object.entries(WITHDRAW_WRITE);
    const writes = { [path]: { ...fields, answeredAt }, ...RELEASE_WRITE };
    expect(await canWrite('owner', writes)).toBe(expected);
  });

  test('is denied while the slot is kept', async () => {
    expect(await canWrite('owner', WITHDRAW_WRITE)).toBe(false);
  });

  test('cannot release the slot alone', async () => {
    expect(await canWrite('owner', RELEASE_WRITE)).toBe(false);
  });
});

test.each([
  { points: 100 },
  { finishPosition: 1 },
  { buyIns: 2 },
  { seatNo: 3 },
  { status: 'playing' },
])('the owner cannot set %j', async (changes) =>
  expect(await canWrite('owner', { 'registrations/scheduled_owner': changes })).toBe(false),
);
