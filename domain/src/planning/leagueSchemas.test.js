import { describe, expect, test } from 'vitest';
import { leagueSchema } from './leagueSchemas.js';

describe('leagueSchema', () => {
  const values = { name: 'Winter', startDate: '2027-01-01', endDate: '2027-03-31' };

  test('casts a blank countedResultCount to null', () => {
    const league = leagueSchema.validateSync({ ...values, countedResultCount: '' });
    expect(league.countedResultCount).toBeNull();
  });

  test('accepts a league of one day', () => {
    expect(leagueSchema.isValidSync({ ...values, endDate: values.startDate })).toBe(true);
  });

  test.each([
    [{ endDate: '2026-12-31' }, "The end date can't be before the start date."],
    [{ countedResultCount: '0' }, 'Results counted must be from 1 to 500.'],
  ])('refuses %o', (overrides, expectedMessage) => {
    expect(() => leagueSchema.validateSync({ ...values, ...overrides })).toThrow(expectedMessage);
  });
});
