import { LIMITS, RefusalError } from '../../common/index.js';
import { collectErrors, groupResults } from './groupResults.js';
import { listRecords } from './listRecords.js';
import { isAbsence } from './parseCells.js';
import { parseRecord } from './parseRecord.js';
import { proposeMapping } from './proposeMapping.js';
import { createQuestionnaire } from './questionnaire.js';
import { readTextSheet, ROW_LIMIT_MESSAGE } from './readSheets.js';
import { createDateResolver } from './resolveDates.js';
import { createCurrencyResolver, getRecordKey, resolveMeanings } from './resolveMeanings.js';
import { SCORE_ROLES } from './roles.js';

export const LAYOUT_MESSAGE =
  "Feltnight needs each night's results: who played, and their position or points. Season totals and event logs don't say that.";

// A record with none of these is a member who did not play.
const PLAY_ROLES = [...SCORE_ROLES, 'listOrder', 'knockouts', 'rebuys', 'addOns'];

// The roles that give each field of a result. Without one, the field has its default.
const ROLES_BY_RESULT_FIELD = {
  buyIns: ['buyIns', 'rebuys', 'rebuyAmount'],
  addOnCount: ['addOns', 'addOnAmount'],
  knockoutCount: ['knockouts'],
  adjustments: ['adjustment'],
};

// Bounds the memory that a grid takes, in which every absence is a cell too.
const MAX_RESULT_CELL_COUNT = 300_000;

const NO_OUTCOME = { isReadable: false, questions: [], errors: [], skipped: {}, tournaments: [] };

function countResultColumns({ roles }) {
  return Object.values(roles).filter((role) => role === 'player' || SCORE_ROLES.includes(role))
    .length;
}

function hasRequiredRoles({ layout, roles }) {
  const hasRole = (...names) => Object.values(roles).some((role) => names.includes(role));
  if (layout === 'nameList') return hasRole('player');
  if (layout === 'tournamentRows') return hasRole('player', ...SCORE_ROLES);
  return hasRole('player') && hasRole(...SCORE_ROLES);
}

function selectPlayedRecords({ records, summaryRowCount, nextTableRowNumber }, { layout }) {
  // Below a grid of players, a row without a name holds the columns' totals.
  const isTotal = ({ cells }) => layout === 'playerRows' && !cells.player;
  const hasPlayed = ({ cells }) => PLAY_ROLES.some((role) => !isAbsence(cells[role]));
  const playedRecords = records.filter((record) => hasPlayed(record) && !isTotal(record));
  const playedKeys = new Set(playedRecords.map(getRecordKey));
  const otherRecords = records.filter((record) => !hasPlayed(record));
  const countDistinct = (values) => new Set(values).size;
  const totalRows = records.filter((record) => hasPlayed(record) && isTotal(record));
  return {
    playedRecords,
    skipped: {
      absenceCount: otherRecords.filter(
        (record) => record.cells.player && playedKeys.has(getRecordKey(record)),
      ).length,
      emptyTournamentCount: countDistinct(
        otherRecords
          .filter(({ scope, cells }) => scope || cells.date)
          .map(getRecordKey)
          .filter((key) => !playedKeys.has(key)),
      ),
      totalRowCount: summaryRowCount + countDistinct(totalRows.map(({ rowNumber }) => rowNumber)),
      nextTableRowNumber,
    },
  };
}

function parseRecords(table, { askQuestion, currency = 'USD', maxDate = '2099-12-31', dateOrder }) {
  const isExport = ['playerId', 'tournamentId'].every((name) =>
    table.columns.some(({ role }) => role === name),
  );
  const { records, columns } = isExport ? table : resolveMeanings(table, askQuestion);
  const resolvers = {
    getDate: createDateResolver(records, { askQuestion, dateOrder, maxDate }),
    getCurrency: createCurrencyResolver(columns, currency, askQuestion),
  };
  const { values: entries, errors } = collectErrors(records, (record) =>
    parseRecord(record, resolvers),
  );
  const givenFields = Object.keys(ROLES_BY_RESULT_FIELD).filter((field) =>
    columns.some(({ role }) => ROLES_BY_RESULT_FIELD[field].includes(role)),
  );
  return { entries, errors, isExport, givenFields };
}

