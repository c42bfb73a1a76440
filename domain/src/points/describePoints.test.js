import { expect, it } from 'vitest';
import { describePointsSystem, listExamplePoints, POINTS_PRESETS } from './index.js';

const TABLE = { type: 'table', table: [10, 7, 5], participationPoints: 1 };

it('puts every rule of a system into words', () => {
  expect(describePointsSystem({ ...TABLE, knockoutPoints: 2, tieRule: 'split' })).toEqual({
    name: 'Points table',
    description: 'Fixed points for the top 3, however many play.',
    rules: [
      'Everyone gets 1 point for playing.',
      'Each knockout earns 2 points. A shared one is split.',
      'Tied players split the points of the positions that they cover.',
    ],
  });
});

it.each([
  [POINTS_PRESETS[2].expression, "Dr. Neau's"],
  ['entrants / position', 'Own formula'],
])('names the expression %s', (expression, expected) => {
  expect(describePointsSystem({ type: 'custom', expression }).name).toBe(expected);
});

it('lists the top ten positions and the last', () => {
  const labels = listExamplePoints(TABLE, { entrantCount: 24 }).map(({ label }) => label);
  expect(labels.slice(-2)).toEqual(['10th', '24th']);
});
