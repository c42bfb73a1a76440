import { groupBy } from '../../common/index.js';
import { isHeaderRow, isSummaryLabel, readHeading, readPositionHeading } from './headings.js';
import { isAbsence } from './parseCells.js';
import { isDateText } from './parseDates.js';
import { SCORE_ROLES } from './roles.js';

const LABEL_SEARCH_ROW_COUNT = 4;
const NUMBERED_NAME_PATTERN = /^((?:t-?|=|#)?\d{1,3}(?:st|nd|rd|th)?=?)(?: place)?[\s.):–-]+(.*)$/i;
// What follows a listed name: points, or an amount, which is left out.
const FIGURE_SUFFIX_PATTERN = /[\s(–-]+(?:([\d.,]+) ?(?:pts?|points?)|\p{Sc}[\d.,]+)\)?$/iu;
const MAX_SUFFIX_LENGTH = 30;
const TIE_SEPARATOR_PATTERN = /\s*[,;/&+]\s*|\s+and\s+/i;

// The title 3 under the heading "Week" is "Week 3".
function readCell(row, { index, role, heading }) {
  const text = row[index] ?? '';
  const isNumbered = role === 'title' && /^\d+$/.test(text) && !/title|name/i.test(heading);
  return isNumbered ? `${heading} ${text}`.trim() : text;
}

function readCells(row, columns) {
  return Object.fromEntries(columns.map((column) => [column.role, readCell(row, column)]));
}

function countFilledCells(row) {
  return row.filter(Boolean).length;
}

/**
 * Returns the table's blocks, `{ headerRowIndex, lines[] { rowNumber, row } }`. A repeated header
 * starts a block, and another table's header ends the table at `nextTableRowNumber`.
 */
function splitIntoBlocks(rows, { headerRowIndex, columns }) {
  const header = rows[headerRowIndex] ?? [];
  const namedColumns = columns.filter(({ heading }) => readHeading(heading).role);
  const isRepeatedHeader = (row) =>
    namedColumns.length > 0 &&
    countFilledCells(row) > 1 &&
    namedColumns.every(({ index }) => row[index] === header[index]);
  const isOtherHeader = (row, rowIndex) =>
    countFilledCells(rows[rowIndex - 1] ?? []) <= 1 && isHeaderRow(row);

  const blocks = [{ headerRowIndex, lines: [] }];
  for (let rowIndex = headerRowIndex + 1; rowIndex < rows.length; rowIndex += 1) {
    const row = rows[rowIndex];
    if (isRepeatedHeader(row)) blocks.push({ headerRowIndex: rowIndex, lines: [] });
    else if (isOtherHeader(row, rowIndex)) return { blocks, nextTableRowNumber: rowIndex + 1 };
    else if (row.some(Boolean)) blocks.at(-1).lines.push({ rowNumber: rowIndex + 1, row });
  }
  return { blocks, nextTableRowNumber: null };
}

// Returns one list of columns for each tournament in a row. A role that occurs once is in all.
function groupColumns(columns) {
  const columnsByRole = groupBy(columns, ({ role }) => role);
  const isShared = ({ role }) => columnsByRole.get(role).length === 1;
  const groups = [[]];
  for (const column of columns.filter((candidate) => !isShared(candidate))) {
    if (groups.at(-1).some(({ role }) => role === column.role)) groups.push([]);
    groups.at(-1).push(column);
  }
  return { groups, sharedColumns: columns.filter(isShared) };
}

// Returns `{ date, title }` from the labels in and above the header, within `columnIndexes`.
function readLabels(rows, headerRowIndex, columnIndexes) {
  const readTexts = (row) => columnIndexes.map((index) => row[index]).filter(Boolean);
  const rowsAbove = rows.slice(
    Math.max(0, headerRowIndex - LABEL_SEARCH_ROW_COUNT),
    headerRowIndex,
  );
  const texts = [
    ...readTexts(rows[headerRowIndex]).map((text) => {
      const { role, label } = readHeading(text);
      return role ? label : text;
    }),
    ...rowsAbove.reverse().flatMap(readTexts),
  ].filter(Boolean);
  return { date: texts.find(isDateText), label: texts.find((text) => !isDateText(text)) };
}

// A table of results has a caption, not labels: one cell on its own, above the header.
function readCaption(rows, headerRowIndex) {
  const caption = rows.slice(0, Math.max(0, headerRowIndex)).findLast((row) => row.some(Boolean));
  const texts = (caption ?? []).filter(Boolean);
  if (texts.length > 2) return {};
  return { date: texts.find(isDateText), label: texts.find((text) => !isDateText(text)) };
}

// In a sheet with merged cells, only the first row of a tournament holds its date and title.
function fillDown(records) {
  const repeatsDates = records.some(
    ({ cells }, index) => cells.date && cells.date === records[index - 1]?.cells.date,
  );
  if (repeatsDates) return records;
  let previous = {};
  return records.map((record) => {
    const { date, title, league } = record.cells;
    if (date || (title && title !== previous.title)) {
      previous = { date: date || previous.date, title, league: league || previous.league };
    }
    const inherited = Object.entries(previous).filter(
      ([role, text]) => text && !record.cells[role],
    );
    return { ...record, cells: { ...record.cells, ...Object.fromEntries(inherited) } };
  });
}

function readResultRows(rows, { headerRowIndex, lines }, columns) {
  const hasTournamentColumn = columns.some(({ role }) => role === 'date' || role === 'title');
  const { date, label } = hasTournamentColumn ? {} : readCaption(rows, headerRowIndex);
  const scope = hasTournamentColumn ? '' : `row ${headerRowIndex + 1}`;
  return fillDown(
    lines.map(({ rowNumber, row }) => ({
      rowNumber,
      scope,
      label,
      cells: { ...(date && { date }), ...readCells(row, columns) },
      surplusCell: headerRowIndex >= 0 && row.slice(rows[headerRowIndex].length).find(Boolean),
    })),
  );
}

function readPlayerRows(rows, { headerRowIndex, lines }, columns) {
  const { groups, sharedColumns } = groupColumns(columns);
  if (groups.length === 1) groups[0] = sharedColumns.filter(({ role }) => role !== 'player');
  return groups.flatMap((group, groupIndex) => {
    const indexes = group.map(({ index }) => index);
    // A label can stand over an ignored column at the start of the group.
    const indexBefore = Math.min(...indexes) - 1;
    const isBeforeInGroup =
      groups.length > 1 && !columns.some(({ index }) => index === indexBefore);
    const own = headerRowIndex < 0 ? {} : readLabels(rows, headerRowIndex, indexes);
    const isLabelled = own.date || own.label || headerRowIndex < 0 || !isBeforeInGroup;
    const { date, label } = isLabelled ? own : readLabels(rows, headerRowIndex, [indexBefore]);
    return lines.map(({ rowNumber, row }) => ({
      rowNumber,
      scope: `row ${headerRowIndex + 1} group ${groupIndex + 1}`,
      label,
      cells: { ...(date && { date }), ...readCells(row, [...sharedColumns, ...group]) },
    }));
  });
}

// A comma in every cell separates a last name from a first name, not two tied players.
function createNameSplitter(texts) {
  const isListOfPairs = texts.filter(Boolean).every((text) => text.includes(','));
  return (text) => (isListOfPairs ? [text] : text.split(TIE_SEPARATOR_PATTERN).filter(Boolean));
}

// Beside columns of names, the nth points column holds the points of the nth of them.
function readTournamentRows(_, { lines }, columns) {
  const isResultColumn = ({ role }) => role === 'player' || SCORE_ROLES.includes(role);
  const sharedColumns = columns.filter((column) => !isResultColumn(column));
  const nameColumns = columns.filter(({ role }) => role === 'player');
  const pointsColumns =
    nameColumns.length > 0 ? columns.filter(({ role }) => role === 'points') : [];
  const resultColumns = columns.filter(
    (column) => isResultColumn(column) && !pointsColumns.includes(column),
  );
  const splitNames = createNameSplitter(
    lines.flatMap(({ row }) => nameColumns.map(({ index }) => row[index])),
  );

  function listResultCells(row, column) {
    const text = readCell(row, column);
    if (column.role !== 'player') return [{ player: column.heading, [column.role]: text }];
    const nameIndex = nameColumns.indexOf(column);
    const position = String(readPositionHeading(column.heading) ?? nameIndex + 1);
    const points = pointsColumns[nameIndex] ? readCell(row, pointsColumns[nameIndex]) : '';
    const names = isAbsence(text) ? [] : splitNames(text);
    return names.map((player) => ({ player, position, points }));
  }
  return lines.flatMap(({ rowNumber, row }) => {
    const shared = readCells(row, sharedColumns);
    const results = resultColumns.flatMap((column) => listResultCells(row, column));
    return (results.length > 0 ? results : [{}]).map((cells) => ({
      rowNumber,
      scope: `row ${rowNumber}`,
      cells: { ...shared, ...cells },
    }));
  });
}

// A date, or any unnumbered line in a numbered list, is the caption of the names below it.
function readNameList(rows, block, columns) {
  if (columns.some(({ role }) => role === 'position')) return readResultRows(rows, block, columns);
  const lines = block.lines.map(({ rowNumber, row }) => {
    const cells = readCells(row, columns);
    const isDate = isDateText(cells.player);
    const [, position, names] = (!isDate && NUMBERED_NAME_PATTERN.exec(cells.player)) || [];
    return { rowNumber, cells, isDate, position, names: names ?? cells.player };
  });
  const isNumbered = lines.some(({ position }) => position);
  const splitNames = createNameSplitter(lines.map(({ names }) => names));
  const records = [];
  let caption = { scope: 'row 1' };
  for (const { rowNumber, cells, isDate, position, names } of lines) {
    if (readHeading(names).role === 'player' && !position) continue;
    if (isDate || (isNumbered && !position)) {
      if (records.at(-1)?.scope === caption.scope) caption = { scope: `row ${rowNumber}` };
      caption[isDate ? 'date' : 'label'] = names;
      continue;
    }
    const { scope, label, date } = caption;
    const [suffix = '', points] = FIGURE_SUFFIX_PATTERN.exec(names.slice(-MAX_SUFFIX_LENGTH)) ?? [];
    for (const player of splitNames(names.slice(0, names.length - suffix.length))) {
      const resultCells = { ...(date && { date }), ...(points && { points }), ...cells, player };
      resultCells[isNumbered ? 'position' : 'listOrder'] = position ?? String(rowNumber);
      records.push({ rowNumber, scope, label, cells: resultCells });
    }
  }
  return records;
}

const READERS = {
  resultRows: readResultRows,
  playerRows: readPlayerRows,
  tournamentRows: readTournamentRows,
  nameList: readNameList,
};

/**
 * Turns any layout into one record for each possible result: `{ rowNumber, scope, label, cells }`.
 * `cells` holds text by role. Records with another `scope` belong to another tournament, which
 * `label` may name. Also returns `summaryRowCount` and `nextTableRowNumber` for what is left out.
 */
export function listRecords(rows, { layout, headerRowIndex, roles }) {
  const columns = Object.entries(roles)
    .filter(([, role]) => role)
    .map(([key, role]) => ({
      index: Number(key),
      role,
      heading: rows[headerRowIndex]?.[key] ?? '',
    }));
  const { blocks, nextTableRowNumber } = splitIntoBlocks(rows, { headerRowIndex, columns });
  const playerIndex = columns.find(({ role }) => role === 'player')?.index;

  function isSummary({ row }) {
    if (![row.find(Boolean), row[playerIndex] ?? ''].some(isSummaryLabel)) return false;
    const { date = '', position } = readCells(row, columns);
    // A player can be called "Host".
    return !(layout === 'resultRows' && position && isDateText(date));
  }

  let summaryRowCount = 0;
  const records = blocks.flatMap((block, blockIndex) => {
    const hasCaptionLast = blockIndex < blocks.length - 1 && block.lines.length > 0;
    const isCaption = (line) =>
      hasCaptionLast && line === block.lines.at(-1) && countFilledCells(line.row) === 1;
    summaryRowCount += block.lines.filter(isSummary).length;
    const lines = block.lines.filter((line) => !isSummary(line) && !isCaption(line));
    return READERS[layout](rows, { ...block, lines }, columns);
  });
  return { records, columns, summaryRowCount, nextTableRowNumber };
}
