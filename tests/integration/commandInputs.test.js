import { LINK_GUEST } from '@feltnight/api/operations';
import { MINUTE_MS } from '@feltnight/domain/common';
import { buildOpenLeague } from '@feltnight/domain/testing/buildResults.js';
import { describe, expect, test } from 'vitest';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount.js';
import { propagateDisplayName } from '../../functions/src/accounts/propagateDisplayName.js';
import { advanceLevel } from '../../functions/src/tournaments/levelTasks.js';
import { findPathsContaining } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import {
  addMember,
  createClub,
  createTournament,
  createUser,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { database, services } from '../support/stack.js';
import { createRunningFixture, readTournament, sendCommand } from '../support/tournaments.js';

const buildNewGuest = () => ({ playerId: generateId(), displayName: 'Gus', isNewGuest: true });

test('a pause that arrives a minute late leaves the clock running', async () => {
  const { executeCommand } = await createRunningFixture();
  const pause = { type: 'pauseClock', occurredAt: Date.now() - MINUTE_MS };
  await expect(executeCommand(pause)).rejects.toThrow('expired');
});

test('the late retry of a pause that was applied is confirmed', async () => {
  const { executeCommand } = await createRunningFixture();
  const commandId = await executeCommand({ type: 'pauseClock' });
  const retry = { type: 'pauseClock', occurredAt: Date.now() - MINUTE_MS };
  await expect(executeCommand(retry, commandId)).resolves.toBe(commandId);
});

test('a rebuy recorded inside its window is accepted after the level has advanced', async () => {
  const { tournament, members, executeCommand, readRegistration } = await createRunningFixture({
    rebuyUntilLevel: 1,
    elapsedMs: 25 * MINUTE_MS,
  });
  const { id: tournamentId, levelStartedAt } = tournament;
  await database.doc(`tournaments/${tournamentId}`).update({ startedAt: new Date(levelStartedAt) });
  await advanceLevel(services, { tournamentId, levelEndsAt: levelStartedAt + 20 * MINUTE_MS });
  const rebuy = { type: 'addRebuy', playerId: members[1].id, expectedBuyInCount: 1 };

  await expect(executeCommand(rebuy)).rejects.toThrow('past-limit');
  await executeCommand({ ...rebuy, occurredAt: levelStartedAt + 19 * MINUTE_MS });

  expect((await readRegistration(members[1])).buyIns).toBe(2);
});

test("undoing a second record of a knockout keeps the other organiser's", async () => {
  const { tournament, members, executeCommand, readRegistration } = await createRunningFixture();
  const knockout = { type: 'recordKnockout', playerId: members[1].id, expectedBuyInCount: 1 };
  await executeCommand(knockout);
  const undoneEventId = await executeCommand({ ...knockout, occurredAt: tournament.startedAt });
  await executeCommand({ type: 'undoKnockout', playerId: members[1].id, undoneEventId });
  expect((await readRegistration(members[1])).status).toBe('eliminated');
});

test('naming their own club gives an organiser no rights in another', async () => {
  const [{ tournament }, other] = await Promise.all([createRunningFixture(), createClub()]);
  const api = await createClient(other.organiser);
  const request = api.executeTournamentCommand({
    clubId: other.club.id,
    tournamentId: tournament.id,
    commandId: generateId(),
    command: { type: 'pauseClock' },
  });
  await expect(request).rejects.toThrow('not-an-organiser');
});

describe('a new guest', () => {
  test('is created by their late entry', async () => {
    const { club, executeCommand } = await createRunningFixture();
    const guest = buildNewGuest();
    await executeCommand({ type: 'addEntrant', ...guest });
    expect(await readDocument(`guests/${guest.playerId}`)).toMatchObject({
      clubId: club.id,
      displayName: 'Gus',
    });
  });

  test("cannot take a user's id", async () => {
    const [{ executeCommand }, other] = await Promise.all([createRunningFixture(), createClub()]);
    const command = { type: 'addEntrant', ...buildNewGuest(), playerId: other.organiser.id };
    await expect(executeCommand(command)).rejects.toThrow('invalid-input');
  });

  test("cannot take the id of another club's guest", async () => {
    const { executeCommand } = await createRunningFixture();
    const guest = await storeDocument('guests', { id: generateId(), clubId: generateId() });
    const command = { type: 'addEntrant', ...buildNewGuest(), playerId: guest.id };
    await expect(executeCommand(command)).rejects.toThrow('not-found');
  });
});

describe('results by hand', () => {
  test("are scored by the league's points system", async () => {
    const { club, members, organiser } = await createClub();
    const pointsSystem = { type: 'table', table: [50, 20] };
    const league = await storeDocument('leagues', {
      ...buildOpenLeague({ id: generateId(), clubId: club.id }),
      pointsSystem,
    });
    const tournament = await createTournament(club, { players: members, leagueId: league.id });
    const guest = buildNewGuest();
    await sendCommand(tournament, organiser, {
      type: 'enterResults',
      rankedPlayerIds: [guest.playerId, members[1].id],
      addedPlayers: [guest],
    });
    expect((await readTournament(tournament)).results).toMatchObject([
      { displayName: 'Gus', points: 50 },
      { displayName: 'Priya', points: 20 },
    ]);
  });

  test("a correction cannot add another club's member", async () => {
    const [{ members, executeCommand }, other] = await Promise.all([
      createRunningFixture(),
      createClub(),
    ]);
    const rankedPlayerIds = members.map(({ id }) => id);
    await executeCommand({ type: 'finishTournament', rankedPlayerIds });
    const correction = {
      type: 'correctResults',
      rankedPlayerIds: [...rankedPlayerIds, other.organiser.id],
      addedPlayers: [{ playerId: other.organiser.id }],
    };
    await expect(executeCommand(correction)).rejects.toThrow('unknown-player');
  });
});

describe('knockout credit', () => {
  async function creditKnockouts({ members, executeCommand }, eliminatorId) {
    const fields = { expectedBuyInCount: 1, eliminatorIds: [eliminatorId] };
    return [
      await executeCommand({ type: 'recordKnockout', playerId: members[2].id, ...fields }),
      await executeCommand({ type: 'recordKnockoutAndRebuy', playerId: members[3].id, ...fields }),
    ];
  }

  async function deleteCreditedAccount() {
    const fixture = await createRunningFixture();
    const [, priya, tom] = fixture.members;
    const [undoneEventId] = await creditKnockouts(fixture, priya.id);
    const authToken = { email: priya.email, auth_time: Date.now() / 1000 };
    await deleteAccount.execute(services, {}, { userId: priya.id, authToken });
    const undoKnockout = () =>
      fixture.executeCommand({ type: 'undoKnockout', playerId: tom.id, undoneEventId });
    return { ...fixture, priya, tom, undoKnockout };
  }

  test('keeps no id of a deleted account after an undo', async () => {
    const { priya, undoKnockout } = await deleteCreditedAccount();
    await undoKnockout();
    await expect.poll(() => findPathsContaining([priya.id])).toEqual([]);
  });

  test('of a deleted account is lowered by an undo', async () => {
    const { tom, undoKnockout, readRegistration } = await deleteCreditedAccount();
    const [formerPlayerId] = (await readRegistration(tom)).eliminatorIds;
    await undoKnockout();
    expect((await readRegistration({ id: formerPlayerId })).knockoutCount).toBe(1);
  });

  test('stays with a player who is renamed', async () => {
    const fixture = await createRunningFixture();
    const [maya, priya, tom, ines] = fixture.members;
    await creditKnockouts(fixture, priya.id);
    const rankedPlayerIds = [priya.id, maya.id, ines.id];
    await fixture.executeCommand({ type: 'finishTournament', rankedPlayerIds });

    await database.doc(`users/${priya.id}`).update({ displayName: 'Priya Rao' });
    await propagateDisplayName(services, priya.id);

    const { results } = await readTournament(fixture.tournament);
    expect(results[0]).toMatchObject({ displayName: 'Priya Rao', knockoutCount: 2 });
    expect(results[3]).toMatchObject({ playerId: tom.id, eliminatorIds: [priya.id] });
  });

  test('is stored when it arrives after the finish, with its rebuy', async () => {
    const fixture = await createRunningFixture();
    const rankedPlayerIds = fixture.members.map(({ id }) => id);
    const [winnerId, playerId] = rankedPlayerIds;
    const occurredAt = Date.now();
    await fixture.executeCommand({ type: 'finishTournament', rankedPlayerIds });

    const fields = { playerId, expectedBuyInCount: 1, eliminatorIds: [winnerId], occurredAt };
    await fixture.executeCommand({ type: 'recordKnockoutAndRebuy', ...fields });

    const { results } = await readTournament(fixture.tournament);
    expect(results.slice(0, 2)).toMatchObject([{ knockoutCount: 1 }, { playerId, buyIns: 2 }]);
  });

  test('moves from a guest to the linked member', async () => {
    const fixture = await createRunningFixture();
    const guest = buildNewGuest();
    const member = await createUser();
    await addMember(fixture.club, member);
    await fixture.executeCommand({ type: 'addEntrant', ...guest });
    await creditKnockouts(fixture, guest.playerId);
    const api = await createClient(fixture.organiser);

    const input = { clubId: fixture.club.id, guestId: guest.playerId, memberId: member.id };
    await api.executeOperation(LINK_GUEST, input);

    expect(await findPathsContaining([guest.playerId])).toEqual([]);
    expect((await fixture.readRegistration(fixture.members[2])).eliminatorIds).toEqual([member.id]);
  });
});
