import { buildTournament, START_MS } from '@feltnight/domain/testing/builders.js';
import { calculateLevelStartTimes } from './calculateLevelStartTimes.js';

const MINUTE_MS = 60_000;

// The levels last 20, 20, 10, 15 and 15 minutes. Times are minutes after START_MS.
function calculateStartsMin(overrides, nowMin) {
  return calculateLevelStartTimes(buildTournament(overrides), START_MS + nowMin * MINUTE_MS).map(
    (startMs) => startMs && (startMs - START_MS) / MINUTE_MS,
  );
}

describe('calculateLevelStartTimes', () => {
  it('counts from the planned start before the tournament', () => {
    expect(calculateStartsMin({}, -90)).toEqual([0, 20, 40, 50, 65]);
  });

  it('counts from now when the start is overdue', () => {
    expect(calculateStartsMin({}, 5)).toEqual([5, 25, 45, 55, 70]);
  });

  it('counts from the start of the stored level while running', () => {
    const running = {
      state: 'running',
      currentLevel: 1,
      levelStartedAt: START_MS + 23 * MINUTE_MS,
    };
    expect(calculateStartsMin(running, 30)).toEqual([null, 23, 43, 53, 68]);
  });

  it('assumes that a paused clock resumes now', () => {
    const paused = { state: 'paused', currentLevel: 1, pausedRemainingSec: 300 };
    expect(calculateStartsMin(paused, 60)).toEqual([null, null, 65, 75, 90]);
  });
});
