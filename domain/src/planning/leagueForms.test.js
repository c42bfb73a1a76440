import { expect, test } from 'vitest';
import { buildOpenLeague } from '../../testing/buildResults.js';
import { buildNextLeagueForm } from './leagueForms.js';

test('the next season keeps the rules and the length', () => {
  const league = buildOpenLeague({
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    qualifierCount: 6,
  });
  expect(buildNextLeagueForm(league, '2027-03-01')).toMatchObject({
    startDate: '2027-03-01',
    endDate: '2027-03-31',
    qualifierCount: 6,
  });
});

test.each([
  ['Season 9', 'Season 10'],
  ['Season 03', 'Season 04'],
  ['League 2026/27', 'League 2027/28'],
  ['Top 10 Cup', 'Top 10 Cup 2'],
])('the season after %s is %s', (name, expected) => {
  expect(buildNextLeagueForm(buildOpenLeague({ name }), '2027-03-01').name).toBe(expected);
});
