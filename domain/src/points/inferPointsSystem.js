import { groupBy, sumBy } from '../common/index.js';
import { compileFormula } from './formula/compileFormula.js';
import { calculatePoints, sumAdjustments } from './points.js';
import { pointsSystemSchema } from './pointsSystemSchema.js';
import { POINTS_PRESETS } from './presets.js';
import { roundHalfUp, roundPoints } from './rounding.js';

// Of the results beyond those that any rule with as many parameters could match.
const MIN_MATCH_FRACTION = 0.7;
const MAX_SAMPLE_SIZE = 200;
const SAMPLE_RUN_LENGTH = 25;
// Each refit leaves out the results farthest from the last, such as doubled or mistyped points.
const KEPT_FRACTIONS = [1, 0.9, 0.8, 0.7, 0.6];
const SQUARE_ROOT_EXPRESSION = 'sqrt(entrants / position)';

const BASE_EXPRESSIONS = [
  SQUARE_ROOT_EXPRESSION,
  ...POINTS_PRESETS.map(({ expression }) => expression),
  // Dr. Neau's, for a sheet that gives no buy-in.
  'sqrt(entrants / (1 + rebuys + addOns)) / (position + 1)',
];

const ROUNDINGS = [
  { roundValue: (value) => value, wrapExpression: (text) => text },
  { roundValue: (value) => roundHalfUp(value, 1), wrapExpression: (text) => `round(${text}, 1)` },
  { roundValue: roundHalfUp, wrapExpression: (text) => `round(${text})` },
];

const isSamePoints = (first, second) => Math.abs(first - second) < 0.005;

function findMostFrequent(values) {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.reduce((best, group) => (group.length > best.length ? group : best), [])[0];
}

function selectBest(candidates) {
  return candidates.reduce(
    (best, candidate) => (candidate.matchCount > best.matchCount ? candidate : best),
    { pointsSystem: null, matchCount: 0 },
  );
}

/** Returns the `results` whose `points` are not those that `pointsSystem` gives. */
export function listPointsMismatches(pointsSystem, results) {
  return results.filter(
    (result) => !isSamePoints(calculatePoints(pointsSystem, result), result.points),
  );
}

function fitTable(samples) {
  const groups = groupBy(samples, ({ inputs }) => inputs.finishPosition);
  const slopes = [...groups.values()].flatMap((group) =>
    group.slice(1).flatMap((sample, index) => {
      const knockoutDifference = sample.knockoutCount - group[index].knockoutCount;
      if (knockoutDifference === 0) return [];
      return roundPoints((sample.points - group[index].points) / knockoutDifference);
    }),
  );
  const knockoutPoints = findMostFrequent(slopes) ?? 0;
  const totals = [];
  for (let position = Math.max(...groups.keys()); position >= 1; position -= 1) {
    const values = (groups.get(position) ?? []).map(({ points, knockoutCount }) =>
      roundPoints(points - knockoutPoints * knockoutCount),
    );
    totals.unshift(findMostFrequent(values) ?? totals[0]);
  }
  // The points that the last positions share are for playing.
  const [beforeLast, last] = totals.slice(-2);
  const participationPoints = beforeLast === last && Number.isInteger(last) ? last : 0;
  const table = totals.map((total) => roundPoints(total - participationPoints));
  while (table.length > 1 && table[table.length - 1] === 0) table.pop();
  return {
    pointsSystem: { type: 'table', table, participationPoints, knockoutPoints },
    parameterCount: groups.size,
  };
}

// Least squares for points = scale × base + knockoutPoints × knockoutCount + shift.
function fitLine(samples) {
  const getMean = (field) => sumBy(samples, (sample) => sample[field]) / samples.length;
  function getCovariance(firstField, secondField) {
    const [firstMean, secondMean] = [getMean(firstField), getMean(secondField)];
    return sumBy(
      samples,
      (sample) => (sample[firstField] - firstMean) * (sample[secondField] - secondMean),
    );
  }
  const baseVariance = getCovariance('base', 'base');
  // Any variance but 0 makes the coefficient of a constant knockoutCount 0.
  const knockoutVariance = getCovariance('knockoutCount', 'knockoutCount') || 1;
  const covariance = getCovariance('base', 'knockoutCount');
  const basePart = getCovariance('base', 'points');
  const knockoutPart = getCovariance('knockoutCount', 'points');
  const determinant = baseVariance * knockoutVariance - covariance ** 2;
  const scale = (basePart * knockoutVariance - knockoutPart * covariance) / determinant;
  const knockoutPoints = (knockoutPart * baseVariance - basePart * covariance) / determinant;
  const shift =
    getMean('points') - scale * getMean('base') - knockoutPoints * getMean('knockoutCount');
  return { scale, knockoutPoints, shift };
}

