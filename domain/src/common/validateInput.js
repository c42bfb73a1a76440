import { ValidationError } from 'yup';
import { createInvalidRequestError, RefusalError } from './errors.js';

/** Returns `input` cast by `schema` without unknown keys, or refuses with the first fault. */
export function validateInput(schema, input) {
  try {
    return schema.required('The request is empty.').validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup runs transforms such as `trim` before its type check, so a mistyped value throws there.
    if (error instanceof TypeError) throw createInvalidRequestError();
    if (!ValidationError.isError(error)) throw error;
    const context = { path: error.path, type: error.type };
    // yup's default type message quotes the whole value, which may be large or private.
    if (error.message.includes('but the final value was')) throw createInvalidRequestError(context);
    throw new RefusalError('invalid-input', error.message, context);
  }
}
