import { expect, it } from 'vitest';
import { buildScoredTournament } from '../../testing/buildResults.js';
import { buildUsualInputs, listResultDetails, listResultPointsParts } from './index.js';

const LATE = { points: -3, reason: 'Late' };

function listPartTexts(resultFields, overrides) {
  const tournament = buildScoredTournament([1, 2, 3], overrides);
  Object.assign(tournament.results[1], resultFields);
  return listResultPointsParts(tournament, 'player-2').map(
    ({ label, value }) => `${label}: ${value}`,
  );
}

it('lists position, playing, knockouts, multiplier and adjustments in order', () => {
  const pointsSystem = { type: 'table', table: [10, 7], participationPoints: 1, knockoutPoints: 2 };
  expect(
    listPartTexts(
      { knockoutCount: 1.5, adjustments: [LATE] },
      { pointsSystem, pointsMultiplier: 2 },
    ),
  ).toEqual([
    '2nd of 3: 7.0',
    'For playing: +1.0',
    '1.5 knockouts × 2: +3.0',
    "This night's multiplier: × 2",
    'Late: −3.0',
  ]);
});

it('says that a tie was split', () => {
  const pointsSystem = { type: 'table', table: [10, 7], tieRule: 'split' };
  expect(listPartTexts({ finishPosition: 1 }, { pointsSystem })).toEqual([
    '1st of 3, split 2 ways: 8.5',
  ]);
});

it('shows imported points as given, apart from a later adjustment', () => {
  expect(listPartTexts({ points: 39, adjustments: [LATE] }, { pointsSystem: undefined })).toEqual([
    'As imported: 42.0',
    'Late: −3.0',
  ]);
});

it('describes knockouts, who made the last one, rebuys and the add-on', () => {
  const result = { knockoutCount: 1 / 3, eliminatorIds: ['a', 'b'], buyIns: 2, addOnCount: 1 };
  const namesByPlayerId = new Map(Object.entries({ a: 'Tom', b: 'Ines' }));
  expect(listResultDetails(result, namesByPlayerId)).toEqual([
    '0.33 knockouts',
    'out to Tom & Ines',
    '2 buy-ins',
    'add-on',
  ]);
});

it('takes the usual entrant count from an import that lists only some entrants', () => {
  const tournament = buildScoredTournament([1, 2, 3], { entrantCount: 20 });
  expect(buildUsualInputs([tournament]).entrantCount).toBe(20);
});

it("says when the formula fails for the player's counts", () => {
  const pointsSystem = { type: 'custom', expression: '10 / (1 - rebuys)' };
  expect(listPartTexts({ buyIns: 2 }, { pointsSystem })).toEqual([
    '2nd of 3 (the formula has no answer): 0.0',
  ]);
});
