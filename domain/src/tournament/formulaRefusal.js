import { convertToMajorUnits, createRange } from '../common/index.js';
import { inspectFormula } from '../points/index.js';

/**
 * Returns the refusal when the tournament's own buy-in makes a custom formula fail for
 * `entrantCount` to `maxEntrantCount` entrants, otherwise null.
 */
export function getFormulaRefusal(tournament, pointsSystem, entrantCount, maxEntrantCount = 0) {
  if (pointsSystem?.type !== 'custom') return null;
  return inspectFormula(pointsSystem.expression, {
    buyIn: convertToMajorUnits(tournament.buyInAmount ?? 0, tournament.currency),
    entrantCounts: createRange(Math.max(0, maxEntrantCount - entrantCount) + 1, entrantCount),
  }).error;
}
