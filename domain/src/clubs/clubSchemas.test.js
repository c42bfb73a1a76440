import { expect, test } from 'vitest';
import { buildClub } from '../../testing/builders.js';
import { clubPointsSystemSchema, clubSchema } from './clubSchemas.js';

const { pointsSystem } = buildClub();

test.each([
  [{ name: ' ' }, 'Club name is required.'],
  [{ name: 'x'.repeat(61) }, 'Club name must be 2 to 60 characters.'],
  [{ lat: '' }, 'Choose a town from the list, or enter the latitude.'],
  [{ lng: 181 }, 'Longitude must be from -180 to 180.'],
  [{ visibility: 'secret' }, 'Choose private or public.'],
  [{ currency: 'ZZZ' }, 'Choose a currency.'],
  [{ timeZone: 'Mars/Olympus' }, 'Choose a time zone.'],
])('refuses a club with %o', (overrides, expectedMessage) => {
  expect(() => clubSchema.validateSync(buildClub(overrides))).toThrow(expectedMessage);
});

test.each([
  [{ table: [] }, 'Give points to at least one position.'],
  [{ table: [10, ''] }, 'Enter the points.'],
  [{ table: [-1] }, 'Points must be from 0 to 10,000.'],
  [{ table: [1.005] }, 'Points can have at most two decimals.'],
  [{ participationPoints: 0.5 }, 'Points for playing must be a whole number.'],
])('refuses a points system with %o', (overrides, expectedMessage) => {
  expect(() => clubPointsSystemSchema.validateSync({ ...pointsSystem, ...overrides })).toThrow(
    expectedMessage,
  );
});

test('accepts table values with two decimals', () => {
  expect(clubPointsSystemSchema.isValidSync({ ...pointsSystem, table: [19.99, 0.07] })).toBe(true);
});

test('drops the table of a formula, even an invalid one', () => {
  const formula = { type: 'formula', table: [''], participationPoints: 0 };
  expect(clubPointsSystemSchema.validateSync(formula).table).toEqual([]);
});
