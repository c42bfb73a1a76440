import { describe, expect, test } from 'vitest';
import { buildClub } from '../../../testing/builders.js';
import {
  applyCommands,
  buildRunningTournament,
  buildScheduledTournament,
  findPlayer,
} from '../../../testing/playTournament.js';
import { calculateAverageStack, summarizeEntries } from '../entries.js';

const { pointsSystem } = buildClub();
const buildKnockout = (number) => ({ type: 'recordKnockout', playerId: `player-${number}` });
const buildRebuy = (number) => ({
  type: 'addRebuy',
  playerId: `player-${number}`,
  expectedBuyInCount: 1,
});

function buildStart(numbers) {
  return {
    type: 'startTournament',
    pointsSystem,
    checkedInPlayerIds: numbers.map((number) => `player-${number}`),
  };
}

describe('24 registered, 2 absent, and three out', () => {
  const start = buildStart(Array.from({ length: 22 }, (_, index) => index + 1));
  const threeOut = applyCommands(buildScheduledTournament({ playerCount: 24 }), [
    start,
    ...[1, 2, 3].map(buildKnockout),
  ]);
  const lateEntry = { type: 'addEntrant', playerId: 'guest-1', displayName: 'Gus' };

  function summarizeState(state) {
    const { remainingCount, entrantCount, averageStack } = summarizeEntries(
      state.tournament,
      state.registrations,
    );
    const positions = [1, 2, 3].map((number) => findPlayer(state, number).finishPosition);
    return [positions, `${remainingCount}/${entrantCount}`, averageStack];
  }

  test('withdraws the absent players', () => {
    expect([23, 24].map((number) => findPlayer(threeOut, number).status)).toEqual([
      'withdrawn',
      'withdrawn',
    ]);
  });

  test('numbers the knockouts from the entrant count', () => {
    expect(summarizeState(threeOut)).toEqual([[22, 21, 20], '19/22', 11_579]);
  });

  test('a late entry renumbers those already out', () => {
    expect(summarizeState(applyCommands(threeOut, [lateEntry]))).toEqual([
      [23, 22, 21],
      '20/23',
      11_500,
    ]);
  });

  test('a rebuy returns a player and adds no entrant', () => {
    expect(summarizeState(applyCommands(threeOut, [lateEntry, buildRebuy(2)]))).toEqual([
      [23, null, 22],
      '21/23',
      11_429,
    ]);
  });

  test('"Didn\'t play" removes an entrant and renumbers', () => {
    const next = applyCommands(threeOut, [{ type: 'removeEntrant', playerId: 'player-9' }]);
    expect(summarizeState(next)).toEqual([[21, 20, 19], '18/21', 11_667]);
  });
});

test('the average stack rounds to the nearest chip', () => {
  const { tournament, registrations } = applyCommands(
    buildRunningTournament({ startingStack: 1500 }),
    [buildKnockout(1)],
  );
  expect(calculateAverageStack(tournament, registrations)).toBe(1688);
});

test('starting keeps a seat draw made before it', () => {
  const drawn = applyCommands(buildScheduledTournament({ playerCount: 3 }), [
    { type: 'drawSeats' },
  ]);
  const listSeats = ({ registrations }) => registrations.map(({ seatNo }) => seatNo);
  expect(listSeats(applyCommands(drawn, [buildStart([1, 2, 3])]))).toEqual(listSeats(drawn));
});

test('moving a player to a taken seat swaps the two', () => {
  const state = buildRunningTournament();
  const { tableNo, seatNo } = findPlayer(state, 2);
  const next = applyCommands(state, [
    { type: 'movePlayers', moves: [{ playerId: 'player-1', tableNo, seatNo }] },
  ]);
  expect([findPlayer(next, 1).seatNo, findPlayer(next, 2).seatNo]).toEqual([
    seatNo,
    findPlayer(state, 1).seatNo,
  ]);
});

test('a late entry opens a table when all are full', () => {
  const next = applyCommands(buildRunningTournament(), [
    { type: 'addEntrant', playerId: 'player-10', displayName: 'Elena' },
  ]);
  expect(findPlayer(next, 10).tableNo).toBe(2);
});

test('a knockout works while paused', () => {
  const next = applyCommands(buildRunningTournament(), [{ type: 'pauseClock' }, buildKnockout(4)]);
  expect(findPlayer(next, 4).finishPosition).toBe(9);
});

test.each([
  ['a start with one player', buildScheduledTournament(), [buildStart([1])], 'player-count'],
  [
    'a start with an unregistered player',
    buildScheduledTournament(),
    [buildStart([1, 99])],
    'not-registered',
  ],
  ['a knockout before the start', buildScheduledTournament(), [buildKnockout(1)], 'invalid-state'],
  [
    'a second knockout of one player',
    buildRunningTournament(),
    [buildKnockout(1), buildKnockout(1)],
    'already-out',
  ],
  ['a repeated rebuy', buildRunningTournament(), [buildRebuy(1), buildRebuy(1)], 'stale-buy-ins'],
  [
    'a rebuy when rebuyStack is 0',
    buildRunningTournament({ rebuyStack: 0 }),
    [buildRebuy(1)],
    'rebuys-disabled',
  ],
  [
    'a 201st entrant',
    buildRunningTournament({ playerCount: 200 }),
    [{ type: 'addEntrant', playerId: 'guest-1' }],
    'player-count',
  ],
  ['an unknown type', buildRunningTournament(), [{ type: 'toString' }], 'invalid-input'],
])('refuses %s', (_, state, commands, expectedCode) => {
  expect(() => applyCommands(state, commands)).toThrow(expectedCode);
});

test('the first seat draw can be undone', () => {
  const drawn = applyCommands(buildScheduledTournament(), [{ type: 'drawSeats' }]);
  const { registrations } = applyCommands(drawn, [drawn.event.undoCommand]);
  expect(registrations.filter(({ tableNo }) => tableNo)).toEqual([]);
});

test('"Didn\'t play" that leaves one player does not finish the tournament', () => {
  const { tournament } = applyCommands(buildRunningTournament({ playerCount: 3 }), [
    buildKnockout(1),
    { type: 'removeEntrant', playerId: 'player-2' },
  ]);
  expect(tournament.state).toBe('running');
});
