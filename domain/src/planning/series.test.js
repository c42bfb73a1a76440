import { describe, expect, test } from 'vitest';
import { convertZonedTimeToMillis } from './clubTime.js';
import {
  applyEditToLaterTournament,
  DEFAULT_RECURRENCE,
  listFrequencyOptions,
  listOccurrences,
  recurrenceSchema,
} from './series.js';

const VALUES = { title: 'Winter League', date: '2027-01-15', time: '19:30', leagueId: null };

function listScheduledOccurrences(recurrence, { leagues = [], ...values } = {}) {
  return listOccurrences(
    { ...VALUES, ...values },
    { ...DEFAULT_RECURRENCE, frequency: 'weekly', tournamentCount: 3, ...recurrence },
    leagues,
  ).filter(({ isSkipped }) => !isSkipped);
}

test.each([
  ['none', '2027-01-15', ['2027-01-15']],
  ['weekly', '2027-01-15', ['2027-01-15', '2027-01-22', '2027-01-29']],
  ['fortnightly', '2027-01-15', ['2027-01-15', '2027-01-29', '2027-02-12']],
  ['monthly', '2027-01-15', ['2027-01-15', '2027-02-19', '2027-03-19']],
  ['monthly', '2027-01-29', ['2027-01-29', '2027-02-26', '2027-03-26']],
  ['monthly', '2027-02-26', ['2027-02-26', '2027-03-26', '2027-04-23']],
  ['monthlyLast', '2027-02-26', ['2027-02-26', '2027-03-26', '2027-04-30']],
])('repeats %s from %s', (frequency, date, expectedDates) => {
  expect(
    listScheduledOccurrences({ frequency }, { date }).map((occurrence) => occurrence.date),
  ).toEqual(expectedDates);
});

test('extends the series by a skipped date, and numbers only the tournaments played', () => {
  expect(listScheduledOccurrences({ skippedDates: ['2027-01-22'] })).toMatchObject([
    { date: '2027-01-15', title: 'Winter League, night 1' },
    { date: '2027-01-29', title: 'Winter League, night 2' },
    { date: '2027-02-05', title: 'Winter League, night 3' },
  ]);
});

test('shortens a long title to fit its number', () => {
  expect(listScheduledOccurrences({}, { title: 'x'.repeat(60) })[2].title).toBe(
    `${'x'.repeat(51)}, night 3`,
  );
});

test("keeps the club's local time across daylight saving", () => {
  const startTimes = listScheduledOccurrences({ tournamentCount: 2 }, { date: '2027-03-26' }).map(
    ({ date }) => convertZonedTimeToMillis({ date, time: '19:30' }, 'Europe/London'),
  );
  expect(startTimes).toEqual([Date.UTC(2027, 2, 26, 19, 30), Date.UTC(2027, 3, 2, 18, 30)]);
});

test('gives each league tournament to the league in season on its date', () => {
  const leagues = [
    { id: 'spring', startDate: '2027-01-25', endDate: '2027-03-31' },
    { id: 'winter', startDate: '2027-01-01', endDate: '2027-01-20' },
  ];
  const occurrences = listScheduledOccurrences({}, { leagues, leagueId: 'winter' });
  expect(occurrences.map(({ leagueId }) => leagueId)).toEqual(['winter', null, 'spring']);
});

test('offers both monthly patterns for a date that is the fourth and the last', () => {
  expect(listFrequencyOptions('2027-02-26').slice(3)).toMatchObject([
    { label: 'The fourth Friday of each month' },
    { label: 'The last Friday of each month' },
  ]);
});

test('refuses a series of 53', () => {
  expect(() => recurrenceSchema.validateSync({ frequency: 'weekly', tournamentCount: 53 })).toThrow(
    'Nights must be from 2 to 52.',
  );
});

describe('an edit applied to a later tournament', () => {
  const laterValues = { title: 'Cup, night 5', date: '2027-02-12', capacity: 9, venueNote: 'Pub' };

  function applyEdit(changes, laterChanges) {
    const values = { title: 'Cup, night 2', date: '2027-01-22', capacity: 18, ...changes };
    return applyEditToLaterTournament(
      { values: { ...laterValues, ...laterChanges }, seriesNumber: 5 },
      {
        edited: { values, seriesNumber: 2 },
        editedNames: Object.keys(changes),
        previousDate: '2027-01-22',
      },
    );
  }

  test('changes only the edited fields', () => {
    expect(applyEdit({ venueNote: 'Hall' })).toEqual({ ...laterValues, venueNote: 'Hall' });
  });

  test('keeps its own number in a new title', () => {
    expect(applyEdit({ title: 'Round 2 of 2027' }).title).toBe('Round 5 of 2027');
  });

  test('takes a new title as typed when its own has no number', () => {
    expect(applyEdit({ title: 'Season 2' }, { title: 'Cup' }).title).toBe('Season 2');
  });

  test('moves its date by the same number of days', () => {
    expect(applyEdit({ date: '2027-01-21' }).date).toBe('2027-02-11');
  });
});
