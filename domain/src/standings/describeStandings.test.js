import { describe, expect, it } from 'vitest';
import { describeGapToLead, describePlayerRecord, describeStandingChange } from './index.js';

describe('describeStandingChange', () => {
  it.each([
    [4, 'up to 2nd in Winter League'],
    [1, 'down to 2nd in Winter League'],
    [2, 'still 2nd in Winter League'],
    [null, 'now 2nd in Winter League'],
  ])('describes a previousRank of %s', (previousRank, expected) => {
    expect(describeStandingChange({ rank: 2, previousRank }, { name: 'Winter League' })).toBe(
      expected,
    );
  });
});

describe('describeGapToLead', () => {
  const leader = { playerId: 'a', rank: 1, points: 168.2 };

  it.each([
    [{ rank: 2, points: 151.7 }, '16.5 ahead', '16.5 behind the lead'],
    [{ rank: 2, points: 168.2 }, 'ahead on the tie-break', 'behind on the tie-break'],
    [{ rank: 1, points: 168.2 }, 'sharing the lead', 'sharing the lead'],
  ])('compares the leader with %o', (rival, ...expected) => {
    const rows = [leader, { playerId: 'b', ...rival }];
    expect(rows.map((row) => describeGapToLead(row, rows))).toEqual(expected);
  });
});

describe('describePlayerRecord', () => {
  it.each([
    [{ winCount: 1, bestFinish: 1, droppedCount: 0 }, '6 played · 1 win'],
    [{ winCount: 0, bestFinish: 3, droppedCount: 2 }, '6 played · best 3rd · 2 dropped'],
  ])('describes %o', (row, expected) => {
    expect(describePlayerRecord({ tournamentCount: 6, ...row })).toBe(expected);
  });
});
