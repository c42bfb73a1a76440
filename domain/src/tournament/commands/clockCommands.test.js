import { expect, test } from 'vitest';
import { buildBreak, buildLevel, START_MS } from '../../../testing/builders.js';
import { applyCommands, buildRunningTournament } from '../../../testing/playTournament.js';
import { getLevelsVersion, resolveClock } from '../../clock/index.js';
import { COMMAND_EXPIRY_MS, getExpiryRefusal } from './index.js';

const running = buildRunningTournament();

function applyAfter(elapsedSec, commands, state = running) {
  const nowMs = START_MS + elapsedSec * 1000;
  const next = applyCommands(state, commands, nowMs);
  return { ...next, clock: resolveClock(next.tournament, nowMs) };
}

test('pause resolves a stored level that lags', () => {
  expect(applyAfter(1230, [{ type: 'pauseClock' }]).tournament).toMatchObject({
    state: 'paused',
    currentLevel: 1,
    pausedRemainingSec: 1170,
  });
});

test('resume continues from the paused time', () => {
  const paused = applyAfter(900, [{ type: 'pauseClock' }]);
  expect(applyAfter(5000, [{ type: 'resumeClock' }], paused).clock).toMatchObject({
    levelIndex: 0,
    remainingSec: 300,
  });
});

test('skip starts the level after the one that is shown', () => {
  const { clock } = applyAfter(1230, [{ type: 'skipLevel', expectedLevelIndex: 1 }]);
  expect(clock).toMatchObject({ levelIndex: 2, remainingSec: 600 });
});

test('skip while paused stays paused', () => {
  const { tournament } = applyAfter(10, [
    { type: 'pauseClock' },
    { type: 'skipLevel', expectedLevelIndex: 0 },
  ]);
  expect(tournament).toMatchObject({ state: 'paused', currentLevel: 1, pausedRemainingSec: 1200 });
});

test('a second skip of the same level is refused', () => {
  const skip = { type: 'skipLevel', expectedLevelIndex: 0 };
  expect(() => applyAfter(10, [skip, skip])).toThrow('stale-level');
});

test('back starts the previous level', () => {
  const { clock } = applyAfter(1230, [{ type: 'returnToPreviousLevel', expectedLevelIndex: 1 }]);
  expect(clock).toMatchObject({ levelIndex: 0, remainingSec: 1200 });
});

test.each([
  [1, 660],
  [-1, 540],
  [15, 1500],
])('a change of %d min leaves %d s and keeps the length of the level', (deltaMin, remainingSec) => {
  const { clock } = applyAfter(600, [{ type: 'adjustLevelTime', expectedLevelIndex: 0, deltaMin }]);
  expect(clock).toMatchObject({ remainingSec, level: { durationMin: 20 } });
});

test('adding a minute to a repeat of the last level adds exactly a minute', () => {
  const { clock } = applyAfter(36_123, [
    { type: 'adjustLevelTime', expectedLevelIndex: 4, deltaMin: 1 },
  ]);
  expect(clock.remainingSec).toBe(177 + 60);
});

test('removing a minute is refused in the final minute', () => {
  const command = { type: 'adjustLevelTime', expectedLevelIndex: 0, deltaMin: -1 };
  expect(() => applyAfter(1150, [command])).toThrow('too-little-time');
});

test('adding levels after a repeating last level keeps the time that is shown', () => {
  const command = {
    type: 'updateFutureLevels',
    expectedLevelIndex: 4,
    levels: [buildLevel({ bigBlind: 900 })],
  };
  expect(applyAfter(36_123, [command]).clock).toMatchObject({
    levelIndex: 4,
    remainingSec: 177,
    nextBlindLevel: { bigBlind: 900 },
  });
});

test('future levels that end with a break are refused', () => {
  const command = { type: 'updateFutureLevels', expectedLevelIndex: 0, levels: [buildBreak()] };
  expect(() => applyAfter(10, [command])).toThrow('invalid-input');
});

test('Back restarts a level at its full length after a minute was taken off it', () => {
  const { clock } = applyAfter(60, [
    { type: 'adjustLevelTime', expectedLevelIndex: 0, deltaMin: -1 },
    { type: 'skipLevel', expectedLevelIndex: 0 },
    { type: 'returnToPreviousLevel', expectedLevelIndex: 1 },
  ]);
  expect(clock.remainingSec).toBe(1200);
});

test("minutes beyond a level's length count down, also across a pause", () => {
  const addition = { type: 'adjustLevelTime', expectedLevelIndex: 0, deltaMin: 2 };
  const paused = applyAfter(30, [{ type: 'pauseClock' }], applyAfter(0, [addition]));
  const resumed = applyAfter(500, [{ type: 'resumeClock' }], paused);
  expect(applyAfter(510, [], resumed).clock.remainingSec).toBe(1280);
});

test("an edit of the later levels does not overwrite another organiser's", () => {
  const buildEdit = (bigBlind) => ({
    type: 'updateFutureLevels',
    expectedLevelIndex: 0,
    expectedVersion: getLevelsVersion(running.tournament),
    levels: [buildLevel({ bigBlind })],
  });
  expect(() => applyAfter(10, [buildEdit(300), buildEdit(400)])).toThrow('stale-levels');
});

test.each([
  ['pauseClock', COMMAND_EXPIRY_MS, undefined],
  ['pauseClock', COMMAND_EXPIRY_MS + 1, 'expired'],
  ['recordKnockout', 3_600_000, undefined],
])('a %s that arrives after %d ms is refused as %s', (type, ageMs, expectedCode) => {
  const refusal = getExpiryRefusal({ type, occurredAt: START_MS }, START_MS + ageMs);
  expect(refusal?.code).toBe(expectedCode);
});
