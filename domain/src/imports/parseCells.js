import {
  BUY_IN_LIMIT_MESSAGE,
  exceedsBuyInLimit,
  getMinorUnitDigits,
  LIMITS,
  parseAmount,
  RefusalError,
} from '../common/index.js';
import { convertToHundredths } from '../points/index.js';

export const MAX_IMPORTED_POINTS = 1_000_000;

const EMPTY_PATTERN = /^([-–—]|n\/a)?$/i;
const POSITION_PATTERN = /^(t-?|=|tied? )?#?(\d+)(?:[.,]0*)?\s*(?:st|nd|rd|th)?(?: place)?(=)?$/i;
const MAX_QUOTED_LENGTH = 40;

export function createCellError(userMessage) {
  return new RefusalError('invalid-cell', userMessage);
}

export function quoteCell(text) {
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}

/** Returns a CSV or xlsx cell as trimmed text, without the apostrophe that guards a formula. */
export function readCellText(cell) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // Two decimals keep a numeric cell from reading as an ambiguous "1.234".
  if (typeof cell === 'number') return String(Number(cell.toFixed(2)));
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\u00a0\r\n]+/g, ' ')
    .trim()
    .replace(/^'(?='*[=+\-@])/, '');
}

export function parseName(text, label, { minLength = 0, maxLength }) {
  if (text.length >= minLength && text.length <= maxLength) return text;
  if (text === '') throw createCellError(`The ${label} is missing.`);
  const range = minLength > 0 ? `${minLength} to ${maxLength}` : `at most ${maxLength}`;
  throw createCellError(`The ${label} ${quoteCell(text)} must have ${range} characters.`);
}

/** "T2", "=2" and "2=" mark a tie. */
export function parsePosition(text) {
  if (text === '') throw createCellError('The position is missing.');
  const [, tiePrefix, digits, tieSuffix] = POSITION_PATTERN.exec(text) ?? [];
  const finishPosition = Number(digits);
  if (!(finishPosition >= 1 && finishPosition <= LIMITS.maxPlayerCount)) {
    throw createCellError(
      `The position ${quoteCell(text)} must be a number from 1 to ${LIMITS.maxPlayerCount}.`,
    );
  }
  return { finishPosition, isTie: Boolean(tiePrefix || tieSuffix) };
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
export function parsePoints(text) {
  if (/^[-–—]$/.test(text)) return 0;
  if (EMPTY_PATTERN.test(text)) return null;
  const decimal = normalizeDecimal(text.replace(/\s*(pts?|points?)$/i, ''), 'points');
  if (
    !/^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(decimal) ||
    Math.abs(decimal) > MAX_IMPORTED_POINTS
  ) {
    throw createCellError(`The points ${quoteCell(text)} must be a number up to 1,000,000.`);
  }
  return convertToHundredths(Number(decimal)) / 100;
}

/** Returns null for an empty cell. */
export function parseCount(text, label, { min, max }) {
  if (EMPTY_PATTERN.test(text)) return null;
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
export function parseBuyInAmount(text, currency) {
  if (EMPTY_PATTERN.test(text)) return null;
  const amount = parseAmount(text.replace(/[$€£¥\s]/g, '').replace(/[.,]0{1,2}$/, ''), currency);
  if (amount === null) {
    throw createCellError(`The buy-in ${quoteCell(text)} must be an amount such as 20 or 19.99.`);
  }
  if (exceedsBuyInLimit(amount, currency)) throw createCellError(BUY_IN_LIMIT_MESSAGE);
  return amount;
}
