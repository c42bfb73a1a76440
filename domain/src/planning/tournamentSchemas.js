import { boolean, object, string } from 'yup';
import {
  convertBlankToNull,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  createTextTransform,
  exceedsBuyInLimit,
  formatAmountInput,
  formatNumber,
  getMinorUnitDigits,
  idSchema,
  LIMITS,
  parseAmount,
  trimText,
} from '../common/index.js';
import { createDateSchema } from './planningSchemas.js';

const MAX_AMOUNT_LENGTH = 20;
const MAX_POINTS_MULTIPLIER = 10;

function isCurrency(code) {
  return getMinorUnitDigits(code) !== undefined;
}

function normalizeAmountText(text, currency) {
  const minorUnits = parseAmount(text, currency);
  return minorUnits === null ? text : formatAmountInput(minorUnits, currency);
}

/** An amount as text, in the `currency` of the same object. Equal amounts cast to equal text. */
function createAmountSchema(label) {
  const limitMessage = `${label} can be at most ${formatNumber(LIMITS.maxBuyInAmount)}.`;

  function validateAmount(text, { parent: { currency }, createError }) {
    if (!text || !isCurrency(currency)) return true;
    const minorUnits = parseAmount(text, currency);
    if (minorUnits !== null) {
      return !exceedsBuyInLimit(minorUnits, currency) || createError({ message: limitMessage });
    }
    const example =
      getMinorUnitDigits(currency) === 0
        ? 'a whole amount, such as 2000'
        : 'an amount such as 20 or 19.99';
    return createError({ message: `${label} must be ${example}.` });
  }

  return string()
    .transform(trimText)
    .max(MAX_AMOUNT_LENGTH, limitMessage)
    .test('amount', validateAmount)
    .when('currency', ([currency], schema) =>
      isCurrency(currency)
        ? schema.transform(createTextTransform((text) => normalizeAmountText(text, currency)))
        : schema,
    );
}

function createOptionalIntegerSchema(label, range) {
  return createIntegerSchema(label, range).nullable().default(null);
}

function createLevelSchema(label) {
  return createOptionalIntegerSchema(label, { min: 1, max: LIMITS.maxLevelCount });
}

const SEAT_COUNT_RANGE = { min: LIMITS.minSeatsPerTable, max: LIMITS.maxSeatsPerTable };

// Each of these may be absent or blank, which means that the rule does not apply.
const RULE_SCHEMAS = {
  rebuyUntilLevel: createLevelSchema('The level'),
  maxRebuyCount: createOptionalIntegerSchema('Rebuys', { min: 1, max: LIMITS.maxBuyInCount - 1 }),
  rebuy: createAmountSchema('Rebuy amount').default(''),
  lateEntryUntilLevel: createLevelSchema('The level'),
  addOnStack: createOptionalIntegerSchema('Add-on stack', { min: 0, max: LIMITS.maxChipCount })
    .transform((chipCount) => (chipCount === 0 ? null : chipCount))
    .test(
      'required-for-add-on',
      'Enter the chips that an add-on gives.',
      (chipCount, { parent }) => chipCount !== null || !(parent.addOn || parent.addOnLevel),
    ),
  addOn: createAmountSchema('Add-on amount').default(''),
  addOnLevel: createLevelSchema('The level'),
  finalTableSeatCount: createOptionalIntegerSchema('Final table seats', SEAT_COUNT_RANGE).test(
    'not-below-seats-per-table',
    "The final table can't have fewer seats than the others.",
    (seatCount, { parent }) => seatCount === null || !(seatCount < parent.seatsPerTable),
  ),
  isKnockoutCreditEnabled: boolean().default(false),
  pointsMultiplier: createNumberSchema('Points multiplier', {
    min: 0,
    max: MAX_POINTS_MULTIPLIER,
    maxDecimalCount: 2,
  })
    .transform((multiplier) => (multiplier === 1 ? null : multiplier))
    .nullable()
    .default(null),
};

export const RULE_FIELD_NAMES = Object.keys(RULE_SCHEMAS);

/** `date` and `time` are in the club's time zone. `buyIn`, `rebuy` and `addOn` are typed amounts. */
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
  seatsPerTable: createIntegerSchema('Seats per table', SEAT_COUNT_RANGE),
  buyIn: createAmountSchema('Buy-in').required(
    'Buy-in is required. Enter 0 to play for points only.',
  ),
  currency: string()
    .required('Choose a currency.')
    .test('currency', 'Choose a currency.', isCurrency),
  startingStack: createIntegerSchema('Starting stack', { min: 1, max: LIMITS.maxChipCount }),
  rebuyStack: createIntegerSchema('Rebuy stack', { min: 0, max: LIMITS.maxChipCount }),
  structureId: idSchema.transform(convertBlankToNull).required('Choose a blind structure.'),
  ...RULE_SCHEMAS,
});
