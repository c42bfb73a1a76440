import { groupBy } from '../common/index.js';
import { buildRow, rankRows, selectCountedResults } from './standingRows.js';

/** Returns one list of results for each player, in the order of `tournaments`. */
export function groupResultsByPlayer(tournaments) {
  const allResults = tournaments.flatMap(({ results }) => results);
  return [...groupBy(allResults, ({ playerId }) => playerId).values()];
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
 * Ranks players by points, then wins, then best finish; players still tied share a rank. `rules`
 * is a league, or absent. `countedResultCount` limits only `points`: wins, best finish and
 * `tournamentCount` cover every result.
 */
export function calculateStandings(tournaments, rules) {
  const rows = groupResultsByPlayer(tournaments).map((results) => buildRow(results, rules ?? {}));
  return rankRows(rows, rules ?? {});
}

/** Returns the results of `playerId`, newest first, each with `tournament` and `isDropped`. */
export function listPlayerResults(tournaments, playerId, rules) {
  const results = sortChronologically(tournaments).flatMap((tournament) =>
    tournament.results
      .filter((result) => result.playerId === playerId)
      .map((result) => ({ ...result, tournament })),
  );
  const countedResults = new Set(selectCountedResults(results, rules ?? {}));
  return results.map((result) => ({ ...result, isDropped: !countedResults.has(result) })).reverse();
}
