import { getLevelDurationMs, getLevelNumber, setClockPosition } from '../../../clock/index.js';

/** Starts the level at `requestedIndex`. An index past either end restarts the nearest level. */
export function startLevel(tournament, requestedIndex, nowMs) {
  const { levels } = tournament;
  const levelIndex = Math.min(Math.max(requestedIndex, 0), levels.length - 1);
  const remainingMs = getLevelDurationMs(levels[levelIndex]);
  return {
    tournament: setClockPosition(tournament, { levelIndex, remainingMs }, nowMs),
    details: {
      levelNumber: getLevelNumber(levels, levelIndex),
      isBreak: Boolean(levels[levelIndex].isBreak),
    },
  };
}

export function describeLevel({ levelNumber, isBreak }) {
  return isBreak ? 'the break' : `level ${levelNumber}`;
}
