import { describe, expect, test } from 'vitest';
import { buildRegistrations, buildTournament } from '../../testing/builders.js';
import { applyCommands, buildRunningTournament } from '../../testing/playTournament.js';
import { createRange, sumBy } from '../common/index.js';
import { listTables, suggestSeatMoves } from './index.js';

function listTableSizes({ tournament, registrations }) {
  return listTables(tournament, registrations).map(({ players }) => players.length);
}

function buildSeatedState(tableSizes, overrides) {
  const seats = tableSizes.flatMap((size, index) =>
    createRange(size, 1).map((seatNo) => ({ tableNo: index + 1, seatNo })),
  );
  return {
    tournament: buildTournament({ state: 'running', seatsPerTable: 8, ...overrides }),
    registrations: buildRegistrations(sumBy(tableSizes, Number)).map((registration, index) => ({
      ...registration,
      ...seats[index],
      status: 'playing',
    })),
  };
}

function suggestMoves({ tournament, registrations }, options) {
  return suggestSeatMoves(tournament, registrations, options);
}

test.each([
  [9, [5, 4]],
  [17, [6, 6, 5]],
  [25, [7, 6, 6, 6]],
])('draws %d players on 8 seats as %j', (playerCount, expectedSizes) => {
  expect(listTableSizes(buildRunningTournament({ playerCount, seatsPerTable: 8 }))).toEqual(
    expectedSizes,
  );
});

describe('suggestSeatMoves', () => {
  test('suggests nothing when tables differ by one', () => {
    expect(suggestMoves(buildSeatedState([8, 8, 7]))).toBeNull();
  });

  test.each([
    [[8, 8, 6], 'balance', 1, [8, 7, 7]],
    [[8, 8, 1], 'balance', 4, [6, 6, 5]],
    [[6, 5, 5], 'breakTable', 5, [8, 8]],
  ])('turns %j by a %s of %d moves into %j', (tableSizes, type, moveCount, expectedSizes) => {
    const state = buildSeatedState(tableSizes);
    const suggestion = suggestMoves(state);
    const next = applyCommands(state, [{ type: 'movePlayers', moves: suggestion.moves }]);
    expect([
      suggestion.type,
      suggestion.moves.length,
      listTableSizes(next).sort().reverse(),
    ]).toEqual([type, moveCount, expectedSizes]);
  });

  test('moves the player that the organiser chose', () => {
    const { moves } = suggestMoves(buildSeatedState([8, 6]), { movingPlayerId: 'player-3' });
    expect(moves).toMatchObject([
      { playerId: 'player-3', fromTableNo: 1, fromSeatNo: 3, tableNo: 2 },
    ]);
  });

  test('does not depend on the order of the registrations', () => {
    const state = buildSeatedState([6, 5, 5]);
    const reversed = { ...state, registrations: [...state.registrations].reverse() };
    expect(suggestMoves(reversed)).toEqual(suggestMoves(state));
  });
});

describe('the final table', () => {
  const rules = { finalTableSeatCount: 10 };

  test('table 1 breaks last, even when it is the shortest', () => {
    expect(suggestMoves(buildSeatedState([3, 5]))).toMatchObject({
      type: 'breakTable',
      tableNo: 2,
    });
  });

  test('forms with 10 players although the other tables have 8 seats', () => {
    const state = buildSeatedState([5, 5], rules);
    const next = applyCommands(state, [{ type: 'movePlayers', moves: suggestMoves(state).moves }]);
    expect(listTableSizes(next)).toEqual([10]);
  });

  test('does not form with 11 players', () => {
    expect(suggestMoves(buildSeatedState([6, 5], rules))).toBeNull();
  });

  test('has its extra seats only once everyone fits', () => {
    const countSeats = ({ tournament, registrations }) =>
      listTables(tournament, registrations).map(({ seats }) => seats.length);
    expect(
      [
        [6, 5],
        [5, 5],
      ].map((sizes) => countSeats(buildSeatedState(sizes, rules))),
    ).toEqual([
      [8, 8],
      [10, 8],
    ]);
  });

  test('is redrawn as one table', () => {
    const next = applyCommands(buildSeatedState([5, 5], rules), [{ type: 'drawSeats' }]);
    expect(listTableSizes(next)).toEqual([10]);
  });

  test('seats a late entry in its last seat', () => {
    const lateEntry = { type: 'addEntrant', playerId: 'guest-1', displayName: 'Gus' };
    expect(listTableSizes(applyCommands(buildSeatedState([9], rules), [lateEntry]))).toEqual([10]);
  });

  test('lends no extra seat to another table', () => {
    const moves = [{ playerId: 'player-1', tableNo: 2, seatNo: 9 }];
    expect(() =>
      applyCommands(buildSeatedState([5, 5], rules), [{ type: 'movePlayers', moves }]),
    ).toThrow('unknown-seat');
  });
});
