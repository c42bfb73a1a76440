import { sortByDisplayName } from '../common/index.js';
import { convertToHundredths, roundHalfUp, roundPoints } from '../points/index.js';

// `rules` is a league, or the part of one that ranks it: `rankingMethod`, `countedResultCount`,
// `minTournamentCount` and `qualifierCount`, each optional. A row has a rule's fields only under
// that rule, which keeps the all-time table small.

/** Returns the results that add to a player's points, best first under `countedResultCount`. */
export function selectCountedResults(results, { countedResultCount }) {
  if (!countedResultCount) return results;
  return [...results]
    .sort(
      (first, second) =>
        second.points - first.points || first.finishPosition - second.finishPosition,
    )
    .slice(0, countedResultCount);
}

function buildPointsFields({ totalHundredths, tournamentCount }, rules) {
  const countedCount = Math.min(tournamentCount, rules.countedResultCount || Infinity);
  const totalPoints = totalHundredths / 100;
  const droppedCount = tournamentCount - countedCount;
  const fields = { points: totalPoints, tournamentCount, droppedCount };
  if (rules.rankingMethod === 'average') {
    fields.points = roundPoints(totalPoints / countedCount);
    fields.totalPoints = totalPoints;
  }
  if (rules.minTournamentCount) {
    fields.missingTournamentCount = Math.max(0, rules.minTournamentCount - tournamentCount);
  }
  return fields;
}

/** Returns the unranked row of one player's `results`, of which the last gives the name. */
export function buildRow(results, rules) {
  const { playerId, displayName } = results[results.length - 1];
  const countedResults = selectCountedResults(results, rules);
  let [totalHundredths, winCount, knockoutCount, bestFinish] = [0, 0, 0, Infinity];
  for (const { points } of countedResults) totalHundredths += convertToHundredths(points);
  for (const result of results) {
    if (result.finishPosition === 1) winCount += 1;
    knockoutCount += result.knockoutCount ?? 0;
    bestFinish = Math.min(bestFinish, result.finishPosition);
  }
  const row = {
    playerId,
    displayName,
    winCount,
    bestFinish,
    ...buildPointsFields({ totalHundredths, tournamentCount: results.length }, rules),
  };
  if (knockoutCount > 0) row.knockoutCount = roundHalfUp(knockoutCount, 2);
  if (rules.countedResultCount) row.lowestCountedPoints = countedResults.at(-1).points;
  return row;
}

/** Returns the unranked row that `row`, which may be undefined, becomes with one more `result`. */
export function addResultToRow(row, result, rules) {
  if (!row) return buildRow([result], rules);
  const totalPoints = row.totalPoints ?? row.points;
  const isFull = row.tournamentCount >= (rules.countedResultCount || Infinity);
  // Release 1.0.0 stored no `lowestCountedPoints`. The mean is at least that, so no gain is overstated.
  const lowestPoints = row.lowestCountedPoints ?? totalPoints / rules.countedResultCount;
  const gainedPoints = isFull ? Math.max(0, result.points - lowestPoints) : result.points;
  const totals = {
    totalHundredths: convertToHundredths(totalPoints) + convertToHundredths(gainedPoints),
    tournamentCount: row.tournamentCount + 1,
  };
  return {
    playerId: result.playerId,
    displayName: result.displayName,
    winCount: row.winCount + (result.finishPosition === 1 ? 1 : 0),
    bestFinish: Math.min(row.bestFinish, result.finishPosition),
    ...buildPointsFields(totals, rules),
  };
}

/** False for a player below the league's minimum, who can neither qualify nor be champion. */
export function isEligible(row) {
  return !row.missingTournamentCount;
}

/** Negative when `first` ranks higher, and 0 when the two share a rank. */
export function compareRows(first, second, { rankingMethod }) {
  return (
    (rankingMethod === 'average' && isEligible(second) - isEligible(first)) ||
    second.points - first.points ||
    second.winCount - first.winCount ||
    first.bestFinish - second.bestFinish
  );
}

/** Returns the first `count` eligible rows of the ranked `rows`, and any tied with the last. */
export function selectBestEligibleRows(rows, count) {
  const eligibleRows = rows.filter(isEligible);
  const lastRank = eligibleRows[count - 1]?.rank ?? Infinity;
  return eligibleRows.filter(({ rank }) => rank <= lastRank);
}

/** Returns `[row, rank]` for each of `rows`, best first. Tied rows keep their order. */
export function listRanks(rows, rules) {
  const sortedRows = [...rows].sort((first, second) => compareRows(first, second, rules));
  let rank;
  return sortedRows.map((row, index) => {
    if (index === 0 || compareRows(sortedRows[index - 1], row, rules) !== 0) rank = index + 1;
    return [row, rank];
  });
}

/** Sorts `rows` and gives each its `rank`, and `isQualified` under `qualifierCount`. */
export function rankRows(rows, rules) {
  const rankedRows = listRanks(sortByDisplayName(rows), rules).map(([row, rank]) => ({
    ...row,
    rank,
  }));
  if (!rules.qualifierCount) return rankedRows;
  const qualifiedRows = new Set(selectBestEligibleRows(rankedRows, rules.qualifierCount));
  return rankedRows.map((row) => ({ ...row, isQualified: qualifiedRows.has(row) }));
}
