import { formatCount, formatDuration, LIMITS, sumBy } from '../common/index.js';

export const BREAK_DURATION_MIN = 10;

const DEFAULT_FIRST_LEVEL = { durationMin: 20, smallBlind: 25 };
const BLIND_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** The big blind is twice `smallBlind`. The ante is a big blind ante: one big blind a hand. */
export function createBlindLevel({ durationMin, smallBlind, hasAnte }) {
  const bigBlind = smallBlind * 2;
  const ante = hasAnte ? bigBlind : 0;
  return { durationMin, smallBlind, bigBlind, ante, isBreak: false, note: '' };
}

export function createBreakLevel(note = '') {
  const durationMin = BREAK_DURATION_MIN;
  return { durationMin, smallBlind: 0, bigBlind: 0, ante: 0, isBreak: true, note };
}

/** Returns the customary small blinds that are multiples of `chipValue`, in ascending order. */
export function listPayableSmallBlinds(chipValue) {
  const smallBlinds = new Set([chipValue, chipValue * 2, chipValue * 3]);
  for (let magnitude = 1; magnitude * 20 <= LIMITS.maxChipCount; magnitude *= 10) {
    BLIND_MULTIPLIERS.map((multiplier) => multiplier * magnitude)
      .filter((smallBlind) => smallBlind % chipValue === 0)
      .forEach((smallBlind) => smallBlinds.add(smallBlind));
  }
  return [...smallBlinds].sort((first, second) => first - second);
}

/** Proposes the level that follows `earlierLevels`, whose numbers may be text being edited. */
export function suggestNextLevel(earlierLevels) {
  const previous = earlierLevels.filter(({ isBreak }) => !isBreak).pop();
  const previousSmallBlind = Number(previous?.smallBlind);
  if (!(previousSmallBlind >= 1)) return createBlindLevel(DEFAULT_FIRST_LEVEL);
  const chipValue = [100, 25, 5].find((value) => previousSmallBlind % value === 0) ?? 1;
  const smallBlind = listPayableSmallBlinds(chipValue).find(
    (candidate) => candidate >= previousSmallBlind * 1.3,
  );
  return createBlindLevel({
    durationMin: previous.durationMin,
    smallBlind: smallBlind ?? previousSmallBlind,
    hasAnte: Number(previous.ante) > 0,
  });
}

/** Returns the index of the first level whose blinds are below the previous level's, or null. */
export function findFallingLevelIndex(levels) {
  const blindLevels = levels.filter(
    ({ isBreak, smallBlind, bigBlind }) => !isBreak && smallBlind > 0 && bigBlind > 0,
  );
  const fallingLevel = blindLevels.slice(1).find((level, index) => {
    const previous = blindLevels[index];
    return level.smallBlind < previous.smallBlind || level.bigBlind < previous.bigBlind;
  });
  return fallingLevel ? levels.indexOf(fallingLevel) : null;
}

export function calculateTotalDurationMin(levels) {
  return sumBy(levels, ({ durationMin }) => durationMin);
}

/** Returns "13 levels · 2 breaks · 4 h 40 min". */
export function describeStructureLength(levels) {
  const breakCount = levels.filter(({ isBreak }) => isBreak).length;
  return [
    formatCount(levels.length - breakCount, 'level'),
    breakCount > 0 && formatCount(breakCount, 'break'),
    formatDuration(calculateTotalDurationMin(levels)),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns "1:05" for 65 minutes. */
export function formatRunningTime(totalMin) {
  return `${Math.floor(totalMin / 60)}:${String(totalMin % 60).padStart(2, '0')}`;
}

export function areLevelsEqual(firstLevels, secondLevels) {
  const fieldNames = ['durationMin', 'smallBlind', 'bigBlind', 'ante', 'isBreak', 'note'];
  return (
    firstLevels.length === secondLevels.length &&
    firstLevels.every((level, index) =>
      fieldNames.every((fieldName) => level[fieldName] === secondLevels[index][fieldName]),
    )
  );
}
