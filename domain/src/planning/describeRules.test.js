import { expect, test } from 'vitest';
import { buildTournament } from '../../testing/builders.js';
import { listTournamentRules } from './describeRules.js';

test.each([
  [{}, []],
  [{ rebuyStack: 10_000 }, ['10,000 chips for £20']],
  [
    { rebuyStack: 5000, rebuyAmount: 1000, rebuyUntilLevel: 4, maxRebuyCount: 2 },
    ['5,000 chips for £10, until the end of level 4, at most 2 each'],
  ],
  [{ rebuyUntilLevel: 4 }, []],
  [{ addOnStack: 3000, addOnAmount: 0, addOnLevel: 4 }, ['3,000 chips, at the end of level 4']],
  [{ lateEntryUntilLevel: 3 }, ['Until the end of level 3']],
  [{ finalTableSeatCount: 10 }, ['10 seats']],
  [{ finalTableSeatCount: 9 }, []],
  [{ pointsMultiplier: 2 }, ['2× points']],
  [{ pointsMultiplier: 1 }, []],
])('describes %o', (rules, expectedTexts) => {
  const tournament = buildTournament({ rebuyStack: 0, ...rules });
  expect(listTournamentRules(tournament).map(({ text }) => text)).toEqual(expectedTexts);
});
