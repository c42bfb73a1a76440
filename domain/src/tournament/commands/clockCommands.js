import {
  anchorClock,
  getLevelDurationMs,
  getLevelNumber,
  indexLevels,
  levelsSchema,
  resolveClock,
  setClockPosition,
} from '../../clock/index.js';
import { MINUTE_MS, RefusalError, validateInput } from '../../common/index.js';

function resolveExpectedClock(tournament, expectedLevelIndex, nowMs) {
  const clock = resolveClock(tournament, nowMs);
  if (clock.levelIndex !== expectedLevelIndex) {
    throw new RefusalError('stale-level', 'The level has already changed.', {
      expectedLevelIndex,
      levelIndex: clock.levelIndex,
    });
  }
  return clock;
}

/** Returns `tournament` in `state`, showing the time that it showed at `nowMs`. */
export function changeClockState(tournament, state, nowMs) {
  return setClockPosition({ ...tournament, state }, resolveClock(tournament, nowMs), nowMs);
}

export function pauseClock({ tournament }, command, { nowMs }) {
  return { tournament: changeClockState(tournament, 'paused', nowMs) };
}

export function resumeClock({ tournament }, command, { nowMs }) {
  return { tournament: changeClockState(tournament, 'running', nowMs) };
}

// A step past either end restarts the first or last level.
function stepLevel(tournament, { expectedLevelIndex, step }, nowMs) {
  const { levels } = tournament;
  resolveExpectedClock(tournament, expectedLevelIndex, nowMs);
  const levelIndex = Math.min(Math.max(expectedLevelIndex + step, 0), levels.length - 1);
  const remainingMs = getLevelDurationMs(levels[levelIndex]);
  return {
    tournament: setClockPosition(tournament, { levelIndex, remainingMs }, nowMs),
    details: {
      levelNumber: getLevelNumber(levels, levelIndex),
      isBreak: Boolean(levels[levelIndex].isBreak),
    },
  };
}

export function skipLevel({ tournament }, { expectedLevelIndex }, { nowMs }) {
  return stepLevel(tournament, { expectedLevelIndex, step: 1 }, nowMs);
}

export function returnToPreviousLevel({ tournament }, { expectedLevelIndex }, { nowMs }) {
  return stepLevel(tournament, { expectedLevelIndex, step: -1 }, nowMs);
}

function replaceLevels(tournament, levels) {
  return { ...tournament, levels: indexLevels(validateInput(levelsSchema, levels)) };
}

export function adjustLevelTime({ tournament }, { expectedLevelIndex, deltaMin }, { nowMs }) {
  const { levelIndex, level, ...clock } = resolveExpectedClock(
    tournament,
    expectedLevelIndex,
    nowMs,
  );
  const remainingMs = clock.remainingMs + deltaMin * MINUTE_MS;
  if (remainingMs <= 0) {
    throw new RefusalError(
      'too-little-time',
      'Less than a minute is left. Skip the level instead.',
      {
        deltaMin,
        remainingSec: clock.remainingSec,
      },
    );
  }
  const levels = tournament.levels.map((other) =>
    other === level ? { ...level, durationMin: level.durationMin + deltaMin } : other,
  );
  return {
    tournament: setClockPosition(
      replaceLevels(tournament, levels),
      { levelIndex, remainingMs },
      nowMs,
    ),
    details: { deltaMin },
  };
}

export function updateFutureLevels({ tournament }, { expectedLevelIndex, levels }, { nowMs }) {
  resolveExpectedClock(tournament, expectedLevelIndex, nowMs);
  const startedLevels = tournament.levels.slice(0, expectedLevelIndex + 1);
  return {
    tournament: replaceLevels(anchorClock(tournament, nowMs), [...startedLevels, ...levels]),
  };
}
