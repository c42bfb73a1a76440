import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { describeTimeZone, formatDate } from '../common/index.js';

export const DAYS_PER_WEEK = 7;

/** Returns the instant at which clocks in `timeZone` show `date` (YYYY-MM-DD) and `time` (HH:mm). */
export function convertZonedTimeToMillis({ date, time = '00:00' }, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime();
}

/** The inverse of `convertZonedTimeToMillis`. */
export function convertMillisToZonedTime(epochMs, timeZone) {
  const zonedDate = new TZDate(epochMs, timeZone);
  return { date: format(zonedDate, 'yyyy-MM-dd'), time: format(zonedDate, 'HH:mm') };
}

/** Returns the HH:mm that replaces `zonedTime` when daylight saving skips it, and otherwise null. */
export function findShiftedTime(zonedTime, timeZone) {
  const { time } = convertMillisToZonedTime(
    convertZonedTimeToMillis(zonedTime, timeZone),
    timeZone,
  );
  return time === zonedTime.time ? null : time;
}

/** Returns "Fri 15 January, 21:00 Chicago time", for a reader whose own zone is not known. */
export function formatZonedDateTime(epochMs, timeZone, nowMs) {
  const text = formatDate(new TZDate(epochMs, timeZone), 'dateTime', nowMs);
  return `${text} ${describeTimeZone(timeZone)}`;
}

/** Like `formatDate`, for a YYYY-MM-DD `date`. */
export function formatCalendarDate(date, patternName, nowMs) {
  return formatDate(parseISO(date), patternName, nowMs);
}

/** Adds `dayCount` days to a YYYY-MM-DD `date`. */
export function addCalendarDays(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}
