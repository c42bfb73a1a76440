import { parseISO } from 'date-fns/parseISO';
import { formatCount, formatDate, joinDisplayNames } from '../common/index.js';
import { selectBestEligibleRows } from './standingRows.js';

/** Returns the players who hold the title when the league ends with the ranked `rows`. */
export function listChampions(rows) {
  return selectBestEligibleRows(rows, 1);
}

/** Returns the index of the row under which the line for the final is drawn, or -1. */
export function findLastQualifiedIndex(rows) {
  return rows.map(({ isQualified }) => isQualified).lastIndexOf(true);
}

/** Returns "Top 6 reach the final". */
export function describeQualifiers({ qualifierCount }) {
  return qualifierCount === 1
    ? 'The leader reaches the final'
    : `Top ${qualifierCount} reach the final`;
}

/** Returns "Best 8 results count" or "Average of every result". */
export function describeCountedResults({ rankingMethod, countedResultCount }) {
  if (countedResultCount === 1) return 'Best result counts';
  if (rankingMethod === 'average') {
    return `Average of ${countedResultCount ? `the best ${countedResultCount} results` : 'every result'}`;
  }
  return countedResultCount ? `Best ${countedResultCount} results count` : 'Every result counts';
}

/** Returns one short phrase for each season rule of `league`. */
export function describeSeasonRules(league) {
  const { minTournamentCount, qualifierCount } = league;
  return [
    describeCountedResults(league),
    minTournamentCount && `Minimum of ${formatCount(minTournamentCount, 'night')}`,
    qualifierCount && describeQualifiers(league),
  ].filter(Boolean);
}

/** Returns "Priya is the Winter League champion" for one or more `champions`. */
export function describeChampions(champions, league) {
  const names = joinDisplayNames(champions);
  if (champions.length === 1) return `${names} is the ${league.name} champion`;
  return `${names} share the ${league.name} title`;
}

/** Returns "1 Nov 2026 – 28 Feb 2027". A league that was closed early ends on that day. */
export function describeLeagueSeason({ startDate, endDate, closedAt }) {
  const startMs = parseISO(startDate).getTime();
  const endMs = Math.min(parseISO(endDate), closedAt ?? Infinity);
  return `${formatDate(startMs)} – ${formatDate(Math.max(startMs, endMs))}`;
}
