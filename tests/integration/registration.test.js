import { buildRegistrations } from '@feltnight/domain/testing/builders.js';
import { describe, expect, test } from 'vitest';
import { addMember, createClub, createTournament, createUser } from '../support/fixtures.js';
import {
  buildWaitingList,
  createPlayerClient,
  listRegisteredNames,
  readSlotAssignments,
} from '../support/registration.js';
import { database } from '../support/stack.js';
import { createRunningTournament } from '../support/tournaments.js';

async function createScenario() {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const [maya, priya, tom] = members;
  return { club, organiser, maya, priya, tom, client: await createPlayerClient(tom) };
}

describe('registering', () => {
  test('writes the registration and its slot', async () => {
    const { club, tom, client } = await createScenario();
    const tournament = await createTournament(club);
    await client.register(tournament);
    const { bySlots, byRegistrations } = await readSlotAssignments(tournament);
    expect(Object.values(bySlots)).toEqual([tom.id]);
    expect(byRegistrations).toEqual(bySlots);
  });

  test('takes one slot when sent twice at once', async () => {
    const { club, tom, client } = await createScenario();
    const tournament = await createTournament(club);
    await Promise.all([client.register(tournament), client.register(tournament)]);
    expect(Object.values((await readSlotAssignments(tournament)).bySlots)).toEqual([tom.id]);
  });

  test('succeeds on a retry after the first attempt took the last seat', async () => {
    const { club, maya, tom, client } = await createScenario();
    const tournament = await createTournament(club, { capacity: 2, players: [maya, tom] });
    await expect(client.register(tournament)).resolves.toBeUndefined();
  });

  test("finds a seat that the caller's copy shows as taken", async () => {
    const { club, client } = await createScenario();
    const tournament = await createTournament(club, { capacity: 2 });
    await client.register(tournament, { registrations: buildRegistrations(2) });
    expect(await listRegisteredNames(tournament)).toEqual(['Tom']);
  });

  test("uses the stored name when the caller's copy is outdated", async () => {
    const { club, client } = await createScenario();
    const tournament = await createTournament(club);
    await client.register(tournament, { displayName: 'Thomas' });
    expect(await listRegisteredNames(tournament)).toEqual(['Tom']);
  });

  test('works again after unregistering', async () => {
    const { club, tom, client } = await createScenario();
    const tournament = await createTournament(club, { players: [tom] });
    await client.unregister(tournament);
    await client.register(tournament);
    expect(await listRegisteredNames(tournament)).toEqual(['Tom']);
  });

  test('is refused while another player waits for the free seat', async () => {
    const { club, maya, client } = await createScenario();
    const tournament = await createTournament(club, { waitingList: buildWaitingList([maya]) });
    await expect(client.register(tournament)).rejects.toMatchObject({ code: 'tournament-full' });
  });

  test.each([
    [{ startsAt: 1000 }, 'Registration has closed.'],
    [{ state: 'cancelled' }, 'This tournament was cancelled.'],
  ])('is refused with the reason for %j', async (overrides, userMessage) => {
    const { club, client } = await createScenario();
    const tournament = await createTournament(club, overrides);
    await expect(client.register(tournament)).rejects.toMatchObject({ userMessage });
  });

  test.each([
    [{ startsAt: new Date(1000) }, 'Registration has closed.'],
    [{ state: 'cancelled' }, 'This tournament was cancelled.'],
    [{ waitingList: [{ playerId: 'maya', displayName: 'Maya' }] }, 'Tournament full'],
  ])("is refused with the reason when the caller's copy lacks %j", async (fields, userMessage) => {
    const { club, client } = await createScenario();
    const tournament = await createTournament(club);
    await database.doc(`tournaments/${tournament.id}`).update(fields);
    await expect(client.register(tournament)).rejects.toMatchObject({ userMessage });
  });

  test.each(['pending', 'removed', 'missing'])('is refused for a %s membership', async (status) => {
    const { club } = await createClub({ memberCount: 1 });
    const user = await createUser();
    if (status !== 'missing') await addMember(club, user, { status });
    const client = await createPlayerClient(user);
    await expect(client.register(await createTournament(club))).rejects.toMatchObject({
      code: 'not-a-member',
    });
  });
});

describe('unregistering', () => {
  test('frees the slot after startsAt', async () => {
    const { club, tom, client } = await createScenario();
    const tournament = await createTournament(club, { players: [tom], startsAt: 1000 });
    await client.unregister(tournament);
    expect(await readSlotAssignments(tournament)).toEqual({ bySlots: {}, byRegistrations: {} });
  });

  test('can be repeated', async () => {
    const { club, tom, client } = await createScenario();
    const tournament = await createTournament(club, { players: [tom] });
    await client.unregister(tournament);
    await expect(client.unregister(tournament)).resolves.toBeUndefined();
  });

  test('is refused once the tournament has started', async () => {
    const { club, organiser, maya, tom, client } = await createScenario();
    const tournament = await createRunningTournament(club, { organiser, players: [maya, tom] });
    await expect(client.unregister(tournament)).rejects.toMatchObject({
      userMessage: 'This tournament has already started.',
    });
  });
});
