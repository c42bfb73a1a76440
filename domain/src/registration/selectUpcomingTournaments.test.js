import { expect, test } from 'vitest';
import { buildTournament } from '../../testing/builders.js';
import { OVERDUE_AFTER_MS } from './availability.js';
import { selectUpcomingTournaments } from './selectUpcomingTournaments.js';

const TOURNAMENTS = [
  buildTournament({ id: 'fourth', startsAt: 4 }),
  buildTournament({ id: 'running', startsAt: 0, state: 'running' }),
  buildTournament({ id: 'second', startsAt: 2 }),
  buildTournament({ id: 'third', startsAt: 3 }),
  buildTournament({ id: 'first', startsAt: 1 }),
];

function selectIds(registeredTournamentIds, overrides) {
  const options = { registeredTournamentIds, maxCount: 2, nowMs: 0, ...overrides };
  return selectUpcomingTournaments(TOURNAMENTS, options).map(({ id }) => id);
}

test('selects the earliest scheduled tournaments', () => {
  expect(selectIds([])).toEqual(['first', 'second']);
});

test('includes the next registered tournament when it is later than the others', () => {
  expect(selectIds(['fourth', 'third'])).toEqual(['first', 'third']);
});

test('puts overdue tournaments below the upcoming ones, even a registered one', () => {
  const options = { maxCount: 3, nowMs: OVERDUE_AFTER_MS + 2 };
  expect(selectIds(['second'], options)).toEqual(['third', 'fourth', 'first']);
});