function removeRepeatedErrors(errors) {
  const errorsByKey = new Map(errors.map((error) => [error.rowNumber + error.message, error]));
  return [...errorsByKey.values()].sort((first, second) => first.rowNumber - second.rowNumber);
}

/**
 * Reads `rows` by `mapping`, and returns `{ isReadable, questions, errors, skipped, tournaments }`.
 * There are tournaments only when there is no error and `answers`, by question id, answers every
 * question. A result's `playerId` identifies a player within the file, and its `points` are null
 * when not given. `currency` is the club's, and a date after `maxDate` is an error.
 */
export function parseResultSheet(rows, mapping, { answers = {}, ...options } = {}) {
  const { askQuestion, listQuestions } = createQuestionnaire(answers);
  const hasOpenQuestion = () => listQuestions().some(({ answer }) => answer === undefined);
  if (!hasRequiredRoles(mapping)) return NO_OUTCOME;
  if (rows.length * countResultColumns(mapping) > MAX_RESULT_CELL_COUNT) {
    const errors = [{ rowNumber: rows.length, message: ROW_LIMIT_MESSAGE }];
    return { ...NO_OUTCOME, isReadable: true, errors };
  }
  const table = listRecords(rows, mapping);
  const { playedRecords: records, skipped } = selectPlayedRecords(table, mapping);
  const buildOutcome = (errors, tournaments = []) => ({
    isReadable: true,
    questions: listQuestions(),
    // An error can follow from the default that replaces a missing answer.
    errors: hasOpenQuestion() ? [] : removeRepeatedErrors(errors),
    skipped,
    tournaments: hasOpenQuestion() || errors.length > 0 ? [] : tournaments,
  });
  if (records.length > LIMITS.maxImportRowCount) {
    const { rowNumber } = records[LIMITS.maxImportRowCount];
    return buildOutcome([{ rowNumber, message: ROW_LIMIT_MESSAGE }]);
  }

  const { entries, errors, isExport, givenFields } = parseRecords(
    { ...table, records },
    { ...options, askQuestion },
  );
  // A refused row or an unknown date would make a tournament look incomplete or repeated.
  const isDateOpen = listQuestions().some(({ options: choices, answer }) => !choices && !answer);
  if (errors.length > 0 || isDateOpen) return buildOutcome(errors);
  const grouped = groupResults(entries, { askQuestion, isExport });
  if (grouped.errors.length + grouped.tournaments.length === 0) {
    const rowNumber = Math.max(1, mapping.headerRowIndex + 1);
    return buildOutcome([{ rowNumber, message: 'There are no results below the header.' }]);
  }
  const tournaments = grouped.tournaments.map((tournament) => ({ ...tournament, givenFields }));
  return buildOutcome(grouped.errors, tournaments);
}

/**
 * Parses CSV or pasted `text` in the layout that fits it best, and returns `{ tournaments, errors }`.
 * An unanswered question is an error. The other `options` are those of `parseResultSheet`.
 */
export function parseResultsCsv(text, { repeatedPlayer, answers, ...options } = {}) {
  const createFailure = (rowNumber, message) => ({
    tournaments: [],
    errors: [{ rowNumber, message }],
  });
  let sheet;
  try {
    sheet = readTextSheet(text);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return createFailure(error.context.rowNumber, error.userMessage);
  }
  const { isReadable, questions, errors, tournaments } = parseResultSheet(
    sheet.rows,
    proposeMapping([sheet]),
    { ...options, answers: { repeatedPlayer, ...answers } },
  );
  if (!isReadable) return createFailure(1, LAYOUT_MESSAGE);
  const openQuestions = questions
    .filter(({ answer }) => answer === undefined)
    .map(({ rowNumber, title }) => ({ rowNumber, message: title }));
  return { tournaments, errors: [...openQuestions, ...errors] };
}
