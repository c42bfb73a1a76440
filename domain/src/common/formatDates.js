import { format } from 'date-fns/format';

const DATE_PATTERNS = {
  time: 'HH:mm',
  dayOfMonth: 'd',
  month: 'MMM',
  dayMonth: 'd MMM',
  date: 'd MMM yyyy',
  weekdayTime: 'EEE HH:mm',
  weekdayDate: 'EEEE d MMMM',
  dateTime: 'EEE d MMMM, HH:mm',
};

/** Formats `epochMs` in the device's time zone. `patternName` is a key of DATE_PATTERNS. */
export function formatDate(epochMs, patternName = 'date') {
  return format(epochMs, DATE_PATTERNS[patternName]);
}
