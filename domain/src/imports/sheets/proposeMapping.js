import { createRange, groupBy } from '../../common/index.js';
import { classifyScores, profileColumns, sumColumn } from './columnProfiles.js';
import { isSeasonHeading, isSummaryLabel, readHeading, readPositionHeading } from './headings.js';
import { readNumber } from './parseCells.js';
import { isDateText } from './parseDates.js';
import { SCORE_ROLES } from './roles.js';

export const HEADER_SEARCH_ROW_COUNT = 200;
export const NO_HEADER_INDEX = -1;

// How surely a row is the header of a table of results.
const CONFIDENCE = { none: 0, noHeadings: 1, noDates: 2, labels: 3, headings: 4 };

const MIN_YEAR = 1900;

const isNumeric = ({ kind }) => kind === 'number' || kind === 'empty';
const isTotal = ({ heading }) => /total|sum/i.test(heading);

function assignRole(columns, role) {
  return columns.map((column) => ({ ...column, role }));
}

/** Returns, for each role that a heading names, the column with the most preferred heading. */
function selectNamedColumns(columns) {
  const namedColumns = columns.filter(({ role }) => role);
  return [...groupBy(namedColumns, ({ role }) => role).values()].map((group) =>
    group.reduce((best, column) => (column.preference < best.preference ? column : best)),
  );
}

function selectPlayerColumns(columns) {
  const nameColumns = columns.filter(({ kind }) => kind === 'name');
  const named = selectNamedColumns(nameColumns.filter(({ role }) => /player$|lastName/.test(role)));
  if (named.some(({ role }) => role === 'player')) return named;
  const unnamed = nameColumns.filter(
    ({ role, label, heading }) => !role && !label && !readPositionHeading(heading),
  );
  return assignRole(unnamed.slice(0, 1), 'player');
}

// Dates are dates under any heading, but a column that is called "Date" is preferred.
function listUnnamedDates(columns) {
  return columns
    .filter(({ role, label, kind }) => !role && !label && kind === 'date')
    .map((column) => ({ ...column, role: 'date', preference: Infinity }));
}

function proposeResultRows(columns) {
  const selected = selectNamedColumns([
    ...columns.filter(({ role, kind }) => role !== 'player' || kind !== 'number'),
    ...listUnnamedDates(columns),
  ]);
  const hasRole = (...roles) => selected.some(({ role }) => roles.includes(role));
  if (!hasRole('player')) return { columns: selected, confidence: CONFIDENCE.none };
  if (hasRole('date', 'title') && hasRole('position', 'points')) {
    return { columns: selected, confidence: CONFIDENCE.headings };
  }
  const isOneTournament =
    hasRole('position') && !columns.some(({ heading }) => isSeasonHeading(heading));
  return { columns: selected, confidence: isOneTournament ? CONFIDENCE.noDates : CONFIDENCE.none };
}

// A season's rank or total can have the heading of the tournaments' own columns.
function dropSeasonColumn(group, tournamentCount) {
  if (group.length !== tournamentCount + 1) return group;
  const seasonColumn =
    group[0].role === 'points'
      ? group.reduce((best, column) => (sumColumn(column) > sumColumn(best) ? column : best))
      : group[0];
  return group.filter((column) => column !== seasonColumn);
}

function selectRepeatedColumns(columns) {
  const namedColumns = columns.filter(({ role }) => role);
  const groups = [...groupBy(namedColumns, ({ role, preference }) => role + preference).values()]
    .map((group) => (group.some(({ label }) => label) ? group.filter(({ label }) => label) : group))
    .filter((group) => group.length > 1);
  const scoreGroups = groups.filter(([{ role }]) => SCORE_ROLES.includes(role));
  if (scoreGroups.length === 0) return [];
  const tournamentCount = Math.min(...scoreGroups.map(({ length }) => length));
  return groups.flatMap((group) => dropSeasonColumn(group, tournamentCount));
}

