import { describe, expect, test } from 'vitest';
import { executeOperation } from '../../functions/src/common/index.js';
import {
  fillFreeSeats,
  registrationOperations,
  withdrawFormerMember,
} from '../../functions/src/registration/index.js';
import {
  addMember,
  createClub,
  createTournament,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import {
  buildWaitingList,
  changeCapacity,
  createPlayerClient,
  listRegisteredNames,
  readSlotAssignments,
} from '../support/registration.js';
import { services } from '../support/stack.js';
import { createRunningTournament, readTournament } from '../support/tournaments.js';

/** Maya and Priya hold both seats, and the next `waitingCount` members (Tom, Ines) wait. */
async function createFullTournament({ waitingCount = 0, ...overrides } = {}) {
  const { club, members } = await createClub({ memberCount: 4 });
  const [maya, priya, tom, ines] = members;
  const tournament = await createTournament(club, {
    capacity: 2,
    players: [maya, priya],
    waitingList: buildWaitingList(members.slice(2, 2 + waitingCount)),
    ...overrides,
  });
  const runOperation = (user, operation, input) =>
    executeOperation(services, registrationOperations, {
      userId: user.id,
      data: { operation, input: { clubId: club.id, tournamentId: tournament.id, ...input } },
    });
  return { club, tournament, maya, priya, tom, ines, runOperation };
}

async function listWaitingNames(tournament) {
  return (await readTournament(tournament)).waitingList.map(({ displayName }) => displayName);
}

describe('the waiting list', () => {
  test('adds a player at the end', async () => {
    const { ines, runOperation } = await createFullTournament({ waitingCount: 1 });
    expect(await runOperation(ines, 'joinWaitingList')).toEqual({ waitingPosition: 2 });
  });

  test('registers the player when a seat has become free', async () => {
    const { tournament, tom, runOperation } = await createFullTournament({ capacity: 3 });
    expect(await runOperation(tom, 'joinWaitingList')).toEqual({ waitingPosition: null });
    expect(await listRegisteredNames(tournament)).toContain('Tom');
  });

  test('closes at startsAt', async () => {
    const { tom, runOperation } = await createFullTournament({ startsAt: 1000 });
    await expect(runOperation(tom, 'joinWaitingList')).rejects.toThrow('registration-closed');
  });

  test('moves up when a player leaves it', async () => {
    const { tournament, tom, runOperation } = await createFullTournament({ waitingCount: 2 });
    await runOperation(tom, 'leaveWaitingList');
    expect(await listWaitingNames(tournament)).toEqual(['Ines']);
  });

  test('gives the seat of a player who unregisters to the first in line', async () => {
    const { tournament, priya } = await createFullTournament({ waitingCount: 2 });
    await (await createPlayerClient(priya)).unregister(tournament);
    await expect.poll(() => listRegisteredNames(tournament)).toEqual(['Maya', 'Tom']);
    expect(await listWaitingNames(tournament)).toEqual(['Ines']);
  });

  test('promotes one player when the trigger runs twice', async () => {
    const { tournament } = await createFullTournament({ waitingCount: 2, capacity: 3 });
    await fillFreeSeats(services, tournament.id);
    await fillFreeSeats(services, tournament.id);
    expect(await listRegisteredNames(tournament)).toEqual(['Maya', 'Priya', 'Tom']);
  });

  test('skips a player who is no longer a member', async () => {
    const { club, tournament, tom } = await createFullTournament({ waitingCount: 2, capacity: 3 });
    await addMember(club, tom, { status: 'removed' });
    await fillFreeSeats(services, tournament.id);
    expect(await listRegisteredNames(tournament)).toEqual(['Ines', 'Maya', 'Priya']);
  });

  test('gets the seats that a raised capacity adds', async () => {
    const { tournament } = await createFullTournament({ waitingCount: 2 });
    await changeCapacity(tournament, 8);
    expect(await listRegisteredNames(tournament)).toEqual(['Ines', 'Maya', 'Priya', 'Tom']);
  });
});

describe('registerPlayer', () => {
  test('registers a member after startsAt', async () => {
    const scenario = await createFullTournament({ capacity: 3, startsAt: 1000 });
    await scenario.runOperation(scenario.maya, 'registerPlayer', { playerId: scenario.tom.id });
    expect(await listRegisteredNames(scenario.tournament)).toContain('Tom');
  });

  test('registers a guest without a userId', async () => {
    const { club, tournament, maya, runOperation } = await createFullTournament({ capacity: 3 });
    const guest = { id: generateId(), clubId: club.id, displayName: 'Gus' };
    await storeDocument('guests', guest);
    await runOperation(maya, 'registerPlayer', { playerId: guest.id });
    expect(await readDocument(`registrations/${tournament.id}_${guest.id}`)).toMatchObject({
      userId: null,
      slotIndex: 2,
    });
  });

  test('does not take a seat from the waiting list', async () => {
    const { maya, ines, runOperation } = await createFullTournament({
      capacity: 3,
      waitingCount: 1,
    });
    await expect(runOperation(maya, 'registerPlayer', { playerId: ines.id })).rejects.toThrow(
      'tournament-full',
    );
  });

  test("refuses another club's member", async () => {
    const { maya, runOperation } = await createFullTournament({ capacity: 3 });
    const { organiser } = await createClub({ memberCount: 1 });
    await expect(runOperation(maya, 'registerPlayer', { playerId: organiser.id })).rejects.toThrow(
      'unknown-player',
    );
  });
});

test("withdrawPlayer moves the player's slot to the first in line", async () => {
  const scenario = await createFullTournament({ waitingCount: 1 });
  const { tournament, maya, priya, tom } = scenario;
  await scenario.runOperation(maya, 'withdrawPlayer', { playerId: priya.id });
  const expectedSlots = { 0: maya.id, 1: tom.id };
  expect(await readSlotAssignments(tournament)).toEqual({
    bySlots: expectedSlots,
    byRegistrations: expectedSlots,
  });
});

describe.each(Object.keys(registrationOperations))('%s', (operation) => {
  test("refuses another club's tournament", async () => {
    const { maya, runOperation } = await createFullTournament();
    const { id: tournamentId } = await createTournament({ id: generateId() });
    const input = { tournamentId, playerId: maya.id, playerIds: [maya.id] };
    await expect(runOperation(maya, operation, input)).rejects.toThrow('not-found');
  });

  test('refuses a malformed tournamentId', async () => {
    const { maya, runOperation } = await createFullTournament();
    const input = { tournamentId: 'a/b', playerId: maya.id };
    await expect(runOperation(maya, operation, input)).rejects.toThrow('invalid-input');
  });
});

describe('withdrawFormerMember', () => {
  async function removeMember(club, user) {
    await addMember(club, user, { status: 'removed' });
    const { id: userId, displayName } = user;
    await withdrawFormerMember(services, { clubId: club.id, userId, displayName });
  }

  test('frees their seat', async () => {
    const { club, tournament, priya } = await createFullTournament();
    await removeMember(club, priya);
    expect(await listRegisteredNames(tournament)).toEqual(['Maya']);
  });

  test('removes only their waiting list entry when it runs twice', async () => {
    const { club, tournament, tom } = await createFullTournament({ waitingCount: 2 });
    await removeMember(club, tom);
    await removeMember(club, tom);
    expect(await listWaitingNames(tournament)).toEqual(['Ines']);
  });

  test('leaves a running tournament unchanged', async () => {
    const { club, members: players, organiser } = await createClub();
    const { id } = await createRunningTournament(club, { organiser, players });
    await removeMember(club, players[1]);
    expect((await readDocument(`registrations/${id}_${players[1].id}`)).status).toBe('playing');
  });
});
