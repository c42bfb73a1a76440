import { formatNumber } from '../common/index.js';
import { listChipValues } from './chipSets.js';

/** Returns the largest of `chipValues` that pays all of `levels`, or else the smallest. */
function findSmallestNeededValue(chipValues, levels) {
  const amounts = levels.flatMap(({ smallBlind, bigBlind, ante }) => [smallBlind, bigBlind, ante]);
  const payingValues = chipValues.filter((value) =>
    amounts.every((amount) => amount % value === 0),
  );
  return Math.max(chipValues[0], ...payingValues);
}

/**
 * Returns those of `chipValues` (ascending) that are in play during `levels[levelIndex]`. A chip
 * leaves at the first break after which no blind or ante needs it.
 */
function listValuesInPlay(chipValues, levels, levelIndex) {
  const breakFlags = levels.slice(0, levelIndex + 1).map(({ isBreak }) => isBreak);
  const laterLevels = levels.slice(Math.max(0, breakFlags.lastIndexOf(true)));
  const smallestValue = findSmallestNeededValue(chipValues, laterLevels);
  return chipValues.filter((value) => value >= smallestValue);
}

/** Returns those of `chipValues` (ascending) that leave play during `levels[levelIndex]`. */
export function listLeavingValues(chipValues, levels, levelIndex) {
  if (!levels[levelIndex].isBreak) return [];
  const [smallestValue] = listValuesInPlay(chipValues, levels, levelIndex);
  const earlierValues = listValuesInPlay(chipValues, levels, levelIndex - 1);
  return earlierValues.filter((value) => value < smallestValue);
}

/** Returns "Colour up the 25s", or "" when `leavingValues` is empty. */
export function formatColorUpNote(leavingValues) {
  if (leavingValues.length === 0) return '';
  const note = `Colour up the ${formatNumber(Math.max(...leavingValues))}s`;
  return leavingValues.length === 1 ? note : `${note} and below`;
}

/** Returns `{ chipsInPlay, leavingChips }` during `levels[levelIndex]`. No chip is in both. */
export function resolveChips(chipSet, levels, levelIndex) {
  const chipValues = listChipValues(chipSet);
  const selectChips = (values) => chipSet.filter(({ value }) => values.includes(value));
  return {
    chipsInPlay: selectChips(listValuesInPlay(chipValues, levels, levelIndex)),
    leavingChips: selectChips(listLeavingValues(chipValues, levels, levelIndex)),
  };
}

/** Returns the note of the break `level`, with its colour-up unless the note mentions one. */
export function describeBreak({ note }, leavingChips) {
  if (/colou?r.?up/i.test(note)) return note;
  return [formatColorUpNote(listChipValues(leavingChips)), note].filter(Boolean).join(' · ');
}
