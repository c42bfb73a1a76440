import { array, object, string } from 'yup';
import { createIntegerSchema, createNumberSchema, LIMITS } from '../common/index.js';
import { inspectFormula } from './formula/checkFormula.js';
import { MAX_EXPRESSION_LENGTH } from './formula/parseFormula.js';

const MAX_POINTS = 10_000;
const POINTS_RANGE = { min: 0, max: MAX_POINTS, maxDecimalCount: 2 };

const positionPointsSchema = createNumberSchema('Points', POINTS_RANGE)
  .typeError('Enter the points.')
  .required('Enter the points.');

function dropInvalidPoints(table) {
  return Array.isArray(table)
    ? table.filter((points) => positionPointsSchema.isValidSync(points))
    : table;
}

function validateExpression(expression, { createError }) {
  const { error } = inspectFormula(expression);
  // A function, because yup fills in `${…}` in a message string.
  return !error || createError({ message: () => error.userMessage });
}

/**
 * `table` and `expression` are kept under every `type`, so that switching back loses nothing. The
 * form hides the unused one, so a fault in it is not refused.
 */
export const pointsSystemSchema = object({
  type: string()
    .required('Choose how points are earned.')
    .oneOf(['table', 'formula', 'custom'], 'Choose how points are earned.'),
  table: array(positionPointsSchema)
    .default([])
    .max(LIMITS.maxPlayerCount, `A points table has at most ${LIMITS.maxPlayerCount} positions.`)
    .when('type', {
      is: 'table',
      then: (schema) => schema.min(1, 'Give points to at least one position.'),
      otherwise: (schema) => schema.transform(dropInvalidPoints),
    }),
  expression: string()
    .default('')
    .when('type', {
      is: 'custom',
      then: (schema) =>
        schema
          .required('Write a formula.')
          .test({ name: 'formula', skipAbsent: true, test: validateExpression }),
      otherwise: (schema) => schema.max(MAX_EXPRESSION_LENGTH, 'The unused formula is too long.'),
    }),
  participationPoints: createIntegerSchema('Points for playing', { min: 0, max: MAX_POINTS }),
  knockoutPoints: createNumberSchema('Points for a knockout', POINTS_RANGE).default(0),
  tieRule: string().oneOf(['shared', 'split'], 'Choose a rule for ties.').default('shared'),
});
