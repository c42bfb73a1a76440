import { isInProgress } from '@feltnight/domain/clock';
import { listEntryWindows } from '@feltnight/domain/tournament';
import { useClockValue } from './useClock.js';
import { describeOpenWindows } from './entryText.js';

/** Returns the sentences of `describeOpenWindows` during play. Use it in leaf components. */
export function useOpenWindows(tournament) {
  return useClockValue(tournament, (nowMs) =>
    isInProgress(tournament) ? describeOpenWindows(listEntryWindows(tournament, nowMs)) : [],
  );
}