// Returns the round values near the best lines through `samples`, the roundest first.
function listCoefficients(samples) {
  let sortedSamples = samples;
  const lines = KEPT_FRACTIONS.map((fraction) => {
    const line = fitLine(sortedSamples.slice(0, Math.ceil(samples.length * fraction)));
    const getError = ({ base, knockoutCount, points }) =>
      Math.abs(line.scale * base + line.knockoutPoints * knockoutCount + line.shift - points);
    sortedSamples = [...samples].sort((first, second) => getError(first) - getError(second));
    return line;
  });
  const listRoundValues = (field, digitCounts, roundValue) =>
    digitCounts.flatMap((digitCount) => lines.map((line) => roundValue(line[field], digitCount)));
  const scales = listRoundValues('scale', [1, 2, 3, 4], (value, count) =>
    Number(value.toPrecision(count)),
  );
  const knockoutValues = listRoundValues('knockoutPoints', [0, 1, 2], roundHalfUp);
  return {
    scales: [...new Set([1, ...scales])].filter((scale) => scale > 0.0001 && scale < 1e6),
    knockoutValues: [...new Set([0, ...knockoutValues])].filter((points) => points >= 0),
  };
}

function buildScaledSystem(baseExpression, { scale, rounding, shift, knockoutPoints }) {
  const participationPoints = Number.isInteger(shift) && shift > 0 ? shift : 0;
  const isSum = /^[^([]*[+-]/.test(baseExpression);
  const factor = isSum ? `(${baseExpression})` : baseExpression;
  const scaled = scale === 1 ? baseExpression : `${scale} * ${factor}`;
  const term = shift === participationPoints ? '' : ` ${shift < 0 ? '-' : '+'} ${Math.abs(shift)}`;
  const expression = rounding.wrapExpression(scaled) + term;
  const isFormula = expression === `round(10 * ${SQUARE_ROOT_EXPRESSION}, 1)`;
  return {
    ...(isFormula ? { type: 'formula' } : { type: 'custom', expression }),
    participationPoints,
    knockoutPoints,
  };
}

function fitExpression(baseExpression, allSamples) {
  const calculateBase = compileFormula(baseExpression);
  const samples = allSamples
    .map((sample) => ({ ...sample, base: calculateBase(sample.inputs) }))
    .filter(({ base }) => Number.isFinite(base));
  const { scales, knockoutValues } = listCoefficients(samples);
  const fits = scales.flatMap((scale) =>
    ROUNDINGS.flatMap((rounding) =>
      knockoutValues.map((knockoutPoints) => {
        const shifts = samples.map(({ base, knockoutCount, points }) =>
          roundPoints(
            points -
              roundPoints(rounding.roundValue(scale * base) + knockoutPoints * knockoutCount),
          ),
        );
        const shift = findMostFrequent(shifts) ?? 0;
        const matchCount = shifts.filter((other) => other === shift).length;
        return { scale, rounding, knockoutPoints, shift, matchCount };
      }),
    ),
  );
  const fit = fits.reduce((best, other) => (other.matchCount > best.matchCount ? other : best));
  const pointsSystem = buildScaledSystem(baseExpression, fit);
  return {
    pointsSystem,
    isScaled: fit.scale !== 1 && pointsSystem.type !== 'formula',
    parameterCount: 1 + [fit.scale - 1, fit.shift, fit.knockoutPoints].filter(Boolean).length,
  };
}

// `points` are those before the multiplier and the adjustments.
function buildSample(result) {
  return {
    inputs: { totalCost: (result.buyIn ?? 0) * (1 + (result.rebuyCount ?? 0)), ...result },
    knockoutCount: result.knockoutCount ?? 0,
    points: (result.points - sumAdjustments(result.adjustments)) / (result.pointsMultiplier ?? 1),
  };
}

// Takes runs of samples, since every nth one could be the same position of each tournament.
function selectSubsample(samples) {
  const stride = Math.ceil(samples.length / MAX_SAMPLE_SIZE);
  return samples.filter((_, index) => Math.floor(index / SAMPLE_RUN_LENGTH) % stride === 0);
}

/**
 * Returns the points system that reproduces the most of `results`, which are inputs of
 * `calculatePoints` with their `points`, as `{ pointsSystem, matchCount }`. It tries a table by
 * position and each preset, scaled, shifted and with knockout points. `pointsSystem` is null when
 * none fits.
 */
export function inferPointsSystem(results) {
  if (results.length === 0) return selectBest([]);
  const samples = results.map(buildSample);
  const subsample = selectSubsample(samples);
  const fits = BASE_EXPRESSIONS.map((expression) => fitExpression(expression, subsample));
  // Of rules that match equally, a preset as it is comes first, and a scaled one last.
  const orderedFits = [
    ...fits.filter(({ isScaled }) => !isScaled),
    fitTable(samples),
    ...fits.filter(({ isScaled }) => isScaled),
  ];
  const tieRules = results.some(({ tiedCount }) => tiedCount > 1)
    ? ['shared', 'split']
    : ['shared'];
  const candidates = orderedFits.flatMap(({ pointsSystem: fields, parameterCount }) =>
    tieRules.flatMap((tieRule) => {
      const pointsSystem = { table: [], expression: '', ...fields, tieRule };
      const matchCount = results.length - listPointsMismatches(pointsSystem, results).length;
      const evidenceCount = results.length - parameterCount;
      const isSignificant =
        evidenceCount > 1 && matchCount - parameterCount >= MIN_MATCH_FRACTION * evidenceCount;
      return isSignificant && pointsSystemSchema.isValidSync(pointsSystem)
        ? { pointsSystem, matchCount }
        : [];
    }),
  );
  return selectBest(candidates);
}
