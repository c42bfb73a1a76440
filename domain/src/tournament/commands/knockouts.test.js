import { describe, expect, test } from 'vitest';
import {
  applyCommands,
  buildPlayerCommand,
  buildPlayerIds,
  buildRunningTournament,
  findPlayer,
  listScores,
} from '../../../testing/playTournament.js';
import { listWinners } from '../ranking.js';
import { describeEvent } from './index.js';

const running = buildRunningTournament({ playerCount: 5 });
const buildKnockout = (number, fields) => buildPlayerCommand('recordKnockout', number, fields);
const buildCredit = (...numbers) => ({ eliminatorIds: buildPlayerIds(...numbers) });
const listValues = (state, field) =>
  [1, 2, 3, 4, 5].map((number) => findPlayer(state, number)[field] ?? 0);
const buildFinish = (numbers, tiedNumbers = []) => ({
  type: 'finishTournament',
  rankedPlayerIds: buildPlayerIds(...numbers),
  tiedPlayerIds: buildPlayerIds(...tiedNumbers),
});

describe('credit', () => {
  const credited = applyCommands(running, [buildKnockout(5, buildCredit(1, 2))]);

  test('a shared knockout is split', () => {
    expect(listValues(credited, 'knockoutCount')).toEqual([0.5, 0.5, 0, 0, 0]);
  });

  test('three thirds are exactly one knockout', () => {
    const commands = [1, 2, 3].map((expectedBuyInCount) =>
      buildPlayerCommand('recordKnockoutAndRebuy', 5, {
        expectedBuyInCount,
        ...buildCredit(1, 2, 3),
      }),
    );
    expect(listValues(applyCommands(running, commands), 'knockoutCount')).toEqual([1, 1, 1, 0, 0]);
  });

  test('counts although the player rebuys', () => {
    const next = applyCommands(credited, [buildPlayerCommand('addRebuy', 5)]);
    expect(listValues(next, 'knockoutCount')).toEqual([0.5, 0.5, 0, 0, 0]);
  });

  test('can be corrected', () => {
    const next = applyCommands(credited, [
      buildPlayerCommand('correctKnockout', 5, buildCredit(3)),
    ]);
    expect(listValues(next, 'knockoutCount')).toEqual([0, 0, 1, 0, 0]);
  });

  test("goes to the others when a credited player didn't play", () => {
    const next = applyCommands(credited, [{ type: 'removeEntrant', playerId: 'player-2' }]);
    expect(listValues(next, 'knockoutCount')).toEqual([1, 0, 0, 0, 0]);
  });

  test('reaches the results', () => {
    const { results } = applyCommands(credited, [buildFinish([1, 2, 3, 4])]).tournament;
    expect([results[0].knockoutCount, results[4].eliminatorIds]).toEqual([
      0.5,
      buildPlayerIds(1, 2),
    ]);
  });

  test('rescores a finished tournament when it is corrected', () => {
    const pointsSystem = { type: 'table', table: [10], knockoutPoints: 2 };
    const next = applyCommands(buildRunningTournament({ playerCount: 3, pointsSystem }), [
      buildKnockout(3, buildCredit(1)),
      buildFinish([1, 2]),
      buildPlayerCommand('correctKnockout', 3, buildCredit(2)),
    ]);
    expect(listScores(next)).toEqual(['1 Maya 10', '2 Priya 2', '3 Tom 0']);
  });

  test('is named in the log', () => {
    expect(describeEvent(credited.event, credited.registrations)).toBe(
      'Jonas is out in 5th, knocked out by Maya and Priya',
    );
  });

  test.each([5, 99])('cannot go to player-%d for the knockout of player-5', (number) => {
    expect(() => applyCommands(running, [buildKnockout(5, buildCredit(number))])).toThrow(
      'invalid-eliminator',
    );
  });
});

