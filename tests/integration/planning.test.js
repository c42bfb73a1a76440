import { convertTournamentToForm } from '@feltnight/domain/planning';
import { buildLevel, buildTournament } from '@feltnight/domain/testing/builders.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTournament, findDocuments, generateId, readDocument } from '../support/fixtures.js';
import { createPlanningClub, createSeasonLeague, createStructure } from '../support/planning.js';
import { listRegisteredNames, buildWaitingList } from '../support/registration.js';
import { readTournament, sendCommand } from '../support/tournaments.js';

const OTHER_CLUB = { id: generateId() };
const NOT_FOUND = { code: 'not-found' };

let club, members, organiser, structure, runOperation;

beforeAll(async () => {
  ({ club, members, organiser, structure, runOperation } = await createPlanningClub({
    memberCount: 3,
  }));
});

/** Saves the form of `tournament` with `overrides`, and returns the stored tournament. */
async function saveTournament(overrides, tournament = buildTournament({ id: generateId() })) {
  const values = convertTournamentToForm(tournament, club.timeZone);
  const ids = { tournamentId: tournament.id, structureId: structure.id };
  await runOperation('saveTournament', { ...values, ...ids, ...overrides });
  return readTournament(tournament);
}

describe('blind structures', () => {
  test('stores levels with their indexes', async () => {
    const structureId = generateId();
    const levels = [buildLevel({ index: 7 }), buildLevel({ index: 7 })];
    await runOperation('saveBlindStructure', { structureId, name: 'Short', levels });
    const stored = await readDocument(`blindStructures/${structureId}`);
    expect(stored.levels.map(({ index }) => index)).toEqual([0, 1]);
  });

  test('deletes a structure, also when the request is repeated', async () => {
    const { id: structureId } = await createStructure(club);
    await runOperation('deleteBlindStructure', { structureId });
    await runOperation('deleteBlindStructure', { structureId });
    expect(await readDocument(`blindStructures/${structureId}`)).toBeNull();
  });

  test.each(['saveBlindStructure', 'deleteBlindStructure'])(
    "%s refuses another club's id",
    async (operation) => {
      const { id: structureId, name, levels } = await createStructure(OTHER_CLUB);
      await expect(runOperation(operation, { structureId, name, levels })).rejects.toMatchObject(
        NOT_FOUND,
      );
    },
  );
});

