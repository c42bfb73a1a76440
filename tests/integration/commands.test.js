import { CREATE_GUEST } from '@feltnight/api/operations';
import { TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { describe, expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import {
  createClub,
  createTournament,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { createRunningFixture, readTournament, sendCommand } from '../support/tournaments.js';

const buildKnockout = ({ id }) => ({ type: 'recordKnockout', playerId: id });

test("starting copies the club's points system, not the caller's", async () => {
  const { club, members, organiser } = await createClub();
  const tournament = await createTournament(club, { players: members });
  const api = await createClient(organiser);
  const command = {
    type: 'startTournament',
    checkedInPlayerIds: members.map(({ id }) => id),
    pointsSystem: { type: 'table', table: [999], participationPoints: 0 },
  };
  await api.executeTournamentCommand({
    tournamentId: tournament.id,
    commandId: generateId(),
    command,
  });
  expect(await readTournament(tournament)).toMatchObject({
    state: 'running',
    pointsSystem: club.pointsSystem,
  });
});

test('an event names who did what', async () => {
  const { members, organiser, executeCommand } = await createRunningFixture();
  const commandId = await executeCommand(buildKnockout(members[2]));
  expect(await readDocument(`tournamentEvents/${commandId}`)).toMatchObject({
    actorId: organiser.id,
    actorName: 'Maya',
    details: { playerId: members[2].id, finishPosition: 4 },
  });
});

describe('repeated and concurrent delivery', () => {
  test('a command delivered twice at once applies once', async () => {
    const { tournament, executeCommand } = await createRunningFixture();
    const commandId = generateId();
    const command = { type: 'adjustLevelTime', expectedLevelIndex: 0, deltaMin: 1 };
    await Promise.all([executeCommand(command, commandId), executeCommand(command, commandId)]);
    expect((await readTournament(tournament)).levelStartedAt).toBe(
      tournament.levelStartedAt + 60_000,
    );
  });

  test('a knockout delivered again after its undo changes nothing', async () => {
    const { members, executeCommand, readRegistration } = await createRunningFixture();
    const commandId = await executeCommand(buildKnockout(members[1]));
    await executeCommand({
      type: 'undoKnockout',
      playerId: members[1].id,
      undoneEventId: commandId,
    });
    await executeCommand(buildKnockout(members[1]), commandId);
    expect((await readRegistration(members[1])).status).toBe('playing');
  });

  test('a finish delivered twice counts as one tournament played', async () => {
    const { club, members, executeCommand } = await createRunningFixture();
    const command = { type: 'finishTournament', rankedPlayerIds: members.map(({ id }) => id) };
    await executeCommand(command, await executeCommand(command));
    const readPlayedCounts = async () =>
      (await readDocument(`standings/${club.id}_all-time`))?.rows.map(
        ({ tournamentCount }) => tournamentCount,
      );
    await expect.poll(readPlayedCounts).toEqual([1, 1, 1, 1]);
  });

  test('two different knockouts at once both apply', async () => {
    const { members, executeCommand, readRegistration } = await createRunningFixture();
    const players = members.slice(0, 2);
    await Promise.all(players.map((player) => executeCommand(buildKnockout(player))));
    const registrations = await Promise.all(players.map(readRegistration));
    expect(registrations.map(({ finishPosition }) => finishPosition).sort()).toEqual([3, 4]);
  });

  test('two skips of the same level at once advance it once', async () => {
    const { tournament, executeCommand } = await createRunningFixture();
    const skip = { type: 'skipLevel', expectedLevelIndex: 0 };
    await Promise.allSettled([executeCommand(skip), executeCommand(skip)]);
    expect((await readTournament(tournament)).currentLevel).toBe(1);
  });

  test('a pause delivered again after the resume leaves the clock running', async () => {
    const { tournament, executeCommand } = await createRunningFixture();
    const commandId = await executeCommand({ type: 'pauseClock' });
    await executeCommand({ type: 'resumeClock' });
    await executeCommand({ type: 'pauseClock' }, commandId);
    expect((await readTournament(tournament)).state).toBe('running');
  });

  test('a second rebuy that arrives before the first is refused', async () => {
    const { members, executeCommand } = await createRunningFixture();
    const rebuy = { type: 'addRebuy', playerId: members[1].id, expectedBuyInCount: 2 };
    await expect(executeCommand(rebuy)).rejects.toThrow('stale-buy-ins');
  });

  test('a knockout that arrives after the finish leaves the results unchanged', async () => {
    const { members, tournament, executeCommand } = await createRunningFixture();
    const rankedPlayerIds = members.map(({ id }) => id);
    await executeCommand({ type: 'finishTournament', rankedPlayerIds });
    await expect(executeCommand(buildKnockout(members[0]))).rejects.toThrow('invalid-state');
    const { results } = await readTournament(tournament);
    expect(results.map(({ playerId }) => playerId)).toEqual(rankedPlayerIds);
  });

  test('an event can be undone only once', async () => {
    const { executeCommand } = await createRunningFixture();
    const undoneEventId = await executeCommand({ type: 'drawSeats' });
    const { undoCommand } = await readDocument(`tournamentEvents/${undoneEventId}`);
    await executeCommand({ ...undoCommand, undoneEventId });
    await expect(executeCommand({ ...undoCommand, undoneEventId })).rejects.toThrow(
      'already-undone',
    );
  });
});

describe("another club's ids", () => {
  test('its member cannot enter', async () => {
    const { executeCommand } = await createRunningFixture();
    const { organiser: nonMember } = await createClub({ memberCount: 1 });
    await expect(executeCommand({ type: 'addEntrant', playerId: nonMember.id })).rejects.toThrow(
      'unknown-player',
    );
  });

  test('its guest cannot enter', async () => {
    const { executeCommand } = await createRunningFixture();
    const guest = await storeDocument('guests', { id: generateId(), clubId: generateId() });
    await expect(executeCommand({ type: 'addEntrant', playerId: guest.id })).rejects.toThrow(
      'unknown-player',
    );
  });

  test('its event cannot be undone', async () => {
    const [fixture, otherFixture] = await Promise.all([
      createRunningFixture(),
      createRunningFixture(),
    ]);
    const undoneEventId = await otherFixture.executeCommand({ type: 'drawSeats' });
    await expect(fixture.executeCommand({ type: 'drawSeats', undoneEventId })).rejects.toThrow(
      'already-undone',
    );
  });

  test('its command id is not taken for a repeat', async () => {
    const [fixture, otherFixture] = await Promise.all([
      createRunningFixture(),
      createRunningFixture(),
    ]);
    const commandId = await otherFixture.executeCommand({ type: 'pauseClock' });
    await expect(fixture.executeCommand({ type: 'pauseClock' }, commandId)).rejects.toThrow(
      'invalid-input',
    );
  });

  test('its league cannot be chosen in a correction', async () => {
    const { members, executeCommand } = await createRunningFixture();
    const league = await storeDocument('leagues', { id: generateId(), clubId: generateId() });
    const rankedPlayerIds = members.map(({ id }) => id);
    await executeCommand({ type: 'finishTournament', rankedPlayerIds });
    await expect(
      executeCommand({ type: 'correctResults', rankedPlayerIds, leagueId: league.id }),
    ).rejects.toThrow('not-found');
  });
});

describe('guests', () => {
  test('a guest enters under the stored name, with no account', async () => {
    const { club, organiser, executeCommand, readRegistration } = await createRunningFixture();
    const guestId = generateId();
    const api = await createClient(organiser);
    await api.executeOperation(CREATE_GUEST, { clubId: club.id, guestId, displayName: 'Gus' });
    await executeCommand({ type: 'addEntrant', playerId: guestId, displayName: 'Other' });
    expect(await readRegistration({ id: guestId })).toMatchObject({
      displayName: 'Gus',
      userId: null,
      status: 'playing',
    });
  });

  test('a retried creation stores one guest', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const api = await createClient(organiser);
    const input = { clubId: club.id, guestId: generateId(), displayName: 'Gus' };
    await api.executeOperation(CREATE_GUEST, input);
    await api.executeOperation(CREATE_GUEST, input);
    expect(await findDocuments('guests', { clubId: club.id })).toHaveLength(1);
  });

  test("a guest cannot take the id of another club's guest", async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const guest = await storeDocument('guests', { id: generateId(), clubId: generateId() });
    const api = await createClient(organiser);
    const input = { clubId: club.id, guestId: guest.id, displayName: 'Gus' };
    await expect(api.executeOperation(CREATE_GUEST, input)).rejects.toThrow('not-found');
  });

  test("a guest cannot take a user's id", async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const api = await createClient(organiser);
    const input = { clubId: club.id, guestId: organiser.id, displayName: 'Gus' };
    await expect(api.executeOperation(CREATE_GUEST, input)).rejects.toThrow('invalid-input');
  });
});

test('a cancelled draft stays hidden from players', async () => {
  const { club, members, organiser } = await createClub();
  const tournament = await createTournament(club, { state: 'draft' });
  await sendCommand(tournament, organiser, { type: 'cancelTournament' });
  const api = await createClient(members[1]);
  await expect(
    api.fetchQuery(TOURNAMENT_QUERY, { tournamentId: tournament.id }),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
