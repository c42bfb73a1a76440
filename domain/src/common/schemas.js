import { number, object, string } from 'yup';
import { formatNumber } from './formatNumbers.js';
import { LIMITS } from './limits.js';
import { hasAtMostDecimals, parseNumber } from './parseNumber.js';

const DECIMAL_COUNT_TEXTS = { 1: 'one decimal', 2: 'two decimals' };

// Excludes "/" and "_", which separate path segments and the two parts of a composite id.
export const idSchema = string()
  .required('An id is missing.')
  .matches(/^[A-Za-z0-9-]{1,128}$/, 'An id is not valid.');

export const clubIdSchema = object({ clubId: idSchema });

/** Returns a yup transform that skips a mistyped value, on which yup's own `trim` throws. */
export function createTextTransform(transformText) {
  return (value) => (typeof value === 'string' ? transformText(value) : value);
}

export const trimText = createTextTransform((text) => text.trim());

/** A yup transform for an optional field, which a form holds as empty text. */
export function convertBlankToNull(value, originalValue) {
  return trimText(originalValue) === '' ? null : value;
}

export function createTextSchema(
  label,
  { minLength = 1, maxLength, requiredMessage = `${label} is required.` },
) {
  const lengthMessage =
    minLength > 1
      ? `${label} must be ${minLength} to ${maxLength} characters.`
      : `${label} can be at most ${formatNumber(maxLength)} characters.`;
  const schema = string()
    .typeError(`${label} must be text.`)
    .transform(trimText)
    .max(maxLength, lengthMessage);
  if (minLength === 0) return schema.default('');
  return schema
    .required(requiredMessage)
    .min(minLength, ({ value }) => (value ? lengthMessage : requiredMessage));
}

/** Casts typed text with `parseNumber`. Add `.nullable()` to accept a blank field as null. */
export function createNumberSchema(label, { min, max, maxDecimalCount }) {
  const rangeMessage = `${label} must be from ${formatNumber(min)} to ${formatNumber(max)}.`;
  const decimalsMessage =
    maxDecimalCount === 0
      ? `${label} must be a whole number.`
      : `${label} can have at most ${DECIMAL_COUNT_TEXTS[maxDecimalCount] ?? `${maxDecimalCount} decimals`}.`;
  return number()
    .transform((value, text) =>
      typeof text === 'string' ? (parseNumber(text, { maxDecimalCount }) ?? NaN) : value,
    )
    .transform(convertBlankToNull)
    .typeError(`${label} must be a number.`)
    .required(`${label} is required.`)
    .test({
      name: 'decimals',
      message: decimalsMessage,
      skipAbsent: true,
      test: (value) => hasAtMostDecimals(value, maxDecimalCount),
    })
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}

export function createIntegerSchema(label, { min, max }) {
  return createNumberSchema(label, { min, max, maxDecimalCount: 0 });
}

export const DISPLAY_NAME_LENGTHS = {
  minLength: LIMITS.minDisplayNameLength,
  maxLength: LIMITS.maxDisplayNameLength,
};
