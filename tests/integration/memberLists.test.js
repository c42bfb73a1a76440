import { expect, test } from 'vitest';
import {
  listMemberIds,
  removeFromMemberList,
} from '../../functions/src/notifications/memberLists.js';
import { addMember, createClub, createUser, readDocument } from '../support/fixtures.js';
import { database } from '../support/stack.js';

/** Returns a club of two whose list is stored, with a marker field that a rebuild drops. */
async function createListedClub() {
  const { club, members } = await createClub({ memberCount: 2 });
  const path = `memberLists/${club.id}`;
  await listMemberIds(database, club.id);
  await database.doc(path).update({ isOriginal: true });
  return { club, members, readMemberList: () => readDocument(path) };
}

test('lists a member who joined after the list was stored', async () => {
  const { club } = await createListedClub();
  const { userId } = await addMember(club, await createUser());
  expect(await listMemberIds(database, club.id)).toContain(userId);
});

test('adds a new member to the list without a rebuild', async () => {
  const { club, readMemberList } = await createListedClub();
  const { userId } = await addMember(club, await createUser());
  await listMemberIds(database, club.id);
  expect(await readMemberList()).toMatchObject({
    isOriginal: true,
    userIds: expect.arrayContaining([userId]),
  });
});

test('needs no rebuild once the trigger has handled a departure', async () => {
  const { club, members, readMemberList } = await createListedClub();
  await addMember(club, members[1], { status: 'removed' });
  await expect.poll(async () => (await readMemberList()).userIds).toEqual([members[0].id]);
  await listMemberIds(database, club.id);
  expect(await readMemberList()).toMatchObject({ isOriginal: true });
});

test('omits a listed user who is no longer a member', async () => {
  const { club, members } = await createListedClub();
  const memberIds = members.map(({ id }) => id);
  await database.doc(`memberLists/${club.id}`).update({ userIds: [...memberIds, 'former-member'] });
  expect((await listMemberIds(database, club.id)).sort()).toEqual(memberIds.sort());
});

test('keeps a member who is active again when a late departure event arrives', async () => {
  const { club, members, readMemberList } = await createListedClub();
  await removeFromMemberList(database, { clubId: club.id, userId: members[1].id });
  expect((await readMemberList()).userIds).toContain(members[1].id);
});
