import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { array, boolean, object, string } from 'yup';
import { createIntegerSchema, LIMITS } from '../common/index.js';
import { countDaysBetween } from '../leagues/index.js';
import { addCalendarDays, DAYS_PER_WEEK } from './clubTime.js';
import { createDateSchema } from './planningSchemas.js';
import { findLeagueIdForDate, isTournamentEditable } from './tournamentForms.js';

const WEEK_ORDINALS = ['first', 'second', 'third', 'fourth'];
const FREQUENCIES = ['none', 'weekly', 'fortnightly', 'monthly', 'monthlyLast'];

export const DEFAULT_RECURRENCE = {
  frequency: 'none',
  tournamentCount: 12,
  skippedDates: [],
  isNumbered: true,
};

export const recurrenceSchema = object({
  frequency: string().required().oneOf(FREQUENCIES, 'Choose how it repeats.'),
  tournamentCount: createIntegerSchema('Nights', {
    min: 2,
    max: LIMITS.maxSeriesTournamentCount,
  }).when('frequency', {
    is: 'none',
    then: (schema) =>
      schema
        .min(1)
        .default(1)
        .transform(() => 1),
  }),
  skippedDates: array(createDateSchema('A skipped date'))
    .max(
      LIMITS.maxSeriesTournamentCount,
      `At most ${LIMITS.maxSeriesTournamentCount} dates can be skipped.`,
    )
    .default([]),
  isNumbered: boolean().default(true),
});

/** Returns the YYYY-MM-DD dates with the weekday of `date`, in the month `monthCount` after it. */
function listWeekdayDates(date, monthCount) {
  const day = parseISO(date);
  const month = addMonths(day, monthCount);
  return eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) })
    .filter((candidate) => candidate.getDay() === day.getDay())
    .map((candidate) => format(candidate, 'yyyy-MM-dd'));
}

function getWeekIndex(date) {
  return listWeekdayDates(date, 0).indexOf(date);
}

function getOccurrenceDate(firstDate, frequency, index) {
  if (index === 0) return firstDate;
  if (frequency === 'weekly') return addCalendarDays(firstDate, index * DAYS_PER_WEEK);
  if (frequency === 'fortnightly') return addCalendarDays(firstDate, index * 2 * DAYS_PER_WEEK);
  const dates = listWeekdayDates(firstDate, index);
  // Not every month has a fifth of a weekday, so a fifth repeats as the last.
  const isLast = frequency === 'monthlyLast' || getWeekIndex(firstDate) >= WEEK_ORDINALS.length;
  return isLast ? dates[dates.length - 1] : dates[getWeekIndex(firstDate)];
}

/** Returns `{ value, label }` for each frequency that a series starting on `date` can have. */
export function listFrequencyOptions(date) {
  const weekday = format(parseISO(date), 'EEEE');
  const ordinal = WEEK_ORDINALS[getWeekIndex(date)];
  const isLastOfMonth = listWeekdayDates(date, 0).pop() === date;
  return [
    { value: 'none', label: 'Does not repeat' },
    { value: 'weekly', label: `Every ${weekday}` },
    { value: 'fortnightly', label: `Every other ${weekday}` },
    { value: 'monthly', label: `The ${ordinal ?? 'last'} ${weekday} of each month` },
    ordinal &&
      isLastOfMonth && { value: 'monthlyLast', label: `The last ${weekday} of each month` },
  ].filter(Boolean);
}

function buildNumberedTitle(title, seriesNumber) {
  const suffix = `, night ${seriesNumber}`;
  return title.slice(0, LIMITS.maxTitleLength - suffix.length).trimEnd() + suffix;
}

/**
 * Returns the occurrences of a tournament's form `values` under `recurrence`, in date order: a
 * skipped one as `{ date, isSkipped }`, and any other as `{ date, seriesNumber, title, leagueId }`.
 * A skipped date extends the series, and the first date cannot be skipped. After the first
 * occurrence, a league tournament joins the league that is in season on its date.
 */
export function listOccurrences(values, recurrence, leagues) {
  const { frequency, tournamentCount, skippedDates, isNumbered } = recurrence;
  const isSeries = frequency !== 'none';
  const occurrences = [];
  let seriesNumber = 0;
  while (seriesNumber < (isSeries ? tournamentCount : 1)) {
    const isFirst = occurrences.length === 0;
    const date = getOccurrenceDate(values.date, frequency, occurrences.length);
    if (!isFirst && skippedDates.includes(date)) {
      occurrences.push({ date, isSkipped: true });
      continue;
    }
    seriesNumber += 1;
    const { title, leagueId } = values;
    occurrences.push({
      date,
      seriesNumber,
      title: isSeries && isNumbered ? buildNumberedTitle(title, seriesNumber) : title,
      leagueId: isFirst || !leagueId ? leagueId : findLeagueIdForDate(leagues, date, leagueId),
    });
  }
  return occurrences;
}

/** The first tournament has the series' own id, so a repeated request finds each one again. */
export function buildSeriesTournamentId(seriesId, seriesNumber) {
  return seriesNumber === 1 ? seriesId : `${seriesId}-${seriesNumber}`;
}

/** Returns the drafts and scheduled tournaments of `seriesTournaments` after `tournament`. */
export function listLaterTournaments(seriesTournaments, tournament) {
  return seriesTournaments
    .filter(isTournamentEditable)
    .filter(({ seriesNumber }) => seriesNumber > tournament.seriesNumber)
    .sort((first, second) => first.seriesNumber - second.seriesNumber);
}

// Matches the last `number` that stands alone, so "2027 Cup, night 2" keeps its year.
function buildNumberPattern(number) {
  return new RegExp(`^(.*\\D|)${number}(?!\\d)`);
}

function buildLaterTitle(later, { values: { title }, seriesNumber }) {
  const isNumbered = buildNumberPattern(later.seriesNumber).test(later.values.title);
  if (!isNumbered) return title;
  return title.replace(
    buildNumberPattern(seriesNumber),
    (_, prefix) => prefix + later.seriesNumber,
  );
}

/**
 * Returns the form values of a `later` tournament with the `editedNames` of `edited` applied. Both
 * are `{ values, seriesNumber }`. Its date moves as far as `edited` moved from `previousDate`, and
 * a numbered title keeps its own number.
 */
export function applyEditToLaterTournament(later, { edited, editedNames, previousDate }) {
  const dayCount = countDaysBetween(previousDate, edited.values.date);
  const nextValues = {
    ...edited.values,
    title: buildLaterTitle(later, edited),
    date: addCalendarDays(later.values.date, dayCount),
  };
  return {
    ...later.values,
    ...Object.fromEntries(editedNames.map((name) => [name, nextValues[name]])),
  };
}
