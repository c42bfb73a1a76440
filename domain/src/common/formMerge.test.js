import { expect, test } from 'vitest';
import { object } from 'yup';
import { formHistorySchema, mergeFormValues } from './formMerge.js';
import { createIntegerSchema, createTextSchema } from './schemas.js';
import { validateInput } from './validateInput.js';

const schema = object({
  name: createTextSchema('Name', { maxLength: 30 }),
  capacity: createIntegerSchema('Capacity', { min: 2, max: 200 }),
});
const OPENED = { name: 'Friday', capacity: 9 };

function submitForm(values, { storedValues, openedValues = OPENED, submittedValues = [] }) {
  const input = validateInput(schema.shape({ formHistory: formHistorySchema }), {
    ...values,
    formHistory: { openedValues, submittedValues },
  });
  return mergeFormValues(schema, { input, storedValues, subject: 'league' });
}

test("keeps another organiser's change to a field that the form left alone", () => {
  const storedValues = { ...OPENED, capacity: 18 };
  expect(submitForm({ ...OPENED, name: 'Cup' }, { storedValues })).toEqual({
    name: 'Cup',
    capacity: 18,
  });
});

test('refuses to replace a value that the form never held', () => {
  const storedValues = { ...OPENED, capacity: 18 };
  expect(() => submitForm({ ...OPENED, capacity: 12 }, { storedValues })).toThrow(
    'stale-form {"fieldNames":["capacity"]}',
  );
});

test('accepts the same change from two organisers', () => {
  const values = { ...OPENED, capacity: 18 };
  expect(submitForm(values, { storedValues: values })).toEqual(values);
});

test('does not recreate a deleted record', () => {
  expect(() => submitForm(OPENED, { storedValues: null })).toThrow(/^not-found/);
});

test('stores a correction after the response to a create was lost', () => {
  const storedValues = { ...OPENED, name: 'Frday' };
  const history = { openedValues: null, submittedValues: [storedValues] };
  expect(submitForm(OPENED, { storedValues, ...history })).toEqual(OPENED);
});

test('stores a return to the opened value after a lost response', () => {
  const storedValues = { ...OPENED, capacity: 18 };
  expect(submitForm(OPENED, { storedValues, submittedValues: [storedValues] })).toEqual(OPENED);
});

test('ignores a first submit that arrives after its correction', () => {
  const lateValues = { ...OPENED, name: 'Frday' };
  expect(submitForm(lateValues, { storedValues: OPENED, openedValues: null })).toEqual(OPENED);
});
