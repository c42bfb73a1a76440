/** Labels an amount, naming its `currency` only when `currencies` has several. */
export function formatAmountLabel(currency, currencies) {
  return currencies.length > 1 ? `Recorded ${currency}` : 'Recorded';
}
