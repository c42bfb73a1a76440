import { formatDate } from '@feltnight/domain/common';

/** Formats a YYYY-MM-DD date, which has no time zone. */
export function formatCalendarDate(date) {
  return formatDate(new Date(`${date}T12:00`).getTime());
}
