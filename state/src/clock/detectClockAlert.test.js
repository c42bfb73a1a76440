import { resolveClock } from '@feltnight/domain/clock';
import { buildLevels, buildTournament } from '@feltnight/domain/testing/builders.js';
import { describe, expect, it } from 'vitest';
import { describeClockAlert } from './clockText.js';
import { detectClockAlert } from './detectClockAlert.js';

// The levels last 20, 20, 10 (a break), 15 and 15 minutes.
function sampleClock(elapsedSec, overrides) {
  const tournament = buildTournament({ state: 'running', levelStartedAt: 0, ...overrides });
  return { ...resolveClock(tournament, elapsedSec * 1000), state: tournament.state };
}

describe('detectClockAlert', () => {
  it.each([
    ['an ordinary tick', 600, 601, null],
    ['the end of a level', 1199, 1200, 'levelChange'],
    ['the start of a break', 2399, 2400, 'levelChange'],
    ['one minute left', 1139, 1140, 'finalMinute'],
    ['a later tick of the final minute', 1140, 1141, null],
    ['a 47-minute sleep', 900, 3720, null],
    ['a sleep that ends late in the final minute', 900, 1170, null],
    ['one minute left of the last level', 4739, 4740, null],
    ['the repeat of the last level', 4799, 4800, null],
  ])('classifies %s', (_, previousSec, currentSec, expectedType) => {
    expect(detectClockAlert(sampleClock(previousSec), sampleClock(currentSec))).toBe(expectedType);
  });

  it('reports the start of the tournament as a level change', () => {
    const scheduled = sampleClock(0, { state: 'scheduled' });
    expect(detectClockAlert(scheduled, sampleClock(1))).toBe('levelChange');
  });

  it('reports a skipped level', () => {
    const skipped = sampleClock(1, { currentLevel: 1 });
    expect(detectClockAlert(sampleClock(600), skipped)).toBe('levelChange');
  });

  it('reports nothing while paused', () => {
    const paused = sampleClock(0, { state: 'paused', currentLevel: 1, pausedRemainingSec: 1200 });
    expect(detectClockAlert(sampleClock(600), paused)).toBeNull();
  });

  it('reports only the level change at the start of a 1-minute level', () => {
    const levels = buildLevels().map((level) => ({ ...level, durationMin: 1 }));
    const [before, first, second] = [59, 60, 61].map((sec) => sampleClock(sec, { levels }));
    expect([detectClockAlert(before, first), detectClockAlert(first, second)]).toEqual([
      'levelChange',
      null,
    ]);
  });
});

describe('describeClockAlert', () => {
  it.each([
    ['levelChange', 1200, 'Level 2. Blinds are 50 and 100. Ante 100.'],
    ['levelChange', 2400, '10 minute break. Colour up the 25s'],
    ['finalMinute', 1140, 'One minute left in this level.'],
    ['finalMinute', 2940, 'One minute left in the break.'],
  ])('describes a %s at %i s', (type, elapsedSec, expectedText) => {
    expect(describeClockAlert({ type, clock: sampleClock(elapsedSec) })).toBe(expectedText);
  });
});
