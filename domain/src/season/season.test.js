import { describe, expect, it } from 'vitest';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '../../testing/buildResults.js';
import { createRange } from '../common/index.js';
import { describeMovement } from '../standings/index.js';
import {
  buildRace,
  calculateHeadToHead,
  describeOwnMovement,
  describeSeasonPosition,
  describeSeasonProgress,
  listGridCells,
  listRanksAfter,
} from './index.js';

function buildSeason(orders, league = buildOpenLeague()) {
  return buildStandings(
    orders.map((order, weekIndex) => buildScoredTournament(order, { weekIndex })),
    league,
  );
}

// Positions earn 11, 8, 6 and 4 points.
const ORDERS = [
  [1, 2, 3],
  [3, 2],
  [3, 1, 2, 4],
];
const season = buildSeason(ORDERS);
const listMovements = (standings, tournamentId) =>
  listRanksAfter(standings, tournamentId).map(
    (row) => `${row.displayName}: ${describeMovement(row)}`,
  );

describe('listRanksAfter', () => {
  it('gives the movement of an earlier tournament', () => {
    expect(listMovements(season, 'tournament-2')).toEqual([
      'Tom: up to 1st',
      'Priya: still 2nd',
      'Maya: down to 3rd',
    ]);
  });

  it('gives the last tournament of a table without rounds', () => {
    expect(listRanksAfter({ ...season, rounds: undefined }, 'tournament-3')).toHaveLength(4);
  });

  it('is empty for an earlier tournament of a table without rounds', () => {
    expect(listRanksAfter({ ...season, rounds: undefined }, 'tournament-2')).toEqual([]);
  });

  it('is empty for a tournament that the table does not count yet', () => {
    expect(listRanksAfter(season, 'tournament-4')).toEqual([]);
  });
});

describe('describeOwnMovement', () => {
  it.each([
    ['tournament-3', 'Still 3rd, 9.0 behind the lead'],
    ['tournament-2', 'Down to 3rd in league'],
    ['tournament-4', null],
  ])('describes %s as %s', (tournamentId, expected) => {
    expect(describeOwnMovement(season, { tournamentId, playerId: 'player-1' })).toBe(expected);
  });
});

describe('buildRace', () => {
  const listLanes = ({ points }) => points.map(({ lane }) => lane);

  it("starts a line at the player's first result", () => {
    const { lines } = buildRace(season, { leaderCount: 5 });
    expect(lines.map(listLanes)).toEqual([[2, 0, 0], [1, 1, 1], [0, 2, 2], [3]]);
  });

  describe('with a focused player ranked 188th of 200', () => {
    const standings = buildSeason([createRange(200, 1)]);
    const race = buildRace(standings, { leaderCount: 5, focusPlayerId: 'player-188' });

    it('needs only three more lanes', () => {
      expect(race.lines.at(-1)).toMatchObject({ rank: 188, isFocused: true, labelLane: 7 });
    });

    it("labels the leading ranks and that player's", () => {
      expect(race.rankTicks.map(({ rank }) => rank)).toEqual([1, 2, 3, 4, 5, 6, 188]);
    });
  });

  it('gives tied players separate labels', () => {
    const { lines } = buildRace(
      buildSeason([
        [1, 2],
        [2, 1],
      ]),
      { leaderCount: 5 },
    );
    expect(lines.map(({ rank, labelLane }) => [rank, labelLane])).toEqual([
      [1, 0],
      [1, 1],
    ]);
  });
});

describe('listGridCells', () => {
  it('has an empty cell for a missed tournament', () => {
    expect(listGridCells(season, 2, null).map((cell) => cell.finishPosition)).toEqual([1, null, 2]);
  });

  it('marks the results that do not count', () => {
    const league = buildOpenLeague({ countedResultCount: 2 });
    const cells = listGridCells(buildSeason(ORDERS, league), 0, league);
    expect(cells.map(({ isDropped }) => isDropped)).toEqual([true, false, false]);
  });

  it('covers the last 12 tournaments of the all-time table', () => {
    const standings = buildSeason(
      createRange(15).map(() => [1, 2]),
      null,
    );
    expect(listGridCells(standings, 0, null).map((cell) => cell.roundNumber)).toEqual(
      createRange(12, 4),
    );
  });
});

describe('calculateHeadToHead', () => {
  const buildFinish = (playerId, tournamentId, finishPosition, fields) => ({
    playerId,
    tournamentId,
    finishPosition,
    status: 'eliminated',
    buyIns: 1,
    ...fields,
  });

  it('counts shared tournaments only, and a tie for neither', () => {
    const own = [buildFinish('a', 't1', 1), buildFinish('a', 't2', 3), buildFinish('a', 't3', 1)];
    const other = [buildFinish('b', 't1', 2), buildFinish('b', 't2', 3), buildFinish('b', 't4', 1)];
    expect(calculateHeadToHead(own, other)).toMatchObject({
      tournamentCount: 2,
      own: { higherFinishCount: 1 },
      other: { higherFinishCount: 0 },
    });
  });

  it('counts a knockout before a rebuy', () => {
    const knockouts = [{ eliminatorIds: ['a'] }, { eliminatorIds: ['a', 'c'] }];
    const own = [buildFinish('a', 't1', 2, { eliminatorIds: ['c'] })];
    expect(calculateHeadToHead(own, [buildFinish('b', 't1', 3, { knockouts })])).toMatchObject({
      own: { knockoutCount: 2 },
      other: { knockoutCount: 0 },
    });
  });
});

describe('describeSeasonPosition', () => {
  it.each([
    [{}, 1, '2nd · 6.0 behind the lead'],
    [{ qualifierCount: 2 }, 0, '1st · 9.0 points clear of the line for the final'],
    [{ qualifierCount: 2 }, 2, '3rd · 3.0 points short of the line for the final'],
    [{ qualifierCount: 6 }, 3, '4th · inside the line for the final'],
    [{ qualifierCount: 2, minTournamentCount: 2 }, 3, '4th · needs 1 more night'],
  ])('under %j describes row %i as "%s"', (rules, rowIndex, expected) => {
    const { rows } = buildSeason(ORDERS, buildOpenLeague(rules));
    expect(describeSeasonPosition(rows[rowIndex], rows)).toBe(expected);
  });
});

it.each([
  [12, 'Night 3 of 12'],
  [undefined, 'Night 3'],
])('describes the progress with a plannedCount of %s', (plannedCount, expected) => {
  expect(describeSeasonProgress(season, plannedCount)).toBe(expected);
});
