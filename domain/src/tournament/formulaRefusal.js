import { convertToMajorUnits, createRange } from '../common/index.js';
import { calculatePointsParts, inspectFormula } from '../points/index.js';
import { describePlayers } from './commands/common/descriptions.js';
import { listPointsInputs } from './results.js';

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

/** Names the players of a finished `tournament` for whom its custom formula fails, or is null. */
export function describeFormulaFailures(tournament) {
  const { pointsSystem, results } = tournament;
  if (pointsSystem?.type !== 'custom') return null;
  const inputs = listPointsInputs(tournament, results);
  const failedResults = results.filter(
    (_, index) => calculatePointsParts(pointsSystem, inputs[index]).hasFormulaFailed,
  );
  if (failedResults.length === 0) return null;
  const names = describePlayers(failedResults, ({ displayName }) => displayName);
  return `The points formula has no answer for ${names}, as after a division by 0.`;
}
