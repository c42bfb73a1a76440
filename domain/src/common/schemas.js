import { number, object, string } from 'yup';
import { formatNumber } from './formatNumbers.js';
import { LIMITS } from './limits.js';

// Excludes "/" and "_", which separate path segments and the two parts of a composite id.
export const idSchema = string()
  .required('An id is missing.')
  .matches(/^[A-Za-z0-9-]{1,128}$/, 'An id is not valid.');

export const clubIdSchema = object({ clubId: idSchema });

export function createTextSchema(
  label,
  { minLength = 1, maxLength, requiredMessage = `${label} is required.` },
) {
  const lengthMessage =
    minLength > 1
      ? `${label} must be ${minLength} to ${maxLength} characters.`
      : `${label} can be at most ${formatNumber(maxLength)} characters.`;
  const schema = string().typeError(`${label} must be text.`).trim().max(maxLength, lengthMessage);
  if (minLength === 0) return schema.default('');
  return schema
    .required(requiredMessage)
    .min(minLength, ({ value }) => (value ? lengthMessage : requiredMessage));
}

export function createIntegerSchema(label, { min, max }) {
  const rangeMessage = `${label} must be from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return number()
    .typeError(`${label} must be a number.`)
    .required(`${label} is required.`)
    .integer(`${label} must be a whole number.`)
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}

export const DISPLAY_NAME_LENGTHS = {
  minLength: LIMITS.minDisplayNameLength,
  maxLength: LIMITS.maxDisplayNameLength,
};

export const displayNameSchema = createTextSchema('Name', DISPLAY_NAME_LENGTHS);