// Includes a column such as "Christmas special" that stands between numbered or dated ones.
function selectLabelledColumns(columns) {
  const candidates = columns.filter(
    (column) => !column.role && isNumeric(column) && !isSeasonHeading(column.heading),
  );
  const labels = candidates.map(({ label }) => label).filter(Boolean);
  // One player's row, such as "Ines, 1, 2" or "T2, Ines", is not a header.
  const hasName = columns.some(({ heading, role, kind }) => kind === 'name' && heading && !role);
  const isCountOrYear = (label, index) => Number(label) === index + 1 || Number(label) >= MIN_YEAR;
  const isHeader = hasName
    ? labels.length > 1 && labels.every((label) => readNumber(label) === null)
    : labels.every(
        (label, index) =>
          !/^[\d.,]+$/.test(label) || isCountOrYear(label, index) || isDateText(label),
      );
  const selected = candidates.slice(
    candidates.findIndex(({ label }) => label),
    candidates.findLastIndex(({ label }) => label) + 1,
  );
  if (!isHeader || !selected.some(({ kind }) => kind === 'number')) return [];
  const cellLists = selected.map(({ cells }) => cells);
  return assignRole(selected, classifyScores(cellLists, { hasTotal: columns.some(isTotal) }));
}

function proposePlayerRows(columns) {
  const repeated = selectRepeatedColumns(columns);
  const scoreColumns = repeated.length > 0 ? repeated : selectLabelledColumns(columns);
  const isRepeated = (role) => repeated.some((column) => column.role === role);
  const playerColumns = selectPlayerColumns(columns);
  const leagueColumns = columns.filter(({ role }) => role === 'league');
  const sharedColumns = [...playerColumns, ...leagueColumns].filter(
    ({ role }) => !isRepeated(role),
  );
  const hasDateColumn = columns.some(({ role, kind }) => role === 'date' && kind === 'date');
  const isUsable =
    playerColumns.length > 0 && scoreColumns.length > 0 && (!hasDateColumn || isRepeated('date'));
  const confidence = repeated.length > 0 ? CONFIDENCE.headings : CONFIDENCE.labels;
  return {
    columns: [...sharedColumns, ...scoreColumns],
    confidence: isUsable ? confidence : CONFIDENCE.none,
  };
}

function selectPlayerScoreColumns(columns) {
  const selected = columns.filter(
    (column) =>
      /\p{L}/u.test(column.heading) &&
      isNumeric(column) &&
      !column.role &&
      !/^\d/.test(column.heading) &&
      !isSummaryLabel(column.heading),
  );
  if (selected.filter(({ kind }) => kind === 'number').length < 2) return [];
  const cellLists = selected[0].cells.map((_, rowIndex) =>
    selected.map(({ cells }) => cells[rowIndex]),
  );
  const hasTotal = columns[0].cells.some((text) => /^(total|sum)/i.test(text));
  return assignRole(selected, classifyScores(cellLists, { hasTotal }));
}

// Returns one "Points" or "2nd points" column for each of `nameColumns`, in their order, or none.
function selectPositionPointsColumns(columns, nameColumns) {
  const readPosition = ({ heading }) => readPositionHeading(heading.replace(/points?|pts/i, ''));
  const pointsColumns = columns.filter(
    (column) =>
      column.role === 'points' || (/points?|pts/i.test(column.heading) && readPosition(column)),
  );
  const isAligned = (column, index) =>
    [null, readPosition(nameColumns[index])].includes(readPosition(column));
  const isComplete = pointsColumns.length === nameColumns.length && pointsColumns.every(isAligned);
  return isComplete ? assignRole(pointsColumns, 'points') : [];
}

function proposeTournamentRows(columns) {
  const nameColumns = columns.filter(
    ({ heading, kind }) => readPositionHeading(heading) && (kind === 'name' || kind === 'empty'),
  );
  const hasNames = nameColumns.some(({ kind }) => kind === 'name');
  const resultColumns = hasNames
    ? [...assignRole(nameColumns, 'player'), ...selectPositionPointsColumns(columns, nameColumns)]
    : selectPlayerScoreColumns(columns);
  const sharedColumns = selectNamedColumns([
    ...columns.filter(({ role }) => /^(date|title|league|buyInAmount|entrantCount)$/.test(role)),
    ...listUnnamedDates(columns),
  ]);
  const isUsable =
    (hasNames ? nameColumns : resultColumns).length > 1 &&
    sharedColumns.some(({ role }) => role === 'date' || role === 'title') &&
    (hasNames || !columns.some(({ role, kind }) => role === 'player' && kind === 'name'));
  return {
    columns: [...sharedColumns, ...resultColumns],
    confidence: isUsable ? CONFIDENCE.labels : CONFIDENCE.none,
  };
}

