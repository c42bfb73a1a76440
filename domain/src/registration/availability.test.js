import { describe, expect, test } from 'vitest';
import { buildRegistrations, buildTournament, START_MS } from '../../testing/builders.js';
import { assertRegistrationOpen, getRegistrationStatus, summarizeRoster } from './availability.js';

describe('getRegistrationStatus', () => {
  const waitingList = [{ playerId: 'ana', displayName: 'Ana' }];

  test.each([
    ['open', 'with a free seat', { playerId: 'bea' }],
    ['full', 'without a free seat', { playerId: 'bea', capacity: 2 }],
    ['full', 'while a freed seat is reserved for another player', { playerId: 'bea', waitingList }],
    ['waiting', 'on the waiting list', { playerId: 'ana', waitingList }],
    ['closed', 'at startsAt', { playerId: 'bea', nowMs: START_MS }],
    [
      'registered',
      'for a registered player at startsAt',
      { playerId: 'player-1', nowMs: START_MS },
    ],
  ])('is %s %s', (expectedStatus, _, { playerId, nowMs = START_MS - 1, ...overrides }) => {
    const roster = {
      tournament: buildTournament(overrides),
      ...summarizeRoster(buildRegistrations(2), playerId),
    };
    expect(getRegistrationStatus(roster, playerId, nowMs)).toBe(expectedStatus);
  });
});

test.each([
  ['scheduled', 'Registration has closed.'],
  ['running', 'This tournament has already started.'],
  ['finished', 'This tournament has finished.'],
  ['cancelled', 'This tournament was cancelled.'],
])('assertRegistrationOpen gives the reason for a %s tournament', (state, userMessage) => {
  expect(() => assertRegistrationOpen(buildTournament({ state }), START_MS)).toThrow(
    expect.objectContaining({ code: 'registration-closed', userMessage }),
  );
});
