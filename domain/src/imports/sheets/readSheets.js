import Papa from 'papaparse';
import { formatNumber, LIMITS, sumBy } from '../../common/index.js';
import { createCellError, readCellText } from './parseCells.js';
import { HEADER_SEARCH_ROW_COUNT, proposeMapping } from './proposeMapping.js';

// In order of preference. A list of names has no delimiter, and a tab leaves its commas alone.
const DELIMITERS = ['\t', ';', '|', ','];

/** Leaves room for an empty row after each result. */
export const MAX_SHEET_ROW_COUNT = 2 * LIMITS.maxImportRowCount + HEADER_SEARCH_ROW_COUNT;
export const MAX_SHEET_COLUMN_COUNT = 1000;

export const FILE_SIZE_MESSAGE = 'The file is larger than the limit of 5 MB.';
export const ROW_LIMIT_MESSAGE = `The limit is ${formatNumber(LIMITS.maxImportRowCount)} rows of results. Split the file.`;

/** Returns `{ name, rows }` with each of the workbook's or CSV file's cells as text. */
export function buildSheet(name, rows) {
  return { name, rows: rows.map((row) => row.map(readCellText)) };
}

// Papa's own guess counts fields per line, which a title row or decimal commas mislead.
function selectDelimiter(content) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(content, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const sheet = buildSheet(
      '',
      data.map((row) => row.slice(0, MAX_SHEET_COLUMN_COUNT)),
    );
    const cellCount = sumBy(sheet.rows, (row) => row.filter(Boolean).length);
    return { delimiter, cellCount, confidence: proposeMapping([sheet]).confidence };
  });
  candidates.sort(
    (first, second) => second.confidence - first.confidence || second.cellCount - first.cellCount,
  );
  return candidates[0].delimiter;
}

/** Returns CSV or pasted `text` as a sheet. Throws a RefusalError with `context.rowNumber`. */
export function readTextSheet(text) {
  if (text.length > LIMITS.maxImportByteCount) throw createCellError(FILE_SIZE_MESSAGE, 1);
  const content = text.replace(/\r\n?/g, '\n');
  const rows = [];
  Papa.parse(content, {
    delimiter: selectDelimiter(content),
    newline: '\n',
    step({ data, errors }) {
      const rowNumber = rows.length + 1;
      if (errors.length > 0) {
        const message = `A quotation mark in row ${rowNumber} is not closed, or has text after it.`;
        throw createCellError(message, rowNumber);
      }
      if (data.slice(MAX_SHEET_COLUMN_COUNT).some(Boolean)) {
        const message = `The limit is ${formatNumber(MAX_SHEET_COLUMN_COUNT)} columns. Split the file.`;
        throw createCellError(message, rowNumber);
      }
      if (rowNumber <= MAX_SHEET_ROW_COUNT) rows.push(data.slice(0, MAX_SHEET_COLUMN_COUNT));
      else if (data.some(Boolean)) throw createCellError(ROW_LIMIT_MESSAGE, rowNumber);
    },
  });
  return buildSheet('', rows);
}
