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
  return compileFormula(expression)({ totalCost: buyIn * (1 + rebuyCount), ...inputs });
}

// Under the split rule, a tie covers one position for each of its players.
function listCoveredPoints(pointsSystem, inputs) {
  const coveredCount = pointsSystem.tieRule === 'split' ? (inputs.tiedCount ?? 1) : 1;
  return createRange(coveredCount, inputs.finishPosition).map((finishPosition) =>
    calculatePositionPoints(pointsSystem, { ...inputs, finishPosition }),
  );
}

export function sumAdjustments(adjustments) {
  return sumBy(adjustments ?? [], ({ points }) => convertToHundredths(points)) / 100;
}

/**
 * Returns `points` with the unrounded parts that make it. `inputs` holds the fields of
 * FORMULA_VARIABLES, and optionally `tiedCount` (the players who share the position, this one
 * included), `pointsMultiplier` and `adjustments`. An absent count is 0. A position for which a
 * custom formula has no usable value gives 0 and sets `hasFormulaFailed`: finishing must not fail,
 * and no earlier check can try every count of rebuys and knockouts.
 */
export function calculatePointsParts(pointsSystem, inputs) {
  const coveredPoints = listCoveredPoints(pointsSystem, inputs);
  const usablePoints = coveredPoints.filter(isUsableValue);
  const positionPoints = sumBy(usablePoints, (points) => points) / coveredPoints.length;
  const participationPoints = pointsSystem.participationPoints ?? 0;
  const knockoutPoints = (inputs.knockoutCount ?? 0) * (pointsSystem.knockoutPoints ?? 0);
  const pointsMultiplier = inputs.pointsMultiplier ?? 1;
  const subtotal = positionPoints + participationPoints + knockoutPoints;
  return {
    positionPoints,
    participationPoints,
    knockoutPoints,
    pointsMultiplier,
    hasFormulaFailed: usablePoints.length < coveredPoints.length,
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
