import { describe, expect, it } from 'vitest';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '../../testing/buildResults.js';
import {
  applyCommands,
  buildKnockouts,
  buildRunningTournament,
} from '../../testing/playTournament.js';
import { calculateLiveStandings, calculatePlayerOutlook } from './index.js';

// Before the tournament: Priya 19, Maya 17, Tom 14, and Ines and Jonas 1 each.
const HISTORY = [
  [1, 2, 3, 4],
  [2, 3, 1, 5],
].map((order, weekIndex) => buildScoredTournament(order, { weekIndex }));

/** Maya, Priya, Tom and Ines play for 11, 8, 6 and 1. `outNumbers` have gone out in that order. */
function buildLive(outNumbers, { rules, ...overrides } = {}) {
  const league = buildOpenLeague(rules);
  const fields = { id: 'tonight', playerCount: 4, capacity: 4, rebuyStack: 0, ...overrides };
  const knockouts = buildKnockouts(outNumbers.map((number) => `player-${number}`));
  const state = applyCommands(buildRunningTournament(fields), knockouts);
  return { ...state, league, standings: buildStandings(HISTORY, league) };
}

const listScores = (live) =>
  calculateLiveStandings(live).rows.map((row) => `${row.displayName} ${row.points}`);

describe('calculateLiveStandings', () => {
  it('gives the players still in the points of the next position', () => {
    expect(listScores(buildLive([2])).slice(0, 3)).toEqual(['Maya 23', 'Priya 20', 'Tom 20']);
  });

  it('says what the next player out gets', () => {
    expect(calculateLiveStandings(buildLive([2], { pointsMultiplier: 2 }))).toMatchObject({
      nextPosition: 3,
      nextOutPoints: 12,
      isMinimum: true,
    });
  });

  it("lets tonight replace a player's lowest counted result only when it is better", () => {
    const live = buildLive([4, 3], { rules: { countedResultCount: 2 } });
    expect(listScores(live).slice(0, 3)).toEqual(['Maya 19', 'Priya 19', 'Tom 14']);
  });

  it('does not count a tournament twice once the table holds it', () => {
    const live = buildLive([], { id: HISTORY[0].id });
    expect(listScores(live)[0]).toBe('Priya 19');
  });

  it('overstates no gain from a best-N table of release 1.0.0', () => {
    const live = buildLive([4, 3], { rules: { countedResultCount: 2 } });
    live.standings.rows.forEach((row) => delete row.lowestCountedPoints);
    expect(listScores(live).slice(0, 2)).toEqual(['Priya 19', 'Maya 17']);
  });

  it('holds tonight alone outside a league', () => {
    expect(listScores({ ...buildLive([2]), league: null, standings: null }).at(-1)).toBe('Priya 1');
  });
});

describe('calculatePlayerOutlook', () => {
  const findRival = (...options) => calculatePlayerOutlook(buildLive(...options), 'player-3').rival;

  it('says what going out now would give', () => {
    expect(calculatePlayerOutlook(buildLive([2]), 'player-3').outNow).toEqual({
      finishPosition: 3,
      tournamentPoints: 6,
      points: 20,
      rank: 3,
    });
  });

  it('names the finish that passes a rival who is out', () => {
    expect(findRival([2])).toMatchObject({ displayName: 'Priya', finishPosition: 2 });
  });

  it('names no finish while that rival may rebuy', () => {
    expect(findRival([2], { rebuyStack: 1000 })).toBeNull();
  });

  it('names a win when the rival could only come second behind it', () => {
    expect(findRival([4], { pointsMultiplier: 2 })).toMatchObject({
      displayName: 'Maya',
      finishPosition: 1,
    });
  });

  it('names no finish when knockouts could keep the rival ahead', () => {
    const pointsSystem = { type: 'table', table: [10, 7, 5], knockoutPoints: 2 };
    expect(
      findRival([4], { pointsMultiplier: 2, pointsSystem, isKnockoutCreditEnabled: true }),
    ).toBeNull();
  });

  it('is null for a player who is not an entrant', () => {
    expect(calculatePlayerOutlook(buildLive([]), 'player-5')).toBeNull();
  });
});
