import { expect, test } from 'vitest';
import { buildTournament, START_MS } from '../../testing/builders.js';
import { buildCalendarEntry } from '../notifications/index.js';
import { formatCalendarFile } from './index.js';

function listLines(tournamentFields, options) {
  const entry = buildCalendarEntry(buildTournament(tournamentFields), 'Riverside');
  const text = formatCalendarFile([entry], {
    webUrl: 'https://feltnight.test',
    nowMs: START_MS,
    ...options,
  });
  return text.replaceAll('\r\n\t', '').split('\r\n');
}

const findValue = (lines, name) => lines.find((line) => line.startsWith(`${name}:`)).split(':')[1];

test('the start is given in UTC', () => {
  expect(listLines({ startsAt: Date.UTC(2027, 3, 2, 18, 30) })).toContain(
    'DTSTART:20270402T183000Z',
  );
});

test('a later file keeps the UID and raises the sequence', () => {
  const [first, second] = [START_MS, START_MS + 1000].map((nowMs) => listLines({}, { nowMs }));
  expect(findValue(second, 'UID')).toBe(findValue(first, 'UID'));
  expect(findValue(second, 'SEQUENCE') - findValue(first, 'SEQUENCE')).toBe(1);
});

test('a cancellation cancels the entry', () => {
  expect(listLines({}, { isCancelled: true })).toEqual(
    expect.arrayContaining(['METHOD:CANCEL', 'STATUS:CANCELLED']),
  );
});

test('separators and line breaks in a venue note stay text', () => {
  expect(listLines({ venueNote: 'Flat 2; top,\rSTATUS:CANCELLED' })).toContain(
    'LOCATION:Flat 2\\; top\\, STATUS:CANCELLED',
  );
});
