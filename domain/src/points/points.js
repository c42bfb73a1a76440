import { createRange, sumBy } from '../common/index.js';
import { isUsableValue } from './formula/checkFormula.js';
import { compileFormula } from './formula/compileFormula.js';
import { convertToHundredths, roundPoints } from './rounding.js';

function calculatePositionPoints({ type, table, expression }, inputs) {
  const { finishPosition, entrantCount, buyIn = 0, rebuyCount = 0 } = inputs;
  if (type === 'table') return table[finishPosition - 1] ?? 0;
  if (type === 'formula') {
    // 10 × √entrantCount ÷ √finishPosition in tenths. One square root keeps exact halves exact.
    return Math.round(Math.sqrt((10_000 * entrantCount) / finishPosition)) / 10;
  }
  const value = compileFormula(expression)({ totalCost: buyIn * (1 + rebuyCount), ...inputs });
  // Finishing must not fail, and the checks cannot try every count of rebuys and knockouts.
  return isUsableValue(value) ? value : 0;
}

function calculateTiedPositionPoints(pointsSystem, inputs) {
  const coveredCount = pointsSystem.tieRule === 'split' ? (inputs.tiedCount ?? 1) : 1;
  const total = sumBy(createRange(coveredCount, inputs.finishPosition), (finishPosition) =>
    calculatePositionPoints(pointsSystem, { ...inputs, finishPosition }),
  );
  return total / coveredCount;
}

export function sumAdjustments(adjustments) {
  return sumBy(adjustments ?? [], ({ points }) => convertToHundredths(points)) / 100;
}

/**
 * Returns `points` with the unrounded parts that make it. `inputs` holds the fields of
 * FORMULA_VARIABLES, and optionally `tiedCount` (the players who share the position, this one
 * included), `pointsMultiplier` and `adjustments`. An absent count is 0.
 */
export function calculatePointsParts(pointsSystem, inputs) {
  const positionPoints = calculateTiedPositionPoints(pointsSystem, inputs);
  const participationPoints = pointsSystem.participationPoints ?? 0;
  const knockoutPoints = (inputs.knockoutCount ?? 0) * (pointsSystem.knockoutPoints ?? 0);
  const pointsMultiplier = inputs.pointsMultiplier ?? 1;
  const subtotal = positionPoints + participationPoints + knockoutPoints;
  return {
    positionPoints,
    participationPoints,
    knockoutPoints,
    pointsMultiplier,
    points: roundPoints(subtotal * pointsMultiplier + sumAdjustments(inputs.adjustments)),
  };
}

export function calculatePoints(pointsSystem, inputs) {
  return calculatePointsParts(pointsSystem, inputs).points;
}

/** Returns the points system that a tournament of `league`, which may be null, starts with. */
export function selectPointsSystem(club, league) {
  return league?.pointsSystem ?? club.pointsSystem;
}
