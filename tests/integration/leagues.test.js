import { getClubDate } from '@feltnight/domain/leagues';
import { addCalendarDays, leagueSchema } from '@feltnight/domain/planning';
import { describe, expect, test } from 'vitest';
import { closeEndedLeagues } from '../../functions/src/leagues/index.js';
import { updateProfile } from '../support/chat.js';
import { executeOperationAs } from '../support/clubs.js';
import { createClub, createTournament, findDocuments, readDocument } from '../support/fixtures.js';
import { readStandings, storeLeague } from '../support/results.js';
import { database, services } from '../support/stack.js';
import {
  createFinishedTournament,
  createRunningTournament,
  readTournament,
  sendCommand,
} from '../support/tournaments.js';

/** Creates a league in which Maya has beaten Priya once. */
async function createPlayedLeague(overrides) {
  const { club, members, organiser } = await createClub();
  const league = await storeLeague(club, overrides);
  const options = { organiser, players: members, leagueId: league.id };
  const tournament = await createFinishedTournament(club, options);
  await expect.poll(async () => (await readStandings(club, league))?.tournamentCount).toBe(1);
  return {
    club,
    members,
    organiser,
    league,
    options,
    tournament,
    yesterday: addCalendarDays(getClubDate(club, Date.now()), -1),
    readLeague: () => readDocument(`leagues/${league.id}`),
    runOperation: (operation, input) =>
      executeOperationAs(organiser, operation, { clubId: club.id, leagueId: league.id, ...input }),
  };
}

describe('an open Edit league form', () => {
  function buildEdit(league, changes) {
    const openedValues = leagueSchema.cast(league, { stripUnknown: true });
    return { ...openedValues, ...changes, formHistory: { openedValues } };
  }

  test('does not recreate a deleted league', async () => {
    const { club, runOperation } = await createPlayedLeague();
    const league = await storeLeague(club);
    await runOperation('deleteLeague', { leagueId: league.id });
    const input = { ...buildEdit(league, { name: 'Cup' }), leagueId: league.id };
    await expect(runOperation('saveLeague', input)).rejects.toMatchObject({ code: 'not-found' });
  });

  test("keeps another organiser's change to another field", async () => {
    const { league, runOperation, readLeague } = await createPlayedLeague();
    await runOperation('saveLeague', buildEdit(league, { qualifierCount: 6 }));
    await runOperation('saveLeague', buildEdit(league, { name: 'Cup' }));
    expect(await readLeague()).toMatchObject({ name: 'Cup', qualifierCount: 6 });
  });
});

describe('closing a season', () => {
  const EXPECTED_COUNTS = { expectedFinishedCount: 1, expectedScheduledCount: 0 };

  test('tells the members who the champion is', async () => {
    const { club, members, runOperation } = await createPlayedLeague();
    await updateProfile(members[1], { pushTokens: ['priya'] });
    await runOperation('closeLeague', EXPECTED_COUNTS);
    await expect
      .poll(() => findDocuments('pushMessages', { 'data.clubId': club.id }))
      .toMatchObject([{ token: 'priya', title: 'Maya is the Winter League champion' }]);
  });

  test('adds the title to the all-time table', async () => {
    const { club, organiser, runOperation } = await createPlayedLeague();
    await runOperation('closeLeague', EXPECTED_COUNTS);
    await expect
      .poll(async () => (await readStandings(club)).titles)
      .toMatchObject([{ playerId: organiser.id, leagueName: 'Winter League' }]);
  });

  test('takes its scheduled tournaments out of the league, also when it is repeated', async () => {
    const { club, league, runOperation } = await createPlayedLeague();
    const tournament = await createTournament(club, { leagueId: league.id });
    await runOperation('closeLeague', { ...EXPECTED_COUNTS, expectedScheduledCount: 1 });
    await runOperation('closeLeague', { ...EXPECTED_COUNTS, expectedScheduledCount: 1 });
    expect(await readTournament(tournament)).toMatchObject({ state: 'scheduled', leagueId: null });
  });

  test('is refused when a tournament was scheduled after the dialog showed none', async () => {
    const { club, league, runOperation } = await createPlayedLeague();
    await createTournament(club, { leagueId: league.id });
    await expect(runOperation('closeLeague', EXPECTED_COUNTS)).rejects.toMatchObject({
      code: 'stale-league',
    });
  });

  test('is refused while a tournament is being played', async () => {
    const { club, options, runOperation } = await createPlayedLeague();
    await createRunningTournament(club, options);
    await expect(runOperation('closeLeague', EXPECTED_COUNTS)).rejects.toMatchObject({
      code: 'league-in-progress',
    });
  });

  test('is undone by reopening', async () => {
    const { runOperation, readLeague } = await createPlayedLeague();
    await runOperation('closeLeague', EXPECTED_COUNTS);
    await runOperation('reopenLeague');
    expect((await readLeague()).closedAt).toBeNull();
  });

  test('survives a rename of the league', async () => {
    const { league, runOperation, readLeague } = await createPlayedLeague();
    await runOperation('closeLeague', EXPECTED_COUNTS);
    await runOperation('saveLeague', { ...league, name: 'Cup' });
    expect((await readLeague()).closedAt).toEqual(expect.any(Number));
  });
});

