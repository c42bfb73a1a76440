import { formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { describeRankChange } from '@feltnight/domain/standings';

/** Returns a leaderboard entry as one phrase for screen readers. */
export function describeEntry({ rank, displayName, points, detail, rankChange }) {
  const detailLine = detail?.replace('\n', ' · ');
  const parts = [formatOrdinal(rank), displayName, `${formatPoints(points)} points`, detailLine];
  if (rankChange) parts.push(describeRankChange(rankChange));
  return parts.filter(Boolean).join(', ');
}

export function describePointsButton({ displayName, points }) {
  return `How ${displayName}'s ${formatPoints(points)} points add up`;
}
