import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { isInProgress } from '../clock/index.js';
import { formatDate } from '../common/index.js';

const FEATURED_DAYS_AFTER_END = 30;

function countDaysSince(isoDate, nowMs) {
  return differenceInCalendarDays(nowMs, parseISO(isoDate));
}

/**
 * Returns the league whose table opens first: one in season, or else one that ended within
 * FEATURED_DAYS_AFTER_END days, or else null. `leagues` are sorted by `startDate`, newest first.
 */
export function findFeaturedLeague(leagues, nowMs) {
  const findLeague = (maxDaysAfterEnd) =>
    leagues.find(
      ({ startDate, endDate }) =>
        countDaysSince(startDate, nowMs) >= 0 && countDaysSince(endDate, nowMs) <= maxDaysAfterEnd,
    );
  return findLeague(0) ?? findLeague(FEATURED_DAYS_AFTER_END) ?? null;
}

/**
 * Returns the rows ranked 1st once `league` has ended, otherwise none. A league has not ended
 * while one of its `openTournaments` is in progress, since a final can run past midnight.
 */
export function listLeagueChampions(league, rows, { openTournaments = [], nowMs }) {
  if (!league || countDaysSince(league.endDate, nowMs) <= 0) return [];
  const hasTournamentInProgress = openTournaments.some(
    (tournament) => tournament.leagueId === league.id && isInProgress(tournament),
  );
  return hasTournamentInProgress ? [] : rows.filter(({ rank }) => rank === 1);
}

/** Returns "Priya is the Winter League champion" for one or more `champions`. */
export function describeChampions(champions, league) {
  const names = champions.map(({ displayName }) => displayName);
  const lastName = names.pop();
  if (names.length === 0) return `${lastName} is the ${league.name} champion`;
  return `${names.join(', ')} and ${lastName} share the ${league.name} title`;
}

/** Returns "1 Nov 2026 – 28 Feb 2027". */
export function describeLeagueSeason({ startDate, endDate }) {
  return `${formatDate(parseISO(startDate))} – ${formatDate(parseISO(endDate))}`;
}
