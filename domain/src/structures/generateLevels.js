import { indexLevels } from '../clock/index.js';
import { formatNumber, LIMITS } from '../common/index.js';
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

/** Follows a geometric curve from `firstIndex` to `finalIndex`, and continues it in overtime. */
function selectSmallBlinds(candidates, { firstIndex, finalIndex, levelCount }) {
  const growthRate =
    (candidates[finalIndex] / candidates[firstIndex]) ** (1 / Math.max(1, levelCount - 1));
  const smallBlinds = [];
  let candidateIndex = -1;
  for (let levelIndex = 0; levelIndex < levelCount + OVERTIME_LEVEL_COUNT; levelIndex += 1) {
    const target = candidates[firstIndex] * growthRate ** levelIndex;
    candidateIndex = Math.max(candidateIndex + 1, findNearestIndex(candidates, target));
    smallBlinds.push(candidates[candidateIndex]);
  }
  return smallBlinds;
}

function listChipValues(smallestChip) {
  const isLargerMultiple = (value) => value > smallestChip && value % smallestChip === 0;
  return [smallestChip, ...COMMON_CHIP_VALUES.filter(isLargerMultiple)];
}

/** Returns the chips of `chipValues` (ascending) that none of `smallBlinds` needs. */
function listUnneededChips(chipValues, smallBlinds) {
  const isPayable = (chipValue) => smallBlinds.every((smallBlind) => smallBlind % chipValue === 0);
  return chipValues.filter((_, index) => isPayable(chipValues[index + 1]));
}

function formatColourUpNote(chipValues) {
  if (chipValues.length === 0) return '';
  const label = `${formatNumber(chipValues[chipValues.length - 1])}s`;
  return chipValues.length === 1 ? `Colour up the ${label}` : `Colour up the ${label} and below`;
}

/**
 * Proposes levels for the fields of `structureGeneratorSchema`. Blinds rise at every level, are
 * multiples of `smallestChip`, and reach the usual finishing size at `targetDurationMin`. Two
 * more levels cover a late finish.
 */
export function generateLevels({
  playerCount,
  startingStack,
  smallestChip,
  targetDurationMin,
  hasAntes,
}) {
  const candidates = listPayableSmallBlinds(smallestChip);
  const totalChips = playerCount * startingStack;
  const firstIndex = findNearestIndex(candidates, startingStack / STARTING_BIG_BLIND_COUNT / 2);
  const finalIndex = findNearestIndex(candidates, totalChips / FINAL_BIG_BLIND_COUNT / 2);
  const durationMin = calculateLevelDurationMin(
    targetDurationMin,
    Math.min(PREFERRED_LEVEL_COUNT, Math.max(MIN_LEVEL_COUNT, finalIndex - firstIndex + 1)),
  );
  const breakFlags = planBreaks(targetDurationMin, durationMin);
  const levelCount = breakFlags.length;
  const smallBlinds = selectSmallBlinds(candidates, { firstIndex, finalIndex, levelCount });

  const levels = [];
  let chipValues = listChipValues(smallestChip);
  smallBlinds.forEach((smallBlind, levelIndex) => {
    if (breakFlags[levelIndex]) {
      const unneededChips = listUnneededChips(chipValues, smallBlinds.slice(levelIndex));
      chipValues = chipValues.slice(unneededChips.length);
      levels.push(createBreakLevel(formatColourUpNote(unneededChips)));
    }
    const hasAnte = hasAntes && levelIndex >= FIRST_ANTE_LEVEL_INDEX;
    levels.push(createBlindLevel({ durationMin, smallBlind, hasAnte }));
  });
  return indexLevels(levels);
}
