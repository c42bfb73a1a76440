import { formatAmount, LIMITS } from '../../common/index.js';
import { createCellError } from './parseCells.js';

const PURCHASES = {
  buyInAmount: { name: 'buy-in', countField: 'buyIns' },
  rebuyAmount: { name: 'rebuy', countField: 'rebuyCount' },
  addOnAmount: { name: 'add-on', countField: 'addOnCount' },
};

function findSmallestAmount(entries, field) {
  return entries.reduce(
    (smallest, entry) => Math.min(smallest, entry[field] || Infinity),
    Infinity,
  );
}

// Returns the price that a rebuy or an add-on has in most tournaments, judging by the whole file.
function findUsualPrice(entries, field, askQuestion) {
  const { name, countField } = PURCHASES[field];
  const amount = findSmallestAmount(entries, field);
  const entry = entries.find((candidate) => candidate[field] === amount);
  const buyInAmount = entry?.[countField] === null && entry.buyInAmount;
  if (!buyInAmount || buyInAmount >= amount || amount % buyInAmount !== 0) return amount;
  const answer = askQuestion({
    id: `price:${field}`,
    rowNumber: entry.rowNumber,
    title: `How much is one ${name}?`,
    description: `${entry.displayName} has ${formatAmount(amount, entry.currency)} in row ${entry.rowNumber}.`,
    options: [buyInAmount, amount].map((price) => ({
      value: String(price),
      label: formatAmount(price, entry.currency),
    })),
  });
  return Number(answer ?? amount);
}

// An amount is either the price, repeated on each row, or what that row's player paid in all.
function resolvePrice(entries, field, usualPrice) {
  const { name, countField } = PURCHASES[field];
  const paidEntries = entries.filter((entry) => entry[field] > 0);
  if (paidEntries.length === 0) return entries.some((entry) => entry[field] === 0) ? 0 : null;
  const smallest = findSmallestAmount(paidEntries, field);
  if (entries.every((entry) => entry[field] === smallest && entry[countField] !== null)) {
    return smallest;
  }
  const price = Math.min(
    smallest % usualPrice === 0 ? usualPrice : smallest,
    ...paidEntries.map((entry) => Math.round(entry[field] / (entry[countField] || 1))),
  );
  const invalidEntry = paidEntries.find(
    (entry) => entry[field] % price !== 0 || entry[field] / price >= LIMITS.maxBuyInCount,
  );
  if (!invalidEntry) return price;
  const formatPaid = (amount) => formatAmount(amount, invalidEntry.currency);
  throw createCellError(
    `${formatPaid(invalidEntry[field])} isn't a number of ${name}s of ${formatPaid(price)}, the smallest of that date. Correct it, or ignore the column.`,
    invalidEntry.rowNumber,
  );
}

/**
 * Returns `countPurchases(entries)` for the tournaments among `allEntries`. It gives one
 * tournament's `currency` and prices, and its `entries` with `buyIns` and `addOnCount`.
 */
export function createPurchaseCounter(allEntries, askQuestion) {
  const usualPrices = {
    rebuyAmount: findUsualPrice(allEntries, 'rebuyAmount', askQuestion),
    addOnAmount: findUsualPrice(allEntries, 'addOnAmount', askQuestion),
  };
  return (entries) => {
    const prices = Object.fromEntries(
      Object.keys(PURCHASES).map((field) => [
        field,
        resolvePrice(entries, field, usualPrices[field]),
      ]),
    );
    const getCount = (entry, field) =>
      entry[PURCHASES[field].countField] ?? (entry[field] ? entry[field] / prices[field] : 0);
    return {
      ...prices,
      currency: (entries.find(({ buyInAmount }) => buyInAmount) ?? entries[0]).currency,
      entries: entries.map((entry) => ({
        ...entry,
        // Some sheets count rebuys within buy-ins, and others list 1 buy-in beside the rebuys.
        buyIns: Math.max(getCount(entry, 'buyInAmount'), getCount(entry, 'rebuyAmount') + 1),
        addOnCount: getCount(entry, 'addOnAmount'),
      })),
    };
  };
}
