import { START_MS } from '@feltnight/domain/testing/builders.js';
import {
  applyCommands,
  buildPlayerCommand,
  buildPlayerIds,
  buildRunningTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { expect, test } from 'vitest';
import { listUndoableEvents } from './listUndoableEvents.js';

test('a rebuy is not offered for undoing once the tournament has finished', () => {
  const rebought = applyCommands(buildRunningTournament({ playerCount: 3 }), [
    buildPlayerCommand('addRebuy', 3),
  ]);
  const finish = { type: 'finishTournament', rankedPlayerIds: buildPlayerIds(1, 2, 3) };
  const finished = applyCommands(rebought, [finish], START_MS + 60_000);
  const events = [{ ...rebought.event, createdAt: START_MS }];

  expect(listUndoableEvents({ ...rebought, events })).toEqual(events);
  expect(listUndoableEvents({ ...finished, events })).toEqual([]);
});
