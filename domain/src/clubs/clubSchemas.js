import { object, string } from 'yup';
import {
  clubIdSchema,
  createNumberSchema,
  createTextSchema,
  CURRENCIES,
  LIMITS,
} from '../common/index.js';
import { pointsSystemSchema } from '../points/index.js';
import { roundCoordinate } from './locations.js';

// Accepts a pasted position in full. It is rounded before it is stored.
export const MAX_COORDINATE_DECIMAL_COUNT = 20;

function createCoordinateSchema(label, maxDegrees) {
  const requiredMessage = `Choose a town from the list, or enter the ${label.toLowerCase()}.`;
  return createNumberSchema(label, {
    min: -maxDegrees,
    max: maxDegrees,
    maxDecimalCount: MAX_COORDINATE_DECIMAL_COUNT,
  })
    .transform((degrees) => degrees && roundCoordinate(degrees))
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
  pointsSystem: pointsSystemSchema,
});

/** Returns the stored `club` as the values of its form, which always has a table to switch to. */
export function buildClubValues(club) {
  const { name, town, lat, lng, visibility, currency, timeZone, pointsSystem } = club;
  return {
    name,
    town,
    lat,
    lng,
    visibility,
    currency,
    timeZone,
    pointsSystem: pointsSystemSchema.cast(pointsSystem),
  };
}

export const deleteClubSchema = clubIdSchema.shape({
  clubName: createTextSchema('Club name', { maxLength: LIMITS.maxTitleLength }),
});

export function isSameClubName(typedName, clubName) {
  return typedName.trim().toLowerCase() === clubName.toLowerCase();
}

export const guestLinkFormSchema = object({ memberId: string().required('Choose a member.') });
