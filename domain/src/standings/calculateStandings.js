import { groupBy, sortByDisplayName, sumBy } from '../common/index.js';
import { convertToHundredths } from '../points/index.js';

// A row takes up to 300 bytes, and Firestore allows 1 MiB a document.
const MAX_ROW_COUNT = 3000;

/** Returns one list of results for each player, in the order of `tournaments`. */
export function groupResultsByPlayer(tournaments) {
  const allResults = tournaments.flatMap(({ results }) => results);
  return [...groupBy(allResults, ({ playerId }) => playerId).values()];
}

function selectCountedResults(results, countedResultCount) {
  if (!countedResultCount) return results;
  return [...results]
    .sort(
      (first, second) =>
        second.points - first.points || first.finishPosition - second.finishPosition,
    )
    .slice(0, countedResultCount);
}

function summarizePlayer(results, countedResultCount) {
  const { playerId, displayName } = results[results.length - 1];
  const countedResults = selectCountedResults(results, countedResultCount);
  const finishPositions = results.map(({ finishPosition }) => finishPosition);
  return {
    playerId,
    displayName,
    points: sumBy(countedResults, ({ points }) => convertToHundredths(points)) / 100,
    winCount: finishPositions.filter((position) => position === 1).length,
    bestFinish: Math.min(...finishPositions),
    tournamentCount: results.length,
    droppedCount: results.length - countedResults.length,
  };
}

function compareRows(first, second) {
  return (
    second.points - first.points ||
    second.winCount - first.winCount ||
    first.bestFinish - second.bestFinish
  );
}

function assignRanks(sortedRows) {
  let rank;
  return sortedRows.map((row, index) => {
    if (index === 0 || compareRows(sortedRows[index - 1], row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
}

/** Returns a copy of `tournaments`, oldest first. The order does not depend on the input's. */
export function sortChronologically(tournaments) {
  return [...tournaments].sort(
    (first, second) =>
      first.startsAt - second.startsAt ||
      first.finishedAt - second.finishedAt ||
      (first.id < second.id ? -1 : 1),
  );
}

/**
 * Ranks players by points, then wins, then best finish; players still tied share a rank.
 * `countedResultCount` limits only `points`: wins, best finish and `tournamentCount` cover every
 * result.
 */
export function calculateStandings(tournaments, { countedResultCount } = {}) {
  const rows = groupResultsByPlayer(tournaments).map((results) =>
    summarizePlayer(results, countedResultCount),
  );
  return assignRanks(sortByDisplayName(rows).sort(compareRows));
}

/**
 * Returns the content of a standings document, with the best MAX_ROW_COUNT rows. Each row's
 * `previousRank` is its rank before the last tournament, or null when the player had no result then.
 */
export function buildStandingsTable(tournaments, options) {
  const sortedTournaments = sortChronologically(tournaments);
  const previousRows = calculateStandings(sortedTournaments.slice(0, -1), options);
  const previousRanks = new Map(previousRows.map(({ playerId, rank }) => [playerId, rank]));
  return {
    tournamentCount: tournaments.length,
    lastTournamentId: sortedTournaments[tournaments.length - 1]?.id ?? null,
    rows: calculateStandings(sortedTournaments, options)
      .slice(0, MAX_ROW_COUNT)
      .map((row) => ({
        ...row,
        previousRank: previousRanks.get(row.playerId) ?? null,
      })),
  };
}

/** Returns the results of `playerId`, newest first, each with `tournament` and `isDropped`. */
export function listPlayerResults(tournaments, playerId, { countedResultCount } = {}) {
  const results = sortChronologically(tournaments).flatMap((tournament) =>
    tournament.results
      .filter((result) => result.playerId === playerId)
      .map((result) => ({ ...result, tournament })),
  );
  const countedResults = new Set(selectCountedResults(results, countedResultCount));
  return results.map((result) => ({ ...result, isDropped: !countedResults.has(result) })).reverse();
}