describe('"Out, and rebuys"', () => {
  const rebought = applyCommands(running, [
    buildPlayerCommand('recordKnockoutAndRebuy', 5, buildCredit(1)),
  ]);

  test('keeps the player in their seat with another buy-in', () => {
    const { seatNo } = findPlayer(running, 5);
    expect(findPlayer(rebought, 5)).toMatchObject({ status: 'playing', buyIns: 2, seatNo });
  });

  test('is undone as a whole', () => {
    const undone = applyCommands(rebought, [rebought.event.undoCommand]);
    expect(findPlayer(undone, 5)).toMatchObject({ status: 'playing', buyIns: 1 });
    expect(findPlayer(undone, 1).knockoutCount).toBe(0);
  });
});

describe('ties', () => {
  const tied = applyCommands(running, [
    buildKnockout(5),
    buildKnockout(4, { tiedWithPlayerId: 'player-5' }),
  ]);

  test('two out in one hand share the better position', () => {
    expect(listValues(tied, 'finishPosition')).toEqual([0, 0, 0, 4, 4]);
  });

  test('survive a late entry', () => {
    const next = applyCommands(tied, [{ type: 'addEntrant', playerId: 'guest-1' }]);
    expect(listValues(next, 'finishPosition')).toEqual([0, 0, 0, 5, 5]);
  });

  test('can be broken', () => {
    const next = applyCommands(tied, [
      buildPlayerCommand('correctKnockout', 5, { isUntied: true }),
    ]);
    expect(listValues(next, 'finishPosition')).toEqual([0, 0, 0, 5, 4]);
  });

  test('breaking one leaves later knockouts where they are', () => {
    const next = applyCommands(tied, [
      buildKnockout(3),
      buildPlayerCommand('correctKnockout', 5, { isUntied: true }),
    ]);
    expect(listValues(next, 'finishPosition')).toEqual([0, 0, 3, 5, 4]);
  });

  test('a chop has several winners', () => {
    const { results } = applyCommands(tied, [buildFinish([1, 2, 3], [2])]).tournament;
    expect(listWinners(results).map(({ displayName }) => displayName)).toEqual(['Maya', 'Priya']);
  });

  test.each([
    ['shared', ['1 Maya 11', '2 Priya 8', '2 Tom 8', '4 Ines 1']],
    ['split', ['1 Maya 11', '2 Priya 7', '2 Tom 7', '4 Ines 1']],
  ])('are scored by the %s rule', (tieRule, expectedScores) => {
    const pointsSystem = { type: 'table', table: [10, 7, 5], participationPoints: 1, tieRule };
    const state = buildRunningTournament({ playerCount: 4, pointsSystem });
    expect(listScores(applyCommands(state, [buildFinish([1, 2, 3, 4], [3])]))).toEqual(
      expectedScores,
    );
  });
});

describe('registrations that store only positions', () => {
  const played = applyCommands(
    running,
    [5, 4, 3].map((number) => buildKnockout(number)),
  );
  const removeKnockouts = ({ tournament, registrations }) => ({
    tournament,
    registrations: registrations.map((registration) => ({ ...registration, knockouts: undefined })),
  });

  test('keep their order through a rebuy and its undo', () => {
    const rebought = applyCommands(removeKnockouts(played), [buildPlayerCommand('addRebuy', 4)]);
    const undone = applyCommands(rebought, [rebought.event.undoCommand]);
    expect(listValues(undone, 'finishPosition')).toEqual([0, 0, 3, 4, 5]);
  });

  test('take the undo of a rebuy that names a `knockoutIndex`', () => {
    const rebought = removeKnockouts(applyCommands(played, [buildPlayerCommand('addRebuy', 4)]));
    const undo = buildPlayerCommand('undoRebuy', 4, { expectedBuyInCount: 2, knockoutIndex: 1 });
    expect(listValues(applyCommands(rebought, [undo]), 'finishPosition')).toEqual([0, 0, 3, 4, 5]);
  });
});
