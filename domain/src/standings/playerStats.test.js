import { describe, expect, it } from 'vitest';
import { calculatePlayerStats } from './playerStats.js';

describe('calculatePlayerStats', () => {
  it('summarizes finishes of 1, 3 and 5', () => {
    expect(calculatePlayerStats([1, 3, 5])).toEqual({
      averageFinish: 3,
      winRate: 33.3,
      bestFinish: 1,
      tournamentCount: 3,
    });
  });

  it('rounds an average of 87 over 20 up to 4.4', () => {
    expect(calculatePlayerStats([...Array(19).fill(4), 11]).averageFinish).toBe(4.4);
  });

  it('rounds 1 win in 16 up to 6.3%', () => {
    expect(calculatePlayerStats([1, ...Array(15).fill(2)]).winRate).toBe(6.3);
  });

  it('returns null figures without a finish', () => {
    expect(calculatePlayerStats([])).toEqual({
      averageFinish: null,
      winRate: null,
      bestFinish: null,
      tournamentCount: 0,
    });
  });
});
