import { expect, test } from 'vitest';
import { findShiftedTime, formatZonedDateTime } from './clubTime.js';

const NOW_MS = Date.UTC(2027, 0, 11);

test('finds the time that replaces one which the clocks skip', () => {
  expect(findShiftedTime({ date: '2027-03-28', time: '01:30' }, 'Europe/London')).toBe('02:30');
});

test('finds no shift for a time that exists', () => {
  expect(findShiftedTime({ date: '2027-03-28', time: '19:30' }, 'Europe/London')).toBeNull();
});

test('names the zone of a time that is read outside the app', () => {
  expect(formatZonedDateTime(Date.UTC(2027, 0, 16, 3), 'America/Chicago', NOW_MS)).toBe(
    'Fri 15 January, 21:00 Chicago time',
  );
});

test('adds the year to a date outside the current one', () => {
  expect(formatZonedDateTime(Date.UTC(2028, 0, 14, 19), 'UTC', NOW_MS)).toBe(
    'Fri 14 January 2028, 19:00 UTC',
  );
});
