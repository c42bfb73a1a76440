import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { formatDate } from '../common/index.js';
import { calculateBuyInFigures } from './figures.js';

const MAX_POINT_COUNT = 30;

const INTERVALS = {
  month: { getStart: startOfMonth, addIntervals: addMonths, pattern: 'MMM yyyy' },
  year: { getStart: startOfYear, addIntervals: addYears, pattern: 'yyyy' },
};

function listTournamentPoints(tournaments, nowMs) {
  return tournaments.map((tournament) => ({
    label: formatDate(tournament.startsAt, 'dayMonth', nowMs),
    title: `${tournament.title}, ${formatDate(tournament.startsAt)}`,
    ...calculateBuyInFigures([tournament]),
  }));
}

function listIntervalPoints(tournaments, { getStart, addIntervals, pattern }, firstDate, lastDate) {
  const points = [];
  for (let start = getStart(firstDate); start <= lastDate; start = addIntervals(start, 1)) {
    const [startMs, endMs] = [start.getTime(), addIntervals(start, 1).getTime()];
    const included = tournaments.filter(({ startsAt }) => startsAt >= startMs && startsAt < endMs);
    const label = format(start, pattern);
    points.push({ label, title: label, ...calculateBuyInFigures(included) });
  }
  return points;
}

/**
 * Returns `{ interval, points }`, oldest first. `interval` is the finest of `tournament`, `month`
 * and `year` that gives a readable chart. A point is `{ label, title }` and its figures.
 */
export function buildBuyInTimeline(tournaments, timeZone, nowMs) {
  const sorted = [...tournaments].sort((first, second) => first.startsAt - second.startsAt);
  if (sorted.length <= MAX_POINT_COUNT) {
    return { interval: 'tournament', points: listTournamentPoints(sorted, nowMs) };
  }
  const firstDate = new TZDate(sorted[0].startsAt, timeZone);
  const lastDate = new TZDate(sorted[sorted.length - 1].startsAt, timeZone);
  const interval =
    differenceInCalendarMonths(lastDate, firstDate) < MAX_POINT_COUNT ? 'month' : 'year';
  return { interval, points: listIntervalPoints(sorted, INTERVALS[interval], firstDate, lastDate) };
}
