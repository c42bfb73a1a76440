import { expect, it } from 'vitest';
import { inspectFormula, POINTS_PRESETS } from '../index.js';

it.each(POINTS_PRESETS)('accepts the preset $id without a warning', ({ expression }) => {
  expect(inspectFormula(expression)).toEqual({ error: null, warning: null });
});

it.each([
  ['10 / (200 - position)', 'has no answer, as after a division by 0, for 200th of 200.'],
  ['10 / rebuys', 'for 1st of 2 with rebuys 0.'],
  ['entrants ^ 3', 'gives more than ±1,000,000 points for 1st of 101.'],
])('names the inputs for which %s fails', (expression, expected) => {
  expect(inspectFormula(expression).error.userMessage).toContain(expected);
});

it("uses a tournament's own buy-in", () => {
  const { error } = inspectFormula('buyIn / cost', { buyIn: 0, entrantCounts: [9] });
  expect(error.userMessage).toContain('1st of 9 with buyIn 0, cost 0');
});

it('warns when a better finish scores less', () => {
  expect(inspectFormula('[10, 5, 7][position]').warning).toBe(
    'With 3 players, 2nd scores less than 3rd.',
  );
});
