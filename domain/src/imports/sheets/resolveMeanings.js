import { formatAmount, groupBy } from '../../common/index.js';
import { findCurrencyMark, quoteCell, readNumber } from './parseCells.js';
import { buildOptions } from './questionnaire.js';

// A larger count than this is rarer than an amount of that size.
const MAX_USUAL_COUNT = 4;
const AMOUNT_ROLES = ['buyInAmount', 'rebuyAmount', 'addOnAmount'];
const CURRENCIES_BY_SYMBOL = { $: 'USD', '€': 'EUR', '£': 'GBP', '¥': 'JPY', '₹': 'INR' };

/** Returns a key that the records of one tournament share, before their dates are parsed. */
export function getRecordKey({ scope, cells }) {
  return [scope, cells.date, cells.title, cells.tournamentId].join('|');
}

function listValuesByTournament(records, role) {
  return [...groupBy(records, getRecordKey).values()]
    .map((group) => group.map(({ cells }) => readNumber(cells[role])).filter(Boolean))
    .filter((values) => values.length > 0);
}

function findAmountLikeRecord(records, role, heading) {
  return records.find(({ cells }) => {
    const value = readNumber(cells[role]);
    if (!value) return Boolean(findCurrencyMark(cells[role]));
    return (
      value > MAX_USUAL_COUNT ||
      !Number.isInteger(value) ||
      findCurrencyMark(heading + cells[role]) ||
      (value > 1 && value === readNumber(cells.buyInAmount))
    );
  });
}

function findEntrantCountRecord(records, role) {
  const isEntrantCount = (values) => values[0] > 1 && values.every((value) => value === values[0]);
  const lists = listValuesByTournament(records, role).filter(({ length }) => length > 1);
  if (!lists.some(isEntrantCount)) return undefined;
  return records.find(({ cells }) => readNumber(cells[role]) === lists.find(isEntrantCount)[0]);
}

function findCountLikeRecord(records, role, heading) {
  const lists = listValuesByTournament(records, role);
  const isCount = (value) => Number.isInteger(value) && value <= MAX_USUAL_COUNT;
  const record = records.findLast(({ cells }) => readNumber(cells[role]));
  const hasMark = findCurrencyMark(heading + record?.cells[role]) || record?.cells.currency;
  return !hasMark && lists.flat().every(isCount) ? record : undefined;
}

// By role: `findRecord` returns a record that may not fit it, and `meanings` the possible roles.
const AMBIGUITIES = {
  score: {
    findRecord: (records) => records.find(({ cells }) => readNumber(cells.score)),
    meanings: { position: 'Positions (1 wins)', points: 'Points (the most wins)' },
  },
  buyIns: {
    findRecord: (...args) => findAmountLikeRecord(...args) ?? findEntrantCountRecord(...args),
    meanings: {
      entrantCount: 'The size of the field',
      buyIns: "Each player's number of buy-ins",
      buyInAmount: 'An amount',
    },
  },
  buyInAmount: {
    findRecord: findCountLikeRecord,
    meanings: { buyIns: 'A count', buyInAmount: 'An amount' },
  },
  rebuys: {
    findRecord: findAmountLikeRecord,
    meanings: { rebuys: 'A count', rebuyAmount: 'An amount' },
  },
  addOns: {
    findRecord: findAmountLikeRecord,
    meanings: { addOns: 'A count', addOnAmount: 'An amount' },
  },
};

/** Returns `roles`, by column index, with the meanings that the answers to `questions` give. */
export function applyMeanings(roles, questions) {
  const getMeaning = (role) => questions.find(({ id }) => id === `meaning:${role}`)?.answer ?? role;
  return Object.fromEntries(
    Object.entries(roles).map(([index, role]) => [index, getMeaning(role)]),
  );
}

function askMeaning(records, { role, heading }, askQuestion) {
  const record = AMBIGUITIES[role].findRecord(records, role, heading);
  if (!record) return role;
  const answer = askQuestion({
    id: `meaning:${role}`,
    rowNumber: record.rowNumber,
    title: role === 'score' ? 'What are the numbers?' : `What is in the ${heading} column?`,
    description: `Row ${record.rowNumber} has ${quoteCell(record.cells[role])}.`,
    options: buildOptions(AMBIGUITIES[role].meanings),
  });
  return answer ?? Object.keys(AMBIGUITIES[role].meanings).at(-1);
}

/**
 * Asks about each column whose values do not fit its role, such as a rebuy count of 20. Returns
 * `{ records, columns }` with the roles of the answers.
 */
export function resolveMeanings({ records, columns }, askQuestion) {
  const alignedRecords = records.filter(({ surplusCell }) => !surplusCell);
  const ambiguousColumns = columns.filter(({ role }) => role in AMBIGUITIES);
  const changes = [...groupBy(ambiguousColumns, ({ role }) => role).values()]
    .map(([column]) => [column.role, askMeaning(alignedRecords, column, askQuestion)])
    .filter(([role, meaning]) => role !== meaning);
  if (changes.length === 0) return { records, columns };

  const meaningsByRole = new Map(changes);
  const getMeaning = (role) => meaningsByRole.get(role) ?? role;
  const renameCells = (cells) =>
    Object.fromEntries(Object.entries(cells).map(([role, text]) => [getMeaning(role), text]));
  return {
    records: records.map((record) => ({ ...record, cells: renameCells(record.cells) })),
    columns: columns.map((column) => ({ ...column, role: getMeaning(column.role) })),
  };
}

/** Returns `getCurrency(record)`, which asks when an amount is marked with another currency. */
export function createCurrencyResolver(columns, clubCurrency, askQuestion) {
  const headings = columns.filter(({ role }) => AMOUNT_ROLES.includes(role));
  const headingText = headings.map(({ heading }) => heading).join(' ');
  const clubMarks = formatAmount(0, clubCurrency) + clubCurrency;

  return ({ rowNumber, cells }) => {
    const mark = findCurrencyMark([...AMOUNT_ROLES.map((role) => cells[role]), headingText].join());
    if (!mark || clubMarks.includes(mark)) return clubCurrency;
    const markedCurrency = mark.length === 1 ? CURRENCIES_BY_SYMBOL[mark] : mark;
    const answer = askQuestion({
      id: `currency:${mark}`,
      rowNumber,
      title: `Which currency is ${mark}?`,
      description: `The file has amounts in ${mark}, and your club uses ${clubCurrency}. Nothing is converted.`,
      options: buildOptions({
        ...(markedCurrency && { [markedCurrency]: `Record them in ${markedCurrency}` }),
        [clubCurrency]: `Record them in ${clubCurrency}`,
      }),
    });
    return answer ?? clubCurrency;
  };
}
