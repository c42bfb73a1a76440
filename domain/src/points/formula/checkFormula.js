import {
  createRange,
  formatNumber,
  formatOrdinal,
  LIMITS,
  RefusalError,
} from '../../common/index.js';
import { roundPoints } from '../rounding.js';
import { compileFormula } from './compileFormula.js';
import { listUsedVariables } from './formulaNames.js';

const MAX_POSITION_POINTS = 1_000_000;
const SAMPLE_BUY_IN = 20;
const ALL_ENTRANT_COUNTS = createRange(
  LIMITS.maxPlayerCount - LIMITS.minPlayerCount + 1,
  LIMITS.minPlayerCount,
);

/** False for NaN, too. */
export function isUsableValue(value) {
  return Math.abs(value) <= MAX_POSITION_POINTS;
}

function describeInputs(expression, inputs) {
  const values = listUsedVariables(expression)
    .filter(({ name }) => name !== 'entrants' && name !== 'position')
    .map(({ name, field }) => `${name} ${formatNumber(inputs[field] ?? 0)}`);
  const finish = `${formatOrdinal(inputs.finishPosition)} of ${inputs.entrantCount}`;
  return values.length === 0 ? finish : `${finish} with ${values.join(', ')}`;
}

function createValueError(expression, inputs, value) {
  const problem = Number.isFinite(value)
    ? `gives more than ±${formatNumber(MAX_POSITION_POINTS)} points`
    : 'has no answer, as after a division by 0,';
  const userMessage = `The points formula ${problem} for ${describeInputs(expression, inputs)}.`;
  return new RefusalError('formula-failed', userMessage, inputs);
}

/**
 * Evaluates `expression` for every position of each of `entrantCounts`, and refuses a value that
 * is not usable. Returns a warning when a better finish scores less, otherwise null.
 */
function checkFormula(
  expression,
  { buyIn = SAMPLE_BUY_IN, entrantCounts = ALL_ENTRANT_COUNTS } = {},
) {
  const evaluateFormula = compileFormula(expression);
  let warning = null;
  for (const entrantCount of entrantCounts) {
    let previousValue = Infinity;
    for (const finishPosition of createRange(entrantCount, 1)) {
      const inputs = { entrantCount, finishPosition, buyIn, totalCost: buyIn };
      const value = evaluateFormula(inputs);
      if (!isUsableValue(value)) throw createValueError(expression, inputs, value);
      if (!warning && roundPoints(value) > previousValue) {
        const [better, worse] = [finishPosition - 1, finishPosition].map(formatOrdinal);
        warning = `With ${entrantCount} players, ${better} scores less than ${worse}.`;
      }
      previousValue = roundPoints(value);
    }
  }
  return warning;
}

/** Returns `{ error, warning }` of `checkFormula`, where `error` is its refusal or null. */
export function inspectFormula(expression, options) {
  try {
    return { error: null, warning: checkFormula(expression, options) };
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return { error, warning: null };
  }
}
