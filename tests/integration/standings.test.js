import { LEAGUE_RESULTS_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { buildScoredTournament } from '@feltnight/domain/testing/buildResults.js';
import { describe, expect, test, vi } from 'vitest';
import { incrementResultsRevision } from '../../functions/src/common/index.js';
import { rebuildClubResults } from '../../functions/src/standings/index.js';
import { createClient } from '../support/clients.js';
import { createClub, generateId, readDocument, storeDocument } from '../support/fixtures.js';
import { listScores, readStandings, storeLeague } from '../support/results.js';
import { database, services } from '../support/stack.js';
import { createFinishedTournament, sendCommand } from '../support/tournaments.js';

// Leaves `resultsRevision` alone, so that only the test calls the handler.
function storeResults(club, playerNumbers, overrides) {
  const fields = { id: generateId(), clubId: club.id, ...overrides };
  return storeDocument('tournaments', buildScoredTournament(playerNumbers, fields));
}

describe('the resultsRevision trigger', () => {
  async function finishLeagueTournament() {
    const { club, members, organiser } = await createClub();
    const league = await storeLeague(club);
    const options = { organiser, players: members, leagueId: league.id };
    const tournament = await createFinishedTournament(club, options);
    await expect.poll(() => listScores(club, league)).toEqual(['Maya 11', 'Priya 8']);
    return { club, members, organiser, league, tournament };
  }

  test('follows a correction of the order and the league', async () => {
    const { club, members, organiser, league, tournament } = await finishLeagueTournament();
    await sendCommand(tournament, organiser, {
      type: 'correctResults',
      rankedPlayerIds: [members[1].id, members[0].id],
      leagueId: null,
    });
    await expect.poll(() => listScores(club)).toEqual(['Priya 11', 'Maya 8']);
    expect(await listScores(club, league)).toEqual([]);
  });

  test('removes the points of a reopened tournament', async () => {
    const { club, organiser, tournament } = await finishLeagueTournament();
    await sendCommand(tournament, organiser, { type: 'reopenTournament' });
    await expect.poll(() => listScores(club)).toEqual([]);
  });

  test("lets a player read the table and a league's results", async () => {
    const { club, members, league, tournament } = await finishLeagueTournament();
    const api = await createClient(members[1]);
    const params = { clubId: club.id, leagueId: league.id };
    expect(await api.fetchQuery(STANDINGS_QUERY, params)).toMatchObject({ tournamentCount: 1 });
    expect(await api.fetchQuery(LEAGUE_RESULTS_QUERY, params)).toMatchObject([
      { id: tournament.id },
    ]);
  });
});

describe('rebuildClubResults', () => {
  const createEmptyClub = async () => (await createClub({ memberCount: 0 })).club;

  test('counts each result once when delivered twice', async () => {
    const club = await createEmptyClub();
    await storeResults(club, [1, 2]);
    await rebuildClubResults(services, club.id);
    await rebuildClubResults(services, club.id);
    expect(await listScores(club)).toEqual(['Maya 11', 'Priya 8']);
  });

  test('builds the current table when delivered after later changes', async () => {
    const club = await createEmptyClub();
    await storeResults(club, [1, 2]);
    await storeResults(club, [2, 3], { weekIndex: 1 });
    await rebuildClubResults(services, club.id);
    expect(await listScores(club)).toEqual(['Priya 19', 'Maya 11', 'Tom 8']);
  });

  test("does not overwrite a newer revision's table when it commits last", async () => {
    const club = await createEmptyClub();
    await storeResults(club, [1, 2]);
    const expectedScores = ['Priya 19', 'Maya 11', 'Tom 8'];
    const transactionSpy = vi
      .spyOn(database, 'runTransaction')
      .mockImplementationOnce(async (updateFunction) => {
        transactionSpy.mockRestore();
        await storeResults(club, [2, 3], { weekIndex: 1 });
        await database.doc(`clubs/${club.id}`).update({ resultsRevision: 1 });
        await expect.poll(() => listScores(club)).toEqual(expectedScores);
        return database.runTransaction(updateFunction);
      });
    await rebuildClubResults(services, club.id);
    expect(await listScores(club)).toEqual(expectedScores);
  });

  test("counts only a league's own best results", async () => {
    const club = await createEmptyClub();
    const league = await storeLeague(club, { countedResultCount: 1 });
    await storeResults(club, [1, 2], { leagueId: league.id });
    await storeResults(club, [3, 2], { leagueId: league.id });
    await storeResults(club, [2, 4]);
    await rebuildClubResults(services, club.id);
    expect(await listScores(club, league)).toEqual(['Maya 11', 'Tom 11', 'Priya 8']);
  });

  test('ignores other clubs and unfinished tournaments', async () => {
    const club = await createEmptyClub();
    await storeResults(await createEmptyClub(), [1, 2]);
    await storeResults(club, [], { state: 'cancelled', results: null });
    await rebuildClubResults(services, club.id);
    expect(await readStandings(club)).toMatchObject({ tournamentCount: 0, rows: [] });
  });

  test('deletes the table of a deleted league', async () => {
    const club = await createEmptyClub();
    const league = await storeLeague(club);
    await storeResults(club, [1, 2], { leagueId: league.id });
    await rebuildClubResults(services, club.id);
    await database.doc(`leagues/${league.id}`).delete();
    await rebuildClubResults(services, club.id);
    expect(await readStandings(club, league)).toBeNull();
  });

  test("rebuilds the overview's totals too", async () => {
    const club = await createEmptyClub();
    await storeResults(club, [1, 2]);
    await rebuildClubResults(services, club.id);
    expect(await readDocument(`clubSummaries/${club.id}`)).toMatchObject({ tournamentCount: 1 });
  });

  describe('after a change that names its tournament', () => {
    async function changeOneOfTwoLeagues() {
      const club = await createEmptyClub();
      const leagues = [await storeLeague(club), await storeLeague(club)];
      const changed = await storeResults(club, [1, 2], { leagueId: leagues[0].id });
      const unchanged = await storeResults(club, [3, 4], { leagueId: leagues[1].id });
      await rebuildClubResults(services, club.id);

      async function commitChange(tournamentIds) {
        const batch = database.batch();
        const { results } = buildScoredTournament([2, 1]);
        batch.update(database.doc(`tournaments/${changed.id}`), { results });
        incrementResultsRevision(database, club.id, batch, tournamentIds);
        await batch.commit();
        await expect.poll(() => listScores(club, leagues[0])).toEqual(['Priya 11', 'Maya 8']);
      }
      return { club, leagues, changed, unchanged, commitChange };
    }

    test("leaves another league's table unwritten", async () => {
      const { club, leagues, changed, commitChange } = await changeOneOfTwoLeagues();
      const reference = database.doc(`standings/${club.id}_${leagues[1].id}`);
      await reference.update({ isUntouched: true });
      await commitChange([changed.id]);
      expect(await readStandings(club, leagues[1])).toMatchObject({ isUntouched: true });
    });

    test('does not read the other tournaments', async () => {
      const { club, leagues, changed, unchanged, commitChange } = await changeOneOfTwoLeagues();
      await database.doc(`tournaments/${unchanged.id}`).update({ results: [] });
      await commitChange([changed.id]);
      expect(await listScores(club, leagues[1])).toEqual(['Tom 11', 'Ines 8']);
    });

    test('reads every tournament when another change named none', async () => {
      const { club, leagues, changed, unchanged, commitChange } = await changeOneOfTwoLeagues();
      const batch = database.batch();
      batch.update(database.doc(`tournaments/${unchanged.id}`), { results: [] });
      incrementResultsRevision(database, club.id, batch);
      await batch.commit();
      await commitChange([changed.id]);
      await expect.poll(() => listScores(club, leagues[1])).toEqual([]);
    });

    test('finds a tournament that no change named', async () => {
      const { club, changed, commitChange } = await changeOneOfTwoLeagues();
      await storeResults(club, [5, 1]);
      await commitChange([changed.id]);
      expect(await readStandings(club)).toMatchObject({ tournamentCount: 3 });
    });
  });

  test('writes nothing for a club that does not exist', async () => {
    const club = { id: generateId() };
    await rebuildClubResults(services, club.id);
    expect(await readStandings(club)).toBeNull();
  });
});
