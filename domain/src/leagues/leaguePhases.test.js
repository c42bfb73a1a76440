import { describe, expect, it } from 'vitest';
import { buildOpenLeague } from '../../testing/buildResults.js';
import { findFeaturedLeague, getClubDate, getLeaguePhase } from './index.js';

const WINTER = buildOpenLeague({ startDate: '2026-11-01', endDate: '2027-02-28' });
const SPRING = buildOpenLeague({ id: 'spring', startDate: '2027-03-10', endDate: '2027-05-31' });

it.each([
  ['America/Chicago', '2027-02-28'],
  ['Asia/Tokyo', '2027-03-01'],
])('dates an instant for a club in %s', (timeZone, expected) => {
  expect(getClubDate({ timeZone }, Date.UTC(2027, 2, 1, 3))).toBe(expected);
});

describe('getLeaguePhase', () => {
  it.each([
    ['2026-10-31', 'upcoming'],
    ['2026-11-01', 'current'],
    ['2027-02-28', 'current'],
    ['2027-03-01', 'ended'],
  ])('on %s is %s', (date, expected) => {
    expect(getLeaguePhase(WINTER, date)).toBe(expected);
  });

  it('stays current after the end date while one of its tournaments is open', () => {
    expect(getLeaguePhase(WINTER, '2027-03-05', [{ leagueId: WINTER.id }])).toBe('current');
  });

  it("is not held open by another league's tournament", () => {
    expect(getLeaguePhase(WINTER, '2027-03-05', [{ leagueId: SPRING.id }])).toBe('ended');
  });

  it('has ended before the end date once it is closed', () => {
    expect(getLeaguePhase({ ...WINTER, closedAt: 1 }, '2027-01-05')).toBe('ended');
  });
});

it.each([
  ['the league in season', '2027-03-10', SPRING],
  ['a league that has just ended', '2027-03-05', WINTER],
  ['null before any league starts', '2026-10-31', null],
  ['null long after the last league', '2027-07-15', null],
])('findFeaturedLeague returns %s', (_, date, expected) => {
  expect(findFeaturedLeague([SPRING, WINTER], date)).toBe(expected);
});
