import { getLevelDurationMs, resolveClock } from './resolveClock.js';

/** Returns `tournament` with `remainingMs` left of `levelIndex`, running or paused as it is. */
export function setClockPosition(tournament, { levelIndex, remainingMs }, nowMs) {
  const isRunning = tournament.state === 'running';
  const elapsedMs = getLevelDurationMs(tournament.levels[levelIndex]) - remainingMs;
  return {
    ...tournament,
    currentLevel: levelIndex,
    levelStartedAt: isRunning ? nowMs - elapsedMs : null,
    pausedRemainingSec: isRunning ? null : Math.ceil(remainingMs / 1000),
  };
}

/** Stores the level that the clock shows at `nowMs`, without changing what it shows. */
export function anchorClock(tournament, nowMs) {
  return setClockPosition(tournament, resolveClock(tournament, nowMs), nowMs);
}

/** Returns when the stored level ends, or null unless it is running and has a successor. */
export function getLevelEndTime({ state, levels, currentLevel, levelStartedAt }) {
  if (state !== 'running' || currentLevel >= levels.length - 1) return null;
  return levelStartedAt + getLevelDurationMs(levels[currentLevel]);
}
