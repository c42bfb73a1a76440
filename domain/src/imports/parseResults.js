import Papa from 'papaparse';
import { DISPLAY_NAME_LENGTHS, formatNumber, LIMITS, RefusalError } from '../common/index.js';
import { findHeader, HEADER_SEARCH_ROW_COUNT, selectBestHeader } from './columns.js';
import { groupResults } from './groupResults.js';
import {
  createCellError,
  parseBuyInAmount,
  parseCount,
  parseCurrency,
  parseName,
  parsePoints,
  parsePosition,
  quoteCell,
  readCellText,
} from './parseCells.js';
import { inferDateOrder, readDateCandidates } from './parseDates.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ORDER_NAMES = { dayFirst: 'day first', monthFirst: 'month first' };
const TITLE_LENGTHS = { maxLength: LIMITS.maxTitleLength };

export const FILE_SIZE_MESSAGE = 'The file is larger than the limit of 5 MB.';

function createFailure(rowNumber, message, fields) {
  return { tournaments: [], errors: [{ rowNumber, message }], ...fields };
}

function foldName(text) {
  return text.toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'");
}

function listRecords(rows, { rowIndex: headerIndex, columnIndexes }) {
  const readCells = (row) =>
    Object.fromEntries(
      Object.entries(columnIndexes).map(([column, index]) => [column, readCellText(row[index])]),
    );
  const heading = readCells(rows[headerIndex]);
  const isRepeatedHeader = (cells) =>
    cells.date === heading.date && cells.player === heading.player;
  return rows
    .map((row, rowIndex) => ({ rowNumber: rowIndex + 1, row, cells: readCells(row) }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => Object.values(cells).some(Boolean) && !isRepeatedHeader(cells));
}

function parseDate({ cells, dateCandidates }, { dateOrder, maxDate }) {
  const date = dateCandidates[dateOrder];
  if (cells.date === '') throw createCellError('The date is missing.');
  if (!dateCandidates.dayFirst && !dateCandidates.monthFirst) {
    throw createCellError(
      `The date ${quoteCell(cells.date)} isn't a date. Write it like 2026-03-20.`,
    );
  }
  if (!date) {
    throw createCellError(
      `The date ${quoteCell(cells.date)} isn't ${ORDER_NAMES[dateOrder]}, as the other dates are.`,
    );
  }
  if (date > maxDate) throw createCellError(`The date ${quoteCell(cells.date)} is in the future.`);
  return date;
}

function parseBuyIns({ buyIns = '', rebuys = '' }) {
  const max = LIMITS.maxBuyInCount;
  const buyInCount = parseCount(buyIns, 'buy-ins', { min: 1, max });
  const rebuyCount = parseCount(rebuys, 'rebuys', { min: 0, max: max - 1 }) ?? 0;
  // Some sheets count rebuys within buy-ins, and others list 1 buy-in beside the rebuys.
  return Math.max(buyInCount ?? 1, rebuyCount + 1);
}

function parseRecord(record, options) {
  const { cells, row, rowNumber } = record;
  const surplusCell = row.slice(options.columnCount).map(readCellText).find(Boolean);
  if (surplusCell) {
    throw createCellError(
      `${quoteCell(surplusCell)} has no column heading. Put quotes around a value that contains the separator.`,
    );
  }
  const date = parseDate(record, options);
  const displayName = parseName(cells.player, 'player name', DISPLAY_NAME_LENGTHS);
  const title = parseName(cells.title ?? '', 'title', TITLE_LENGTHS);
  const leagueName = parseName(cells.league ?? '', 'league', TITLE_LENGTHS);
  const sourceId = parseName(cells.tournamentId ?? '', 'tournament id', { maxLength: 128 });
  const sourcePlayerId = parseName(cells.playerId ?? '', 'player id', { maxLength: 128 });
  const currency = cells.currency ? parseCurrency(cells.currency) : options.currency;
  return {
    rowNumber,
    tournament: {
      importKey: [date, foldName(title), foldName(leagueName), sourceId].join('|'),
      sourceId,
      date,
      title,
      leagueName,
      currency,
      buyInAmount: parseBuyInAmount(cells.buyInAmount ?? '', currency),
      countedResultCount: parseCount(cells.countedResultCount ?? '', 'results counted', {
        min: 1,
        max: LIMITS.maxCountedResultCount,
      }),
    },
    playerId: sourcePlayerId ? `id:${sourcePlayerId}` : foldName(displayName),
    displayName,
    ...parsePosition(cells.position),
    points: parsePoints(cells.points ?? ''),
    buyIns: parseBuyIns(cells),
  };
}

function parseRecords(records, options) {
  const entries = [];
  const cellErrors = [];
  for (const record of records) {
    try {
      entries.push(parseRecord(record, options));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      cellErrors.push({ rowNumber: record.rowNumber, message: error.userMessage });
    }
  }
  const { tournaments, errors: conflicts } = groupResults(entries);
  const errors = [...cellErrors, ...conflicts].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  if (errors.length > 0) return { tournaments: [], errors };

  // Checked last, because a refused row would make its tournament look too small.
  const sizeErrors = tournaments
    .filter(({ results }) => results.length < LIMITS.minPlayerCount)
    .map(({ rowNumber, date }) => ({
      rowNumber,
      message: `The tournament on ${date} has one player, and needs at least ${LIMITS.minPlayerCount}. Check this row's date, title and league.`,
    }));
  return { tournaments: sizeErrors.length > 0 ? [] : tournaments, errors: sizeErrors };
}

/**
 * Parses rows of cells, one result a row. Returns `{ tournaments, errors }`, with no tournaments
 * when there is an error, plus `ambiguousDate` when `dateOrder` (`dayFirst` or `monthFirst`) is
 * needed. A result's `playerId` identifies a player within the file, and its `points` are null
 * when not given. `currency` applies to amounts without one, and dates after `maxDate` are errors.
 */
export function parseResultRows(
  rows,
  { dateOrder, currency = 'USD', maxDate = '2099-12-31' } = {},
) {
  const header = findHeader(rows);
  if (header.missingColumns.length > 0) {
    const missingText = header.missingColumns.join(', ');
    return createFailure(
      header.rowIndex + 1,
      `The columns date, player and position are needed. Not found: ${missingText}.`,
    );
  }
  const records = listRecords(rows, header);
  if (records.length === 0) {
    return createFailure(header.rowIndex + 1, 'There are no results below the header.');
  }
  if (records.length > LIMITS.maxImportRowCount) {
    const { rowNumber } = records[LIMITS.maxImportRowCount];
    return createFailure(
      rowNumber,
      `The limit is ${formatNumber(LIMITS.maxImportRowCount)} rows. Split the file.`,
    );
  }

  const dateTexts = new Set(records.map(({ cells }) => cells.date));
  const candidatesByText = new Map([...dateTexts].map((text) => [text, readDateCandidates(text)]));
  const datedRecords = records.map((record) => ({
    ...record,
    dateCandidates: candidatesByText.get(record.cells.date),
  }));
  const resolvedOrder = dateOrder ?? inferDateOrder([...candidatesByText.values()]);
  if (!resolvedOrder) {
    const { rowNumber, cells, dateCandidates } = datedRecords.find(
      ({ dateCandidates: { dayFirst, monthFirst } }) => dayFirst !== monthFirst,
    );
    return createFailure(
      rowNumber,
      `Is the date ${quoteCell(cells.date)} day first or month first?`,
      {
        ambiguousDate: { text: cells.date, ...dateCandidates },
      },
    );
  }
  const columnCount = rows[header.rowIndex].length;
  return parseRecords(datedRecords, { dateOrder: resolvedOrder, currency, maxDate, columnCount });
}

/** Parses the sheet, among those of a workbook, that has the results header. */
export function parseResultSheets(sheets, options) {
  return parseResultRows(selectBestHeader(sheets, findHeader), options);
}

/** Parses CSV or pasted cells. See `parseResultRows`. */
export function parseResultsCsv(text, options) {
  if (text.length > LIMITS.maxImportByteCount) return createFailure(1, FILE_SIZE_MESSAGE);
  const content = text.replace(/\r\n?/g, '\n');
  const parseContent = (delimiter, preview) =>
    Papa.parse(content, { delimiter, newline: '\n', preview });
  // Papa's own guess counts fields per line, which a title row or decimal commas mislead.
  const delimiter = selectBestHeader(DELIMITERS, (candidate) =>
    findHeader(parseContent(candidate, HEADER_SEARCH_ROW_COUNT).data),
  );
  const { data, errors } = parseContent(delimiter);
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    return createFailure(rowNumber, 'A quotation mark is not closed, or has text after it.');
  }
  return parseResultRows(data, options);
}
