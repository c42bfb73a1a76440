import {
  capitalizeText,
  formatCount,
  formatCountdown,
  groupBy,
  joinNames,
} from '@feltnight/domain/common';

const WINDOW_NAMES = { rebuy: 'rebuys', addOn: 'add-ons', lateEntry: 'late entry' };

function describeWindowGroup(windows) {
  const [{ text, closesInSec }] = windows;
  if (windows.length === 1) return text;
  const names = joinNames(windows.map(({ kind }) => WINDOW_NAMES[kind]));
  return `${capitalizeText(names)} close in ${formatCountdown(closesInSec)}`;
}

/** Returns one sentence for each time at which some of `listEntryWindows` close, soonest first. */
export function describeOpenWindows(windows) {
  const openWindows = windows.filter(({ isOpen }) => isOpen);
  return [...groupBy(openWindows, ({ closesInSec }) => closesInSec).values()].map(
    describeWindowGroup,
  );
}

/** Returns `["3 rebuys", "2 add-ons"]`, without a count of 0. */
export function listExtraEntries({ rebuyCount, addOnCount }) {
  return [
    rebuyCount > 0 && formatCount(rebuyCount, 'rebuy'),
    addOnCount > 0 && formatCount(addOnCount, 'add-on'),
  ].filter(Boolean);
}

/** Returns "3 rebuys · 2 add-ons", or "" when there are neither. */
export function describeExtraEntries(counts) {
  return listExtraEntries(counts).join(' · ');
}
