import { describe, expect, test } from 'vitest';
import { buildTournament, START_MS } from '../../testing/builders.js';
import { formatCountdown } from '../common/index.js';
import { getLevelEndTime, storeResolvedClock } from './clockPosition.js';
import { calculateLevelOffsetsMin, resolveClock } from './resolveClock.js';

const tournament = buildTournament({ state: 'running', levelStartedAt: START_MS });

function resolveAfter(elapsedSec) {
  return resolveClock(tournament, START_MS + elapsedSec * 1000);
}

describe('resolveClock', () => {
  test.each([
    [-0.8, 0, 1, '20:00'],
    [600, 0, 1, '10:00'],
    [1199.001, 0, 1, '0:01'],
    [1200, 1, 2, '20:00'],
    [2400, 2, 2, '10:00'],
    [3450, 3, 3, '7:30'],
    [900 + 47 * 60, 3, 3, '3:00'],
    [5000, 4, 4, '11:40'],
    [36_123, 4, 4, '2:57'],
  ])(
    'after %d s shows index %d, level %d, %s',
    (elapsedSec, levelIndex, levelNumber, countdown) => {
      const clock = resolveAfter(elapsedSec);
      expect([clock.levelIndex, clock.levelNumber, formatCountdown(clock.remainingSec)]).toEqual([
        levelIndex,
        levelNumber,
        countdown,
      ]);
    },
  );

  test('shows the blinds that follow a break', () => {
    expect(resolveAfter(2400)).toMatchObject({ isBreak: true, blindLevel: { bigBlind: 200 } });
  });

  test('counts the time to the next break across levels', () => {
    expect(resolveAfter(444).breakInSec).toBe(1956);
  });

  test('has no next blinds and no break in the last level', () => {
    expect(resolveAfter(5000)).toMatchObject({ nextBlindLevel: null, breakInSec: null });
  });

  test('shows pausedRemainingSec at any time while paused', () => {
    const paused = buildTournament({ state: 'paused', currentLevel: 1, pausedRemainingSec: 300 });
    expect(resolveClock(paused, START_MS + 9e6)).toMatchObject({
      levelIndex: 1,
      remainingSec: 300,
    });
  });

  test('shows the whole first level before the start', () => {
    expect(resolveClock(buildTournament(), START_MS + 9e6).remainingSec).toBe(1200);
  });
});

test('storeResolvedClock stores the end of the previous level, not the current time', () => {
  expect(storeResolvedClock(tournament, START_MS + 2_500_000)).toMatchObject({
    currentLevel: 2,
    levelStartedAt: START_MS + 2_400_000,
  });
});

test('getLevelEndTime is null in the last level', () => {
  expect(getLevelEndTime({ ...tournament, currentLevel: 4 })).toBeNull();
});

test('calculateLevelOffsetsMin includes breaks', () => {
  expect(calculateLevelOffsetsMin(tournament.levels)).toEqual([0, 20, 40, 50, 65]);
});
