import { formatOrdinal, formatPoints } from '../common/index.js';
import { roundPoints } from '../points/index.js';
import {
  describeGapToLead,
  describeMissingTournaments,
  findLastQualifiedIndex,
  isEligible,
} from '../standings/index.js';

/** Returns "Night 6 of 12". `plannedCount` includes the finished ones, and may be unknown. */
export function describeSeasonProgress({ tournamentCount }, plannedCount) {
  const total = plannedCount >= tournamentCount ? ` of ${plannedCount}` : '';
  return `Night ${tournamentCount}${total}`;
}

function describeQualification(row, rows) {
  const rival = row.isQualified
    ? rows.find((other) => !other.isQualified && isEligible(other))
    : rows[findLastQualifiedIndex(rows)];
  const gap = rival ? roundPoints(Math.abs(row.points - rival.points)) : 0;
  if (gap === 0) return `${row.isQualified ? 'inside' : 'just outside'} the line for the final`;
  return `${formatPoints(gap)} points ${row.isQualified ? 'clear' : 'short'} of the line for the final`;
}

/** Returns where `row` stands, such as "2nd · 47.7 points clear of the line for the final". */
export function describeSeasonPosition(row, rows) {
  const hasQualifierLine = row.isQualified !== undefined;
  const outlook =
    describeMissingTournaments(row) ??
    (hasQualifierLine ? describeQualification(row, rows) : describeGapToLead(row, rows));
  return `${formatOrdinal(row.rank)} · ${outlook}`;
}
