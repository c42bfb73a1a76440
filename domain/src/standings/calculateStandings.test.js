import { describe, expect, it } from 'vitest';
import { buildScoredTournament } from '../../testing/buildResults.js';
import { calculatePoints } from '../points/index.js';
import {
  buildStandingsTable,
  calculateStandings,
  listPlayerResults,
  listPlayerRounds,
} from './index.js';

const TABLE = { type: 'table', table: [10, 7, 5], participationPoints: 1 };
const FORMULA = { type: 'formula', participationPoints: 0 };

function buildTournaments(positionsByPlayerId, pointsSystem = TABLE) {
  return Object.entries(positionsByPlayerId).flatMap(([playerId, positions]) =>
    positions.map((finishPosition) => {
      const points = calculatePoints(pointsSystem, { finishPosition, entrantCount: 24 });
      return { results: [{ playerId, displayName: playerId, finishPosition, points, buyIns: 1 }] };
    }),
  );
}

const listRanks = (rows) => rows.map(({ playerId, rank, points }) => [playerId, rank, points]);

describe('calculateStandings', () => {
  it('returns no rows without tournaments', () => {
    expect(calculateStandings([])).toEqual([]);
  });

  it("sums each player's results", () => {
    expect(calculateStandings(buildTournaments({ A: [3, 1, 4] }))).toMatchObject([
      { playerId: 'A', rank: 1, points: 18, winCount: 1, bestFinish: 1, tournamentCount: 3 },
    ]);
  });

  it('breaks ties by wins, then by best finish, and then shares the rank', () => {
    const positions = { D: [2, 2, 5, 6], C: [3, 3, 3], B: [2, 2, 4, 5], A: [1, 3, 4] };
    expect(listRanks(calculateStandings(buildTournaments(positions)))).toEqual([
      ['A', 1, 18],
      ['B', 2, 18],
      ['D', 2, 18],
      ['C', 4, 18],
    ]);
  });

  it('ranks more wins higher when points and best finish are equal', () => {
    const tournaments = buildTournaments({ A: [1, 2, 4, 4, 4], B: [1, 1] });
    expect(listRanks(calculateStandings(tournaments))).toEqual([
      ['B', 1, 22],
      ['A', 2, 22],
    ]);
  });

  it('treats formula totals as equal despite floating-point addition', () => {
    const tournaments = buildTournaments({ A: [6, 12], B: [5, 16] }, FORMULA);
    expect(listRanks(calculateStandings(tournaments))).toEqual([
      ['B', 1, 34.1],
      ['A', 2, 34.1],
    ]);
  });

  it('gives a win to each player tied for 1st', () => {
    const results = buildTournaments({ A: [1], B: [1], C: [7] }).flatMap(({ results }) => results);
    expect(calculateStandings([{ results }])).toMatchObject([
      { rank: 1, winCount: 1 },
      { rank: 1, winCount: 1 },
      { rank: 3, bestFinish: 7 },
    ]);
  });

  it('keeps namesakes in separate rows', () => {
    const tournament = buildScoredTournament([1, 2]);
    const results = tournament.results.map((result) => ({ ...result, displayName: 'Sam' }));
    expect(calculateStandings([{ results }])).toHaveLength(2);
  });

  it('sums only the best countedResultCount results', () => {
    const tournaments = buildTournaments({ A: [3, 3, 3, 3], B: [4, 1, 2], C: [1] });
    expect(listRanks(calculateStandings(tournaments, { countedResultCount: 2 }))).toEqual([
      ['B', 1, 19],
      ['A', 2, 12],
      ['C', 3, 11],
    ]);
  });

  it('counts dropped results as played', () => {
    const rows = calculateStandings(buildTournaments({ A: [1, 2, 3] }), { countedResultCount: 1 });
    expect(rows).toMatchObject([{ tournamentCount: 3, droppedCount: 2 }]);
  });
});

describe('buildStandingsTable', () => {
  const first = buildScoredTournament([1, 2, 3]);
  const second = buildScoredTournament([3, 4, 2, 1], { weekIndex: 1 });

  it('compares with the ranks before the tournament that started last', () => {
    expect(buildStandingsTable([second, first])).toMatchObject({
      tournamentCount: 2,
      lastTournamentId: second.id,
      rows: [
        { displayName: 'Tom', rank: 1, previousRank: 3 },
        { displayName: 'Priya', rank: 2, previousRank: 2 },
        { displayName: 'Maya', rank: 3, previousRank: 1 },
        { displayName: 'Ines', rank: 4, previousRank: null },
      ],
    });
  });

  it('gives the same table for any order of tournaments with equal times', () => {
    const simultaneous = { ...second, startsAt: first.startsAt, finishedAt: first.finishedAt };
    expect(buildStandingsTable([simultaneous, first])).toEqual(
      buildStandingsTable([first, simultaneous]),
    );
  });

  it("lists a player's finish and rank for each round of a league", () => {
    const table = buildStandingsTable([second, first], {});
    expect(listPlayerRounds(table, 3)).toMatchObject([
      { tournamentId: first.id, roundNumber: 1, rank: null, finishPosition: null, points: null },
      { tournamentId: second.id, roundNumber: 2, rank: 4, finishPosition: 2, points: 8 },
    ]);
  });

  it('keeps the latest 52 rounds of a longer league', () => {
    const tournaments = Array.from({ length: 60 }, (_, weekIndex) =>
      buildScoredTournament([1, 2], { weekIndex }),
    );
    const rounds = listPlayerRounds(buildStandingsTable(tournaments, {}), 0);
    expect([rounds[0].roundNumber, rounds.length]).toEqual([9, 52]);
  });

  it('returns an empty table without tournaments', () => {
    expect(buildStandingsTable([])).toEqual({
      tournamentCount: 0,
      lastTournamentId: null,
      rows: [],
      rounds: [],
    });
  });

  it('stays far below 1 MiB for 1,000 players with the longest ids and names', () => {
    const results = Array.from({ length: 1000 }, (_, index) => ({
      playerId: String(index).padStart(128, '0'),
      displayName: '名'.repeat(30),
      finishPosition: index + 1,
      points: 1234.56,
    }));
    const tournaments = Array.from({ length: 20 }, () => ({ ...first, results }));
    const table = buildStandingsTable(tournaments, { countedResultCount: 1 });
    expect(Buffer.byteLength(JSON.stringify(table))).toBeLessThan(512 * 1024);
  });
});

describe('listPlayerResults', () => {
  const tournaments = [
    [2, 3, 4, 5, 1],
    [1, 2],
    [2, 3],
    [2, 3, 4, 1],
  ].map((order, weekIndex) => buildScoredTournament(order, { weekIndex }));

  it("lists the player's results newest first", () => {
    const results = listPlayerResults(tournaments, 'player-1');
    expect(results.map(({ finishPosition }) => finishPosition)).toEqual([4, 1, 5]);
  });

  it('drops the worse finish when points are equal', () => {
    const results = listPlayerResults(tournaments, 'player-1', { countedResultCount: 2 });
    expect(results.filter(({ isDropped }) => isDropped)).toMatchObject([{ finishPosition: 5 }]);
  });
});

it('keeps the best 3,000 rows of a table, so that it fits one document', () => {
  const results = Array.from({ length: 3001 }, (_, index) => ({
    playerId: `player-${index}`,
    displayName: 'Guest',
    finishPosition: index + 1,
    points: 0,
  }));
  expect(buildStandingsTable([{ id: 'tournament', results }]).rows.at(-1).rank).toBe(3000);
});
