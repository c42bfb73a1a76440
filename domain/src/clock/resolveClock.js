import { MINUTE_MS, sumBy } from '../common/index.js';

export function getLevelDurationMs(level) {
  return level.durationMin * MINUTE_MS;
}

/** Returns the displayed number of `levels[levelIndex]`. Breaks are not counted. */
export function getLevelNumber(levels, levelIndex) {
  return levels.slice(0, levelIndex + 1).filter((level) => !level.isBreak).length;
}

// `levelExtraMs` is the time by which added minutes exceed the level's duration.
function locateRunningLevel({ levels, currentLevel, levelStartedAt, levelExtraMs = 0 }, nowMs) {
  let levelIndex = currentLevel;
  let elapsedMs = Math.max(-levelExtraMs, nowMs - levelStartedAt);
  while (levelIndex < levels.length - 1 && elapsedMs >= getLevelDurationMs(levels[levelIndex])) {
    elapsedMs -= getLevelDurationMs(levels[levelIndex]);
    levelIndex += 1;
  }
  // The remainder makes the last level repeat.
  const durationMs = getLevelDurationMs(levels[levelIndex]);
  const repeatElapsedMs = elapsedMs > 0 ? elapsedMs % durationMs : elapsedMs;
  return { levelIndex, remainingMs: durationMs - repeatElapsedMs };
}

function locateStoppedLevel({ levels, currentLevel, pausedRemainingSec }) {
  const levelIndex = currentLevel ?? 0;
  const remainingSec = pausedRemainingSec ?? levels[levelIndex].durationMin * 60;
  return { levelIndex, remainingMs: remainingSec * 1000 };
}

function calculateBreakInSec(levels, levelIndex, remainingSec) {
  const laterLevels = levels.slice(levelIndex + 1);
  const breakOffset = laterLevels.findIndex((level) => level.isBreak);
  if (breakOffset === -1) return null;
  return remainingSec + sumBy(laterLevels.slice(0, breakOffset), (level) => level.durationMin * 60);
}

/**
 * Derives the clock at server time `nowMs`. The stored `currentLevel` may lag by any number of
 * levels. During a break, `blindLevel` is the level that follows it. `nextBlindLevel` is the
 * first non-break level after `blindLevel`, and null when there is none.
 */
export function resolveClock(tournament, nowMs) {
  const { levels, state } = tournament;
  const { levelIndex, remainingMs } =
    state === 'running' ? locateRunningLevel(tournament, nowMs) : locateStoppedLevel(tournament);
  const level = levels[levelIndex];
  const remainingSec = Math.ceil(remainingMs / 1000);
  const [blindLevel, nextBlindLevel = null] = levels
    .slice(levelIndex)
    .filter(({ isBreak }) => !isBreak);
  return {
    levelIndex,
    levelNumber: getLevelNumber(levels, levelIndex),
    level,
    blindLevel,
    nextBlindLevel,
    isBreak: Boolean(level.isBreak),
    isLastLevel: levelIndex === levels.length - 1,
    remainingMs,
    remainingSec,
    remainingFraction: Math.min(1, remainingMs / getLevelDurationMs(level)),
    breakInSec: calculateBreakInSec(levels, levelIndex, remainingSec),
  };
}

/** Returns the minutes from the start of `levels[0]` to the start of each level. */
export function calculateLevelOffsetsMin(levels) {
  let offsetMin = 0;
  return levels.map(({ durationMin }) => {
    const startMin = offsetMin;
    offsetMin += durationMin;
    return startMin;
  });
}

export function isInProgress(tournament) {
  return tournament.state === 'running' || tournament.state === 'paused';
}
