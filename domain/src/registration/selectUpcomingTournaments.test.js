import { expect, test } from 'vitest';
import { buildTournament } from '../../testing/builders.js';
import { selectUpcomingTournaments } from './selectUpcomingTournaments.js';

const TOURNAMENTS = [
  buildTournament({ id: 'fourth', startsAt: 4 }),
  buildTournament({ id: 'running', startsAt: 0, state: 'running' }),
  buildTournament({ id: 'second', startsAt: 2 }),
  buildTournament({ id: 'third', startsAt: 3 }),
  buildTournament({ id: 'first', startsAt: 1 }),
];

function selectIds(registeredTournamentIds) {
  const options = { registeredTournamentIds, maxCount: 2 };
  return selectUpcomingTournaments(TOURNAMENTS, options).map(({ id }) => id);
}

test('selects the earliest scheduled tournaments', () => {
  expect(selectIds([])).toEqual(['first', 'second']);
});

test('includes the next registered tournament when it is later than the others', () => {
  expect(selectIds(['fourth', 'third'])).toEqual(['first', 'third']);
});
