import { buildStandingsId } from '@feltnight/domain/common';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { listDocuments, queryRegistrations } from '../../functions/src/common/index.js';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount.js';
import { incrementResultsRevision } from '../../functions/src/common/index.js';
import { rewriteTournament } from '../../functions/src/identity/tournamentRewrites.js';
import { findPathsContaining } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import {
  addMember,
  createClub,
  createTournament,
  createUser,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { database, services } from '../support/stack.js';
import {
  createFinishedTournament,
  createRunningTournament,
  readTournament,
  sendCommand,
} from '../support/tournaments.js';

vi.mock('../../functions/src/common/revisions.js', { spy: true });
vi.mock('../../functions/src/identity/tournamentRewrites.js', { spy: true });

function executeDeletion(user, { signInAgeSec = 0 } = {}) {
  const authToken = { email: user.email, auth_time: Date.now() / 1000 - signInAgeSec };
  return deleteAccount.execute(services, {}, { userId: user.id, authToken });
}

async function readStandingsRows(club) {
  return (await readDocument(`standings/${buildStandingsId(club.id, null)}`))?.rows ?? [];
}

async function storeChatDocuments(club, user, otherUser) {
  const { id: userId, displayName } = user;
  const clubId = club.id;
  const messageId = generateId();
  await storeDocument('messages', {
    id: messageId,
    clubId,
    userId,
    displayName,
    body: 'Hello',
    createdAt: 0,
    deleted: false,
  });
  await storeDocument('messageReports', {
    id: `${messageId}_${userId}`,
    clubId,
    messageId,
    reporterId: userId,
  });
  await storeDocument('pushMessages', { id: generateId(), userId, data: {} });
  await storeDocument('pushMessages', {
    id: generateId(),
    userId: otherUser.id,
    body: `${displayName}: Hello`,
    data: { senderId: userId },
  });
  await database.doc(`users/${otherUser.id}`).update({ blockedUserIds: [userId] });
}

test("leaves no document with the user's id, name or address", async () => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const user = await createUser({ displayName: `U-${generateId()}` });
  await addMember(club, user, { role: 'organiser' });
  await createFinishedTournament(club, { organiser: user, players: [user, organiser] });
  await createTournament(club, { players: [user], publishedBy: user.id });
  await createTournament(club, {
    waitingList: [{ playerId: user.id, displayName: user.displayName }],
  });
  await storeChatDocuments(club, user, organiser);
  const api = await createClient(user);
  await api.measureClockOffset();
  await api.sendMagicLink({ email: user.email });

  await api.deleteAccount();

  await expect.poll(() => findPathsContaining([user.id, user.displayName, user.email])).toEqual([]);
});

test('ends the sign-in', async () => {
  const user = await createUser();
  await executeDeletion(user);
  await expect(createClient(user)).rejects.toThrow();
});

test('keeps the standings, with a separate row for each former player', async () => {
  const { club, organiser, members } = await createClub({ memberCount: 3 });
  const [, priya, tom] = members;
  await createFinishedTournament(club, { organiser, players: [priya, tom, organiser] });
  await createFinishedTournament(club, { organiser, players: [priya, organiser, tom] });

  await executeDeletion(priya);
  await executeDeletion(tom);

  await expect
    .poll(async () =>
      (await readStandingsRows(club)).map((row) => `${row.displayName} ${row.points}`).sort(),
    )
    .toEqual(['Former player 14', 'Former player 22', 'Maya 14']);
});

test('anonymizes the history of a club that the user had left', async () => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const user = await createUser();
  await createFinishedTournament(club, { organiser, players: [user, organiser] });
  await executeDeletion(user);
  await expect.poll(() => findPathsContaining([user.id])).toEqual([]);
});

test('lets a tournament in progress finish', async () => {
  const { club, organiser, members } = await createClub({ memberCount: 3 });
  const [, priya, tom] = members;
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const eventId = await sendCommand(tournament, organiser, {
    type: 'recordKnockout',
    playerId: priya.id,
  });

  await executeDeletion(priya);
  const { undoCommand } = await readDocument(`tournamentEvents/${eventId}`);
  await sendCommand(tournament, organiser, { ...undoCommand, undoneEventId: eventId });
  await sendCommand(tournament, organiser, { type: 'recordKnockout', playerId: tom.id });
  await sendCommand(tournament, organiser, {
    type: 'recordKnockout',
    playerId: organiser.id,
    confirmedWinnerId: undoCommand.playerId,
  });

  const { results } = await readTournament(tournament);
  expect(results.map(({ displayName }) => displayName)).toEqual(['Former player', 'Maya', 'Tom']);
});

