import { expect, test } from 'vitest';
import { createRange } from '../common/index.js';
import { inferPointsSystem, listPointsMismatches } from './inferPointsSystem.js';
import { calculatePoints } from './points.js';
import { POINTS_PRESETS } from './presets.js';

function buildInputs(entrantCounts) {
  return entrantCounts.flatMap((entrantCount, tournamentIndex) =>
    createRange(entrantCount, 1).map((finishPosition) => ({
      entrantCount,
      finishPosition,
      buyIn: 20,
      rebuyCount: (finishPosition + tournamentIndex) % 4 === 0 ? 1 : 0,
      knockoutCount: (finishPosition * 5 + tournamentIndex) % 3,
    })),
  );
}

function scoreSeason(pointsSystem, entrantCounts = [8, 11, 9, 14, 12, 10]) {
  return buildInputs(entrantCounts).map((inputs) => ({
    ...inputs,
    points: calculatePoints(pointsSystem, inputs),
  }));
}

const buildCustom = (expression, fields) => ({ type: 'custom', expression, ...fields });

test.each(POINTS_PRESETS)('recognizes the preset $id', ({ expression }) => {
  expect(inferPointsSystem(scoreSeason(buildCustom(expression)))).toMatchObject({
    pointsSystem: { type: 'custom', expression },
    matchCount: 64,
  });
});

test.each([
  { type: 'formula', participationPoints: 2, knockoutPoints: 0 },
  { type: 'table', table: [12, 8, 5.5, 3], participationPoints: 1, knockoutPoints: 0.5 },
  buildCustom('entrants - position + 1', { participationPoints: 15, knockoutPoints: 2 }),
])('recognizes a $type system with its points for playing and knockouts', (pointsSystem) => {
  expect(inferPointsSystem(scoreSeason(pointsSystem)).pointsSystem).toMatchObject(pointsSystem);
});

test.each([
  '10 * (entrants - position)',
  '2.5 * (entrants - position + 1) + 0.5',
  'round(100 * sqrt(entrants / position))',
  '3 * sqrt(entrants * buyIn * buyIn / cost) / (position + 1) - 1',
])('predicts a larger entrant count under %s', (expression) => {
  const { pointsSystem } = inferPointsSystem(scoreSeason(buildCustom(expression)));
  expect(listPointsMismatches(pointsSystem, scoreSeason(buildCustom(expression), [40]))).toEqual(
    [],
  );
});

test('leaves out the results that differ', () => {
  const results = scoreSeason(buildCustom('7 * sqrt(entrants / position)', { knockoutPoints: 1 }));
  const mistypedResults = [results[0], results[20], results[45]];
  mistypedResults.forEach((result) => (result.points *= 10));
  const { pointsSystem } = inferPointsSystem(results);
  expect(listPointsMismatches(pointsSystem, results)).toEqual(mistypedResults);
});

test('recognizes that ties split their points', () => {
  const pointsSystem = { type: 'table', table: [10, 6, 3], tieRule: 'split' };
  const tie = { entrantCount: 3, finishPosition: 2, tiedCount: 2, points: 4.5 };
  const results = [...scoreSeason(pointsSystem), tie, tie];
  expect(inferPointsSystem(results).pointsSystem.tieRule).toBe('split');
});

test.each([
  ['no results', []],
  ['two results', buildInputs([2]).map((inputs, index) => ({ ...inputs, points: 9 - index * 4 }))],
  [
    'points that follow no rule',
    buildInputs([8, 9, 10]).map((inputs, index) => ({ ...inputs, points: (index * 37) % 101 })),
  ],
])('offers nothing for %s', (_, results) => {
  expect(inferPointsSystem(results)).toEqual({ pointsSystem: null, matchCount: 0 });
});
