import { describe, expect, test } from 'vitest';
import { buildPlayedTournament } from '../../testing/buildPlayedTournament.js';
import { createRange } from '../common/index.js';
import {
  calculateBuyInFigures,
  filterOverviewTournaments,
  formatRecordedAmount,
  listLeagueFigures,
  listPlayerFigures,
  listRecordedCurrencies,
  NO_LEAGUE_FILTER,
} from './figures.js';
import { buildBuyInTimeline } from './timeline.js';

describe('calculateBuyInFigures', () => {
  test('counts a rebuy as a buy-in but not as an entrant', () => {
    const figures = calculateBuyInFigures([buildPlayedTournament({ buyInCounts: [3, 1] })]);
    expect(figures).toMatchObject({ entrantCount: 2, buyInCount: 4, rebuyCount: 2 });
  });

  test.each([
    ['GBP', '£580'],
    ['JPY', '¥58,000'],
  ])('records 29 buy-ins of 2000 minor units of %s as %s', (currency, expected) => {
    const tournament = buildPlayedTournament({ buyInCounts: [20, 9], currency });
    expect(formatRecordedAmount(calculateBuyInFigures([tournament]), currency)).toBe(expected);
  });

  test('counts rebuys and add-ons at their own amounts', () => {
    const results = [{ buyIns: 3, addOnCount: 1 }, { buyIns: 1 }];
    const tournament = buildPlayedTournament({ rebuyAmount: 1000, addOnAmount: 500, results });
    expect(calculateBuyInFigures([tournament])).toMatchObject({
      addOnCount: 1,
      amountsByCurrency: { GBP: 6500 },
    });
  });

  test('keeps currencies apart', () => {
    const tournaments = [buildPlayedTournament(), buildPlayedTournament({ currency: 'EUR' })];
    expect(calculateBuyInFigures(tournaments).amountsByCurrency).toEqual({ GBP: 4000, EUR: 4000 });
  });

  test('records no amount for a points-only tournament', () => {
    const tournament = buildPlayedTournament({ buyInAmount: 0 });
    expect(calculateBuyInFigures([tournament]).amountsByCurrency).toEqual({});
  });
});

test("lists the club's currency first", () => {
  const figures = { amountsByCurrency: { USD: 1, EUR: 1, GBP: 1 } };
  expect(listRecordedCurrencies(figures, 'GBP')).toEqual(['GBP', 'EUR', 'USD']);
});

test("adds each player's buy-ins at the amount of their own tournament", () => {
  const tournaments = [
    buildPlayedTournament({ buyInCounts: [1, 2] }),
    buildPlayedTournament({ buyInAmount: 500 }),
  ];
  expect(listPlayerFigures(tournaments)).toMatchObject([
    { displayName: 'Priya', tournamentCount: 2, rebuyCount: 1, amountsByCurrency: { GBP: 4500 } },
    { displayName: 'Maya', tournamentCount: 2, rebuyCount: 0, amountsByCurrency: { GBP: 2500 } },
  ]);
});

test('lists the leagues that have results, then the tournaments outside any', () => {
  const leagues = [
    { id: 'spring', name: 'Spring' },
    { id: 'winter', name: 'Winter' },
  ];
  const tournaments = [buildPlayedTournament(), buildPlayedTournament({ leagueId: 'winter' })];
  expect(listLeagueFigures(tournaments, leagues).map(({ name }) => name)).toEqual([
    'Winter',
    'No league',
  ]);
});

describe('filterOverviewTournaments', () => {
  const lateEvening = buildPlayedTournament({
    leagueId: 'winter',
    startsAt: Date.UTC(2027, 0, 16, 4),
  });
  const nextEvening = buildPlayedTournament({ startsAt: Date.UTC(2027, 0, 17, 0) });
  const tournaments = [lateEvening, nextEvening];

  test.each([
    [{}, tournaments],
    [{ leagueId: 'winter' }, [lateEvening]],
    [{ leagueId: NO_LEAGUE_FILTER }, [nextEvening]],
    [{ toDate: '2027-01-15' }, [lateEvening]],
    [{ fromDate: '2027-01-16' }, [nextEvening]],
  ])('applies %o in New York time', (filters, expected) => {
    const timeZone = 'America/New_York';
    expect(filterOverviewTournaments(tournaments, { ...filters, timeZone })).toEqual(expected);
  });
});

describe('buildBuyInTimeline', () => {
  const buildSeries = (count, intervalDays) =>
    createRange(count).map((index) =>
      buildPlayedTournament({ startsAt: Date.UTC(2020, 0, 1 + index * intervalDays, 19) }),
    );

  test.each([
    [30, 7, 'tournament'],
    [31, 7, 'month'],
    [200, 7, 'year'],
  ])('plots %i tournaments %i days apart by %s', (count, intervalDays, expected) => {
    expect(buildBuyInTimeline(buildSeries(count, intervalDays), 'UTC').interval).toBe(expected);
  });

  test('keeps a month without tournaments as an empty point', () => {
    const march = buildPlayedTournament({ startsAt: Date.UTC(2020, 2, 1) });
    const { points } = buildBuyInTimeline([march, ...buildSeries(31, 1)], 'UTC');
    expect(points).toMatchObject([
      { label: 'Jan 2020', tournamentCount: 31 },
      { label: 'Feb 2020', tournamentCount: 0 },
      { label: 'Mar 2020', tournamentCount: 1 },
    ]);
  });
});
