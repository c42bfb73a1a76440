import { expect, test } from 'vitest';
import { parseNumber } from './parseNumber.js';
import { createIntegerSchema, createNumberSchema } from './schemas.js';

test.each([
  ['10,000', 10_000],
  ['10.000', 10_000],
  ['10 000', 10_000],
  ['10\u202f000', 10_000],
  ['10’000', 10_000],
  ['1.000.000', 1_000_000],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['19,99', 19.99],
  ['0.250', 0.25],
  ['.5', 0.5],
  ['7.', 7],
  [' −3 ', -3],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '-', '.', 'ten', '1e3', '0x10', '10k', '1,00,0', '1 5', '1.000.5', 'Infinity'])(
  'reads "%s" as no number',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test('reads a single dot as the decimal separator where three decimals are allowed', () => {
  expect(parseNumber('51.507', { maxDecimalCount: 3 })).toBe(51.507);
});

test('an integer schema casts grouped text', () => {
  const schema = createIntegerSchema('Stack', { min: 1, max: 1_000_000 });
  expect(schema.validateSync('10.000')).toBe(10_000);
});

test.each([
  ['', 'Points is required.'],
  ['many', 'Points must be a number.'],
  ['0.125', 'Points can have at most two decimals.'],
  ['1,001', 'Points must be from 0 to 1,000.'],
])('a number schema refuses "%s"', (text, expectedMessage) => {
  const schema = createNumberSchema('Points', { min: 0, max: 1000, maxDecimalCount: 2 });
  expect(() => schema.validateSync(text)).toThrow(expectedMessage);
});
