import {
  formatAmount,
  formatCount,
  formatDate,
  formatOrdinal,
  formatPoints,
  sumBy,
} from '../common/index.js';

const MEDALS = { 1: '🥇', 2: '🥈', 3: '🥉' };

/** Returns a finished tournament's figures. `recordedLabel` is null when `buyInAmount` is 0. */
export function calculateResultFigures({ results, buyInAmount, currency }) {
  const buyInCount = sumBy(results, ({ buyIns }) => buyIns);
  return {
    entrantCount: results.length,
    buyInCount,
    rebuyCount: buyInCount - results.length,
    recordedLabel: buyInAmount ? formatAmount(buyInAmount * buyInCount, currency) : null,
  };
}

/** Returns the results as plain text for a group chat. It holds no buy-in figures. */
export function buildResultsShareText({ title, startsAt, results }, clubName) {
  const details = [clubName, formatDate(startsAt), formatCount(results.length, 'player')];
  const lines = results.map(({ finishPosition, displayName, points }) => {
    const line = `${formatOrdinal(finishPosition)} ${displayName} – ${formatPoints(points)} pts`;
    return MEDALS[finishPosition] ? `${line} ${MEDALS[finishPosition]}` : line;
  });
  return [title, details.filter(Boolean).join(' · '), '', ...lines].join('\n');
}
