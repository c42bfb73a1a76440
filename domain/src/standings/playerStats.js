import { sumBy } from '../common/index.js';

// Scales before dividing, so that an exact half such as 87 ÷ 20 = 4.35 rounds up.
function divideToOneDecimal(dividend, divisor) {
  return Math.round((dividend * 10) / divisor) / 10;
}

/** `winRate` is in percent. Every figure but `tournamentCount` is null without a finish. */
export function calculatePlayerStats(finishPositions) {
  const tournamentCount = finishPositions.length;
  if (tournamentCount === 0) {
    return { averageFinish: null, winRate: null, bestFinish: null, tournamentCount };
  }
  const positionSum = sumBy(finishPositions, (position) => position);
  const winCount = finishPositions.filter((position) => position === 1).length;
  return {
    averageFinish: divideToOneDecimal(positionSum, tournamentCount),
    winRate: divideToOneDecimal(winCount * 100, tournamentCount),
    bestFinish: Math.min(...finishPositions),
    tournamentCount,
  };
}
