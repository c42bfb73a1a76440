import { expect, test } from 'vitest';
import { formatAmount, formatBuyIn, formatBuyInTotal, parseAmount } from './amounts.js';

test.each([
  [58_000, 'GBP', '£580'],
  [58_000, 'JPY', '¥58,000'],
  [1999, 'EUR', '€19.99'],
  [1950, 'USD', '$19.50'],
])('formats %d minor units of %s as %s', (minorUnits, currency, expected) => {
  expect(formatAmount(minorUnits, currency)).toBe(expected);
});

test.each([
  ['19.99', 'GBP', 1999],
  ['19,99', 'GBP', 1999],
  [' 20 ', 'GBP', 2000],
  ['1.5', 'KWD', 1500],
  ['500', 'HUF', 50_000],
  ['1,000', 'GBP', 100_000],
  ['£1,250.50', 'GBP', 125_050],
  ['2.000', 'JPY', 2000],
  ['$20', 'GBP', null],
  ['0.125', 'GBP', null],
  ['5.5', 'JPY', null],
  ['-5', 'GBP', null],
])('parses "%s" in %s as %s', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test('a whole amount has decimals in a column where another has them', () => {
  expect(formatAmount(23_000, 'GBP', { columnAmounts: [24_250, 23_000] })).toBe('£230.00');
});

test('a buy-in of 0 reads "Points only"', () => {
  expect(formatBuyIn({ buyInAmount: 0, currency: 'GBP' })).toBe('Points only');
});

test('a points-only total has a count and no amount', () => {
  expect(formatBuyInTotal({ currency: 'GBP' }, { buyInCount: 22, totalAmount: 0 })).toBe('22');
});