// Under the wrong delimiter, each row of a table looks like one long name.
function isDelimitedRow(text) {
  return /[;|\t]|,\S/.test(text) && !/^\d{1,3}[.)] /.test(text);
}

function proposeNameList(columns) {
  const filled = columns.filter(({ kind }) => kind !== 'empty');
  const selectFirst = (kind) => filled.filter((column) => column.kind === kind).slice(0, 1);
  const positionColumns = selectFirst('number').filter(
    ({ cells }) => classifyScores([cells], { hasTotal: false }) !== 'points',
  );
  const selected = [
    ...assignRole(selectFirst('name'), 'player'),
    ...assignRole(selectFirst('date'), 'date'),
    ...assignRole(positionColumns, 'position'),
  ];
  const isUsable =
    selected[0]?.role === 'player' &&
    selected.length === filled.length &&
    !selected[0].cells.some(isDelimitedRow);
  return { columns: selected, confidence: isUsable ? CONFIDENCE.noHeadings : CONFIDENCE.none };
}

// Of two equally confident proposals, the earlier layout wins.
const PROPOSERS = {
  playerRows: proposePlayerRows,
  resultRows: proposeResultRows,
  tournamentRows: proposeTournamentRows,
  nameList: proposeNameList,
};

function listHeaderIndexes(rows) {
  const couldBeHeader = (row) =>
    row.filter(Boolean).length > 1 &&
    (row.some((text) => readHeading(text).role) ||
      row.find(Boolean) !== row[0] ||
      row.every((text) => !/^[\d.,-]+$/.test(text)));
  const indexes = createRange(Math.min(rows.length, HEADER_SEARCH_ROW_COUNT));
  return [...indexes.filter((index) => couldBeHeader(rows[index])), NO_HEADER_INDEX];
}

function proposeSheetMapping(rows, choices) {
  const headerIndexes =
    choices.headerRowIndex === undefined ? listHeaderIndexes(rows) : [choices.headerRowIndex];
  let best = null;
  for (const headerRowIndex of headerIndexes) {
    const columns = profileColumns(rows, headerRowIndex);
    const hasHeader = headerRowIndex !== NO_HEADER_INDEX;
    const layouts = Object.keys(PROPOSERS).filter((name) => hasHeader === (name !== 'nameList'));
    for (const layout of choices.layout ? [choices.layout] : layouts) {
      const proposal = { layout, headerRowIndex, ...PROPOSERS[layout](columns) };
      if (!best || proposal.confidence > best.confidence) best = proposal;
    }
    if (best.confidence === CONFIDENCE.headings) break;
  }
  const { columns, ...mapping } = best;
  return { ...mapping, roles: Object.fromEntries(columns.map(({ index, role }) => [index, role])) };
}

/**
 * Returns how to read `sheets`: `{ sheetIndex, headerRowIndex, layout, roles, confidence }`.
 * `roles` holds a role by column index. It is empty when `confidence` is 0, which means that no
 * layout fits. `choices` fixes any of `sheetIndex`, `headerRowIndex` and `layout`.
 */
export function proposeMapping(sheets, choices = {}) {
  const sheetIndexes =
    choices.sheetIndex === undefined ? createRange(sheets.length) : [choices.sheetIndex];
  const countRows = ({ sheetIndex }) => sheets[sheetIndex].rows.length;
  const [mapping] = sheetIndexes
    .map((sheetIndex) => ({ sheetIndex, ...proposeSheetMapping(sheets[sheetIndex].rows, choices) }))
    .sort(
      (first, second) =>
        second.confidence - first.confidence || countRows(second) - countRows(first),
    );
  if (mapping.confidence > CONFIDENCE.none || choices.layout) return mapping;
  return { ...mapping, layout: 'resultRows', roles: {} };
}
