import { describe, expect, test } from 'vitest';
import { buildTournament } from '../../testing/builders.js';
import { tournamentSchema } from './planningSchemas.js';
import { convertTournamentToForm } from './tournamentForms.js';

describe('tournamentSchema', () => {
  const values = convertTournamentToForm(buildTournament(), 'Europe/London');

  test('casts a blank league to null', () => {
    expect(tournamentSchema.validateSync(values).leagueId).toBeNull();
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
    [{ structureId: '' }, 'Choose a blind structure.'],
  ])('refuses %o', (overrides, expectedMessage) => {
    expect(() => tournamentSchema.validateSync({ ...values, ...overrides })).toThrow(
      expectedMessage,
    );
  });
});
