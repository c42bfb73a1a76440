import { ValidationError } from 'yup';
import { createInvalidRequestError, RefusalError } from './errors.js';

// yup calls `toString` on a mistyped value and looks keys up in plain objects, so a key such as
// `toString` or `constructor` would make it throw a TypeError.
function hasPrototypeKey(value) {
  if (value === null || typeof value !== 'object') return false;
  return Object.keys(value).some((key) => key in Object.prototype || hasPrototypeKey(value[key]));
}

/** Returns `input` cast by `schema` without unknown keys, or refuses with the first fault. */
export function validateInput(schema, input) {
  if (hasPrototypeKey(input)) throw createInvalidRequestError();
  try {
    return schema.required('The request is empty.').validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const context = { path: error.path, type: error.type };
    // yup's default type message quotes the whole value, which may be large or private.
    if (error.message.includes('but the final value was')) throw createInvalidRequestError(context);
    throw new RefusalError('invalid-input', error.message, context);
  }
}
