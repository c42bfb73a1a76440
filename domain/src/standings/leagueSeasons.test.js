import { describe, expect, it } from 'vitest';
import { buildOpenLeague } from '../../testing/buildResults.js';
import { describeChampions, findFeaturedLeague, listLeagueChampions } from './index.js';

const WINTER = buildOpenLeague({ startDate: '2026-11-01', endDate: '2027-02-28' });
const SPRING = buildOpenLeague({ id: 'spring', startDate: '2027-03-10', endDate: '2027-05-31' });
const ROWS = [
  { displayName: 'Maya', rank: 1 },
  { displayName: 'Priya', rank: 1 },
  { displayName: 'Tom', rank: 3 },
];

const parseLocalTime = (text) => new Date(text).getTime();

describe('findFeaturedLeague', () => {
  it.each([
    ['the league in season', '2027-03-10T00:00', SPRING],
    ['a league that has just ended', '2027-03-05T12:00', WINTER],
    ['null before any league starts', '2026-10-31T23:59', null],
    ['null long after the last league', '2027-07-15T12:00', null],
  ])('returns %s', (_, time, expected) => {
    expect(findFeaturedLeague([SPRING, WINTER], parseLocalTime(time))).toBe(expected);
  });
});

describe('listLeagueChampions', () => {
  const nowMs = parseLocalTime('2027-03-01T00:30');

  it('returns every player ranked 1st after the end date', () => {
    expect(listLeagueChampions(WINTER, ROWS, { nowMs })).toEqual(ROWS.slice(0, 2));
  });

  it('returns none on the end date', () => {
    const endDateMs = parseLocalTime('2027-02-28T23:59');
    expect(listLeagueChampions(WINTER, ROWS, { nowMs: endDateMs })).toEqual([]);
  });

  it('returns none while a tournament of the league is in progress', () => {
    const openTournaments = [{ leagueId: WINTER.id, state: 'running' }];
    expect(listLeagueChampions(WINTER, ROWS, { nowMs, openTournaments })).toEqual([]);
  });

  it('returns none for the all-time table', () => {
    expect(listLeagueChampions(null, ROWS, { nowMs })).toEqual([]);
  });
});

describe('describeChampions', () => {
  it.each([
    [1, 'Maya is the Winter League champion'],
    [3, 'Maya, Priya and Tom share the Winter League title'],
  ])('names %i', (championCount, expected) => {
    expect(describeChampions(ROWS.slice(0, championCount), WINTER)).toBe(expected);
  });
});
