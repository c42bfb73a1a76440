/** Points are added as integer hundredths, so that sums have no floating-point error. */
export function convertToHundredths(points) {
  return Math.round(points * 100);
}

function calculatePositionHundredths({ type, table }, { finishPosition, entrantCount }) {
  if (type === 'table') return convertToHundredths(table[finishPosition - 1] ?? 0);
  // 10 × √entrantCount ÷ √finishPosition in tenths. One square root keeps exact halves exact.
  return Math.round(Math.sqrt((10_000 * entrantCount) / finishPosition)) * 10;
}

export function calculatePoints(pointsSystem, result) {
  const participationHundredths = convertToHundredths(pointsSystem.participationPoints ?? 0);
  return (calculatePositionHundredths(pointsSystem, result) + participationHundredths) / 100;
}
