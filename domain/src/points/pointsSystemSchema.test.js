import { expect, test } from 'vitest';
import { buildClub } from '../../testing/builders.js';
import { pointsSystemSchema } from './index.js';

const { pointsSystem } = buildClub();
const validateSystem = (overrides) =>
  pointsSystemSchema.validateSync({ ...pointsSystem, ...overrides });

test.each([
  [{ table: [] }, 'Give points to at least one position.'],
  [{ table: [10, ''] }, 'Enter the points.'],
  [{ table: [-1] }, 'Points must be from 0 to 10,000.'],
  [{ table: [1.005] }, 'Points can have at most two decimals.'],
  [{ participationPoints: 0.5 }, 'Points for playing must be a whole number.'],
  [{ knockoutPoints: -1 }, 'Points for a knockout must be from 0 to 10,000.'],
  [{ type: 'custom', expression: 'n + 1' }, 'Unknown name “n” (character 1).'],
  [{ type: 'custom', expression: '1 / (position - 2)' }, 'for 2nd of 2.'],
])('refuses a points system with %o', (overrides, expectedMessage) => {
  expect(() => validateSystem(overrides)).toThrow(expectedMessage);
});

test('accepts table values with two decimals', () => {
  expect(validateSystem({ table: [19.99, 0.07] }).table).toEqual([19.99, 0.07]);
});

test("keeps the club's table when the formula is chosen", () => {
  expect(validateSystem({ type: 'formula', table: [25, 18, ''] }).table).toEqual([25, 18]);
});

test('keeps an unfinished expression when the table is chosen', () => {
  expect(validateSystem({ expression: 'entrants -' }).expression).toBe('entrants -');
});
