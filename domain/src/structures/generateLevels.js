import { formatColorUpNote, listChipValues, listLeavingValues } from '../chips/index.js';
import { indexLevels } from '../clock/index.js';
import { LIMITS } from '../common/index.js';
import {
  BREAK_DURATION_MIN,
  createBlindLevel,
  createBreakLevel,
  listPayableSmallBlinds,
} from './levels.js';

const STARTING_BIG_BLIND_COUNT = 100;
// A tournament usually ends when about this many big blinds are left in play.
const FINAL_BIG_BLIND_COUNT = 20;
const PREFERRED_LEVEL_COUNT = 12;
const MIN_LEVEL_COUNT = 3;
const OVERTIME_LEVEL_COUNT = 2;
const SESSION_DURATION_MIN = 80;
const FIRST_ANTE_LEVEL_INDEX = 2;
// A chip becomes the smallest once the small blind takes this many of it.
const MIN_BLIND_CHIP_COUNT = 2;
const COMMON_CHIP_VALUES = [5, 25, 100, 500, 1000, 5000, 25_000, 100_000];

function findNearestIndex(values, target) {
  const distances = values.map((value) => Math.abs(Math.log(value / target)));
  return distances.indexOf(Math.min(...distances));
}

function calculateLevelDurationMin(targetDurationMin, levelCount) {
  const playFraction = SESSION_DURATION_MIN / (SESSION_DURATION_MIN + BREAK_DURATION_MIN);
  const durationMin = (targetDurationMin * playFraction) / levelCount;
  const roundedMin = durationMin < 13 ? Math.ceil(durationMin) : Math.round(durationMin / 5) * 5;
  return Math.min(Math.max(roundedMin, 5), LIMITS.maxLevelDurationMin);
}

/** Returns, for each level up to `targetDurationMin`, whether a break precedes it. */
function planBreaks(targetDurationMin, durationMin) {
  const levelsPerSession = Math.max(1, Math.round(SESSION_DURATION_MIN / durationMin));
  const breakFlags = [];
  let remainingMin = targetDurationMin;
  while (remainingMin >= durationMin / 2) {
    const isBreakDue = breakFlags.length > 0 && breakFlags.length % levelsPerSession === 0;
    const hasBreak = isBreakDue && remainingMin >= BREAK_DURATION_MIN + 2 * durationMin;
    breakFlags.push(hasBreak);
    remainingMin -= durationMin + (hasBreak ? BREAK_DURATION_MIN : 0);
  }
  return breakFlags;
}

/**
 * Follows a geometric curve from `firstIndex` to `finalIndex`, and continues it in overtime. From
 * each break on, it keeps to multiples of the largest chip of which the small blind takes at least two.
 */
function selectSmallBlinds(candidates, { firstIndex, finalIndex, breakFlags, chipValues }) {
  const levelCount = breakFlags.length;
  const growthRate =
    (candidates[finalIndex] / candidates[firstIndex]) ** (1 / Math.max(1, levelCount - 1));
  const smallBlinds = [];
  let laterCandidates = candidates;
  for (let levelIndex = 0; levelIndex < levelCount + OVERTIME_LEVEL_COUNT; levelIndex += 1) {
    const target = candidates[firstIndex] * growthRate ** levelIndex;
    if (breakFlags[levelIndex]) {
      const eligibleValues = chipValues.filter((value) => value * MIN_BLIND_CHIP_COUNT <= target);
      const chipValue = Math.max(chipValues[0], ...eligibleValues);
      laterCandidates = laterCandidates.filter((candidate) => candidate % chipValue === 0);
    }
    const candidateIndex = findNearestIndex(laterCandidates, target);
    smallBlinds.push(laterCandidates[candidateIndex]);
    laterCandidates = laterCandidates.slice(candidateIndex + 1);
  }
  return smallBlinds;
}

function listUsedChipValues(smallestChip, chipSet) {
  const chipValues =
    chipSet.length > 0
      ? listChipValues(chipSet)
      : COMMON_CHIP_VALUES.filter((value) => value % smallestChip === 0);
  return [smallestChip, ...chipValues.filter((value) => value > smallestChip)];
}

function addColorUpNotes(levels, chipValues) {
  return levels.map((level, levelIndex) => ({
    ...level,
    note: formatColorUpNote(listLeavingValues(chipValues, levels, levelIndex)),
  }));
}

/**
 * Proposes levels for the fields of `structureGeneratorSchema`. Blinds rise at every level, are
 * multiples of `smallestChip`, and reach the usual finishing size at `targetDurationMin`. Two
 * more levels cover a late finish. The breaks colour up the club's `chipSet`, or else the common
 * chip values.
 */
export function generateLevels(
  { playerCount, startingStack, smallestChip, targetDurationMin, hasAntes },
  chipSet = [],
) {
  const chipValues = listUsedChipValues(smallestChip, chipSet);
  const candidates = listPayableSmallBlinds(smallestChip);
  const totalChips = playerCount * startingStack;
  const firstIndex = findNearestIndex(candidates, startingStack / STARTING_BIG_BLIND_COUNT / 2);
  const finalIndex = findNearestIndex(candidates, totalChips / FINAL_BIG_BLIND_COUNT / 2);
  const durationMin = calculateLevelDurationMin(
    targetDurationMin,
    Math.min(PREFERRED_LEVEL_COUNT, Math.max(MIN_LEVEL_COUNT, finalIndex - firstIndex + 1)),
  );
  const breakFlags = planBreaks(targetDurationMin, durationMin);
  const curve = { firstIndex, finalIndex, breakFlags, chipValues };
  const levels = selectSmallBlinds(candidates, curve).flatMap((smallBlind, levelIndex) => {
    const hasAnte = hasAntes && levelIndex >= FIRST_ANTE_LEVEL_INDEX;
    const level = createBlindLevel({ durationMin, smallBlind, hasAnte });
    return breakFlags[levelIndex] ? [createBreakLevel(), level] : [level];
  });
  return indexLevels(addColorUpNotes(levels, chipValues));
}
