import { getLevelDurationMs, getLevelIndexAt, resolveClock } from '../clock/index.js';
import { formatCountdown, sumBy } from '../common/index.js';

const WINDOWS = {
  rebuy: {
    getUntilLevel: ({ rebuyStack, rebuyUntilLevel }) => (rebuyStack > 0 ? rebuyUntilLevel : null),
    closingText: 'Rebuys close',
    closedText: 'Rebuys closed',
  },
  addOn: {
    getUntilLevel: ({ addOnStack, addOnLevel }) => (addOnStack > 0 ? addOnLevel : null),
    closingText: 'Add-ons close',
    closedText: 'Add-ons closed',
  },
  lateEntry: {
    getUntilLevel: ({ lateEntryUntilLevel }) => lateEntryUntilLevel,
    closingText: 'Late entry closes',
    closedText: 'Late entry closed',
  },
};

// Returns the index of the first level outside the window, or null when it never closes. A break
// after the last level of the window is still inside it.
function findClosingLevelIndex(tournament, kind) {
  const untilLevel = WINDOWS[kind].getUntilLevel(tournament) ?? null;
  if (untilLevel === null) return null;
  const blindIndexes = tournament.levels.flatMap(({ isBreak }, index) => (isBreak ? [] : [index]));
  return blindIndexes[untilLevel] ?? null;
}

/** Returns why the window of `kind` was closed at `timeMs`, or null when it was open. */
export function describeClosedWindow(tournament, kind, timeMs) {
  const closingIndex = findClosingLevelIndex(tournament, kind);
  if (closingIndex === null || getLevelIndexAt(tournament, timeMs) < closingIndex) return null;
  const { closedText, getUntilLevel } = WINDOWS[kind];
  return `${closedText} after level ${getUntilLevel(tournament)}.`;
}

/**
 * Returns `{ kind, untilLevel, isOpen, closesInSec, text }` for each window that has an end, where
 * `kind` is `rebuy`, `addOn` or `lateEntry`. Open ones come first, the soonest to close leading.
 * `text` is "Rebuys close in 12:36" or "Rebuys closed".
 */
export function listEntryWindows(tournament, nowMs) {
  const { levelIndex, remainingSec } = resolveClock(tournament, nowMs);
  return Object.entries(WINDOWS)
    .flatMap(([kind, { getUntilLevel, closingText, closedText }]) => {
      const closingIndex = findClosingLevelIndex(tournament, kind);
      if (closingIndex === null) return [];
      const isOpen = levelIndex < closingIndex;
      const laterLevels = tournament.levels.slice(levelIndex + 1, closingIndex);
      const closesInSec = isOpen ? remainingSec + sumBy(laterLevels, getLevelDurationMs) / 1000 : 0;
      const text = isOpen ? `${closingText} in ${formatCountdown(closesInSec)}` : closedText;
      return { kind, untilLevel: getUntilLevel(tournament), isOpen, closesInSec, text };
    })
    .sort(
      (first, second) => second.isOpen - first.isOpen || first.closesInSec - second.closesInSec,
    );
}
