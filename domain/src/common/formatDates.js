import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DATE_PATTERNS = {
  time: 'HH:mm',
  dayOfMonth: 'd',
  month: 'MMM',
  dayMonth: 'd MMM',
  date: 'd MMM yyyy',
  weekdayTime: 'EEE HH:mm',
  weekdayDayMonth: 'EEE d MMM',
  weekdayDate: 'EEEE d MMMM',
  dateTime: 'EEE d MMMM, HH:mm',
};

const OTHER_YEAR_PATTERNS = {
  dayMonth: 'd MMM yyyy',
  weekdayTime: 'EEE d MMM yyyy, HH:mm',
  weekdayDayMonth: 'EEE d MMM yyyy',
  weekdayDate: 'EEEE d MMMM yyyy',
  dateTime: 'EEE d MMMM yyyy, HH:mm',
};

/**
 * Formats `epochMs` in the device's time zone. `patternName` is a key of DATE_PATTERNS. Pass
 * `nowMs` with a pattern that has no year, so that a date outside the current year shows it.
 */
export function formatDate(epochMs, patternName = 'date', nowMs = epochMs) {
  const otherYearPattern = isSameYear(epochMs, nowMs) ? null : OTHER_YEAR_PATTERNS[patternName];
  return format(epochMs, otherYearPattern ?? DATE_PATTERNS[patternName]);
}

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "Los Angeles time" for `America/Los_Angeles`. A zone without a city keeps its name. */
export function describeTimeZone(timeZone) {
  if (!timeZone.includes('/') || timeZone.startsWith('Etc/')) return timeZone;
  return `${timeZone.split('/').pop().replace(/_/g, ' ')} time`;
}

/** Returns "Fri 15 January, 19:30 London time" in the device's zone, for text that is shared. */
export function formatSharedDateTime(epochMs, nowMs) {
  return `${formatDate(epochMs, 'dateTime', nowMs)} ${describeTimeZone(getDeviceTimeZone())}`;
}
