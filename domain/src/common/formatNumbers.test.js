import { expect, test } from 'vitest';
import { formatBlinds, formatCountdown, formatOrdinal, formatPoints } from './formatNumbers.js';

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
