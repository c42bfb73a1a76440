import { createRange, groupBy } from '../../common/index.js';
import { countDaysBetween } from '../../leagues/index.js';
import { formatCalendarDate } from '../../planning/index.js';
import { createCellError, quoteCell } from './parseCells.js';
import { inferDateOrder, PLACEHOLDER_YEAR, readDateCandidates } from './parseDates.js';
import { buildOptions } from './questionnaire.js';
import { getRecordKey } from './resolveMeanings.js';

const ORDER_NAMES = { dayFirst: 'day first', monthFirst: 'month first' };
const OFFERED_YEAR_COUNT = 8;
const HALF_YEAR_DAY_COUNT = 183;

function askDateOrder(cells, askQuestion) {
  const { text, rowNumber, hasYear, ...dates } = cells.find(
    ({ dayFirst, monthFirst }) => dayFirst !== monthFirst,
  );
  const describeOrder = (order) =>
    `${formatCalendarDate(dates[order], hasYear ? 'date' : 'dayMonth')} (${ORDER_NAMES[order]})`;
  return askQuestion({
    id: 'dateOrder',
    rowNumber,
    title: `Is the date ${quoteCell(text)} day first or month first?`,
    description: 'Your answer applies to every date in the file.',
    options: Object.keys(ORDER_NAMES).map((value) => ({ value, label: describeOrder(value) })),
  });
}

// Asks for the year of the first date that has none. Each next one is the nearest to the last.
function addYears(cells, { askQuestion, maxDate }) {
  const firstCell = cells.find(({ date, hasYear }) => date && !hasYear);
  if (!firstCell) return cells;
  const years = createRange(OFFERED_YEAR_COUNT).map((age) => parseInt(maxDate, 10) - age);
  const answer = askQuestion({
    id: 'year',
    rowNumber: firstCell.rowNumber,
    title: `In which year was ${formatCalendarDate(firstCell.date, 'dayMonth')}?`,
    description: 'The dates after it follow on, into the next year if need be.',
    options: buildOptions(Object.fromEntries(years.map((year) => [year, String(year)]))),
  });
  let year = Number(answer ?? years.at(-1));
  let previousDate = firstCell.date;
  return cells.map((cell) => {
    if (!cell.date || cell.hasYear) return cell;
    const dayCount = countDaysBetween(previousDate, cell.date);
    if (Math.abs(dayCount) > HALF_YEAR_DAY_COUNT) year -= Math.sign(dayCount);
    previousDate = cell.date;
    const text = cell.date.replace(PLACEHOLDER_YEAR, year);
    return { ...cell, date: readDateCandidates(text).dayFirst };
  });
}

function describeUndated({ label, cells, scope, rowNumber }) {
  const groupNumber = /group (\d+)/.exec(scope)?.[1];
  const name = [cells.date, cells.title, label].filter(Boolean).join(' ');
  return name || (groupNumber ? `Tournament ${groupNumber}` : `Results from row ${rowNumber}`);
}

/**
 * Returns `getDate(record)`, which gives a YYYY-MM-DD date or throws a cell error. It asks for the
 * order of day and month, for a missing year, and for the date of each tournament that has none.
 */
export function createDateResolver(records, { askQuestion, dateOrder, maxDate }) {
  const dateCells = [...groupBy(records, ({ cells }) => cells.date ?? '')].map(
    ([text, [{ rowNumber }]]) => ({ text, rowNumber, ...readDateCandidates(text) }),
  );
  const order =
    dateOrder ?? inferDateOrder(dateCells) ?? askDateOrder(dateCells, askQuestion) ?? 'dayFirst';
  const orderedCells = dateCells.map((cell) => ({ ...cell, date: cell[order] }));
  const cellsByText = new Map(
    addYears(orderedCells, { askQuestion, maxDate }).map((cell) => [cell.text, cell]),
  );
  const recordsByKey = groupBy(records, getRecordKey);

  function askDate(record, text) {
    const key = getRecordKey(record);
    // One row on its own has a mistyped date, and is not a tournament without one.
    if (recordsByKey.get(key).length === 1 && !record.scope) {
      throw createCellError(
        text
          ? `The date ${quoteCell(text)} isn't a date. Write it like 2026-03-20.`
          : 'The date is missing.',
      );
    }
    const name = describeUndated(record);
    const question = { id: `date:${key}`, rowNumber: record.rowNumber, name };
    return askQuestion({ ...question, title: `Which date is "${name}"?` }) ?? maxDate;
  }

  return (record) => {
    const { text, date, dayFirst, monthFirst } = cellsByText.get(record.cells.date ?? '');
    if (!date && (dayFirst || monthFirst)) {
      throw createCellError(
        `The date ${quoteCell(text)} isn't ${ORDER_NAMES[order]}, as the other dates are.`,
      );
    }
    const resolvedDate = date ?? askDate(record, text);
    if (resolvedDate <= maxDate) return resolvedDate;
    throw createCellError(`The date ${formatCalendarDate(resolvedDate)} is in the future.`);
  };
}
