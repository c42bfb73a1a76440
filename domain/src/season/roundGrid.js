import { countPointsDecimals, formatOrdinal, formatPoints } from '../common/index.js';
import { listPlayerRounds } from '../standings/index.js';
import { selectCountedResults } from '../standings/standingRows.js';

/** False for a table that release 1.0.0 stored, until it is rebuilt. */
export function hasRounds(standings) {
  return standings.rounds?.length > 0;
}

/** Returns `{ tournamentId, title, startsAt, roundNumber }` for each stored round, oldest first. */
export function listRounds(standings) {
  return listPlayerRounds(standings, 0).map(({ tournamentId, title, startsAt, roundNumber }) => ({
    tournamentId,
    title,
    startsAt,
    roundNumber,
  }));
}

/** Returns `countPointsDecimals` for the totals and every stored round of `standings`. */
export function countGridDecimals({ rows, rounds }) {
  const results = rounds.flatMap((round) => round.points.map((points) => ({ points })));
  return countPointsDecimals([...rows, ...results]);
}

/**
 * Returns `listPlayerRounds` with `isDropped`. Nothing is marked when some of the player's results
 * are older than the stored rounds. `league` is null for the all-time table.
 */
export function listGridCells(standings, rowIndex, league) {
  const cells = listPlayerRounds(standings, rowIndex);
  const results = cells.filter(({ finishPosition }) => finishPosition !== null);
  const isComplete = results.length === standings.rows[rowIndex].tournamentCount;
  const countedResults = isComplete ? selectCountedResults(results, league ?? {}) : results;
  return cells.map((cell) => ({
    ...cell,
    isDropped: cell.finishPosition !== null && !countedResults.includes(cell),
  }));
}

/** Returns "Night 3: 2nd, 8.0 points" for an element of `listGridCells`. */
export function describeGridCell({ roundNumber, finishPosition, points, isDropped }) {
  if (finishPosition === null) return `Night ${roundNumber}: did not play`;
  const result = `${formatOrdinal(finishPosition)}, ${formatPoints(points)} points`;
  return `Night ${roundNumber}: ${result}${isDropped ? ', dropped' : ''}`;
}