test.each([
  ['in progress', () => []],
  [
    'after a rebuy and the finish',
    (members) => [
      { type: 'addRebuy', playerId: members[2].id, expectedBuyInCount: 1 },
      { type: 'finishTournament', rankedPlayerIds: members.map(({ id }) => id) },
    ],
  ],
])("leaves the user's id in no knockout to their credit, %s", async (_, listLaterCommands) => {
  const { club, organiser, members } = await createClub({ memberCount: 3 });
  const [, priya, tom] = members;
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const knockout = { type: 'recordKnockout', playerId: tom.id, eliminatorIds: [priya.id] };
  for (const command of [knockout, ...listLaterCommands(members)]) {
    await sendCommand(tournament, organiser, command);
  }
  await executeDeletion(priya);
  await expect.poll(() => findPathsContaining([priya.id])).toEqual([]);
});

test('rewrites the events of a tournament that list no mentioned players', async () => {
  const { club, organiser, members } = await createClub({ memberCount: 3 });
  const tom = members[2];
  const tournament = await createRunningTournament(club, { organiser, players: members });
  await sendCommand(tournament, organiser, { type: 'recordKnockout', playerId: tom.id });
  for (const { id } of await findDocuments('tournamentEvents', { tournamentId: tournament.id })) {
    await database
      .doc(`tournamentEvents/${id}`)
      .update({ mentionedPlayerIds: FieldValue.delete() });
  }
  await executeDeletion(tom);
  await expect.poll(() => findPathsContaining([tom.id])).toEqual([]);
});

test('frees the seat in a scheduled tournament', async () => {
  const { club, members } = await createClub();
  const tournament = await createTournament(club, { players: [members[1]] });
  await executeDeletion(members[1]);
  expect(await findDocuments(`tournaments/${tournament.id}/slots`)).toEqual([]);
});

test('promotes the longest-standing member in place of the only organiser', async () => {
  const { club, organiser, members } = await createClub({ memberCount: 3 });
  await executeDeletion(organiser);
  expect(
    await findDocuments('memberships', { clubId: club.id, status: 'active', role: 'organiser' }),
  ).toMatchObject([{ userId: members[1].id }]);
});

test('archives an empty club and makes it private', async () => {
  const { club, organiser } = await createClub({ memberCount: 1, visibility: 'public' });
  await executeDeletion(organiser);
  expect(await readDocument(`clubs/${club.id}`)).toMatchObject({
    isArchived: true,
    visibility: 'private',
  });
});

test('refuses a sign-in that is older than 5 minutes', async () => {
  await expect(executeDeletion(await createUser(), { signInAgeSec: 301 })).rejects.toMatchObject({
    code: 'reauthentication-required',
  });
});

test('refuses a wrong password', async () => {
  const api = await createClient(await createUser());
  await expect(api.reauthenticateUser({ password: 'wrong-password' })).rejects.toMatchObject({
    userMessage: "That e-mail address and password don't match.",
  });
});

test('finishes an interrupted deletion on a retry, under the same id', async () => {
  const { club, organiser, members } = await createClub();
  const user = members[1];
  const tournament = await createFinishedTournament(club, {
    organiser,
    players: [user, organiser],
  });
  // The rebuild of the standings is requested after the last registration has moved.
  vi.mocked(incrementResultsRevision).mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  await expect(executeDeletion(user)).rejects.toThrow('Interrupted');
  const { deletion } = await readDocument(`users/${user.id}`);

  await executeDeletion(user);

  expect((await readTournament(tournament)).results[0].playerId).toBe(deletion.formerPlayerId);
  await expect.poll(() => findPathsContaining([user.id])).toEqual([]);
});

test('finishes a deletion that was interrupted after the profile was deleted', async () => {
  const user = await createUser();
  vi.spyOn(services.auth, 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(executeDeletion(user)).rejects.toThrow('Interrupted');

  await executeDeletion(user);

  await expect(services.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test("the only organiser's successor finishes the tournament in progress", async () => {
  const { club, organiser, members } = await createClub({ memberCount: 3 });
  const [, priya, tom] = members;
  const tournament = await createRunningTournament(club, { organiser, players: members });

  await executeDeletion(organiser);
  await sendCommand(tournament, priya, { type: 'recordKnockout', playerId: tom.id });
  const registrations = await listDocuments(queryRegistrations(database, tournament.id));
  const confirmedWinnerId = registrations.find(({ userId }) => userId === null).playerId;
  await sendCommand(tournament, priya, {
    type: 'recordKnockout',
    playerId: priya.id,
    confirmedWinnerId,
  });

  const { results } = await readTournament(tournament);
  expect(results.map(({ displayName }) => displayName)).toEqual(['Former player', 'Priya', 'Tom']);
});

test("an interrupted deletion of its publisher leaves a tournament's results usable", async () => {
  const { club, organiser, members } = await createClub();
  const user = members[1];
  const tournament = await createFinishedTournament(club, {
    organiser,
    players: [user, organiser],
    publishedBy: user.id,
  });
  vi.mocked(rewriteTournament).mockRejectedValueOnce(new Error('Interrupted'));
  await expect(executeDeletion(user)).rejects.toThrow('Interrupted');

  await sendCommand(tournament, organiser, { type: 'reopenTournament' });

  expect((await readTournament(tournament)).state).toBe('paused');
});
