import { describe, expect, it } from 'vitest';
import { calculatePoints } from './points.js';

const TABLE = { type: 'table', table: [10, 7, 5], participationPoints: 1 };
const FORMULA = { type: 'formula', table: [], participationPoints: 0 };

describe('calculatePoints', () => {
  it.each([
    [1, 11],
    [2, 8],
    [3, 6],
    [4, 1],
  ])('gives position %i of the table [10, 7, 5] + 1 %d points', (finishPosition, expected) => {
    expect(calculatePoints(TABLE, { finishPosition, entrantCount: 9 })).toBe(expected);
  });

  it.each([
    [1, 49],
    [2, 34.6],
    [3, 28.3],
    [7, 18.5],
    [24, 10],
  ])('gives position %i of 24 %d points by formula', (finishPosition, expected) => {
    expect(calculatePoints(FORMULA, { finishPosition, entrantCount: 24 })).toBe(expected);
  });

  it('rounds an exact half up', () => {
    expect(calculatePoints(FORMULA, { finishPosition: 64, entrantCount: 81 })).toBe(11.3);
  });

  it('adds participation points to the formula', () => {
    const pointsSystem = { ...FORMULA, participationPoints: 2 };
    expect(calculatePoints(pointsSystem, { finishPosition: 2, entrantCount: 24 })).toBe(36.6);
  });

  it('keeps two decimals of a table value exact', () => {
    const pointsSystem = { ...TABLE, table: [0.14] };
    expect(calculatePoints(pointsSystem, { finishPosition: 1, entrantCount: 2 })).toBe(1.14);
  });
});
