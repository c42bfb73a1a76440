import { expect, test } from 'vitest';
import {
  applyCommands,
  buildPlayerCommand,
  buildPlayerIds,
  buildRunningTournament,
} from '../../testing/playTournament.js';
import { describeFormulaFailures } from './formulaRefusal.js';

function finishTournament(commands) {
  const pointsSystem = { type: 'custom', expression: '10 / (1 - rebuys)' };
  const finish = { type: 'finishTournament', rankedPlayerIds: buildPlayerIds(1, 2, 3) };
  const running = buildRunningTournament({ playerCount: 3, pointsSystem });
  return applyCommands(running, [...commands, finish]).tournament;
}

test('names the player whose rebuy count makes the formula fail', () => {
  expect(describeFormulaFailures(finishTournament([buildPlayerCommand('addRebuy', 3)]))).toBe(
    'The points formula has no answer for Tom, as after a division by 0.',
  );
});

test('is null when the formula has a value for every result', () => {
  expect(describeFormulaFailures(finishTournament([]))).toBeNull();
});
