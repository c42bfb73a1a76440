import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { object, string } from 'yup';
import {
  BUY_IN_LIMIT_MESSAGE,
  convertBlankToNull,
  createIntegerSchema,
  createTextSchema,
  exceedsBuyInLimit,
  getMinorUnitDigits,
  idSchema,
  LIMITS,
  parseAmount,
  trimText,
} from '../common/index.js';

const MAX_BUY_IN_LENGTH = 20;

/** Returns true when `text` is an existing YYYY-MM-DD date from 1900 to 2099. */
export function isValidCalendarDate(text) {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export function createDateSchema(label) {
  return string()
    .required(`${label} is required.`)
    .test('calendar-date', `${label} is not a valid date.`, (text) =>
      text ? isValidCalendarDate(text) : true,
    );
}

function validateBuyIn(text, { parent: { currency }, createError }) {
  const digits = getMinorUnitDigits(currency);
  if (!text || digits === undefined) return true;
  const minorUnits = parseAmount(text, currency);
  if (minorUnits === null) {
    const example = digits === 0 ? 'a whole amount, such as 2000' : 'an amount such as 20 or 19.99';
    return createError({ message: `Buy-in must be ${example}.` });
  }
  if (exceedsBuyInLimit(minorUnits, currency))
    return createError({ message: BUY_IN_LIMIT_MESSAGE });
  return true;
}

/** `date` and `time` are in the club's time zone, and `buyIn` is the amount as typed. */
export const tournamentSchema = object({
  title: createTextSchema('Title', { maxLength: LIMITS.maxTitleLength }),
  date: createDateSchema('Date'),
  time: string()
    .required('Start time is required.')
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, {
      message: 'Start time must be like 19:30.',
      excludeEmptyString: true,
    }),
  venueNote: createTextSchema('Venue note', { minLength: 0, maxLength: LIMITS.maxNoteLength }),
  leagueId: idSchema.nullable().default(null).transform(convertBlankToNull),
  capacity: createIntegerSchema('Capacity', {
    min: LIMITS.minPlayerCount,
    max: LIMITS.maxPlayerCount,
  }),
  seatsPerTable: createIntegerSchema('Seats per table', {
    min: LIMITS.minSeatsPerTable,
    max: LIMITS.maxSeatsPerTable,
  }),
  buyIn: string()
    .transform(trimText)
    .required('Buy-in is required. Enter 0 to play for points only.')
    .max(MAX_BUY_IN_LENGTH, BUY_IN_LIMIT_MESSAGE)
    .test('amount', validateBuyIn),
  currency: string()
    .required('Choose a currency.')
    .test('currency', 'Choose a currency.', (code) => getMinorUnitDigits(code) !== undefined),
  startingStack: createIntegerSchema('Starting stack', { min: 1, max: LIMITS.maxChipCount }),
  rebuyStack: createIntegerSchema('Rebuy stack', { min: 0, max: LIMITS.maxChipCount }),
  structureId: idSchema.transform(convertBlankToNull).required('Choose a blind structure.'),
});
