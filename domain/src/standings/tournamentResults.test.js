import { describe, expect, it } from 'vitest';
import { buildScoredTournament } from '../../testing/buildResults.js';
import { buildResultsShareText, calculateResultFigures } from './index.js';

describe('calculateResultFigures', () => {
  const results = [{ buyIns: 28 }, { buyIns: 1 }];

  it.each([
    ['GBP', '£580'],
    ['JPY', '¥58,000'],
  ])('records 29 buy-ins of 2000 minor units in %s', (currency, recordedLabel) => {
    expect(calculateResultFigures({ results, buyInAmount: 2000, currency })).toEqual({
      entrantCount: 2,
      buyInCount: 29,
      rebuyCount: 27,
      addOnCount: 0,
      recordedLabel,
    });
  });

  it('records no amount for a points-only tournament', () => {
    const figures = calculateResultFigures({ results, buyInAmount: 0, currency: 'GBP' });
    expect(figures.recordedLabel).toBeNull();
  });
});

describe('buildResultsShareText', () => {
  it('lists every position with its points', () => {
    const startsAt = new Date('2027-01-15T19:30').getTime();
    const tournament = buildScoredTournament([2, 1, 3, 4], { startsAt });
    expect(buildResultsShareText(tournament, 'Riverside').split('\n')).toEqual([
      'Friday Deepstack',
      'Riverside · 15 Jan 2027 · 4 players',
      '',
      '1st Priya – 11.0 pts 🥇',
      '2nd Maya – 8.0 pts 🥈',
      '3rd Tom – 6.0 pts 🥉',
      '4th Ines – 1.0 pts',
    ]);
  });

  it('counts the whole field of an import that lists only its winner', () => {
    const results = [{ finishPosition: 1, displayName: 'Priya', points: 11 }];
    const tournament = { title: 'Cup', startsAt: 0, entrantCount: 20, results };
    expect(buildResultsShareText(tournament, 'Riverside')).toContain('20 players');
  });
});
