import { expect, test } from 'vitest';
import {
  countPointsDecimals,
  formatBlinds,
  formatCountdown,
  formatOrdinal,
  formatPoints,
} from './formatNumbers.js';

test('formats ordinals, including the teens', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 111, 122].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 111th 122nd',
  );
});

test('shows blinds exactly', () => {
  expect(formatBlinds({ smallBlind: 1250, bigBlind: 2500 })).toBe('1,250 / 2,500');
});

test('adds hours to a countdown from 3,600 s', () => {
  expect([59, 3599, 3756].map(formatCountdown)).toEqual(['0:59', '59:59', '1:02:36']);
});

test('shows points with one or two decimals', () => {
  expect([20, 34.6, 7.25].map(formatPoints)).toEqual(['20.0', '34.6', '7.25']);
});

test.each([
  { column: [25.36, 25, 4.1], expected: ['25.36', '25.00', '4.10'] },
  { column: [25.3, 25, -4.1], expected: ['25.3', '25.0', '-4.1'] },
])('gives all points of the column $column the same decimals', ({ column, expected }) => {
  const decimalCount = countPointsDecimals(column.map((points) => ({ points })));
  expect(column.map((points) => formatPoints(points, { decimalCount }))).toEqual(expected);
});
