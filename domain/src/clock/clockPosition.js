import { createRange, hashText, sumBy } from '../common/index.js';
import { getLevelDurationMs, resolveClock } from './resolveClock.js';

// Returns when the clock reached each level up to the one that it shows at `nowMs`. A time that is
// not stored follows from `levelStartedAt` and the level durations.
function listLevelStartTimes(tournament, nowMs) {
  const { levels, currentLevel = 0, levelStartedAt, levelStartTimes = [] } = tournament;
  const getOffsetMs = (levelIndex) => sumBy(levels.slice(0, levelIndex), getLevelDurationMs);
  return createRange(resolveClock(tournament, nowMs).levelIndex + 1).map(
    (levelIndex) =>
      levelStartTimes[levelIndex] ??
      (levelStartedAt ?? nowMs) + getOffsetMs(levelIndex) - getOffsetMs(currentLevel),
  );
}

/** Returns the index of the level that the clock showed at `timeMs`, which may be in the past. */
export function getLevelIndexAt(tournament, timeMs) {
  const startTimes = listLevelStartTimes(tournament, timeMs);
  const laterIndex = startTimes.findIndex((startMs, index) => index > 0 && startMs > timeMs);
  return (laterIndex === -1 ? startTimes.length : laterIndex) - 1;
}

/** Returns `tournament` in `state`, with `remainingMs` left of `levelIndex` at `nowMs`. */
export function setClockPosition(
  tournament,
  { levelIndex, remainingMs, state = tournament.state },
  nowMs,
) {
  const isRunning = state === 'running';
  const elapsedMs = getLevelDurationMs(tournament.levels[levelIndex]) - remainingMs;
  return {
    ...tournament,
    state,
    currentLevel: levelIndex,
    levelStartedAt: isRunning ? nowMs - elapsedMs : null,
    pausedRemainingSec: isRunning ? null : Math.ceil(remainingMs / 1000),
    levelExtraMs: Math.max(0, -elapsedMs),
    levelStartTimes: [...listLevelStartTimes(tournament, nowMs), nowMs].slice(0, levelIndex + 1),
  };
}

/** Returns `tournament` in `state`, storing the level and time that the clock shows at `nowMs`. */
export function storeResolvedClock(tournament, nowMs, state = tournament.state) {
  return setClockPosition(tournament, { ...resolveClock(tournament, nowMs), state }, nowMs);
}

/** Returns when the stored level ends, or null unless it is running and has a successor. */
export function getLevelEndTime({ state, levels, currentLevel, levelStartedAt }) {
  if (state !== 'running' || currentLevel >= levels.length - 1) return null;
  return levelStartedAt + getLevelDurationMs(levels[currentLevel]);
}

/** Returns a number that changes when the tournament's levels are edited. */
export function getLevelsVersion({ levels }) {
  const fields = ['isBreak', 'durationMin', 'smallBlind', 'bigBlind', 'ante', 'note'];
  return hashText(JSON.stringify(levels, fields));
}
