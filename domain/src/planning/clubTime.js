import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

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

/** Adds `dayCount` days to a YYYY-MM-DD `date`. */
export function addCalendarDays(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}
