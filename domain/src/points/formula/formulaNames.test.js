import { expect, it } from 'vitest';
import { listUnknownNames, replaceNames } from './formulaNames.js';

it('lists each unknown name once, with a suggestion where programs agree', () => {
  expect(listUnknownNames('Points = 1e3 * sqrt(N / k) * log(n) and position')).toEqual([
    { name: 'n', isFunction: false, suggestion: 'entrants' },
    { name: 'k', isFunction: false, suggestion: null },
    { name: 'log', isFunction: true, suggestion: null },
  ]);
});

it('replaces whole names only', () => {
  const meaningsByName = new Map([
    ['n', 'entrants'],
    ['nr', 'rebuys'],
    ['e', 'cost'],
  ]);
  expect(replaceNames('score = ln(N) - nr * 1e2 / e', meaningsByName)).toBe(
    'ln(entrants) - rebuys * 1e2 / cost',
  );
});
