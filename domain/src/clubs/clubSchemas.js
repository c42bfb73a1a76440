import { array, number, object, string } from 'yup';
import {
  createIntegerSchema,
  createTextSchema,
  CURRENCIES,
  formatNumber,
  LIMITS,
} from '../common/index.js';
import { convertToHundredths } from '../points/index.js';

const MAX_POINTS = 10_000;
const POINTS_RANGE_MESSAGE = `Points must be from 0 to ${formatNumber(MAX_POINTS)}.`;

function createCoordinateSchema(label, maxDegrees) {
  const rangeMessage = `${label} must be from -${maxDegrees} to ${maxDegrees}.`;
  const requiredMessage = `Choose a town from the list, or enter the ${label.toLowerCase()}.`;
  return number()
    .typeError(requiredMessage)
    .required(requiredMessage)
    .min(-maxDegrees, rangeMessage)
    .max(maxDegrees, rangeMessage);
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

const positionPointsSchema = number()
  .typeError('Enter the points.')
  .required('Enter the points.')
  .min(0, POINTS_RANGE_MESSAGE)
  .max(MAX_POINTS, POINTS_RANGE_MESSAGE)
  .test(
    'decimals',
    'Points can have at most two decimals.',
    (points) => convertToHundredths(points) / 100 === points,
  );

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
