import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS } from '../common/index.js';

const FEATURED_DAYS_AFTER_END = 30;

/** Returns the YYYY-MM-DD date in the club's time zone, in which a league's dates are meant. */
export function getClubDate({ timeZone }, epochMs) {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

/** Both dates are YYYY-MM-DD. The result is negative when `secondDate` is the earlier. */
export function countDaysBetween(firstDate, secondDate) {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

/**
 * Returns `upcoming`, `current` or `ended` on the club's `date`. A league ends when it is closed or
 * past its end date, and none of `openTournaments` (scheduled or in progress) belongs to it.
 */
export function getLeaguePhase({ id, startDate, endDate, closedAt }, date, openTournaments = []) {
  const hasOpenTournament = openTournaments.some(({ leagueId }) => leagueId === id);
  if ((closedAt || date > endDate) && !hasOpenTournament) return 'ended';
  return date < startDate ? 'upcoming' : 'current';
}

/**
 * Returns the league whose table opens first: one in season, or else one that ended within
 * FEATURED_DAYS_AFTER_END days, or else null. `leagues` are sorted by `startDate`, newest first.
 */
export function findFeaturedLeague(leagues, date) {
  const isInPhase = (league, phase) => getLeaguePhase(league, date) === phase;
  const isRecent = ({ endDate }) => countDaysBetween(endDate, date) <= FEATURED_DAYS_AFTER_END;
  return (
    leagues.find((league) => isInPhase(league, 'current')) ??
    leagues.find((league) => isInPhase(league, 'ended') && isRecent(league)) ??
    null
  );
}

/** Returns the league that was closed last, unless it ended over FEATURED_DAYS_AFTER_END days ago. */
export function findRecentlyClosedLeague(leagues, nowMs) {
  const isRecent = ({ closedAt, endDate }) =>
    differenceInCalendarDays(nowMs, Math.min(closedAt, parseISO(endDate))) <=
    FEATURED_DAYS_AFTER_END;
  const recentLeagues = leagues.filter((league) => league.closedAt && isRecent(league));
  return recentLeagues.sort((first, second) => second.closedAt - first.closedAt)[0] ?? null;
}
