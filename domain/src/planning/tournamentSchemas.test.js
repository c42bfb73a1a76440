import { describe, expect, test } from 'vitest';
import { buildTournament } from '../../testing/builders.js';
import { convertTournamentToForm } from './tournamentForms.js';
import { tournamentSchema } from './tournamentSchemas.js';

describe('tournamentSchema', () => {
  const values = convertTournamentToForm(buildTournament(), 'Europe/London');

  test('casts a blank league to null', () => {
    expect(tournamentSchema.validateSync(values).leagueId).toBeNull();
  });

  test.each(['10.000', '10,000', '10 000'])('reads a stack of "%s"', (startingStack) => {
    expect(tournamentSchema.validateSync({ ...values, startingStack }).startingStack).toBe(10_000);
  });

  test('casts equal amounts to equal text', () => {
    expect(tournamentSchema.validateSync({ ...values, buyIn: '12,5' }).buyIn).toBe('12.50');
  });

  test.each([
    [{ title: '  ' }, 'Title is required.'],
    [{ date: '2027-02-30' }, 'Date is not a valid date.'],
    [{ time: '24:00' }, 'Start time must be like 19:30.'],
    [{ capacity: '201' }, 'Capacity must be from 2 to 200.'],
    [{ seatsPerTable: 11 }, 'Seats per table must be from 3 to 10.'],
    [{ buyIn: '1,00,0' }, 'Buy-in must be an amount such as 20 or 19.99.'],
    [{ buyIn: '20.5', currency: 'JPY' }, 'Buy-in must be a whole amount, such as 2000.'],
    [{ buyIn: '100000001' }, 'Buy-in can be at most 100,000,000.'],
    [{ currency: 'ABC' }, 'Choose a currency.'],
    [{ startingStack: 0 }, 'Starting stack must be from 1 to 1,000,000,000.'],
    [{ finalTableSeatCount: 8 }, "The final table can't have fewer seats than the others."],
    [{ finalTableSeatCount: 11 }, 'Final table seats must be from 3 to 10.'],
    [{ addOnLevel: 4 }, 'Enter the chips that an add-on gives.'],
    [{ rebuy: 'ten' }, 'Rebuy amount must be an amount such as 20 or 19.99.'],
    [{ pointsMultiplier: '11' }, 'Points multiplier must be from 0 to 10.'],
    [{ structureId: '' }, 'Choose a blind structure.'],
  ])('refuses %o', (overrides, expectedMessage) => {
    expect(() => tournamentSchema.validateSync({ ...values, ...overrides })).toThrow(
      expectedMessage,
    );
  });
});
