/** Returns "Priya", "Priya & Tom" for a tie, or "" when no element of `results` is 1st. */
export function formatWinnerNames(results) {
  return results
    .filter(({ finishPosition }) => finishPosition === 1)
    .map(({ displayName }) => displayName)
    .join(' & ');
}
