import { expect, test } from 'vitest';
import { object, string } from 'yup';
import { createTextSchema } from './schemas.js';
import { validateInput } from './validateInput.js';

const schema = object({ title: createTextSchema('Title', { maxLength: 10 }) });

test('trims text', () => {
  expect(validateInput(schema, { title: ' Cup ' })).toEqual({ title: 'Cup' });
});

test('drops unknown keys', () => {
  expect(validateInput(schema, { title: 'Cup', extra: 1 })).toEqual({ title: 'Cup' });
});

test.each([
  { title: ['Cup'] },
  { title: { nested: true } },
  { title: { toString: 1 } },
  { title: 'Cup', constructor: 1 },
])('refuses %j as invalid input', (input) => {
  expect(() => validateInput(schema, input)).toThrow(/^invalid-input/);
});

test('does not report a defect in a schema as invalid input', () => {
  const defectiveSchema = object({ title: string().test((title) => title.missing.length > 0) });
  expect(() => validateInput(defectiveSchema, { title: 'Cup' })).toThrow(TypeError);
});