describe("a league's own points system", () => {
  const pointsSystem = { type: 'custom', expression: '100 / position', participationPoints: 0 };
  const listPoints = async (...scope) =>
    (await readStandings(...scope)).rows.map((row) => row.points);

  async function recalculatePlayedLeague() {
    const fixture = await createPlayedLeague();
    await fixture.runOperation('saveLeague', { ...fixture.league, pointsSystem });
    await fixture.runOperation('recalculateLeague', { recalculationId: 'first', pointsSystem });
    await expect.poll(() => listPoints(fixture.club, fixture.league)).toEqual([100, 50]);
    return fixture;
  }

  test("scores its tournaments instead of the club's", async () => {
    const { club, league } = await createPlayedLeague({ pointsSystem });
    expect(await listPoints(club, league)).toEqual([100, 50]);
  });

  test('refuses the start of a tournament for which it fails', async () => {
    const { club, options } = await createPlayedLeague({
      pointsSystem: { ...pointsSystem, expression: '100 / buyIn' },
    });
    await expect(
      createRunningTournament(club, { ...options, buyInAmount: 0 }),
    ).rejects.toMatchObject({
      code: 'formula-failed',
    });
  });

  test("reaches each player's own results when the league is recalculated", async () => {
    const { tournament, organiser } = await recalculatePlayedLeague();
    expect(await readDocument(`registrations/${tournament.id}_${organiser.id}`)).toMatchObject({
      points: 100,
    });
  });

  test("refuses a recalculation when it fails for a player's own rebuy count", async () => {
    const { league, tournament, runOperation } = await createPlayedLeague();
    const results = tournament.results.map((result) => ({ ...result, buyIns: 2 }));
    await database.doc(`tournaments/${tournament.id}`).update({ results });
    const failingSystem = { ...pointsSystem, expression: '10 / (1 - rebuys)' };
    await runOperation('saveLeague', { ...league, pointsSystem: failingSystem });
    const input = { recalculationId: 'first', pointsSystem: failingSystem };
    await expect(runOperation('recalculateLeague', input)).rejects.toMatchObject({
      code: 'formula-failed',
    });
  });

  test('leaves imported points as given', async () => {
    const { league, tournament, runOperation } = await createPlayedLeague();
    await database.doc(`tournaments/${tournament.id}`).update({ pointsSystem: null });
    await runOperation('saveLeague', { ...league, pointsSystem });
    await runOperation('recalculateLeague', { recalculationId: 'first', pointsSystem });
    expect((await readTournament(tournament)).results).toEqual(tournament.results);
  });

  test('is not applied when the preview used another system', async () => {
    const { runOperation } = await createPlayedLeague();
    await expect(
      runOperation('recalculateLeague', { recalculationId: 'first', pointsSystem }),
    ).rejects.toMatchObject({ code: 'stale-points-system' });
  });

  test('is undone after a repeated request', async () => {
    const { club, league, runOperation } = await recalculatePlayedLeague();
    await runOperation('recalculateLeague', { recalculationId: 'first', pointsSystem });
    await runOperation('undoRecalculation', { recalculationId: 'first' });
    await expect.poll(() => listPoints(club, league)).toEqual([11, 8]);
  });

  test('keeps a later adjustment when it is undone', async () => {
    const { club, league, tournament, organiser, runOperation } = await recalculatePlayedLeague();
    const adjustment = { playerId: organiser.id, points: 25, reason: 'High hand' };
    await sendCommand(tournament, organiser, { type: 'adjustPoints', ...adjustment });
    await runOperation('undoRecalculation', { recalculationId: 'first' });
    await expect.poll(() => listPoints(club, league)).toEqual([36, 8]);
  });
});

describe('a league whose end date has passed', () => {
  async function createEndedLeague() {
    const fixture = await createPlayedLeague();
    await database.doc(`leagues/${fixture.league.id}`).update({ endDate: fixture.yesterday });
    return fixture;
  }

  test('is closed by the hourly run', async () => {
    const { readLeague } = await createEndedLeague();
    await closeEndedLeagues(services, Date.now());
    expect((await readLeague()).closedAt).toEqual(expect.any(Number));
  });

  async function playPastEndDate() {
    const { club, members, organiser, league, options, yesterday, readLeague } =
      await createPlayedLeague();
    const tournament = await createRunningTournament(club, options);
    await database.doc(`leagues/${league.id}`).update({ endDate: yesterday });
    const rankedPlayerIds = members.map(({ id }) => id);
    const finishTournament = () =>
      sendCommand(tournament, organiser, { type: 'finishTournament', rankedPlayerIds });
    return { readLeague, finishTournament };
  }

  test('stays open while a tournament is being played', async () => {
    const { readLeague } = await playPastEndDate();
    await closeEndedLeagues(services, Date.now());
    expect((await readLeague()).closedAt).toBeUndefined();
  });

  test('is closed when its last tournament finishes', async () => {
    const { readLeague, finishTournament } = await playPastEndDate();
    await finishTournament();
    await expect.poll(async () => (await readLeague()).closedAt).toEqual(expect.any(Number));
  });

  test('reopens when it gets a later end date', async () => {
    const { league, runOperation, readLeague } = await createEndedLeague();
    await closeEndedLeagues(services, Date.now());
    await runOperation('saveLeague', { ...league, endDate: '2099-01-01' });
    expect((await readLeague()).closedAt).toBeUndefined();
  });
});
