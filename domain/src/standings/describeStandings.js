import { formatCount, formatNumber, formatOrdinal, formatPoints } from '../common/index.js';
import { convertToHundredths } from '../points/index.js';
import { describeCountedResults } from './leagueSeasons.js';

/** Returns the number of ranks gained in the last tournament: negative when lost, 0 when new. */
export function calculateRankChange({ rank, previousRank }) {
  return previousRank ? previousRank - rank : 0;
}

/** Returns "up 2" or "down 1" for a `rankChange` other than 0. */
export function describeRankChange(rankChange) {
  return `${rankChange > 0 ? 'up' : 'down'} ${Math.abs(rankChange)}`;
}

/** Returns "2 wins", or "best 3rd" without a win. */
export function describeBestResult({ winCount, bestFinish }) {
  return winCount > 0 ? formatCount(winCount, 'win') : `best ${formatOrdinal(bestFinish)}`;
}

/** Returns "needs 2 more nights" for a player below the league's minimum, otherwise null. */
export function describeMissingTournaments({ missingTournamentCount }) {
  if (!missingTournamentCount) return null;
  return `needs ${formatCount(missingTournamentCount, 'more night')}`;
}

/** Returns "6 played · 1 win · 2 dropped", or "3 played · needs 1 more night". */
export function describePlayerRecord(row) {
  const parts = [
    `${formatNumber(row.tournamentCount)} played`,
    describeMissingTournaments(row) ?? describeBestResult(row),
  ];
  if (row.droppedCount > 0) parts.push(`${formatNumber(row.droppedCount)} dropped`);
  return parts.join(' · ');
}

/** Returns "overall" for the all-time table (`league` null), otherwise "in Winter League". */
export function describeTableScope(league) {
  return league ? `in ${league.name}` : 'overall';
}

/** Returns "up to 2nd", "down to 5th", "still 1st", or "now 4th" without a `previousRank`. */
export function describeMovement({ rank, previousRank }) {
  const position = formatOrdinal(rank);
  if (!previousRank) return `now ${position}`;
  if (rank === previousRank) return `still ${position}`;
  return `${rank < previousRank ? 'up' : 'down'} to ${position}`;
}

/** Returns what the last tournament did to `row`, such as "up to 2nd in Winter League". */
export function describeStandingChange(row, league) {
  return `${describeMovement(row)} ${describeTableScope(league)}`;
}

/** Compares `row` with the best other row of the sorted `rows`: "16.5 behind the lead". */
export function describeGapToLead(row, rows) {
  const bestOtherRow = rows.find(({ playerId }) => playerId !== row.playerId);
  if (!bestOtherRow) return 'top of the table';
  if (bestOtherRow.rank === row.rank) return 'sharing the lead';
  const gap = (convertToHundredths(row.points) - convertToHundredths(bestOtherRow.points)) / 100;
  if (row.rank > 1 && gap > 0) return describeMissingTournaments(row);
  if (row.rank === 1 && gap < 0) return 'top of the table';
  if (gap === 0) return row.rank === 1 ? 'ahead on the tie-break' : 'behind on the tie-break';
  return gap > 0 ? `${formatPoints(gap)} ahead` : `${formatPoints(-gap)} behind the lead`;
}

/** Returns "6 tournaments · best 4 count". `league` is null for the all-time table. */
export function describeStandingsBasis({ tournamentCount }, league) {
  const tournaments = formatCount(tournamentCount, 'tournament');
  if (!league?.countedResultCount && league?.rankingMethod !== 'average') return tournaments;
  return `${tournaments} · ${describeCountedResults(league).toLowerCase()}`;
}

/** Returns "average of 84.0 ÷ 6" for a row of a league that ranks by the average. */
export function describeAverage({ totalPoints, tournamentCount, droppedCount }) {
  return `average of ${formatPoints(totalPoints)} ÷ ${tournamentCount - droppedCount}`;
}
