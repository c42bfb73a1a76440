import { expect, test } from 'vitest';
import { withdrawFormerMember } from '../../functions/src/registration/index.js';
import { createClient } from '../support/clients.js';
import { executeOperationAs } from '../support/clubs.js';
import { createClub, createTournament, findDocuments } from '../support/fixtures.js';
import {
  changeCapacity,
  listRegisteredNames,
  readSlotAssignments,
} from '../support/registration.js';
import { services } from '../support/stack.js';
import { sendCommand } from '../support/tournaments.js';

const MAX_ATTEMPT_COUNT = 4;

/** Resolves with `accepted`, or with the refusal's user message. */
function getOutcome(request) {
  return request.then(
    () => 'accepted',
    (error) => error.userMessage ?? error.message,
  );
}

async function signInPlayer(user) {
  return { api: await createClient(user), displayName: user.displayName };
}

// A request times out on a busy machine, or when the emulator sends a corrupt gRPC frame under
// concurrent writes. The connection is then restarted, and the user taps Retry.
async function registerWithRetries({ api, displayName }, tournament) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await api.registerForTournament({ tournament, displayName });
    } catch (error) {
      if (error.code !== 'timeout' || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await api.restartConnection();
    }
  }
}

function registerAll(clients, tournament) {
  return Promise.all(clients.map((client) => getOutcome(registerWithRetries(client, tournament))));
}

test('50 users racing for 8 seats give 8 registrations and 42 "Tournament full"', async () => {
  const { club, members } = await createClub({ memberCount: 50 });
  const tournament = await createTournament(club, { capacity: 8 });
  const clients = await Promise.all(members.map(signInPlayer));

  const outcomes = await registerAll(clients, tournament);

  expect(outcomes.sort()).toEqual([
    ...Array(42).fill('Tournament full'),
    ...Array(8).fill('accepted'),
  ]);
  const { bySlots, byRegistrations } = await readSlotAssignments(tournament);
  expect(Object.keys(bySlots)).toHaveLength(8);
  expect(byRegistrations).toEqual(bySlots);
}, 180_000);

test('racing with Start leaves no registration in the registered status', async () => {
  const { club, members, organiser } = await createClub({ memberCount: 6 });
  const players = members.slice(0, 2);
  const tournament = await createTournament(club, { players });
  const clients = await Promise.all(members.slice(2).map(signInPlayer));
  const command = { type: 'startTournament', checkedInPlayerIds: players.map(({ id }) => id) };

  const [outcomes] = await Promise.all([
    registerAll(clients, tournament),
    sendCommand(tournament, organiser, command),
  ]);

  expect(await listRegisteredNames(tournament)).toEqual([]);
  expect(['accepted', 'This tournament has already started.']).toEqual(
    expect.arrayContaining(outcomes),
  );
});

test('racing with a lowered capacity leaves every slot below the capacity', async () => {
  const { club, members } = await createClub({ memberCount: 5 });
  const tournament = await createTournament(club, { capacity: 200 });
  const clients = await Promise.all(members.map(signInPlayer));

  const [outcomes] = await Promise.all([
    registerAll(clients, tournament),
    changeCapacity(tournament, 5),
  ]);

  expect(outcomes).toEqual(Array(5).fill('accepted'));
  const { bySlots, byRegistrations } = await readSlotAssignments(tournament);
  expect(Object.keys(bySlots)).toEqual(['0', '1', '2', '3', '4']);
  expect(byRegistrations).toEqual(bySlots);
});

test("racing with the member's removal leaves no seat taken", async () => {
  const { club, members, organiser } = await createClub({ memberCount: 4 });
  const players = members.slice(1);
  const tournament = await createTournament(club);
  const clients = await Promise.all(players.map(signInPlayer));

  // The trigger's handler is called too, because the emulator may queue its event for a long time.
  async function removeMember({ id, displayName }) {
    await executeOperationAs(organiser, 'removeMember', { clubId: club.id, memberId: id });
    await withdrawFormerMember(services, { clubId: club.id, userId: id, displayName });
  }
  await Promise.all([registerAll(clients, tournament), ...players.map(removeMember)]);

  expect(await listRegisteredNames(tournament)).toEqual([]);
  expect(await findDocuments(`tournaments/${tournament.id}/slots`)).toEqual([]);
});
