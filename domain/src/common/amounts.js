import currencies from 'currency-codes/data.js';
import { formatNumber } from './formatNumbers.js';
import { LIMITS } from './limits.js';
import { hasAtMostDecimals, parseNumber } from './parseNumber.js';

export const BUY_IN_LIMIT_MESSAGE = `Buy-in can be at most ${formatNumber(LIMITS.maxBuyInAmount)}.`;

// ISO 4217 digits. Intl's own digits follow cash usage and differ for currencies such as HUF.
const DIGITS_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = currencies.map(({ code, currency }) => ({ code, name: currency }));

export function getMinorUnitDigits(currency) {
  return DIGITS_BY_CURRENCY.get(currency);
}

export function convertToMajorUnits(minorUnits, currency) {
  return minorUnits / 10 ** getMinorUnitDigits(currency);
}

export function exceedsBuyInLimit(minorUnits, currency) {
  return convertToMajorUnits(minorUnits, currency) > LIMITS.maxBuyInAmount;
}

function countShownDigits(amount, currency) {
  return Number.isInteger(amount) ? 0 : getMinorUnitDigits(currency);
}

// Creating a format takes far longer than using it.
const formatsByKey = new Map();

function getCurrencyFormat(currency, digits) {
  const key = `${currency}:${digits}`;
  if (!formatsByKey.has(key)) {
    const digitOptions = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formatsByKey.set(
      key,
      new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digitOptions }),
    );
  }
  return formatsByKey.get(key);
}

/** Returns "£20", or "£20.00" when one of `columnAmounts`, in minor units too, has a fraction. */
export function formatAmount(minorUnits, currency, { columnAmounts = [] } = {}) {
  const amounts = [minorUnits, ...columnAmounts].map((units) =>
    convertToMajorUnits(units, currency),
  );
  const digits = Math.max(...amounts.map((amount) => countShownDigits(amount, currency)));
  return getCurrencyFormat(currency, digits).format(amounts[0]);
}

/** The inverse of `parseAmount`: "20" or "19.99", without a symbol or group separators. */
export function formatAmountInput(minorUnits, currency) {
  const amount = convertToMajorUnits(minorUnits, currency);
  return amount.toFixed(countShownDigits(amount, currency));
}

export function formatBuyIn({ buyInAmount, currency }) {
  return buyInAmount === 0 ? 'Points only' : formatAmount(buyInAmount, currency);
}

/** Returns "22 · £440" for a `summarizeEntries` result, or the count alone without an amount. */
export function formatBuyInTotal({ currency }, { buyInCount, totalAmount }) {
  const count = formatNumber(buyInCount);
  return totalAmount === 0 ? count : `${count} · ${formatAmount(totalAmount, currency)}`;
}

/**
 * Converts "19.99", "19,99" or "£1,000" to minor units. Returns null when `text` is not an amount
 * in `currency`.
 */
export function parseAmount(text, currency) {
  const digits = getMinorUnitDigits(currency);
  const symbol = formatAmount(0, currency).replace(/[\d\s]/g, '');
  const amount = parseNumber(text.replace(symbol, ''), { maxDecimalCount: digits });
  if (!hasAtMostDecimals(amount, digits) || amount < 0) return null;
  return Math.round(amount * 10 ** digits);
}
