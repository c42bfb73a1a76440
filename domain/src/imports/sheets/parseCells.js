import {
  BUY_IN_LIMIT_MESSAGE,
  exceedsBuyInLimit,
  getMinorUnitDigits,
  LIMITS,
  parseAmount,
  parseNumber,
  RefusalError,
} from '../../common/index.js';
import { roundPoints } from '../../points/index.js';

const MAX_IMPORTED_POINTS = 1_000_000;

const EMPTY_PATTERN = /^([-–—]|n\/a)?$/i;
const POSITION_PATTERN = /^(?:t-?|=|tied? )?#?(\d+)(?:[.,]0*)?\s*(?:st|nd|rd|th)?(?: place)?=?$/i;
const EXPONENT_PATTERN = /^-?\d(\.\d+)?E[-+]\d\d$/;
const TICK_PATTERN = /^(x|y|yes|true|✓|✔)$/i;
const ABSENCE_PATTERN =
  /^(0([.,]0*)?( ?p[a-z]*)?|[-–—]+|n\/?a|dnp|dns|abs(ent)?|away|no[ -]?show)?$/i;
const CURRENCY_MARK_PATTERN = /\p{Sc}|\b[A-Z]{3}\b/gu;
const MAX_QUOTED_LENGTH = 40;

export function createCellError(userMessage, rowNumber) {
  return new RefusalError('invalid-cell', userMessage, { rowNumber });
}

export function quoteCell(text) {
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}

/** Returns a CSV or xlsx cell as trimmed text, without the apostrophe that guards a formula. */
export function readCellText(cell) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  if (typeof cell === 'number' || EXPONENT_PATTERN.test(cell)) {
    // A fourth decimal keeps the number from reading as an ambiguous "1.234".
    return String(Number(Number(cell).toFixed(6))).replace(/\.\d{3}$/, '$&0');
  }
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/(?!\p{Join_Control}|\p{Emoji_Component})\p{Cf}/gu, '')
    .replace(/(?!\t)[\u00a0\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^'(?='*[=+\-@])/, '');
}

export function foldName(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'");
}

/** Returns true for an empty cell, a 0, a dash or a word such as "absent". */
export function isAbsence(text = '') {
  return ABSENCE_PATTERN.test(text);
}

/** Returns the number in text such as "7,5", "2nd", "T3", "10 points" or "$20", or null. */
export function readNumber(text = '') {
  const match =
    /^(?:t-?|tied? |[=#+]|\p{Sc} ?)?([-−]?[\d.,'’ ]+?) ?(?:st|nd|rd|th|pts?|points?|\p{Sc})?(?: place|=)?$/iu.exec(
      text.slice(0, MAX_QUOTED_LENGTH),
    );
  return match ? parseNumber(match[1], { maxDecimalCount: 3 }) : null;
}

/** Returns the first currency symbol or ISO code in `text`, or undefined. */
export function findCurrencyMark(text = '') {
  return text
    .match(CURRENCY_MARK_PATTERN)
    ?.find((mark) => mark.length === 1 || getMinorUnitDigits(mark) !== undefined);
}

export function parseName(text, label, { minLength = 0, maxLength }) {
  if (text.length >= minLength && text.length <= maxLength) return text;
  if (text === '') throw createCellError(`The ${label} is missing.`);
  const range = minLength > 0 ? `${minLength} to ${maxLength}` : `at most ${maxLength}`;
  throw createCellError(`The ${label} ${quoteCell(text)} must have ${range} characters.`);
}

/** Returns null for a player without a position, whose cell is empty or only ticked. */
export function parsePosition(text) {
  if (isAbsence(text) || TICK_PATTERN.test(text)) return null;
  const finishPosition = Number(POSITION_PATTERN.exec(text)?.[1]);
  if (!(finishPosition >= 1 && finishPosition <= LIMITS.maxPlayerCount)) {
    throw createCellError(
      `The position ${quoteCell(text)} must be a number from 1 to ${LIMITS.maxPlayerCount}.`,
    );
  }
  return finishPosition;
}

// Returns `text` with a decimal point and no group separators.
function normalizeDecimal(text, label) {
  const compact = text.replace(/[\s'’]/g, '').replace('−', '-');
  if (/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(compact)) {
    const plainText = compact.replace(/[.,]/, '');
    throw createCellError(
      `The ${label} ${quoteCell(text)} could be read two ways. Write ${plainText}, or use at most two decimals.`,
    );
  }
  return compact.replace(/[.,](?=\d{3}[.,])/g, '').replace(',', '.');
}

/** Returns null for an empty cell, and 0 for a dash, which is how spreadsheets show 0. */
export function parsePoints(text, label = 'points') {
  if (/^[-–—]$/.test(text)) return 0;
  if (EMPTY_PATTERN.test(text)) return null;
  const decimal = normalizeDecimal(text.replace(/\s*(pts?|points?)$/i, ''), label);
  if (!/^[-+]?(\d+\.?\d*|\.\d+)$/.test(decimal) || Math.abs(decimal) > MAX_IMPORTED_POINTS) {
    throw createCellError(`The ${label} ${quoteCell(text)} must be a number up to 1,000,000.`);
  }
  return roundPoints(Number(decimal));
}

/** Returns null for an empty cell, and 1 for a tick. */
export function parseCount(text, label, { min, max }) {
  if (EMPTY_PATTERN.test(text) || /^(n|no|false)$/i.test(text)) return null;
  if (TICK_PATTERN.test(text)) return 1;
  const count = Number(/^(\d+)(?:[.,]0{1,2})?$/.exec(text)?.[1]);
  if (!(count >= min && count <= max)) {
    throw createCellError(
      `The ${label} ${quoteCell(text)} must be a whole number from ${min} to ${max}.`,
    );
  }
  return count;
}

export function parseCurrency(text) {
  const currency = text.toUpperCase();
  if (getMinorUnitDigits(currency) !== undefined) return currency;
  throw createCellError(`The currency ${quoteCell(text)} must be a code such as GBP.`);
}

/** Returns minor units of `currency`, or null for an empty cell. */
export function parseAmountCell(text, label, currency) {
  if (EMPTY_PATTERN.test(text)) return null;
  const amount = parseAmount(text.replace(CURRENCY_MARK_PATTERN, ''), currency);
  if (amount === null) {
    throw createCellError(`The ${label} ${quoteCell(text)} must be an amount such as 20 or 19.99.`);
  }
  if (exceedsBuyInLimit(amount, currency)) throw createCellError(BUY_IN_LIMIT_MESSAGE);
  return amount;
}
