import { array, object, string } from 'yup';
import {
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  CURRENCIES,
  LIMITS,
} from '../common/index.js';

// Accepts a pasted position in full. It is rounded before it is stored.
export const MAX_COORDINATE_DECIMAL_COUNT = 20;
const MAX_POINTS = 10_000;

function createCoordinateSchema(label, maxDegrees) {
  const requiredMessage = `Choose a town from the list, or enter the ${label.toLowerCase()}.`;
  return createNumberSchema(label, {
    min: -maxDegrees,
    max: maxDegrees,
    maxDecimalCount: MAX_COORDINATE_DECIMAL_COUNT,
  })
    .typeError(requiredMessage)
    .required(requiredMessage);
}

function createChoiceSchema(values, message) {
  return string().required(message).oneOf(values, message);
}

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const positionPointsSchema = createNumberSchema('Points', {
  min: 0,
  max: MAX_POINTS,
  maxDecimalCount: 2,
})
  .typeError('Enter the points.')
  .required('Enter the points.');

export const clubPointsSystemSchema = object({
  type: createChoiceSchema(['table', 'formula'], 'Choose a points table or the formula.'),
  table: array(positionPointsSchema)
    .default([])
    .max(LIMITS.maxPlayerCount, `A points table has at most ${LIMITS.maxPlayerCount} positions.`)
    .when('type', {
      is: 'table',
      then: (schema) => schema.min(1, 'Give points to at least one position.'),
      otherwise: (schema) => schema.transform(() => []),
    }),
  participationPoints: createIntegerSchema('Points for playing', { min: 0, max: MAX_POINTS }),
});

export const clubSchema = object({
  name: createTextSchema('Club name', { minLength: 2, maxLength: LIMITS.maxTitleLength }),
  town: createTextSchema('Town', { maxLength: LIMITS.maxTitleLength }),
  lat: createCoordinateSchema('Latitude', 90),
  lng: createCoordinateSchema('Longitude', 180),
  visibility: createChoiceSchema(['private', 'public'], 'Choose private or public.'),
  currency: createChoiceSchema(
    CURRENCIES.map(({ code }) => code),
    'Choose a currency.',
  ),
  timeZone: string()
    .required('Choose a time zone.')
    .test('time-zone', 'Choose a time zone.', isTimeZone),
  pointsSystem: clubPointsSystemSchema,
});
