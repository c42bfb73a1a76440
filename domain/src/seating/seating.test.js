import { describe, expect, test } from 'vitest';
import { buildRegistrations, buildTournament } from '../../testing/builders.js';
import { applyCommands, buildRunningTournament } from '../../testing/playTournament.js';
import { createRange, sumBy } from '../common/index.js';
import { listTables, suggestSeatMoves } from './index.js';

function listTableSizes({ tournament, registrations }) {
  return listTables(tournament, registrations).map(({ players }) => players.length);
}

function buildSeatedState(tableSizes) {
  const seats = tableSizes.flatMap((size, index) =>
    createRange(size, 1).map((seatNo) => ({ tableNo: index + 1, seatNo })),
  );
  return {
    tournament: buildTournament({ state: 'running', seatsPerTable: 8 }),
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
