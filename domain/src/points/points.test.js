import { describe, expect, it } from 'vitest';
import { calculatePoints, POINTS_PRESETS } from './index.js';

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

describe('the rules that real leagues use', () => {
  const buildSystem = (presetId, fields) => ({
    type: 'custom',
    expression: POINTS_PRESETS.find(({ id }) => id === presetId).expression,
    ...fields,
  });

  it.each([
    ['outlasted', {}, { finishPosition: 5, entrantCount: 30 }, 26],
    [
      'outlasted-podium',
      { participationPoints: 15, knockoutPoints: 2 },
      { finishPosition: 1, entrantCount: 20, knockoutCount: 3 },
      65,
    ],
    ['dr-neau', {}, { finishPosition: 1, entrantCount: 20, buyIn: 20, totalCost: 40 }, 7.07],
    ['pokerstars', {}, { finishPosition: 3, entrantCount: 150, buyIn: 20 }, 163.09],
    ['growing-table', {}, { finishPosition: 1, entrantCount: 25 }, 12_500],
  ])('scores the preset %s', (presetId, fields, inputs, expected) => {
    expect(calculatePoints(buildSystem(presetId, fields), inputs)).toBe(expected);
  });

  it('adds an adjustment after the multiplier', () => {
    const adjustments = [{ points: -3, reason: 'Late' }];
    expect(calculatePoints(TABLE, { finishPosition: 2, pointsMultiplier: 2, adjustments })).toBe(
      13,
    );
  });

  it.each([
    [undefined, 8],
    ['shared', 8],
    ['split', 7],
  ])('gives two players tied 2nd, with tieRule %s, %i each', (tieRule, expected) => {
    expect(calculatePoints({ ...TABLE, tieRule }, { finishPosition: 2, tiedCount: 2 })).toBe(
      expected,
    );
  });

  it('credits a third of a shared knockout', () => {
    const inputs = { finishPosition: 4, knockoutCount: 1 / 3 };
    expect(calculatePoints({ ...TABLE, knockoutPoints: 2 }, inputs)).toBe(1.67);
  });

  it('rounds once, after the multiplier', () => {
    const pointsSystem = { type: 'custom', expression: '1 / 3' };
    expect(calculatePoints(pointsSystem, { finishPosition: 1, pointsMultiplier: 3 })).toBe(1);
  });

  it('rounds a half up that floating point stores too low', () => {
    expect(calculatePoints({ type: 'custom', expression: '1.005' }, { finishPosition: 1 })).toBe(
      1.01,
    );
  });

  it('gives no position points where the formula has no answer', () => {
    const pointsSystem = { type: 'custom', expression: '1 / (2 - rebuys)', participationPoints: 3 };
    expect(calculatePoints(pointsSystem, { finishPosition: 1, rebuyCount: 2 })).toBe(3);
  });
});
