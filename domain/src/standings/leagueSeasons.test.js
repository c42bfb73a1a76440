import { describe, expect, it } from 'vitest';
import { buildOpenLeague, buildScoredTournament } from '../../testing/buildResults.js';
import {
  calculateStandings,
  describeChampions,
  describeLeagueSeason,
  describeSeasonRules,
  listChampions,
} from './index.js';

// Maya 11; Priya 8 + 8 + 6; Tom 6 + 11 + 11; Ines 1 + 6 + 8.
const TOURNAMENTS = [
  [1, 2, 3, 4],
  [3, 2, 4],
  [3, 4, 2],
].map((order, weekIndex) => buildScoredTournament(order, { weekIndex }));

const listScores = (rules) =>
  calculateStandings(TOURNAMENTS, rules).map((row) => `${row.displayName} ${row.points}`);
const listNames = (rows) => rows.map(({ displayName }) => displayName);

describe('season rules', () => {
  it('ranks by the average', () => {
    expect(listScores({ rankingMethod: 'average' })).toEqual([
      'Maya 11',
      'Tom 9.33',
      'Priya 7.33',
      'Ines 5',
    ]);
  });

  it('averages only the best results', () => {
    expect(listScores({ rankingMethod: 'average', countedResultCount: 2 })).toEqual([
      'Tom 11',
      'Maya 11',
      'Priya 8',
      'Ines 7',
    ]);
  });

  it('ranks a player below the minimum last under the average', () => {
    expect(listScores({ rankingMethod: 'average', minTournamentCount: 2 }).at(-1)).toBe('Maya 11');
  });

  it('keeps the rank of a player below the minimum under the sum', () => {
    const rows = calculateStandings(TOURNAMENTS, { countedResultCount: 1, minTournamentCount: 3 });
    expect(rows[1]).toMatchObject({ displayName: 'Maya', rank: 2, missingTournamentCount: 2 });
  });

  it('passes the qualification of a player below the minimum to the next', () => {
    const rules = { countedResultCount: 1, minTournamentCount: 2, qualifierCount: 3 };
    const rows = calculateStandings(TOURNAMENTS, rules).filter(({ isQualified }) => isQualified);
    expect(listNames(rows)).toEqual(['Tom', 'Ines', 'Priya']);
  });

  it('qualifies everyone who shares the last qualifying rank', () => {
    const rules = { countedResultCount: 1, qualifierCount: 3 };
    const rows = calculateStandings(TOURNAMENTS, rules).filter(({ isQualified }) => isQualified);
    expect(rows).toHaveLength(4);
  });
});

describe('champions', () => {
  const ROWS = [
    { displayName: 'Maya', rank: 1, missingTournamentCount: 1 },
    { displayName: 'Priya', rank: 2 },
    { displayName: 'Tom', rank: 2 },
    { displayName: 'Ines', rank: 4 },
  ];

  it('are the best players who played the minimum', () => {
    expect(listNames(listChampions(ROWS))).toEqual(['Priya', 'Tom']);
  });

  it.each([
    [1, 'Maya is the Winter League champion'],
    [3, 'Maya, Priya and Tom share the Winter League title'],
  ])('are named when there are %i', (championCount, expected) => {
    expect(describeChampions(ROWS.slice(0, championCount), buildOpenLeague())).toBe(expected);
  });
});

it.each([
  [{}, ['Every result counts']],
  [{ countedResultCount: 1 }, ['Best result counts']],
  [{ rankingMethod: 'average' }, ['Average of every result']],
  [
    { rankingMethod: 'average', countedResultCount: 8, minTournamentCount: 5, qualifierCount: 6 },
    ['Average of the best 8 results', 'Minimum of 5 nights', 'Top 6 reach the final'],
  ],
])('describes the season rules %o', (league, expected) => {
  expect(describeSeasonRules(league)).toEqual(expected);
});

it.each([
  ['open', null, '1 Nov 2026 – 28 Feb 2027'],
  ['closed early', new Date(2027, 0, 15).getTime(), '1 Nov 2026 – 15 Jan 2027'],
  ['closed late', new Date(2027, 2, 15).getTime(), '1 Nov 2026 – 28 Feb 2027'],
])('describes the dates of a season that is %s', (_, closedAt, expected) => {
  const league = { startDate: '2026-11-01', endDate: '2027-02-28', closedAt };
  expect(describeLeagueSeason(league)).toBe(expected);
});
