import { DELETE_CLUB } from '@feltnight/api/operations';
import { STORED_COLLECTIONS } from '@feltnight/domain/accounts';
import { buildClub } from '@feltnight/domain/testing/builders.js';
import { expect, test } from 'vitest';
import { deleteClub, purgeClubData } from '../../functions/src/clubs/clubDeletion.js';
import { findPathsContaining } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import { executeOperationAs } from '../support/clubs.js';
import {
  createClub,
  createTournament,
  createUser,
  findDocuments,
  generateId,
  readDocument,
} from '../support/fixtures.js';
import { database, services } from '../support/stack.js';
import { createFinishedTournament } from '../support/tournaments.js';

// Their triggers need whole documents, which the fixtures provide.
const FIXTURE_COLLECTION_NAMES = ['memberships', 'tournaments', 'registrations', 'messages'];

async function createClubWithHistory() {
  const { club, organiser, members } = await createClub();
  await createFinishedTournament(club, { organiser, players: members });
  await createTournament(club, { players: members });
  await expect.poll(() => readDocument(`standings/${club.id}_all-time`)).not.toBeNull();
  const api = await createClient(organiser);
  const executeDeletion = (clubName = club.name) =>
    api.executeOperation(DELETE_CLUB, { clubId: club.id, clubName });
  return { club, organiser, member: members[1], api, executeDeletion };
}

async function storeInEveryCollection(clubId) {
  const collections = STORED_COLLECTIONS.filter(
    ({ name, clubField }) => clubField && !FIXTURE_COLLECTION_NAMES.includes(name),
  );
  for (const { name, clubField } of collections) {
    const fields = clubField === 'data.clubId' ? { data: { clubId } } : { [clubField]: clubId };
    await database.doc(`${name}/${generateId()}`).set(fields);
  }
}

test("leaves no document with the club's id", async () => {
  const { club, organiser, api, executeDeletion } = await createClubWithHistory();
  const { id: userId, displayName } = organiser;
  await api.sendMessage({ id: generateId(), clubId: club.id, userId, displayName, body: 'Hi' });
  await api.markChatRead(club.id, Date.now());
  await storeInEveryCollection(club.id);

  await executeDeletion();

  await expect.poll(() => findPathsContaining([club.id])).toEqual([]);
});

test('a former member can still change their name', async () => {
  const { member, executeDeletion } = await createClubWithHistory();
  await executeDeletion();
  await (await createClient(member)).updateDisplayName({ displayName: 'Renamed' });
  expect((await readDocument(`users/${member.id}`)).displayName).toBe('Renamed');
});

test('a former member can finish an account deletion that began before it', async () => {
  const { club, member, executeDeletion } = await createClubWithHistory();
  const deletion = { formerPlayerId: generateId(), clubIds: [club.id] };
  await database.doc(`users/${member.id}`).update({ deletion });
  await executeDeletion();
  await expect.poll(() => readDocument(`clubDeletions/${club.id}`)).toBeNull();

  await (await createClient(member)).deleteAccount();

  expect(await findPathsContaining([member.id])).toEqual([]);
});

test('is refused with another name', async () => {
  const { executeDeletion } = await createClubWithHistory();
  await expect(executeDeletion('Another club')).rejects.toMatchObject({ code: 'name-mismatch' });
});

test('is refused after a sign-in that is older than 5 minutes', async () => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const caller = { userId: organiser.id, authToken: { auth_time: Date.now() / 1000 - 301 } };
  const request = deleteClub.execute(services, { clubId: club.id, clubName: club.name }, caller);
  await expect(request).rejects.toMatchObject({ code: 'reauthentication-required' });
});

test('a repeated purge event leaves a new club with the same id alone', async () => {
  const { club, executeDeletion } = await createClubWithHistory();
  await executeDeletion();
  await expect.poll(() => readDocument(`clubDeletions/${club.id}`)).toBeNull();
  await executeOperationAs(await createUser(), 'createClub', { ...buildClub(), clubId: club.id });

  await purgeClubData(services, club.id);

  expect(await findDocuments('memberships', { clubId: club.id })).toHaveLength(1);
});