describe('leagues', () => {
  const values = { name: 'Spring', startDate: '2027-03-01', endDate: '2027-05-31' };

  test('stores a best-N league', async () => {
    const leagueId = generateId();
    await runOperation('saveLeague', { ...values, leagueId, countedResultCount: 8 });
    expect(await readDocument(`leagues/${leagueId}`)).toMatchObject({
      ...values,
      id: leagueId,
      clubId: club.id,
      countedResultCount: 8,
    });
  });

  test('requests a rebuild of the standings', async () => {
    const { resultsRevision } = await readDocument(`clubs/${club.id}`);
    await runOperation('saveLeague', { ...values, leagueId: generateId() });
    expect((await readDocument(`clubs/${club.id}`)).resultsRevision).toBe(resultsRevision + 1);
  });

  test('refuses the id of the all-time table', async () => {
    await expect(
      runOperation('saveLeague', { ...values, leagueId: 'all-time' }),
    ).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('refuses to delete a league that a tournament uses', async () => {
    const { id: leagueId } = await createSeasonLeague(club);
    await createTournament(club, { leagueId, state: 'draft' });
    await expect(runOperation('deleteLeague', { leagueId })).rejects.toMatchObject({
      code: 'league-in-use',
    });
  });

  test('deletes a league', async () => {
    const { id: leagueId } = await createSeasonLeague(club);
    await runOperation('deleteLeague', { leagueId });
    expect(await readDocument(`leagues/${leagueId}`)).toBeNull();
  });

  test('unlinks the cancelled tournaments of a deleted league', async () => {
    const { id: leagueId } = await createSeasonLeague(club);
    const tournament = await createTournament(club, { leagueId, state: 'cancelled' });
    await runOperation('deleteLeague', { leagueId });
    expect((await readTournament(tournament)).leagueId).toBeNull();
  });

  test.each(['saveLeague', 'deleteLeague'])("%s refuses another club's id", async (operation) => {
    const { id: leagueId } = await createSeasonLeague(OTHER_CLUB);
    await expect(runOperation(operation, { ...values, leagueId })).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('saveTournament', () => {
  test('creates a draft with the amount in minor units and the start in club time', async () => {
    expect(
      await saveTournament({ buyIn: '19,99', date: '2027-07-02', time: '19:30' }),
    ).toMatchObject({
      state: 'draft',
      buyInAmount: 1999,
      startsAt: Date.UTC(2027, 6, 2, 18, 30),
    });
  });

  test('publishes with a copy of the levels and an empty waiting list', async () => {
    expect(await saveTournament({ shouldPublish: true })).toMatchObject({
      state: 'scheduled',
      levels: structure.levels,
      waitingList: [],
      publishedBy: organiser.id,
    });
  });

  test('ignores a state sent by the client', async () => {
    expect((await saveTournament({ state: 'finished' })).state).toBe('draft');
  });

  test('keeps the registrations of a scheduled tournament', async () => {
    const tournament = await createTournament(club, { players: members });
    expect((await saveTournament({ title: 'Renamed' }, tournament)).state).toBe('scheduled');
    expect(await listRegisteredNames(tournament)).toHaveLength(3);
  });

  test('refuses a capacity below the registered count', async () => {
    const tournament = await createTournament(club, { players: members });
    await expect(saveTournament({ capacity: 2 }, tournament)).rejects.toMatchObject({
      code: 'capacity-below-registered',
    });
  });

  test('gives an added seat to the waiting list', async () => {
    const tournament = await createTournament(club, {
      capacity: 2,
      players: members.slice(0, 2),
      waitingList: buildWaitingList(members.slice(2)),
    });
    await saveTournament({ capacity: 3 }, tournament);
    expect(await listRegisteredNames(tournament)).toContain('Tom');
  });

  test('clears drawn seats when the table size changes', async () => {
    const tournament = await createTournament(club, { players: members });
    await sendCommand(tournament, organiser, { type: 'drawSeats' });
    await saveTournament({ seatsPerTable: 6 }, tournament);
    const registrations = await findDocuments('registrations', { tournamentId: tournament.id });
    expect(registrations.map(({ seatNo }) => seatNo)).toEqual([null, null, null]);
  });

  test('keeps the copied levels of a deleted structure', async () => {
    const tournament = await createTournament(club, { structureId: 'deleted' });
    expect((await saveTournament({ structureId: 'deleted' }, tournament)).levels).toEqual(
      tournament.levels,
    );
  });

  test.each(['paused', 'cancelled'])('refuses to change a %s tournament', async (state) => {
    const tournament = await createTournament(club, { state });
    await expect(saveTournament({}, tournament)).rejects.toMatchObject({ code: 'not-editable' });
  });

  test("refuses another club's league", async () => {
    const { id: leagueId } = await createSeasonLeague(OTHER_CLUB);
    await expect(saveTournament({ leagueId })).rejects.toMatchObject(NOT_FOUND);
  });

  test('refuses a closed league', async () => {
    const { id: leagueId } = await createSeasonLeague(club, { closedAt: Date.now() });
    await expect(saveTournament({ leagueId })).rejects.toMatchObject({ code: 'league-closed' });
  });

  test('edits a tournament that is already in a closed league', async () => {
    const { id: leagueId } = await createSeasonLeague(club, { closedAt: Date.now() });
    const draft = await createTournament(club, { leagueId, state: 'draft' });
    expect(await saveTournament({ title: 'Cup' }, draft)).toMatchObject({ title: 'Cup', leagueId });
  });

  test("refuses another club's structure", async () => {
    const { id: structureId } = await createStructure(OTHER_CLUB);
    await expect(saveTournament({ structureId })).rejects.toMatchObject(NOT_FOUND);
  });

  test("refuses another club's tournament", async () => {
    const tournament = await createTournament(OTHER_CLUB, { state: 'draft' });
    await expect(saveTournament({}, tournament)).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('drafts', () => {
  test("publishing copies the structure's current levels", async () => {
    const draft = await createTournament(club, { state: 'draft', structureId: structure.id });
    await runOperation('publishTournament', { tournamentId: draft.id });
    expect(await readTournament(draft)).toMatchObject({
      state: 'scheduled',
      levels: structure.levels,
    });
  });

  test('publishing again changes nothing', async () => {
    const tournament = await createTournament(club, { structureId: structure.id });
    await runOperation('publishTournament', { tournamentId: tournament.id });
    expect((await readTournament(tournament)).levels).toEqual(tournament.levels);
  });

  test('deletes a draft', async () => {
    const draft = await createTournament(club, { state: 'draft' });
    await runOperation('deleteDraftTournament', { tournamentId: draft.id });
    expect(await readTournament(draft)).toBeNull();
  });

  test('refuses to delete a published tournament', async () => {
    const { id: tournamentId } = await createTournament(club);
    await expect(runOperation('deleteDraftTournament', { tournamentId })).rejects.toMatchObject({
      code: 'not-a-draft',
    });
  });

  test.each(['publishTournament', 'deleteDraftTournament'])(
    "%s refuses another club's id",
    async (operation) => {
      const { id: tournamentId } = await createTournament(OTHER_CLUB, { state: 'draft' });
      await expect(runOperation(operation, { tournamentId })).rejects.toMatchObject(NOT_FOUND);
    },
  );
});
