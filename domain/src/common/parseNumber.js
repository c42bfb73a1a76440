const GROUP_LENGTH = 3;

// Sign, whole part with one repeated group separator, then decimals after a different separator.
const GROUPED_PATTERN = /^(-?)([1-9]\d{0,2}([.,' ])\d{3}(?:\3\d{3})*)(?:(?!\3)[.,](\d+))?$/;
const PLAIN_PATTERN = /^(-?)(\d+|(?=[.,]\d))(?:[.,](\d*))?$/;

/**
 * Converts typed `text` to a number, or returns null when it is not one. "10,000", "10.000" and
 * "10 000" are ten thousand; "19.99" and "19,99" have two decimals. Where `maxDecimalCount` allows
 * three decimals, a single dot is the decimal separator, as the app prints it.
 */
export function parseNumber(text, { maxDecimalCount = 0 } = {}) {
  const normalizedText = text.trim().replace(/\s/g, ' ').replace(/’/g, "'").replace('−', '-');
  const isDotDecimal = maxDecimalCount >= GROUP_LENGTH && /^-?\d+\.\d+$/.test(normalizedText);

  const groupedMatch = !isDotDecimal && GROUPED_PATTERN.exec(normalizedText);
  if (groupedMatch) {
    const [, sign, whole, , fraction = ''] = groupedMatch;
    return Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}`);
  }
  const plainMatch = PLAIN_PATTERN.exec(normalizedText);
  if (!plainMatch) return null;
  const [, sign, whole, fraction = ''] = plainMatch;
  return Number(`${sign}${whole}.${fraction}`);
}

/** Returns true when `value` is finite and has at most `maxDecimalCount` decimals. */
export function hasAtMostDecimals(value, maxDecimalCount) {
  return Number.isFinite(value) && Number(value.toFixed(maxDecimalCount)) === value;
}
