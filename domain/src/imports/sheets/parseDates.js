import { DAY_MS } from '../../common/index.js';
import { isValidCalendarDate } from '../../planning/index.js';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_PATTERN = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const TIME_PATTERN = /[t\s,]+(at )?\d{1,2}:\d\d.*$/;
// Day 0 of a spreadsheet's date serial numbers.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_DATE_LENGTH = 60;
const NO_DATE = { dayFirst: null, monthFirst: null };

/** A leap year, in which every day and month is a date. */
export const PLACEHOLDER_YEAR = 2000;

function buildDate(year, month, day) {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = [fullYear, String(month).padStart(2, '0'), day.padStart(2, '0')].join('-');
  return isValidCalendarDate(date) ? date : null;
}

function findMonth(word) {
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

function readUnambiguousDate(text, tokens) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return new Date(SERIAL_EPOCH_MS + parseInt(text, 10) * DAY_MS).toISOString().slice(0, 10);
  }
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  if (tokens.length !== 3) return null;
  const [first, second, third] = tokens;
  if (first.length === 4 && !findMonth(first)) {
    return buildDate(first, findMonth(second) || second, third);
  }
  if (findMonth(first)) return buildDate(third, findMonth(first), second);
  return findMonth(second) ? buildDate(third, findMonth(second), first) : null;
}

/**
 * Returns `{ dayFirst, monthFirst, hasYear }`: the YYYY-MM-DD date that `cellText` means in each
 * order, or null where it is not a date. They differ only for a spelling such as 03/04/2026. A
 * date without a year is in PLACEHOLDER_YEAR.
 */
export function readDateCandidates(cellText) {
  if (cellText.length > MAX_DATE_LENGTH) return NO_DATE;
  const text = cellText.toLowerCase().replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  const tokens = text.replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1').match(/\d+|[a-z]+/g) ?? [];
  // "3.5" is a number, and "3.5." a date.
  const hasYear = tokens.length !== 2 || /^\d+[.,]\d+$/.test(text);
  if (!hasYear) tokens.push(String(PLACEHOLDER_YEAR));
  if (/^\d{1,2} \d{1,2} (\d\d|\d{4})$/.test(tokens.join(' '))) {
    const [first, second, year] = tokens;
    const dayFirst = buildDate(year, second, first);
    return { dayFirst, monthFirst: buildDate(year, first, second), hasYear };
  }
  const date = readUnambiguousDate(text, tokens);
  return { dayFirst: date, monthFirst: date, hasYear };
}

export function isDateText(text) {
  const { dayFirst, monthFirst } = readDateCandidates(text);
  return Boolean(dayFirst || monthFirst);
}

export function isMonthName(text) {
  return findMonth(text.toLowerCase().replace(/[ -]\d{4}$/, '')) > 0;
}

/**
 * Returns the order that the file's own dates prove, `dayFirst` when the order changes no date,
 * and null when the user must choose.
 */
export function inferDateOrder(candidateList) {
  const unambiguousDate = candidateList.find(
    ({ dayFirst, monthFirst }) => Boolean(dayFirst) !== Boolean(monthFirst),
  );
  if (unambiguousDate) return unambiguousDate.dayFirst ? 'dayFirst' : 'monthFirst';
  return candidateList.every(({ dayFirst, monthFirst }) => dayFirst === monthFirst)
    ? 'dayFirst'
    : null;
}
