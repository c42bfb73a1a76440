import isDeepEqual from 'fast-deep-equal';
import { array, mixed, object } from 'yup';
import { isPlainObject } from './documents.js';
import { RefusalError } from './errors.js';
import { validateInput } from './validateInput.js';

export const MAX_FORM_SUBMIT_COUNT = 10;

// Not `object()`, whose unknown keys `validateInput` would strip.
const formValuesSchema = mixed(isPlainObject);

/**
 * What a form has seen of its record: `openedValues`, which is null when the form creates the
 * record, and the `submittedValues` of earlier submits, any of which may have been stored.
 */
export const formHistorySchema = object({
  openedValues: formValuesSchema.nullable().default(null),
  submittedValues: array(formValuesSchema.required()).max(MAX_FORM_SUBMIT_COUNT).default([]),
})
  .nullable()
  .default(null);

/** Casts `values`, valid or not, to the fields of `schema`, so that they can be compared. */
export function castFormValues(schema, values) {
  return schema.cast(values, { assert: false, stripUnknown: true });
}

/**
 * Sorts the fields of `schema` into `editedNames`, which the form's user changed, and among those
 * `conflictingNames`, whose stored value the form has never held.
 */
export function compareFormValues(schema, { values, storedValues, formHistory }) {
  const { openedValues, submittedValues } = formHistory;
  const earlierValues = [openedValues, ...submittedValues].filter(Boolean);
  const castStoredValues = castFormValues(schema, storedValues);
  const isEqual = (name, first, second) => isDeepEqual(first[name] ?? null, second[name] ?? null);

  const editedNames = Object.keys(schema.fields).filter((name) =>
    earlierValues.some((earlier) => !isEqual(name, earlier, values)),
  );
  const conflictingNames = editedNames.filter(
    (name) => ![...earlierValues, values].some((seen) => isEqual(name, seen, castStoredValues)),
  );
  return { editedNames, conflictingNames };
}

/**
 * Returns the fields of `schema` to store for a submitted form: `input` where its user changed a
 * field, and `storedValues` elsewhere. `storedValues` is the record as form values, or null when
 * it does not exist. Refuses to replace a value that the user has not seen, or to recreate a
 * deleted record, which `subject` names. Without `input.formHistory`, every field is replaced.
 */
export function mergeFormValues(schema, { input, storedValues, subject }) {
  const { formHistory } = input;
  const values = castFormValues(schema, input);
  if (!storedValues && formHistory?.openedValues) {
    throw new RefusalError('not-found', `This ${subject} was deleted, so it can't be saved.`);
  }
  if (!storedValues || !formHistory) return values;

  const comparison = compareFormValues(schema, { values, storedValues, formHistory });
  if (comparison.conflictingNames.length > 0) {
    throw new RefusalError(
      'stale-form',
      `Someone else changed this ${subject} while you were editing it, so nothing was saved.`,
      { fieldNames: comparison.conflictingNames },
    );
  }
  const editedEntries = comparison.editedNames.map((name) => [name, values[name]]);
  return validateInput(schema, { ...storedValues, ...Object.fromEntries(editedEntries) });
}
