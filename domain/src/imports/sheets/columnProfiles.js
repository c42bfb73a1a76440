import { createRange, sumBy } from '../../common/index.js';
import { isHeaderRow, readHeading } from './headings.js';
import { isAbsence, readNumber } from './parseCells.js';
import { isDateText } from './parseDates.js';

const SAMPLE_ROW_COUNT = 60;

function classifyCell(text) {
  if (readNumber(text) !== null && !/^\d{5}$/.test(text)) return 'number';
  if (isDateText(text)) return 'date';
  return /\p{L}.|.\p{L}/u.test(text) ? 'name' : 'other';
}

function isMajority(items, predicate) {
  return items.filter(predicate).length > items.length / 2;
}

function classifyCells(cells) {
  const kinds = cells.filter((text) => !isAbsence(text)).map(classifyCell);
  if (kinds.length === 0) return 'empty';
  const findKind = (kind) => isMajority(kinds, (other) => other === kind);
  return ['number', 'date', 'name'].find(findKind) ?? 'other';
}

export function countColumns(rows) {
  return rows.reduce((count, row) => Math.max(count, row.findLastIndex(Boolean) + 1), 0);
}

/**
 * Returns `{ index, heading, role, preference, label, cells, kind }` for each column, from the
 * header and the first rows below it. `kind` is `name`, `number`, `date`, `empty` or `other`.
 */
export function profileColumns(rows, headerRowIndex) {
  const header = rows[headerRowIndex] ?? [];
  const hasSubheader = headerRowIndex >= 0 && isHeaderRow(rows[headerRowIndex + 1] ?? []);
  const firstRowIndex = headerRowIndex + (hasSubheader ? 2 : 1);
  const sampleRows = rows.slice(firstRowIndex, firstRowIndex + SAMPLE_ROW_COUNT);
  return createRange(countColumns([header, ...sampleRows])).map((index) => {
    const heading = header[index] ?? '';
    const cells = sampleRows.map((row) => row[index] ?? '');
    const kind = classifyCells(cells);
    const isPlayerCount = /^players$/i.test(heading) && kind === 'number';
    return { index, heading, ...readHeading(isPlayerCount ? 'Entrants' : heading), cells, kind };
  });
}

export function sumColumn({ cells }) {
  return sumBy(cells, (text) => readNumber(text) ?? 0);
}

function isRanking(values) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return (
    sortedValues[1] !== 1 &&
    sortedValues.every(
      (value, index) => Number.isInteger(value) && value >= 1 && value <= index + 1,
    )
  );
}

/**
 * Returns the role of numbers under a heading that does not say what they are: `position`,
 * `points`, or `score` when they could be either. Each of `cellLists` is one tournament.
 */
export function classifyScores(cellLists, { hasTotal }) {
  const valueLists = cellLists
    .map((cells) => cells.map(readNumber).filter(Boolean))
    .filter((values) => values.length > 0);
  if (cellLists.flat().some((text) => /\d\s*p/i.test(text))) return 'points';
  if (cellLists.flat().some((text) => /\d(st|nd|rd|th)/i.test(text))) return 'position';
  // Points that count the players outlasted look like positions, but only points are totalled.
  if (!hasTotal && isMajority(valueLists, isRanking)) return 'position';
  const couldBePositions = (values) => values.includes(1) && values.every(Number.isInteger);
  return isMajority(valueLists, couldBePositions) ? 'score' : 'points';
}
