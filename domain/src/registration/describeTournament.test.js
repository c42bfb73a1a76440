import { expect, test } from 'vitest';
import { buildLevels, buildRegistrations, buildTournament } from '../../testing/builders.js';
import {
  describeFreeSeats,
  describeLevelDurations,
  describeTimeUntilStart,
} from './describeTournament.js';

test.each([
  [new Date(2027, 0, 15, 23, 0), 'Starts in 9 days'],
  [new Date(2027, 0, 23, 23, 0), 'Starts tomorrow'],
  [new Date(2027, 0, 24, 14, 45), 'Starts in 2 h 15 min'],
  [new Date(2027, 0, 24, 17, 0), 'Starting soon'],
])('describeTimeUntilStart at %s is "%s"', (now, expectedText) => {
  const startsAt = new Date(2027, 0, 24, 17, 0).getTime();
  expect(describeTimeUntilStart({ startsAt }, now.getTime())).toBe(expectedText);
});

test.each([
  [{ capacity: 8 }, '1 seat left'],
  [{ capacity: 7 }, 'Full'],
  [{ capacity: 7, waitingList: [{ playerId: 'ana' }] }, 'Full · 1 waiting'],
])('describeFreeSeats of 7 players with %j is "%s"', (overrides, expectedText) => {
  expect(describeFreeSeats(buildTournament(overrides), buildRegistrations(7))).toBe(expectedText);
});

test('describeLevelDurations gives the range without breaks', () => {
  expect(describeLevelDurations(buildLevels())).toBe('15–20 min');
});
