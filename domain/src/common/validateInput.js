import { ValidationError } from 'yup';
import { RefusalError } from './errors.js';

const INVALID_MESSAGE = 'The request is not valid.';

/** Returns `input` cast by `schema` without unknown keys, or refuses with the first fault. */
export function validateInput(schema, input) {
  try {
    return schema.required('The request is empty.').validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup runs transforms such as `trim` before its type check, so a mistyped value throws there.
    if (error instanceof TypeError) throw new RefusalError('invalid-input', INVALID_MESSAGE);
    if (!ValidationError.isError(error)) throw error;
    // yup's default type message quotes the whole value, which may be large or private.
    const isDefaultMessage = error.message.includes('but the final value was');
    const userMessage = isDefaultMessage ? INVALID_MESSAGE : error.message;
    throw new RefusalError('invalid-input', userMessage, { path: error.path, type: error.type });
  }
}
