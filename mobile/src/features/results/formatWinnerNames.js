import { listWinners } from '@feltnight/domain/tournament';

/** Returns "Priya", "Priya & Tom" for a tie, or "" when no element of `results` is 1st. */
export function formatWinnerNames(results) {
  return listWinners(results)
    .map(({ displayName }) => displayName)
    .join(' & ');
}
